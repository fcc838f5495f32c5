import { expect, test } from '../support/browserApp.mjs';

const read = (page, property) => page.locator('video').evaluate((v, name) => v[name], property);
const set = (page, values) =>
    page.locator('video').evaluate((v, all) => Object.assign(v, all), values);
const position = page => expect.poll(() => read(page, 'currentTime'));

const playToTheEnd = async ({ app, page }) => {
    await position(page).toBeGreaterThan(0);
    await set(page, { playbackRate: 12 });
    await expect(app.button('Continue')).toBeEnabled({ timeout: 90_000 });
    expect(await read(page, 'ended')).toBe(true);
};

const expectWayOut = async app => {
    await expect(app.text('Video unavailable')).toBeVisible({ timeout: 60_000 });
    await app.press('Continue');
    await expect(app.button('Setup')).toBeVisible();
    expect(await app.saved('app')).toMatchObject({ introWatched: true });
};

// Playwright's own calls count as gestures, which would lift the browser's real autoplay policy.
const refusePlay = (page, when) =>
    page.addInitScript(rule => {
        let wasTapped = false;
        addEventListener('pointerdown', () => (wasTapped = true), true);
        const { play } = HTMLMediaElement.prototype;
        HTMLMediaElement.prototype.play = function () {
            const rules = {
                withSound: !wasTapped && !this.muted,
                untilTap: !wasTapped,
                always: true,
            };
            const refusal = new DOMException('No gesture', 'NotAllowedError');
            return rules[rule] ? Promise.reject(refusal) : play.call(this);
        };
    }, when);

test('1. First-launch gate', async ({ app, page }) => {
    await app.open(null);
    await expect(app.text('Welcome to Aislewalk.')).toBeVisible();
    await expect(app.button('Continue')).toBeDisabled();
    await page.reload();
    await expect(app.button('Continue')).toBeDisabled();
    await playToTheEnd({ app, page });
    await expect(app.text('0:00 left')).toBeVisible();
    await app.press('Continue');
    await expect
        .poll(async () => (await app.rows()).slice(0, 4))
        .toEqual(['almond milk', 'almonds', 'apple juice', 'apples']);
    await expect(page.locator('video')).toHaveCount(0);
});

test('2. Intro not repeated', async ({ app, page }) => {
    await app.open(null);
    await playToTheEnd({ app, page });
    await page.reload();
    await expect(app.row('apples')).toBeVisible();
    await expect(page.locator('video')).toHaveCount(0);
});

test('the browser’s own controls cannot seek forward on the first run', async ({ app, page }) => {
    await app.open(null);
    await position(page).toBeGreaterThan(0);
    await set(page, { currentTime: await read(page, 'duration') });
    await position(page).toBeLessThan(60);
    await expect(app.button('Continue')).toBeDisabled();
    await expect(page.getByRole('slider')).toHaveCount(0);
});

test('the keyboard pauses, rewinds and mutes, and a pause is not a failure', async ({
    app,
    page,
}) => {
    await page.clock.install();
    await app.open(null);
    await position(page).toBeGreaterThan(0.5);
    await app.button('Pause').press('Space');
    await expect.poll(() => read(page, 'paused')).toBe(true);
    const wasMuted = await read(page, 'muted');
    for (const key of ['Tab', 'Enter', 'Tab', 'Enter']) await page.keyboard.press(key);
    await position(page).toBe(0);
    expect(await read(page, 'muted')).toBe(!wasMuted);
    await page.clock.runFor(30_000);
    await app.button('Play').press('Enter');
    await position(page).toBeGreaterThan(0);
    await expect(app.button('Continue')).toBeDisabled();
});

test('a pause from outside the page offers Play', async ({ app, page }) => {
    await app.open(null);
    await position(page).toBeGreaterThan(0);
    await page.locator('video').evaluate(video => video.pause());
    await app.press('Play video');
    await expect.poll(() => read(page, 'paused')).toBe(false);
});

test.describe('the gate never locks', () => {
    test('where sound is refused: it plays muted, and one tap unmutes', async ({ app, page }) => {
        await refusePlay(page, 'withSound');
        await app.open(null);
        await position(page).toBeGreaterThan(0);
        expect(await read(page, 'muted')).toBe(true);
        await app.press('Tap for sound');
        await expect.poll(() => read(page, 'muted')).toBe(false);
        expect(await read(page, 'paused')).toBe(false);
    });

    test('where autoplay is refused: Play starts it, with sound', async ({ app, page }) => {
        await refusePlay(page, 'untilTap');
        await app.open(null);
        await app.press('Play video');
        await position(page).toBeGreaterThan(0);
        expect(await read(page, 'muted')).toBe(false);
    });

    test('where even Play is refused', async ({ app, page }) => {
        await refusePlay(page, 'always');
        await app.open(null);
        await app.press('Play video');
        await expectWayOut(app);
    });

    test('on a missing file', async ({ app, page }) => {
        await page.route('**/*.mp4', route => route.fulfill({ status: 404 }));
        await app.open(null);
        await expect(app.button('Continue')).toBeDisabled();
        await expectWayOut(app);
    });

    test('on a file that is damaged halfway', async ({ app, page }) => {
        await page.route('**/*.mp4', async route => {
            const body = await (await route.fetch({ headers: {} })).body();
            await route.fulfill({ contentType: 'video/mp4', body: body.fill(0, body.length >> 1) });
        });
        await app.open(null);
        await position(page).toBeGreaterThan(0);
        await set(page, { playbackRate: 12 });
        await expectWayOut(app);
    });
});

test('a replay seeks freely, and is left by Skip or Back', async ({ app, page }) => {
    await app.open();
    await app.press('Settings', 'Replay the intro video');
    await position(page).toBeGreaterThan(0);
    expect(await read(page, 'muted')).toBe(false);
    await app.press('Pause');
    await page.getByRole('slider', { name: 'Video position' }).click();
    await position(page).toBeGreaterThan(50);
    await app.press('Skip', 'Replay the intro video');
    await expect(app.button('Skip')).toBeVisible();
    await page.goBack();
    await expect(app.button('Replay the intro video')).toBeVisible();
    await expect(page.locator('video')).toHaveCount(0);
});
