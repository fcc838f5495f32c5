import fc from 'fast-check';
import { STOP_GRACE_MS } from '../../src/domain/dictation';
import { pass } from '../standins/dictationScreen';
import { network } from '../standins/nativeNetInfo';
import { voice } from '../standins/nativeVoice';
import { expectNothingRunning, openOnPhone } from '../standins/speakingPhone';

jest.useFakeTimers();

const PHRASES = 300;

// Each can strike in any phase: it follows the phrase before it after a random pause.
const MISHAPS = {
    silence: () => voice.fail('silence'),
    networkError: () => voice.fail('network'),
    nullResult: () => voice.nullResult(),
    longWalk: () => pass(45_000),
    lateResult: () => {
        voice.level();
        voice.late('late');
    },
    cutShort: () => {
        voice.partial('unfinished');
        voice.fail('audio');
    },
    droppedConnection: async screen => {
        voice.partial('unfinished');
        network.setOnline(false);
        await expectNothingRunning(screen);
        network.setOnline(true);
    },
    switchedStore: screen => {
        voice.partial('unfinished');
        screen.abort();
        screen.start();
        voice.late('unfinished');
    },
    background: screen => screen.goToBackground(),
    stop: screen => screen.stop(),
    speak: screen => screen.start(),
};

const ENDINGS = {
    pause: async (screen, text) => {
        voice.say(text);
        await pass(1300);
    },
    stop: async (screen, text) => {
        voice.partial(text);
        screen.stop();
        await pass();
    },
    stopThenSpeak: async (screen, text) => {
        const stopped = ENDINGS.stop(screen, text);
        screen.start();
        await stopped;
    },
};

const phrase = fc.record({
    // Few names, so that one is often said twice running.
    text: fc.constantFrom('bread', 'eggs', 'condensed milk', 'half and half', 'pâté'),
    ending: fc.constantFrom('pause', 'pause', ...Object.keys(ENDINGS)),
    mishaps: fc.array(fc.tuple(fc.nat(3000), fc.constantFrom(...Object.keys(MISHAPS))), {
        maxLength: 3,
    }),
});

// The shopper presses Speak if the loop has stopped, and speaks once the microphone is open.
const untilListening = async screen => {
    await pass();
    for (let tries = 0; tries < 20 && !voice.isListening(); tries += 1) {
        await screen.speak();
    }
    expect(screen.view.phase).toBe('listening');
};

test.each(['android', 'ios'])('a walk on %s saves each phrase once, in order', async os => {
    const walks = fc.array(phrase, { minLength: PHRASES, maxLength: PHRASES });
    const property = fc.asyncProperty(walks, async walk => {
        const screen = openOnPhone(os);
        for (const { text, ending, mishaps } of walk) {
            await untilListening(screen);
            voice.partial(text.slice(0, 3));
            await ENDINGS[ending](screen, text);
            for (const [pauseMs, mishap] of mishaps) {
                await pass(pauseMs);
                await MISHAPS[mishap](screen);
            }
        }
        screen.stop();
        await pass(screen.view.phase === 'stopping' ? STOP_GRACE_MS : 0);
        await expectNothingRunning(screen);
        expect(screen.lines).toEqual(walk.map(({ text }) => text));
        expect(screen.cues.filter(cue => cue === 'saved')).toHaveLength(PHRASES);
    });
    await fc.assert(property, { seed: 300, numRuns: 10, endOnFailure: true });
});
