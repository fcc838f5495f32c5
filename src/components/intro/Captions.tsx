import { View } from 'react-native';
import film from '../../assets/intro/intro.json';
import { radius, space } from '../../theme/spacing';
import { themed } from '../../theme/themed';
import { AppText } from '../shared/AppText';

// Under this width, a caption needs the smaller type to keep to two lines.
const ROOMY_WIDTH = 312;

const LONGEST = film.captions.reduce((a, b) => (b.text.length > a.text.length ? b : a));

interface CaptionsProps {
    /** Seconds into the video, or null for no caption. */
    position: number | null;
    width: number;
}

/** Lies on the strip that the video keeps clear. Large text grows downward, never over the action. */
export const Captions = ({ position, width }: CaptionsProps) => {
    const styles = useStyles();
    const strip = (film.captionStrip * width) / film.width;
    const current =
        position !== null &&
        film.captions.find(({ from, to }) => from <= position && position < to);
    const box = (text: string) => (
        <View style={styles.box}>
            <AppText size={width < ROOMY_WIDTH ? 'caption' : 'label'} color="white" centered inBar>
                {text}
            </AppText>
        </View>
    );
    return (
        <View style={[styles.strip, { marginTop: -strip, minHeight: strip }]}>
            {/* Holds the height, so that the controls below stay still from caption to caption. */}
            <View aria-hidden style={[styles.slot, styles.unseen, { marginRight: -width }]}>
                {box(LONGEST.text)}
            </View>
            <View style={styles.slot}>{current && box(current.text)}</View>
        </View>
    );
};

const useStyles = themed(colors => ({
    strip: { flexDirection: 'row', alignItems: 'flex-end', pointerEvents: 'none' },
    slot: { width: '100%', padding: space.xs, paddingTop: 0 },
    unseen: { opacity: 0 },
    box: { padding: space.xs, borderRadius: radius.input, backgroundColor: colors.ink },
}));
