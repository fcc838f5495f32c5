import VolumeX from 'lucide-react-native/icons/volume-x';
import { View } from 'react-native';
import { introStrings } from '../../strings/intro.strings';
import { radius, space } from '../../theme/spacing';
import { themed, usePalette } from '../../theme/themed';
import { AppText } from '../shared/AppText';
import { Tappable } from '../shared/Tappable';

/** Shown on a video that was muted by the system, not by the shopper. */
export const SoundBadge = ({ onPress }: { onPress: () => void }) => {
    const styles = useStyles();
    return (
        <Tappable label={introStrings.soundRefused} onPress={onPress} style={styles.target}>
            <View style={styles.badge}>
                <VolumeX size={18} color={usePalette().white} />
                <AppText size="caption" color="white" bold inBar>
                    {introStrings.soundRefused}
                </AppText>
            </View>
        </Tappable>
    );
};

const useStyles = themed(colors => ({
    target: { position: 'absolute', top: 0, right: space.xs },
    badge: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.xs,
        paddingHorizontal: space.sm,
        paddingVertical: 7,
        borderRadius: radius.full,
        backgroundColor: colors.ink,
    },
}));
