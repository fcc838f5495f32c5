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
    if (isIdle && last === undefined) return null;

    const prompt = aisleNext && !isIdle ? speechStrings.sayAisle : speechStrings.lastOrPrompt(last);
    return (
        <View style={styles.panel}>
            <View style={styles.top}>
                <View style={styles.state}>
                    <LiveDot live={phase === 'listening'} />
                    <AppText size="label" color="accent" bold inBar>
                        {speechStrings.phases[phase]}
                    </AppText>
                </View>
                {last !== undefined && (
                    <Chip
                        label={speechStrings.undo(last)}
                        text={commonStrings.undo}
                        onPress={undoSpoken}
                    />
                )}
                {!isIdle && (
                    <Chip label={speechStrings.newAisle} on={aisleNext} onPress={toggleAisleNext} />
                )}
            </View>
            <AppText size="label" color={partial || missed ? 'text' : 'muted'} inBar>
                {partial || (missed ? speechStrings.missed : prompt)}
            </AppText>
        </View>
    );
};

const useStyles = themed(colors => ({
    panel: {
        paddingLeft: space.sm,
        paddingRight: space.xs,
        paddingBottom: space.xs,
        borderRadius: radius.card,
        borderWidth: 1,
        borderColor: colors.tintLine,
        backgroundColor: colors.tint,
    },
    top: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xxs },
    state: { flexGrow: 1, minHeight: size.touch, flexDirection: 'row', alignItems: 'center' },
}));
