import { create } from 'zustand';
import { IDLE_VIEW } from '../domain/dictation';
import { MAX_ITEMS } from '../domain/limits';
import { asOneLine, cutLine, headingLine, isItem } from '../domain/lines';
import { createDictation } from '../services/core/dictation.service';
import { connectivityService } from '../services/device/connectivity.service';
import { hapticsService } from '../services/device/haptics.service';
import { permissionService } from '../services/device/permission.service';
import { screenReaderService } from '../services/device/screenReader.service';
import { speechService } from '../services/device/speech.service';
import { systemService } from '../services/device/system.service';
import type { StoreId } from '../types/records';
import type { DictationCue, DictationView, PhraseOutcome } from '../types/speech';
import { appendLine, removeLastLine, saveTyped } from './editor.store';
import { records } from './records.store';

interface Walk {
    /** Where Speak was tapped. Every phrase goes there, whichever store is active by then. */
    storeId: StoreId;
    view: DictationView;
    cue: DictationCue | null;
    /** The next phrase names an aisle. */
    aisleNext: boolean;
    /** The lines added so far, for Undo. */
    spoken: string[];
    lastWasCut: boolean;
}

export const useDictation = create<Walk>(() => ({
    storeId: 1,
    view: IDLE_VIEW,
    cue: null,
    aisleNext: false,
    spoken: [],
    lastWasCut: false,
}));

export const useIsDictating = () => useDictation(walk => walk.view.phase !== 'idle');

const isFull = (id: StoreId) => records()[`store:${id}`].itemOrder.length >= MAX_ITEMS;

const savePhrase = (phrase: string): PhraseOutcome => {
    const { storeId, aisleNext, spoken } = useDictation.getState();
    const words = asOneLine(phrase);
    if (words === '' || !isItem(words)) return 'empty';
    const whole = aisleNext ? headingLine(words) : words;
    const line = cutLine(whole);
    if (!appendLine(storeId, line)) return 'full';
    const lastWasCut = line !== whole;
    useDictation.setState({ aisleNext: false, spoken: [...spoken, line], lastWasCut });
    return isFull(storeId) ? 'filled' : 'saved';
};

const dictation = createDictation({
    speech: speechService,
    connectivity: connectivityService,
    permission: {
        ...permissionService,
        // A screen reader reads out the button's new name, which must not become the first item.
        request: async () => {
            const answer = await permissionService.request();
            await screenReaderService.pause();
            return answer;
        },
    },
    onBackground: listener => systemService.onBackground(listener),
    onPhrase: savePhrase,
    onCue: cue => {
        hapticsService.play(cue);
        useDictation.setState({ cue });
    },
    onChange: view => useDictation.setState({ view }),
});

export const startDictation = (storeId: StoreId) => {
    if (saveTyped().over > 0 || isFull(storeId)) {
        return useDictation.setState({ view: { ...IDLE_VIEW, problem: 'full' } });
    }
    useDictation.setState({ storeId });
    dictation.start();
};

export const stopDictation = dictation.stop;

/** Stops at once and forgets the walk, so that nothing late or undone touches another list. */
export const endDictation = () => {
    dictation.abort();
    useDictation.setState(useDictation.getInitialState());
};

export const toggleAisleNext = () =>
    useDictation.setState(walk => ({ aisleNext: !walk.aisleNext }));

export const undoSpoken = () => {
    const { storeId, spoken } = useDictation.getState();
    const line = spoken.at(-1);
    if (line !== undefined) removeLastLine(storeId, line);
    useDictation.setState({ spoken: spoken.slice(0, -1), lastWasCut: false });
};
