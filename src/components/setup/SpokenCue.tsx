import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDictation } from '../../store/dictation.store';
import { speechStrings } from '../../strings/speech.strings';
import { AppText } from '../shared/AppText';

/** All that a screen reader says during a walk. It is silent while the microphone is open. */
export const SpokenCue = () => {
    const words = useDictation(({ cue }) => (cue ? speechStrings.cues[cue] : ''));
    useAnnouncement(words);
    return (
        <AppText role="status" style={styles.unseen}>
            {words}
        </AppText>
    );
};

const styles = StyleSheet.create({
    unseen: { position: 'absolute', width: 1, height: 1, opacity: 0, overflow: 'hidden' },
});
