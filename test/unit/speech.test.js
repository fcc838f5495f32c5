import { NativeModules } from 'react-native';
import { RESET_MS } from '../../src/domain/dictation';
import { toSpeechError } from '../../src/services/device/speechErrors';
import { pass } from '../standins/dictationScreen';
import { network } from '../standins/nativeNetInfo';
import { voice } from '../standins/nativeVoice';
import { expectNothingRunning, openOnPhone } from '../standins/speakingPhone';

jest.useFakeTimers();

let screen;

const say = async text => {
    voice.say(text);
    await pass(1300);
};

const expectToHearAgain = async () => {
    expect(screen.view).toMatchObject({ phase: 'resetting', missed: true });
    await pass(RESET_MS);
    await say('eggs');
    expect(screen.lines).toEqual(['eggs']);
};

afterEach(async () => {
    screen?.abort();
    await pass();
});

describe.each(['android', 'ios'])('on %s', os => {
    beforeEach(() => {
        screen = openOnPhone(os);
    });

    test('"condensed" then "condensed milk" is one line', async () => {
        await screen.speak();
        voice.partial('condensed');
        await pass(1000);
        expect(screen.view.partial).toBe('condensed');
        await say('condensed milk');
        expect(screen.lines).toEqual(['condensed milk']);
        expect(screen.cues).toEqual(['ready', 'saved']);
    });

    test('"bread", silence, "eggs" is two lines', async () => {
        await screen.speak();
        await say('bread');
        expect(voice.isListening()).toBe(false);
        await pass(80_000);
        await say('eggs');
        expect(screen.lines).toEqual(['bread', 'eggs']);
    });

    test('a null result saves nothing', async () => {
        await screen.speak();
        voice.nullResult();
        await expectToHearAgain();
    });

    test.each(['silence', 'network', 'audio'])('an error of %s resumes', async kind => {
        await screen.speak();
        voice.partial('bre');
        voice.fail(kind);
        await expectToHearAgain();
    });

    test.each([
        ['denied', () => voice.fail('denied')],
        ['unavailable', () => voice.fail('unavailable')],
        ['offline', () => network.setOnline(false)],
    ])('becoming %s stops the loop and saves no partial', async (problem, cause) => {
        await screen.speak();
        voice.partial('bre');
        cause();
        await expectNothingRunning(screen);
        expect(screen).toMatchObject({ lines: [], view: { problem } });
    });

    test('Stop keeps the phrase in progress', async () => {
        await screen.speak();
        voice.partial('bacon');
        screen.stop();
        await expectNothingRunning(screen);
        expect(screen).toMatchObject({ lines: ['bacon'], cues: ['ready', 'saved', 'stopped'] });
    });

    test.each([
        ['stop', ['bread', 'eggs']],
        ['abort', ['eggs']],
    ])('a quick %s and Speak still hears', async (action, lines) => {
        await screen.speak();
        voice.partial('bread');
        screen[action]();
        screen.start();
        await pass(200);
        voice.late('bread');
        await pass(300);
        await say('eggs');
        expect(screen.lines).toEqual(lines);
    });

    describe('with a microphone that opens after Stop', () => {
        beforeEach(async () => {
            voice.reset({ openDelayMs: 1000 });
            await screen.speak();
            screen.stop();
        });

        test('it is closed', async () => {
            await pass(1000);
            await expectNothingRunning(screen);
            expect(screen.cues).toEqual(['stopped']);
        });

        test('a new Speak takes it over', async () => {
            screen.start();
            await pass(1000);
            await say('eggs');
            expect(screen.lines).toEqual(['eggs']);
        });
    });

    test('a start that is never answered is tried again', async () => {
        jest.spyOn(NativeModules.Voice, 'startSpeech').mockImplementationOnce(() => {});
        await screen.speak();
        await pass(5000);
        await expectToHearAgain();
    });
});

describe('only on Android', () => {
    beforeEach(() => {
        screen = openOnPhone('android');
    });

    test('a result that comes well after the end event is saved once', async () => {
        await screen.speak();
        voice.partial('bred');
        voice.endWithoutResult();
        await pass(3000);
        await say('bread');
        voice.late('bread');
        expect(screen.lines).toEqual(['bread']);
    });

    test('an end event with no result saves no partial, and resumes', async () => {
        await screen.speak();
        voice.partial('bre');
        voice.endWithoutResult();
        await pass(5000);
        await expectToHearAgain();
    });

    test('a phone without a recogniser says so', async () => {
        voice.reset({ hasRecogniser: false });
        await screen.speak();
        await expectNothingRunning(screen);
        expect(screen.view.problem).toBe('unavailable');
    });
});

describe('only on iOS', () => {
    beforeEach(() => {
        screen = openOnPhone('ios');
    });

    test.each(['partial', 'empty', 'error', 'nothing'])(
        'the phrase is saved when Stop is answered with: %s',
        async answerToStop => {
            voice.reset({ answerToStop });
            await screen.speak();
            voice.partial('half and half');
            screen.stop();
            await pass(1000);
            await expectNothingRunning(screen);
            expect(screen.lines).toEqual(['half and half']);
        },
    );

    test('the same text sent again does not put off the end of the phrase', async () => {
        await screen.speak();
        voice.partial('bread');
        await pass(1000);
        voice.partial('bread');
        await pass(300);
        expect(screen.lines).toEqual(['bread']);
    });

    test('a task left running, for which start never settles, is cleared away', async () => {
        NativeModules.Voice.startSpeech('', () => {});
        await pass();
        await screen.speak();
        await expectToHearAgain();
    });

    test('a microphone closed without a word is noticed and reopened', async () => {
        await screen.speak();
        voice.level();
        voice.late('bread');
        await pass(3000);
        await expectToHearAgain();
    });
});

test.each([
    [{ code: '1', message: '1/Network timeout' }, 'network'],
    [{ code: '4', message: '4/error from server' }, 'failed'],
    [{ code: '6', message: '6/No speech input' }, 'no-speech'],
    [{ code: '8', message: '8/RecognitionService busy' }, 'failed'],
    [{ code: '13' }, 'unavailable'],
    [{ code: 'recognition_fail', message: '203/Retry' }, 'no-speech'],
    [{ code: 'recognition_fail', message: '1700/Not authorized' }, 'denied'],
    [{ code: 'recognition_fail', message: '9/Not an Android number' }, 'failed'],
    [{ message: 'Speech recognition not yet authorized' }, 'denied'],
    [{ message: 'Speech recognition restricted on this device' }, 'unavailable'],
    [{ message: 'Speech recognition is not available now' }, 'network'],
    [undefined, 'failed'],
])('the native error %j means %s', (error, code) => {
    expect(toSpeechError(error)).toBe(code);
});
