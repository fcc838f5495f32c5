import type { SpeechErrorCode } from '../../types/speech';

type Meanings = Partial<Record<string, SpeechErrorCode>>;

// SpeechRecognizer's ERROR_ numbers. Its server errors, 4 and 11, also occur on a good connection.
const ANDROID: Meanings = {
    1: 'network',
    2: 'network',
    6: 'no-speech',
    7: 'no-speech',
    9: 'denied',
    12: 'unavailable',
    13: 'unavailable',
};

// The Speech framework's numbers, which arrive only as the start of the message: "1110/No speech".
const IOS: Meanings = {
    102: 'unavailable',
    201: 'unavailable',
    203: 'no-speech',
    1110: 'no-speech',
    1700: 'denied',
};

export const toSpeechError = ({ code = '', message = '' } = {}): SpeechErrorCode => {
    if (code === 'recognition_fail') {
        return IOS[parseInt(message, 10)] ?? 'failed';
    }
    if (/denied access|not yet authorized/.test(message)) {
        return 'denied';
    }
    if (message.includes('restricted on this device')) {
        return 'unavailable';
    }
    // iOS withdraws a working recogniser while it cannot reach Apple, and brings it back later.
    if (message.includes('not available now')) {
        return 'network';
    }
    return ANDROID[code] ?? 'failed';
};
