import { advance, IDLE_STATE, viewOf } from '../../domain/dictation';
import type { DictationEffect, DictationEvent } from '../../domain/dictation';
import type {
    ConnectivityService,
    Dictation,
    DictationCue,
    DictationProblem,
    DictationView,
    PermissionService,
    PhraseOutcome,
    SpeechService,
} from '../../types/speech';

interface DictationOptions {
    speech: SpeechService;
    connectivity: ConnectivityService;
    permission: PermissionService;
    onBackground: (listener: () => void) => () => void;
    onPhrase: (text: string) => PhraseOutcome;
    onCue: (cue: DictationCue) => void;
    onChange: (view: DictationView) => void;
}

/** Runs the dictation machine. It holds no timer or subscription while idle. */
export const createDictation = (options: DictationOptions): Dictation => {
    const { speech, connectivity, permission, onBackground, onPhrase, onCue, onChange } = options;
    let state = IDLE_STATE;
    let inbox: DictationEvent[] = [];
    let isDraining = false;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let subscriptions: (() => void)[] = [];
    // Counts closings, so that an answer to something asked before the last one is dropped.
    let turn = 0;

    const replyTo = (askedIn: number) => (event: DictationEvent) => {
        if (askedIn === turn) {
            send(event);
        }
    };

    const findProblem = async (askedIn: number): Promise<DictationProblem | null> => {
        if (!(await connectivity.isOnline())) {
            return 'offline';
        }
        // Someone who has left Setup meanwhile must not get a permission prompt.
        const answer = askedIn === turn ? await permission.request() : null;
        return answer === 'granted' ? null : answer;
    };

    const perform = (effect: DictationEffect) => {
        const reply = replyTo(turn);
        switch (effect.type) {
            case 'check':
                void findProblem(turn)
                    .catch(() => 'unavailable' as const)
                    .then(problem => reply({ type: 'checked', problem }));
                break;
            case 'watch':
                subscriptions = [
                    connectivity.onOffline(() => send({ type: 'offline' })),
                    // Android pauses timers in the background, so Stop's wait might never end.
                    onBackground(abort),
                ];
                break;
            case 'unwatch':
                subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
                break;
            case 'open':
                speech.start({
                    onReady: () => reply({ type: 'ready' }),
                    onPartial: ([text = '']) => reply({ type: 'partial', text }),
                    onFinal: ([text = '']) => reply({ type: 'final', text }),
                    onError: code => reply({ type: 'error', code }),
                });
                break;
            case 'finish':
                speech.stop();
                break;
            case 'close':
                turn += 1;
                clearTimeout(timer);
                speech.cancel();
                break;
            case 'wait':
                timer = setTimeout(() => send({ type: 'elapsed' }), effect.ms);
                break;
            case 'deliver': {
                // The outcome goes first, so that a repeated final finds its phrase already ended.
                const outcome = onPhrase(effect.text);
                inbox.unshift({ type: 'delivered', outcome });
                break;
            }
            case 'cue':
                onCue(effect.cue);
                break;
        }
    };

    // Effects and callbacks can raise events of their own; each waits for the one before it.
    const send = (event: DictationEvent) => {
        inbox.push(event);
        if (isDraining) {
            return;
        }
        isDraining = true;
        try {
            for (let next = inbox.shift(); next; next = inbox.shift()) {
                const [after, ...effects] = advance(state, next);
                const hasChanged = after !== state;
                state = after;
                effects.forEach(perform);
                if (hasChanged) {
                    onChange(viewOf(state));
                }
            }
        } finally {
            isDraining = false;
        }
    };

    const abort = () => {
        inbox = [];
        send({ type: 'abort' });
    };

    return { start: () => send({ type: 'start' }), stop: () => send({ type: 'stop' }), abort };
};
