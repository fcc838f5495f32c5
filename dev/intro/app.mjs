import { readFileSync } from 'node:fs';
import { storeInBrowser } from '../sampleData.mjs';
import { SCREEN } from './frame.mjs';

const START = Date.parse('2027-01-09T10:00:00Z');
const HOUR_MS = 3_600_000;
const LAYOUT_ROUNDS = 4;
const PATIENCE_MS = 30_000;

// Read as text, because tsx adds calls to a function that the page would not have.
const RECOGNISER = `${readFileSync('test/standins/browserRecogniser.mjs', 'utf8').replace(/^export /m, '')}
    installBrowserRecogniser();`;

const noteChanges = () => {
    const everything = { subtree: true, childList: true, attributes: true, characterData: true };
    window.changes = 0;
    new MutationObserver(() => (window.changes += 1)).observe(document.body, everything);
    for (const event of ['scroll', 'input', 'focusin', 'focusout', 'selectionchange']) {
        document.addEventListener(event, () => (window.changes += 1), true);
    }
};

/** Opens the app with its clock stopped, so that a slow machine films what a fast one does. */
export const openApp = async (browser, url, saved) => {
    const page = await browser.newPage({
        viewport: SCREEN,
        deviceScaleFactor: 2,
        locale: 'en-GB',
        permissions: ['microphone'],
        serviceWorkers: 'block',
    });
    await page.addInitScript(RECOGNISER);
    await page.addInitScript(storeInBrowser, saved);
    await page.clock.install({ time: START - HOUR_MS });
    await page.goto(url, { waitUntil: 'networkidle' });
    // The browser's own recogniser would contact its maker.
    if (!(await page.evaluate(() => 'recogniser' in window))) {
        throw new Error('The stand-in for the speech recogniser did not load.');
    }
    // A caret blinks by the real clock, and a phone shows no focus rings.
    await page.addStyleTag({ content: '* { caret-animation: manual; outline: none !important }' });
    await page.evaluate(noteChanges);
    await page.clock.pauseAt(START);

    const changes = () => page.evaluate(() => window.changes);
    const shoot = () => page.screenshot({ type: 'jpeg', quality: 96, caret: 'initial' });
    let last = {};

    /** The screen as a JPEG, which is the same buffer for as long as nothing changes. */
    const picture = async () => {
        const count = await changes();
        if (count !== last.count) last = { count, image: await shoot() };
        return last.image;
    };

    // Layout takes rounds of painting and of timers. A screenshot forces the painting.
    const nudge = async () => {
        await shoot();
        await page.clock.runFor(16);
    };

    return {
        page,
        picture,
        advance: ms => page.clock.runFor(ms),
        /** Waits, off camera, for a control, and returns where it is. */
        find: async locator => {
            const deadline = Date.now() + PATIENCE_MS;
            while (!(await locator.isVisible())) {
                if (Date.now() > deadline) throw new Error(`The app does not show ${locator}.`);
                await nudge();
            }
            return locator.boundingBox();
        },
        /** Lets a new screen finish its layout off camera. */
        settle: async () => {
            for (let round = 0; round < LAYOUT_ROUNDS; round += 1) await nudge();
        },
    };
};
