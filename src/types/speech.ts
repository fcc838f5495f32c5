export type SpeechErrorCode = 'no-speech' | 'network' | 'denied' | 'unavailable' | 'failed';

export interface SpeechListener {
    /** The microphone is open. May come twice, or never if results come first. */
    onReady: () => void;
    onPartial: (value: string[]) => void;
    onFinal: (value: string[]) => void;
    onError: (code: SpeechErrorCode) => void;
}

export interface SpeechService {
    /** Listens for one phrase, closes the microphone, and ends with one onFinal or one onError. */
    start: (listener: SpeechListener) => void;
    /** Asks for the result of what has been said so far. */
    stop: () => void;
    /** Closes the microphone. The listener hears nothing more. */
    cancel: () => void;
}

export interface ConnectivityService {
    isOnline: () => Promise<boolean>;
    /** Also calls the listener if the device is offline already. Returns how to unsubscribe. */
    onOffline: (listener: () => void) => () => void;
}

export interface PermissionService {
    request: () => Promise<'granted' | 'denied' | 'unavailable'>;
    /** Resolves false where the system's settings cannot be opened. */
    openSettings: () => Promise<boolean>;
}

/** `filled` was saved and took the store's last place; `full` found no place. */
export type PhraseOutcome = 'saved' | 'empty' | 'filled' | 'full';

export type DictationCue = 'ready' | 'saved' | 'missed' | 'stopped';

export type DictationProblem = 'offline' | 'denied' | 'unavailable' | 'full';

export interface DictationView {
    phase: 'idle' | 'starting' | 'listening' | 'resetting' | 'stopping';
    partial: string;
    missed: boolean;
    problem: DictationProblem | null;
}

export interface Dictation {
    start: () => void;
    /** Waits briefly for the final result of a phrase in progress. */
    stop: () => void;
    /** Stops at once and clears any problem. No phrase is delivered afterwards. */
    abort: () => void;
}
