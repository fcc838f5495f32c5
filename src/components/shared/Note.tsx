import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radius, space } from '../../theme/spacing';
import { themed, usePalette } from '../../theme/themed';
import { AppText } from './AppText';

const ICONS = { muted: Info, warning: TriangleAlert, error: CircleAlert };

interface NoteProps {
    tone: keyof typeof ICONS;
    text: string;
    inBar?: boolean;
}

/** A pastel banner, announced when it appears. */
export const Note = ({ tone, text, inBar }: NoteProps) => {
    const styles = useStyles();
    const colors = usePalette();
    const Icon = ICONS[tone];
    useAnnouncement(text);
    return (
        <View role={tone === 'muted' ? 'status' : 'alert'} style={[styles.note, styles[tone]]}>
            <View>
                <Icon size={20} color={colors[tone]} />
            </View>
            <AppText size="caption" color={tone} inBar={inBar} style={styles.text}>
                {text}
            </AppText>
        </View>
    );
};

const useStyles = themed(colors => ({
    note: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.xs,
        paddingHorizontal: space.sm,
        borderRadius: radius.input,
    },
    text: { flex: 1, paddingVertical: space.sm },
    muted: { backgroundColor: colors.quiet },
    warning: { backgroundColor: colors.warningFill },
    error: { backgroundColor: colors.errorFill },
}));
