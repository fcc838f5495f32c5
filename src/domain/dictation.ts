import type {
    DictationCue,
    DictationProblem,
    DictationView,
    PhraseOutcome,
    SpeechErrorCode,
} from '../types/speech';

export const RESET_MS = 2000;
export const STOP_GRACE_MS = 2000;

// A shop's captive Wi-Fi can look online. A recogniser that never gets through shows that it isn't.
const NETWORK_ERRORS_WHEN_OFFLINE = 3;

const PHASE_OF_STEP = {
    idle: 'idle',
    checking: 'starting',
    opening: 'starting',
    listening: 'listening',
    resetting: 'resetting',
    reopening: 'resetting',
    stopping: 'stopping',
    // Speak was pressed while Stop still waited for its phrase.
    restarting: 'starting',
} as const;

type Step = keyof typeof PHASE_OF_STEP;

interface DictationState extends Omit<DictationView, 'phase'> {
    step: Step;
    networkErrorsInARow: number;
}

type SpeechEvent =
    | { type: 'ready' }
    | { type: 'partial' | 'final'; text: string }
    | { type: 'error'; code: SpeechErrorCode }
    | { type: 'delivered'; outcome: PhraseOutcome };

export type DictationEvent =
    | SpeechEvent
    | { type: 'start' | 'stop' | 'abort' | 'offline' | 'elapsed' }
    | { type: 'checked'; problem: DictationProblem | null };

export type DictationEffect =
    // `close` also drops the running timer and the answer of a check still under way.
    | { type: 'check' | 'watch' | 'unwatch' | 'open' | 'finish' | 'close' }
    | { type: 'wait'; ms: number }
    | { type: 'deliver'; text: string }
    | { type: 'cue'; cue: DictationCue };

type Transition = [state: DictationState, ...effects: DictationEffect[]];

export const IDLE_STATE: DictationState = {
    step: 'idle',
    partial: '',
    missed: false,
    problem: null,
    networkErrorsInARow: 0,
};

export const viewOf = ({ step, partial, missed, problem }: DictationState): DictationView => ({
    phase: PHASE_OF_STEP[step],
    partial,
    missed,
    problem,
});

export const IDLE_VIEW = viewOf(IDLE_STATE);

const isOpening = (step: Step) => step === 'opening' || step === 'reopening';
const isFinishing = (step: Step) => step === 'stopping' || step === 'restarting';
const awaitsPhrase = (step: Step) => isOpening(step) || step === 'listening' || isFinishing(step);

const signal = (cue: DictationCue): DictationEffect => ({ type: 'cue', cue });

const halt = (problem: DictationProblem | null, cues: DictationCue[] = []): Transition => [
    { ...IDLE_STATE, problem, missed: cues.includes('missed') },
    { type: 'close' },
    { type: 'unwatch' },
    ...cues.map(signal),
    signal('stopped'),
];

const begin = (...first: DictationEffect[]): Transition => [
    { ...IDLE_STATE, step: 'checking' },
    ...first,
    { type: 'check' },
];

const endPhrase = (step: Step, cues: DictationCue[], networkErrorsInARow = 0): Transition => {
    if (step === 'stopping') {
        return halt(null, cues);
    }
    if (step === 'restarting') {
        return begin({ type: 'close' }, { type: 'unwatch' }, ...cues.map(signal));
    }
    return [
        { ...IDLE_STATE, step: 'resetting', missed: !cues.includes('saved'), networkErrorsInARow },
        { type: 'close' },
        ...cues.map(signal),
        { type: 'wait', ms: RESET_MS },
    ];
};

const fail = (state: DictationState, code: SpeechErrorCode): Transition => {
    if (code === 'denied' || code === 'unavailable') {
        return halt(code);
    }
    const networkErrors = code === 'network' ? state.networkErrorsInARow + 1 : 0;
    if (networkErrors === NETWORK_ERRORS_WHEN_OFFLINE) {
        return halt('offline');
    }
    // Walking in silence, or pressing Stop between items, loses nothing and earns no buzz.
    const nothingSaid = state.partial === '' && (code === 'no-speech' || isFinishing(state.step));
    return endPhrase(state.step, nothingSaid ? [] : ['missed'], networkErrors);
};

const settle = (state: DictationState, outcome: PhraseOutcome): Transition => {
    switch (outcome) {
        case 'saved':
            return endPhrase(state.step, ['saved']);
        case 'empty':
            return fail(state, 'failed');
        case 'filled':
            return halt('full', ['saved']);
        case 'full':
            return halt('full');
    }
};

const markReady = (state: DictationState): Transition =>
    isOpening(state.step)
        ? [{ ...state, step: 'listening', missed: false }, signal('ready')]
        : [state];

const hear = (state: DictationState, event: SpeechEvent): Transition => {
    switch (event.type) {
        case 'ready':
            return markReady(state);
        case 'partial':
            return markReady({ ...state, partial: event.text });
        case 'final':
            return [state, { type: 'deliver', text: event.text }];
        case 'delivered':
            return settle(state, event.outcome);
        case 'error':
            return fail(state, event.code);
    }
};

/** The whole dictation loop. An event that its step does not expect is late, and changes nothing. */
export const advance = (state: DictationState, event: DictationEvent): Transition => {
    const { step } = state;
    switch (event.type) {
        case 'start':
            if (step === 'stopping') {
                return [{ ...state, step: 'restarting' }];
            }
            return step === 'idle' ? begin() : [state];
        case 'checked':
            if (step !== 'checking') {
                return [state];
            }
            // Watching starts only now, as Android reports its permission prompt as the background.
            return event.problem
                ? halt(event.problem)
                : [{ ...state, step: 'opening' }, { type: 'watch' }, { type: 'open' }];
        case 'stop':
            if (step === 'listening') {
                return [
                    { ...state, step: 'stopping' },
                    { type: 'finish' },
                    { type: 'wait', ms: STOP_GRACE_MS },
                ];
            }
            if (isFinishing(step)) {
                return [{ ...state, step: 'stopping' }];
            }
            return step === 'idle' ? [state] : halt(null);
        case 'abort':
            return step === 'idle' ? [IDLE_STATE] : halt(null);
        case 'offline':
            return step === 'idle' ? [state] : halt('offline');
        case 'elapsed':
            if (step === 'resetting') {
                return [{ ...state, step: 'reopening' }, { type: 'open' }];
            }
            return isFinishing(step) ? fail(state, 'failed') : [state];
        default:
            return awaitsPhrase(step) ? hear(state, event) : [state];
    }
};
