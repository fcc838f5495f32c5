import VideoOff from 'lucide-react-native/icons/video-off';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { commonStrings } from '../../strings/common.strings';
import { introStrings } from '../../strings/intro.strings';
import { radius, space } from '../../theme/spacing';
import { themed } from '../../theme/themed';
import { AppText } from '../shared/AppText';
import { Emblem } from '../shared/Emblem';
import { Pill } from '../shared/Pill';

interface UnavailableProps {
    minHeight: number;
    onRetry: () => void;
}

/** Takes the video's place, and says in two sentences what it would have shown. */
export const Unavailable = ({ minHeight, onRetry }: UnavailableProps) => {
    const styles = useStyles();
    useAnnouncement(introStrings.unavailable);
    return (
        <View style={[styles.card, { minHeight }]}>
            <Emblem icon={VideoOff} />
            <AppText role="alert" bold centered>
                {introStrings.unavailable}
            </AppText>
            <AppText size="label" color="muted" centered>
                {introStrings.inShort}
            </AppText>
            <Pill small look="soft" label={commonStrings.tryAgain} onPress={onRetry} />
        </View>
    );
};

const useStyles = themed(colors => ({
    card: {
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.md,
        padding: space.md,
        borderRadius: radius.card,
        borderWidth: 1,
        borderColor: colors.line,
        backgroundColor: colors.page,
    },
}));
