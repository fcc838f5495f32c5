import Voice from '@react-native-voice/voice';
import { Platform } from 'react-native';
import type { SpeechErrorCode, SpeechListener, SpeechService } from '../../types/speech';
import { toSpeechError } from './speechErrors';

// docs/speech.md gives the reason for each.
const REST_MS = 500;
const OPEN_MS = 5000;
const SILENCE_MS = 30_000;
const ANDROID_RESULT_MS = 5000;
const IOS_PAUSE_MS = 1300;
const IOS_RESULT_MS = 1000;
const IOS_AUDIO_GAP_MS = 2000;

// The library has one recogniser and its events name no phrase, so this state is single too.
let microphone: 'closed' | 'resting' | 'opening' | 'open' | 'finishing' | 'closing' = 'closed';
let listener: SpeechListener | null = null;
let heard = '';
let closedAt = -Infinity;
let deadline: ReturnType<typeof setTimeout> | undefined;
let audioDeadline: ReturnType<typeof setTimeout> | undefined;

const isIos = () => Platform.OS === 'ios';
const isHearing = () => microphone === 'open' || microphone === 'finishing';

const setDeadline = (ms: number, action: () => void) => {
    clearTimeout(deadline);
    deadline = setTimeout(action, ms);
};

// A start that does not wait for destroy loses its listeners when the destroy completes.
const close = () => {
    const onClosed = () => {
        microphone = 'closed';
        closedAt = Date.now();
        openWhenFree();
    };
    clearTimeout(deadline);
    clearTimeout(audioDeadline);
    microphone = 'closing';
    Voice.destroy().then(onClosed, onClosed);
};

/** Ends the phrase, and returns whoever is still owed its result. */
const release = () => {
    if (microphone !== 'opening' && !isHearing()) {
        return null;
    }
    const owed = listener;
    listener = null;
    close();
    return owed;
};

const fail = (code: SpeechErrorCode) => release()?.onError(code);

const conclude = (value: string[]) => (value[0] ? release()?.onFinal(value) : fail('no-speech'));

// On iOS the last text heard is the result, as a final can be empty or absent. Android's partials
// are only guesses.
const awaitResult = () => {
    microphone = 'finishing';
    if (isIos()) {
        setDeadline(IOS_RESULT_MS, () => conclude([heard]));
    } else {
        setDeadline(ANDROID_RESULT_MS, () => fail('no-speech'));
    }
};

const finish = () => {
    if (microphone === 'open') {
        awaitResult();
        Voice.stop().catch(() => fail('failed'));
    }
};

const open = async () => {
    microphone = 'opening';
    heard = '';
    setDeadline(OPEN_MS, () => fail('failed'));
    // Without a recogniser Android reports only a client error, which would be retried for ever.
    if (!isIos() && !(await Voice.isAvailable())) {
        fail('unavailable');
    } else if (!listener) {
        release();
    } else if (microphone === 'opening') {
        // An empty locale is the device's own.
        await Voice.start('', { REQUEST_PERMISSIONS_AUTO: false });
    }
};

const openWhenFree = () => {
    if (!listener || microphone !== 'closed') {
        return;
    }
    const openNow = () => void open().catch(() => fail('failed'));
    if (Date.now() - closedAt < REST_MS) {
        microphone = 'resting';
        setDeadline(REST_MS, openNow);
    } else {
        openNow();
    }
};

const notePartial = (value: string[]) => {
    const [text] = value;
    if (!isHearing() || !text || text === heard) {
        return;
    }
    heard = text;
    if (microphone === 'open') {
        setDeadline(isIos() ? IOS_PAUSE_MS : ANDROID_RESULT_MS, finish);
    }
    listener?.onPartial(value);
};

// The library reads its handlers at start and ignores later ones, so they are set once.
Voice.onSpeechStart = () => {
    if (microphone !== 'opening') {
        return;
    }
    if (listener) {
        microphone = 'open';
        setDeadline(SILENCE_MS, finish);
        listener.onReady();
    } else {
        close();
    }
};

Voice.onSpeechPartialResults = ({ value = [] }) => {
    if (!isIos()) {
        notePartial(value);
    }
};

Voice.onSpeechResults = ({ value = [] }) => {
    if (isIos()) {
        notePartial(value);
    } else if (isHearing()) {
        conclude(value);
    }
};

// The end follows iOS's last result, and comes before Android's.
Voice.onSpeechEnd = () => {
    if (isIos() && isHearing()) {
        conclude([heard]);
    } else if (microphone === 'open') {
        awaitResult();
    }
};

Voice.onSpeechError = ({ error }) => {
    if (isIos() && microphone === 'finishing' && heard) {
        conclude([heard]);
    } else {
        fail(toSpeechError(error));
    }
};

// iOS reports a level for every audio buffer. Their ceasing is the only sign of a lost microphone.
Voice.onSpeechVolumeChanged = () => {
    if (isIos() && microphone === 'open') {
        clearTimeout(audioDeadline);
        audioDeadline = setTimeout(finish, IOS_AUDIO_GAP_MS);
    }
};

// A microphone that is still opening is closed at its start event instead: on iOS a destroy sent
// sooner is overtaken, and leaves it open with nobody listening.
const cancel = () => {
    listener = null;
    if (isHearing() || microphone === 'resting') {
        close();
    }
};

export const speechService: SpeechService = {
    start: next => {
        cancel();
        listener = next;
        openWhenFree();
    },
    stop: finish,
    cancel,
};
