import { act, fireEvent, screen } from '@testing-library/react-native';
import film from '../../src/assets/intro/intro.json';
import { storage } from '../standins/memoryStorage';
import { video } from '../standins/nativeVideo';
import * as app from '../support/phoneApp';

const install = () => app.launchOn({});
const isWatched = () => storage.read('app').introWatched;
const slider = () => screen.queryByRole('adjustable', { name: 'Video position' });

// React renders only between waits, and the player acts on what was rendered.
const watch = async seconds => {
    for (let second = 0; second < seconds; second += 1) await app.wait(1000);
};

const expectLocked = () => {
    expect(app.button('Continue')).toBeDisabled();
    expect(app.shows('Video unavailable')).toBe(false);
    expect(isWatched()).toBe(false);
};

const expectWayOut = async () => {
    expect(app.shows('Video unavailable')).toBe(true);
    expect(isWatched()).toBe(true);
    await app.press('Continue');
    expect(app.hasButton('Setup')).toBe(true);
};

beforeEach(() => void video.reset());

test('1. First-launch gate', async () => {
    await install();
    await watch(film.seconds - 1);
    expect(video.player).toMatchObject({ isPlaying: true, props: { muted: false } });
    await app.press('Continue');
    await app.pressSystemBack();
    expectLocked();
    expect(app.rows()).toEqual([]);

    await watch(2);
    expect(isWatched()).toBe(true);
    await app.press('Continue');
    expect(app.button('Default store')).toBeSelected();
    expect(app.rows().slice(0, 4)).toEqual(['almond milk', 'almonds', 'apple juice', 'apples']);
    await app.pressSystemBack();
    expect(video.player).toBeNull();
});

test('2. Intro not repeated', async () => {
    await install();
    await watch(film.seconds + 1);
    await app.restart();
    expect(app.hasButton('Setup')).toBe(true);
    expect(video.player).toBeNull();
});

describe('on the first run', () => {
    beforeEach(install);

    test('every launch opens the video until it has been watched', async () => {
        await watch(60);
        await app.restart();
        expectLocked();
    });

    test('it rewinds, and offers no way forward', async () => {
        await watch(15);
        const { position } = video.player;
        await app.press('Rewind 10 seconds');
        expect(video.player.position).toBe(position - 10);
        await app.press('Rewind 10 seconds');
        expect(video.player.position).toBe(0);
        expect(slider()).toBeNull();
        expect(app.hasButton('Skip')).toBe(false);
    });

    test('the caption and the time left follow the video', async () => {
        await watch(film.seconds - 64);
        const { text } = film.captions.findLast(({ from }) => from <= video.player.position);
        expect(app.shows(text)).toBe(true);
        expect(app.shows(film.captions[0].text)).toBe(false);
        expect(app.shows('1:05 left')).toBe(true);
    });

    test('it mutes and unmutes', async () => {
        await app.press('Mute');
        expect(video.player.props.muted).toBe(true);
        expect(app.hasButton('Tap for sound')).toBe(false);
        await app.press('Unmute');
        expect(video.player.props.muted).toBe(false);
    });

    test.each([
        ['a pause', () => app.press('Pause'), () => app.press('Play')],
        ['the background', () => app.setAppState('background'), () => app.setAppState('active')],
        ['Control Centre', () => app.setAppState('inactive'), () => app.setAppState('active')],
        ['lost audio focus', () => act(video.loseFocus), () => app.press('Play video')],
    ])('%s is not a failure', async (_, stop, resume) => {
        await watch(5);
        await stop();
        await watch(30);
        expectLocked();
        expect(video.player.position).toBeLessThan(6);
        await resume();
        await watch(3);
        expect(video.player).toMatchObject({ isPlaying: true, props: { muted: false } });
    });
});

describe('the gate never locks', () => {
    test('on a missing file', async () => {
        video.isMissing = true;
        await install();
        await watch(9);
        expectLocked();
        await watch(1);
        await expectWayOut();
    });

    test('on a stall halfway', async () => {
        video.stallsAt = 60;
        await install();
        await watch(69);
        expectLocked();
        await watch(2);
        await expectWayOut();
    });

    test('on refused audio focus, where it plays muted', async () => {
        video.refusesFocus = true;
        await install();
        await watch(5);
        expect(video.player).toMatchObject({ isPlaying: true, props: { muted: true } });
        expect(app.hasButton('Tap for sound')).toBe(true);
        await watch(film.seconds);
        expect(app.shows('Video unavailable')).toBe(false);
        expect(app.button('Continue')).toBeEnabled();
    });

    test('again, when a failed video is tried once more', async () => {
        video.isMissing = true;
        await install();
        await watch(10);
        video.reset();
        await app.press('Try again');
        await watch(1);
        expect(video.player.isPlaying).toBe(true);
        expect(app.button('Continue')).toBeEnabled();
    });
});

describe('a replay from Settings', () => {
    beforeEach(async () => {
        await app.launch();
        await app.press('Settings', 'Replay the intro video');
        await watch(1);
    });

    test('seeks forward', () => {
        fireEvent(slider(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
        expect(video.player.position).toBe(5);
    });

    test.each([
        ['Skip', () => app.press('Skip')],
        ['the system’s Back', app.pressSystemBack],
    ])('is left by %s, which unmounts the player', async (_, leave) => {
        await leave();
        expect(app.hasButton('Replay the intro video')).toBe(true);
        expect(video.player).toBeNull();
    });

    test('ends on Continue, and can start over', async () => {
        await watch(film.seconds);
        expect(app.button('Continue')).toBeEnabled();
        await app.press('Replay');
        expect(video.player).toMatchObject({ isPlaying: true, position: 0 });
    });
});
