import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { startDictation, stopDictation, useIsDictating } from '../../store/dictation.store';
import { dismissToast } from '../../store/toast.store';
import { speechStrings } from '../../strings/speech.strings';
import { space } from '../../theme/spacing';
import type { Store } from '../../types/records';
import { Pill } from '../shared/Pill';
import { StayAwake } from '../shared/StayAwake';
import { ListTools } from './ListTools';
import { SpeechPanel } from './SpeechPanel';
import { SpeechProblem } from './SpeechProblem';
import { SpokenCue } from './SpokenCue';

// Past this share of the screen the tools scroll, so that Stop and the editor keep their room.
const TOOLS_SHARE = 0.32;

export const TextFooter = ({ store }: { store: Store }) => {
    const isListening = useIsDictating();
    const maxHeight = useWindowDimensions().height * TOOLS_SHARE;
    const speak = () => {
        Keyboard.dismiss();
        dismissToast();
        startDictation(store.id);
    };
    return (
        <>
            {isListening && <StayAwake />}
            <SpokenCue />
            <ScrollView
                bounces={false}
                keyboardShouldPersistTaps="handled"
                style={{ maxHeight }}
                contentContainerStyle={styles.tools}
            >
                <SpeechProblem />
                <SpeechPanel />
                <ListTools store={store} />
            </ScrollView>
            <Pill
                icon={isListening ? Square : Mic}
                label={isListening ? speechStrings.stop : speechStrings.speak}
                onPress={isListening ? stopDictation : speak}
            />
        </>
    );
};

const styles = StyleSheet.create({
    tools: { gap: space.xs },
});
