// The native side of @react-native-voice/voice, acting as VoiceModule.java or Voice.m according to
// Platform.OS. Importing this file installs it, so import it before the library.
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

const ERRORS = {
    android: {
        silence: { code: '7', message: '7/No match' },
        network: { code: '2', message: '2/Network error' },
        audio: { code: '3', message: '3/Audio recording error' },
        denied: { code: '9', message: '9/Insufficient permissions' },
        unavailable: { code: '12', message: "12/Didn't understand, please try again." },
    },
    ios: {
        silence: { code: 'recognition_fail', message: '1110/No speech detected' },
        network: { message: 'Speech recognition is not available now' },
        audio: { code: 'input' },
        denied: { message: 'User denied access to speech recognition' },
        unavailable: { code: 'recognition_fail', message: '201/Siri and Dictation are disabled' },
    },
};

const DEFAULTS = {
    hasRecogniser: true,
    openDelayMs: 0,
    // What a stop is answered with: final, empty, error, nothing, or on iOS partial.
    answerToStop: 'final',
};

let settings = DEFAULTS;
let isOpen = false;
let words = '';
let opening;

const isIos = () => Platform.OS === 'ios';
const emit = (name, body) => DeviceEventEmitter.emit(`onSpeech${name}`, body);
const soon = action => void Promise.resolve().then(action);

const open = () => {
    isOpen = true;
    words = '';
    emit('Start', isIos() ? undefined : { error: false });
};

const sendIosResult = (text, isFinal) => {
    emit('Results', { value: [text] });
    emit('PartialResults', { value: [text, `not ${text}`] });
    emit('Recognized', { isFinal });
};

const endWith = (text, isFinal = true) => {
    isOpen = false;
    if (isIos()) {
        if (text !== null) {
            sendIosResult(text, isFinal);
        }
        emit('End');
    } else {
        emit('End', { error: false });
        emit('Results', { value: text ? [text, `not ${text}`] : [] });
    }
};

const partial = text => {
    if (isIos()) {
        sendIosResult(text, false);
    } else {
        if (!words) {
            emit('Start', { error: false });
        }
        emit('PartialResults', { value: [text] });
    }
    words = text;
};

const fail = kind => {
    // iOS announces a withdrawn recogniser without closing the microphone.
    isOpen = isIos() && kind === 'network';
    emit('Error', { error: ERRORS[Platform.OS][kind] });
};

const whileOpen = action => argument => void (isOpen && action(argument));

const ANSWERS = {
    final: () => (words ? endWith(words) : fail('silence')),
    partial: () => endWith(words, false),
    empty: () => endWith(''),
    error: () => fail('silence'),
    nothing: () => {},
};

NativeModules.Voice = {
    addListener: () => {},
    removeListeners: () => {},
    isSpeechAvailable: callback => soon(() => callback(settings.hasRecogniser, false)),
    startSpeech: (...args) => {
        if (isIos() && isOpen) {
            // The callback is never called.
            const error = { message: 'Speech recognition already started!' };
            return soon(() => emit('Error', { error }));
        }
        soon(() => args.at(-1)(false));
        opening = settings.openDelayMs ? setTimeout(open, settings.openDelayMs) : soon(open);
    },
    stopSpeech: callback => {
        soon(() => callback(false));
        soon(whileOpen(ANSWERS[settings.answerToStop]));
    },
    destroySpeech: callback => {
        isOpen = false;
        // iOS opens from an authorisation callback, which a teardown does not withdraw.
        if (!isIos()) {
            clearTimeout(opening);
        }
        soon(() => callback(false));
    },
};

/** A closed microphone hears nothing, so only `late` has any effect on one. */
export const voice = {
    isListening: () => isOpen,
    partial: whileOpen(partial),
    /** A whole phrase. Android ends it at once; iOS waits to be stopped. */
    say: whileOpen(text => {
        partial(text);
        if (!isIos()) {
            endWith(text);
        }
    }),
    /** Takes silence, network, audio, denied or unavailable. */
    fail: whileOpen(fail),
    nullResult: whileOpen(() => endWith(null)),
    endWithoutResult: whileOpen(() => emit('End', { error: false })),
    level: whileOpen(() => emit('VolumeChanged', { value: 3 })),
    /** A result of an earlier phrase. iOS sends no event for it, and closes any newer microphone. */
    late: text => {
        if (isIos()) {
            isOpen = false;
        } else if (!isOpen) {
            endWith(text);
        }
    },
    reset: (overrides = {}) => {
        settings = { ...DEFAULTS, ...overrides };
        isOpen = false;
    },
};
