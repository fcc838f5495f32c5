import { IDLE_VIEW, RESET_MS } from '../../src/domain/dictation';
import { connectivityService as connectivity } from '../../src/services/device/connectivity.service.web';
import { permissionService as permission } from '../../src/services/device/permission.service.web';
import { speechService as speech } from '../../src/services/device/speech.service.web';
import { installBrowserRecogniser } from '../standins/browserRecogniser.mjs';
import { openDictationScreen, pass } from '../standins/dictationScreen';

jest.useFakeTimers();

let screen;
let offlineListeners;

/** A recogniser that sends no event of its own, under the prefixed name alone. */
const installMuteRecogniser = () => {
    const recogniser = { start: jest.fn(), stop: jest.fn(), abort: jest.fn() };
    window.SpeechRecognition = undefined;
    window.webkitSpeechRecognition = jest.fn(() => recogniser);
    return recogniser;
};

beforeEach(() => {
    offlineListeners = new Set();
    window.addEventListener = (type, listener) => offlineListeners.add(listener);
    window.removeEventListener = (type, listener) => offlineListeners.delete(listener);
    window.navigator = {
        onLine: true,
        language: 'en-GB',
        permissions: { query: async () => ({ state: 'prompt' }) },
    };
    installBrowserRecogniser();
    screen = openDictationScreen({ speech, connectivity, permission });
});

afterEach(() => {
    screen.abort();
    expect(window.recogniser.isListening()).toBe(false);
    expect(offlineListeners.size + jest.getTimerCount()).toBe(0);
});

test('saves a line for each phrase, and the one in progress at Stop', async () => {
    await screen.speak();
    window.recogniser.partial('condensed');
    expect(screen.view).toMatchObject({ phase: 'listening', partial: 'condensed' });
    window.recogniser.say('condensed milk');
    await pass(RESET_MS);
    window.recogniser.partial('eggs');
    screen.stop();
    await pass();
    expect(screen).toMatchObject({ lines: ['condensed milk', 'eggs'], view: IDLE_VIEW });
});

test.each([
    ['no-speech', null],
    ['network', null],
    ['aborted', null],
    ['not-allowed', 'denied'],
    ['audio-capture', 'unavailable'],
    ['service-not-allowed', 'unavailable'],
])('after the error %s the problem is %s', async (error, problem) => {
    await screen.speak();
    window.recogniser.fail(error);
    expect(screen.view).toMatchObject({ problem, missed: !problem });
    await pass(RESET_MS);
    expect(window.recogniser.isListening()).toBe(!problem);
});

test.each([
    ['offline', () => (navigator.onLine = false)],
    ['denied', () => (navigator.permissions.query = async () => ({ state: 'denied' }))],
    ['unavailable', () => (window.SpeechRecognition = window.webkitSpeechRecognition = undefined)],
])('Speak can find speech %s', async (problem, arrange) => {
    arrange();
    await screen.speak();
    expect(screen.view).toEqual({ ...IDLE_VIEW, problem });
});

test('a recogniser that throws at its start is unavailable', async () => {
    installMuteRecogniser().start.mockImplementation(() => {
        throw new Error('Not supported');
    });
    await screen.speak();
    expect(screen.view.problem).toBe('unavailable');
});

test('a connection lost while listening stops the loop', async () => {
    await screen.speak();
    offlineListeners.forEach(listener => listener());
    expect(screen.view.problem).toBe('offline');
});

test('a connection lost during the permission check stops the loop', async () => {
    navigator.permissions.query = async () => {
        navigator.onLine = false;
        return { state: 'granted' };
    };
    await screen.speak();
    expect(screen.view.problem).toBe('offline');
});

test('without the Permissions API the recogniser is left to ask', async () => {
    navigator.permissions = undefined;
    await screen.speak();
    expect(screen.view.phase).toBe('listening');
    expect(await permission.openSettings()).toBe(false);
});

test('pieces are joined with no start event, and a phrase that never ends is given up', async () => {
    const recogniser = installMuteRecogniser();
    await screen.speak();
    recogniser.onresult({ results: [[{ transcript: 'half' }], [{ transcript: ' and half' }]] });
    expect(screen.view).toMatchObject({ phase: 'listening', partial: 'half and half' });
    await pass(5000);
    expect(recogniser.stop).toHaveBeenCalled();
    await pass(5000);
    expect(screen).toMatchObject({ lines: [], cues: ['ready', 'missed'] });
});
