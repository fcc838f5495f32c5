import { IDLE_VIEW, RESET_MS, STOP_GRACE_MS } from '../../src/domain/dictation';
import { openDictationScreen, pass } from '../standins/dictationScreen';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

// This recogniser keeps no promises: a test can send anything to any listener at any time.
const setUp = outcomeOf => {
    const speech = { start: jest.fn(), stop: jest.fn(), cancel: jest.fn() };
    const unsubscribe = jest.fn();
    const connectivity = {
        isOnline: jest.fn(async () => true),
        onOffline: jest.fn(() => unsubscribe),
    };
    const permission = { request: jest.fn(async () => 'granted') };
    const screen = openDictationScreen({ speech, connectivity, permission }, outcomeOf);
    const listener = () => speech.start.mock.lastCall[0];
    return { screen, speech, connectivity, permission, listener, unsubscribe };
};

const listen = async outcomeOf => {
    const parts = setUp(outcomeOf);
    await parts.screen.speak();
    parts.listener().onReady();
    return parts;
};

test('shows partials, saves the first value of a final, and listens again after 2 s', async () => {
    const { screen, speech, listener } = await listen();
    listener().onPartial(['bre']);
    expect(screen.view).toEqual({ ...IDLE_VIEW, phase: 'listening', partial: 'bre' });
    expect(screen.lines).toEqual([]);

    listener().onFinal(['bread', 'bred']);
    expect(screen.lines).toEqual(['bread']);
    await pass(1999);
    expect(speech.start).toHaveBeenCalledTimes(1);
    await pass(1);
    expect(screen.view).toEqual({ ...IDLE_VIEW, phase: 'resetting' });
    listener().onReady();
    listener().onReady();
    expect(screen.cues).toEqual(['ready', 'saved', 'ready']);
});

test('a repeated final is not saved, during the reset or in the next phrase', async () => {
    const { screen, listener } = await listen();
    const first = listener();
    first.onFinal(['bread']);
    first.onFinal(['bread']);
    await pass(RESET_MS);
    first.onFinal(['bread']);
    expect(screen.lines).toEqual(['bread']);
});

test('a second press of Speak opens no second microphone', async () => {
    const { screen, speech } = setUp();
    screen.start();
    await screen.speak();
    await screen.speak();
    expect(speech.start).toHaveBeenCalledTimes(1);
});

test.each([
    ['empty', { phase: 'resetting', missed: true }, ['missed']],
    ['filled', { problem: 'full' }, ['saved', 'stopped']],
    ['full', { problem: 'full' }, ['stopped']],
])('a phrase whose outcome is %s', async (outcome, view, cues) => {
    const { screen, listener } = await listen(() => outcome);
    listener().onFinal(['bread']);
    expect(screen.view).toEqual({ ...IDLE_VIEW, ...view });
    expect(screen.cues).toEqual(['ready', ...cues]);
});

test('offline asks for no permission, and abort clears the problem', async () => {
    const { screen, connectivity, permission } = setUp();
    connectivity.isOnline.mockResolvedValue(false);
    await screen.speak();
    expect(screen.view.problem).toBe('offline');
    expect(permission.request).not.toHaveBeenCalled();
    screen.abort();
    expect(screen.view).toEqual(IDLE_VIEW);
});

test.each([
    ['denied', async () => 'denied'],
    ['unavailable', () => Promise.reject(new Error('No activity'))],
])('a permission request can end as %s, with nothing recorded', async (problem, request) => {
    const { screen, speech, permission } = setUp();
    permission.request.mockImplementation(request);
    await screen.speak();
    expect(screen.view).toEqual({ ...IDLE_VIEW, problem });
    expect(speech.start).not.toHaveBeenCalled();
});

test('leaving straight after Speak shows no prompt', async () => {
    const { screen, permission } = setUp();
    screen.start();
    screen.abort();
    await pass();
    expect(permission.request).not.toHaveBeenCalled();
});

test.each([
    ['goToBackground', 1],
    ['stop', 0],
    ['abort', 0],
])('%s under the permission prompt leads to %i microphones', async (action, count) => {
    const { screen, speech, permission } = setUp();
    permission.request.mockImplementation(async () => {
        screen[action]();
        return 'granted';
    });
    await screen.speak();
    expect(speech.start).toHaveBeenCalledTimes(count);
});

test.each(['abort', 'goToBackground'])('%s drops a result still on its way', async action => {
    const { screen, speech, listener, unsubscribe } = await listen();
    screen.stop();
    screen[action]();
    listener().onFinal(['bread']);
    expect(screen.lines).toEqual([]);
    expect(speech.cancel).toHaveBeenCalled();
    expect(unsubscribe).toHaveBeenCalledTimes(1);
    expect(jest.getTimerCount()).toBe(0);
});

test('aborting from inside onPhrase leaves nothing running', async () => {
    const { screen, listener } = await listen(() => {
        screen.abort();
        return 'saved';
    });
    listener().onFinal(['bread']);
    expect(screen.view).toEqual(IDLE_VIEW);
    expect(jest.getTimerCount()).toBe(0);
});

test('Stop gives up on a final that never comes, and says that the words were missed', async () => {
    const { screen, listener } = await listen();
    listener().onPartial(['bre']);
    screen.stop();
    expect(screen.view).toMatchObject({ phase: 'stopping', partial: 'bre' });
    await pass(STOP_GRACE_MS);
    expect(screen.view).toEqual({ ...IDLE_VIEW, missed: true });
    expect(screen.lines).toEqual([]);
});

test('Stop, Speak and Stop again saves the phrase and ends', async () => {
    const { screen, listener } = await listen();
    screen.stop();
    screen.start();
    screen.stop();
    listener().onFinal(['bread']);
    expect(screen).toMatchObject({ lines: ['bread'], view: IDLE_VIEW });
});

test.each([
    [['network', 'network', 'network'], 'offline'],
    [['network', 'network', 'no-speech', 'network', 'network'], null],
    [Array(6).fill('failed'), null],
])('after the errors %j the problem is %s', async (codes, problem) => {
    const { screen, listener } = await listen();
    for (const code of codes) {
        listener().onError(code);
        await pass(RESET_MS);
    }
    expect(screen.view).toMatchObject({ problem, phase: problem ? 'idle' : 'resetting' });
});

test('a long silent walk never stops the loop or sounds a miss', async () => {
    const { screen, listener } = await listen();
    for (let silence = 0; silence < 50; silence += 1) {
        listener().onError('no-speech');
        expect(screen.view.missed).toBe(true);
        await pass(RESET_MS);
        listener().onReady();
    }
    expect(screen.view).toEqual({ ...IDLE_VIEW, phase: 'listening' });
    expect(screen.cues).not.toContain('missed');
});
