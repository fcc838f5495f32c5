import type { SpeechErrorCode, SpeechListener, SpeechService } from '../../types/speech';

// TypeScript's DOM types have the results, but not the recogniser.
interface Recogniser {
    lang: string;
    interimResults: boolean;
    onstart: (() => void) | null;
    onaudiostart: (() => void) | null;
    onresult: ((event: { results: SpeechRecognitionResultList }) => void) | null;
    onerror: ((event: { error: string }) => void) | null;
    onend: (() => void) | null;
    start: () => void;
    stop: () => void;
    abort: () => void;
}

declare const window: Partial<
    Record<'SpeechRecognition' | 'webkitSpeechRecognition', new () => Recogniser>
>;

// docs/speech.md gives the reason for each.
const PAUSE_MS = 5000;
const RESULT_MS = 5000;

const ERRORS: Partial<Record<string, SpeechErrorCode>> = {
    'no-speech': 'no-speech',
    network: 'network',
    'not-allowed': 'denied',
    'audio-capture': 'unavailable',
    'service-not-allowed': 'unavailable',
    'language-not-supported': 'unavailable',
};

let active: Recogniser | null = null;
let deadline: ReturnType<typeof setTimeout> | undefined;

const cancel = () => {
    clearTimeout(deadline);
    if (active) {
        active.onstart = active.onaudiostart = active.onresult = null;
        active.onerror = active.onend = null;
        active.abort();
        active = null;
    }
};

const start = (listener: SpeechListener) => {
    const fail = (code: SpeechErrorCode) => {
        cancel();
        listener.onError(code);
    };
    const finish = () => {
        deadline = setTimeout(() => fail('failed'), RESULT_MS);
        active?.stop();
    };
    const onResult: Recogniser['onresult'] = ({ results }) => {
        // A phrase in progress comes in pieces, the settled words first.
        const pieces = Array.from(results);
        const value = [pieces.map(piece => piece[0]?.transcript.trim()).join(' ')];
        if (pieces.at(-1)?.isFinal) {
            cancel();
            listener.onFinal(value);
        } else {
            clearTimeout(deadline);
            deadline = setTimeout(finish, PAUSE_MS);
            listener.onPartial(value);
        }
    };

    cancel();
    const Recognition = window.SpeechRecognition ?? window.webkitSpeechRecognition;
    if (!Recognition) {
        return fail('unavailable');
    }
    try {
        active = new Recognition();
        active.lang = navigator.language;
        active.interimResults = true;
        active.onstart = active.onaudiostart = () => listener.onReady();
        active.onresult = onResult;
        active.onerror = ({ error }) => fail(ERRORS[error] ?? 'failed');
        active.onend = () => fail('no-speech');
        active.start();
    } catch {
        fail('unavailable');
    }
};

export const speechService: SpeechService = { start, stop: () => active?.stop(), cancel };
