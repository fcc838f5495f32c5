import { readFileSync } from 'node:fs';
import { serveBuiltApp } from '../../dev/serve.mjs';
import { test as base, expect } from '../support/browserApp.mjs';

// Each test has a server of its own to stop, since offline mode may not reach a service worker.
const test = base.extend({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads fixtures from the pattern.
    ownServer: async ({}, use) => {
        const server = await serveBuiltApp();
        await use(server);
        server.stop();
    },
    baseURL: ({ ownServer }, use) => use(ownServer.url),
    reloadOffline: ({ page, context, ownServer }, use) =>
        use(async () => {
            await page.waitForFunction(() => navigator.serviceWorker.controller);
            ownServer.stop();
            await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
            await context.setOffline(true);
            await page.reload();
        }),
});

test.use({ serviceWorkers: 'allow', permissions: ['microphone'] });

const position = page => expect.poll(() => page.locator('video').evaluate(v => v.currentTime));

const playToTheEnd = async (app, page) => {
    await position(page).toBeGreaterThan(0);
    await page.locator('video').evaluate(video => (video.playbackRate = 12));
    await expect(app.text('0:00 left')).toBeVisible({ timeout: 60_000 });
};

test('a whole trip works after an offline reload', async ({ app, page, reloadOffline }) => {
    await app.open({ activeStoreId: 2 });
    await reloadOffline();
    await app.press('Setup');
    await app.field('Walking order').fill('juice\ncondensed milk\nbacon');
    await app.press('Back', 'Add comment to juice');
    await app.field('Comment for juice').fill('2 litres');
    await app.tap('juice', 'bacon');
    await app.press('List');
    await app.expectRows(['juice, 2 litres', 'bacon']);
    await app.tap('juice', 'bacon');
    await app.press('Finish trip');
    await expect(app.text('2 of 2 picked')).toBeVisible();
    const fonts = await page.evaluate(() => [...document.fonts].map(font => font.status));
    expect(fonts).toEqual(['loaded', 'loaded']);
});

test('the video plays and seeks offline, though never opened before', async ({
    app,
    page,
    reloadOffline,
}) => {
    await app.open();
    await reloadOffline();
    await app.press('Settings', 'Replay the intro video');
    await position(page).toBeGreaterThan(0);
    await page.getByRole('slider', { name: 'Video position' }).click();
    await position(page).toBeGreaterThan(50);
    await playToTheEnd(app, page);

    // Safari opens with this request, and plays nothing if it gets the whole file.
    const answer = await page.locator('video').evaluate(async ({ src }) => {
        const response = await fetch(src, { headers: { Range: 'bytes=0-1' } });
        return [response.status, (await response.blob()).size];
    });
    expect(answer).toEqual([206, 2]);
});

test('the first visit’s video plays on when the service worker takes over', async ({
    app,
    page,
}) => {
    const file = readFileSync('src/assets/intro/intro.mp4');
    const body = file.subarray(0, 1 << 20);
    const headers = { 'Content-Range': `bytes 0-${body.length - 1}/${file.length}` };
    // The network gives only the start of the file, and the worker is installed after that.
    await page.route('**/*.mp4', async route => {
        if (route.request().headers().range === 'bytes=0-') {
            return route.fulfill({ status: 206, contentType: 'video/mp4', headers, body });
        }
        await page.waitForFunction(() => navigator.serviceWorker.controller);
        await route.abort();
    });
    const started = page.waitForResponse('**/*.mp4');
    await page.route('**/registerSW.js', route =>
        route.fulfill({ contentType: 'text/javascript' }),
    );
    await app.open(null);
    await started;
    await page.evaluate(() => navigator.serviceWorker.register('sw.js'));
    await playToTheEnd(app, page);
});

test('no screen makes a request to another origin', async ({ app, page, context, baseURL }) => {
    const origins = new Set();
    const note = request => origins.add(new URL(request.url()).origin);
    context.on('request', note);
    page.on('websocket', note);

    await app.open(null);
    await playToTheEnd(app, page);
    await app.press('Continue');
    await app.tap('apples');
    await app.press('List');
    await app.expectRows(['apples']);
    await app.tap('apples');
    await app.press('Finish trip', 'Done', 'Past trips', 'Back', 'Setup', 'Store 2', 'Speak');
    await page.waitForFunction(() => window.recogniser.isListening());
    await page.evaluate(() => window.recogniser.say('bread'));
    await app.press(
        'Stop',
        'Arrange',
        'Back',
        'Settings',
        'Replay the intro video',
        'Skip',
        'About',
    );
    await expect(page.getByRole('heading', { name: 'Privacy' })).toBeVisible();

    expect([...origins]).toEqual([new URL(baseURL).origin]);
});
