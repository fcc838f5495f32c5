import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import { Keyboard } from 'react-native';
import { startDictation, stopDictation, useDictation } from '../../store/dictation.store';
import { dismissToast } from '../../store/toast.store';
import { speechStrings } from '../../strings/speech.strings';
import type { Store } from '../../types/records';
import { Pill } from '../shared/Pill';
import { StayAwake } from '../shared/StayAwake';
import { ListTools } from './ListTools';
import { SpeechPanel } from './SpeechPanel';
import { SpeechProblem } from './SpeechProblem';
import { SpokenCue } from './SpokenCue';

export const TextFooter = ({ store }: { store: Store }) => {
    const isListening = useDictation(walk => walk.view.phase !== 'idle');
    const speak = () => {
        Keyboard.dismiss();
        dismissToast();
        startDictation(store.id);
    };
    return (
        <>
            {isListening && <StayAwake />}
            <SpokenCue />
            <SpeechProblem />
            <SpeechPanel />
            <ListTools store={store} />
            <Pill
                icon={isListening ? Square : Mic}
                label={isListening ? speechStrings.stop : speechStrings.speak}
                onPress={isListening ? stopDictation : speak}
            />
        </>
    );
};
