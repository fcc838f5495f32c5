import { View } from 'react-native';
import { toggleAisleNext, undoSpoken, useDictation } from '../../store/dictation.store';
import { commonStrings } from '../../strings/common.strings';
import { speechStrings } from '../../strings/speech.strings';
import { radius, size, space } from '../../theme/spacing';
import { themed } from '../../theme/themed';
import { AppText } from '../shared/AppText';
import { Chip } from '../shared/Chip';
import { LiveDot } from './LiveDot';

/** What the microphone is doing and hearing. Nothing here is a live region: see `SpokenCue`. */
export const SpeechPanel = () => {
    const styles = useStyles();
    const { phase, partial, missed } = useDictation(walk => walk.view);
    const aisleNext = useDictation(walk => walk.aisleNext);
    const last = useDictation(walk => walk.spoken.at(-1));
    const isIdle = phase === 'idle';
    if (isIdle && !missed && last === undefined) return null;

    const prompt = aisleNext && !isIdle ? speechStrings.sayAisle : speechStrings.lastOrPrompt(last);
    return (
        <View style={styles.panel}>
            <View style={styles.line}>
                <LiveDot live={phase === 'listening'} />
                <AppText size="label" color="accent" bold inBar style={styles.words}>
                    {speechStrings.phases[phase]}
                </AppText>
                {!isIdle && (
                    <Chip label={speechStrings.newAisle} on={aisleNext} onPress={toggleAisleNext} />
                )}
            </View>
            <View style={styles.line}>
                <AppText
                    size="label"
                    color={partial || missed ? 'text' : 'muted'}
                    inBar
                    style={styles.words}
                >
                    {partial || (missed ? speechStrings.missed : prompt)}
                </AppText>
                {last !== undefined && (
                    <Chip
                        label={speechStrings.undo(last)}
                        text={commonStrings.undo}
                        onPress={undoSpoken}
                    />
                )}
            </View>
        </View>
    );
};

const useStyles = themed(colors => ({
    panel: {
        paddingLeft: space.md,
        paddingRight: space.xs,
        borderRadius: radius.card,
        borderWidth: 1,
        borderColor: colors.tintLine,
        backgroundColor: colors.tint,
    },
    line: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.xxs },
    words: { flex: 1 },
}));
