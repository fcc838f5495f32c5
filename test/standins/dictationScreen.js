import { IDLE_VIEW } from '../../src/domain/dictation';
import { createDictation } from '../../src/services/core/dictation.service';

export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/** Stands in for Setup: runs a dictation over the given services and records what it reports. */
export const openDictationScreen = (services, outcomeOf = () => 'saved') => {
    const screen = { lines: [], cues: [], view: IDLE_VIEW, backgroundListeners: new Set() };
    const dictation = createDictation({
        ...services,
        onBackground: listener => {
            screen.backgroundListeners.add(listener);
            return () => screen.backgroundListeners.delete(listener);
        },
        onPhrase: text => {
            screen.lines.push(text);
            return outcomeOf(text);
        },
        onCue: cue => screen.cues.push(cue),
        onChange: view => (screen.view = view),
    });
    return Object.assign(screen, dictation, {
        /** Presses Speak, and waits out the rest that a phone's microphone takes after closing. */
        speak: async () => {
            dictation.start();
            await pass(500);
        },
        goToBackground: () => screen.backgroundListeners.forEach(listener => listener()),
    });
};
