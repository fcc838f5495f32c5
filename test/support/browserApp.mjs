import { test as base, expect } from '@playwright/test';
import { savedData, storeInBrowser } from '../../dev/sampleData.mjs';
import { serveBuiltApp } from '../../dev/serve.mjs';
import { installBrowserRecogniser } from '../standins/browserRecogniser.mjs';
import { rowName } from './rowName.mjs';

// Runs in the page. The list recycles its rows, so their order there is not their order on screen.
const namesFromTop = (rows, keyboard) =>
    rows
        .map(row => ({ row, box: row.getBoundingClientRect() }))
        .filter(({ row, box }) => {
            const middle = box.top + box.height / 2;
            const isUncovered = row.contains(document.elementFromPoint(box.left + 60, middle));
            return keyboard === undefined || (isUncovered && middle < innerHeight - keyboard);
        })
        .sort((a, b) => a.box.top - b.box.top)
        .map(({ row }) => row.ariaLabel);

// Runs in the page, until nothing has scrolled for some frames.
const untilStill = async () => {
    let stillFrames = 0;
    const restart = () => (stillFrames = 0);
    addEventListener('scroll', restart, true);
    while (stillFrames++ < 12) await new Promise(requestAnimationFrame);
    removeEventListener('scroll', restart, true);
};

/** The app in one tab, found by role and name as a screen reader would find it. */
export const shopperAt = page => {
    const ready = page.locator(':not([aria-busy=true] *)');
    const button = name => page.getByRole('button', { name, exact: true }).and(ready);
    const row = name => page.getByRole('checkbox', { name: rowName(name) }).and(ready);
    const rows = async keyboard => {
        await page.waitForFunction(() => !document.querySelector('[aria-busy=true]'));
        return page.getByRole('checkbox').evaluateAll(namesFromTop, keyboard);
    };
    const app = {
        button,
        row,
        rows,
        field: name => page.getByRole('textbox', { name, exact: true }),
        text: words => page.getByText(words).filter({ visible: true }),
        expectRows: names => expect.poll(rows).toEqual(names),
        /** Takes the options of `savedData`, or null for a fresh install. */
        open: async saved => {
            if (saved !== null) await page.addInitScript(storeInBrowser, savedData(saved));
            await page.goto('/');
        },
        press: async (...names) => {
            for (const name of names) await button(name).click();
        },
        tap: async (...names) => {
            for (const name of names) await row(name).click();
        },
        chooseFile: async (buttonName, name, content) => {
            const chooser = page.waitForEvent('filechooser');
            await button(buttonName).click();
            const file = { name, mimeType: 'text/plain', buffer: Buffer.from(content) };
            await (await chooser).setFiles(file);
        },
        /** Writes saved data over what the open app has, and reloads. */
        save: async saved => {
            for (const [key, text] of Object.entries(savedData(saved))) {
                await page.evaluate(
                    entry => localStorage.setItem(...entry),
                    [`aislewalk\\${key}`, text],
                );
            }
            await page.reload();
        },
        /** Opens Setup on store 2, which holds these lines. */
        openSetup: async (lines, more) => {
            await app.open({ stores: { 2: { lines, ...more } } });
            await app.press('Setup');
            await button('Speak').waitFor();
        },
        comment: async (item, text) => {
            await app.press(`Add comment to ${item}`);
            await app.field(`Comment for ${item}`).pressSequentially(text);
        },
        isListening: () => page.evaluate(() => window.recogniser.isListening()),
        say: async phrase => {
            await expect.poll(app.isListening).toBe(true);
            await page.evaluate(words => window.recogniser.say(words), phrase);
        },
        settle: () => page.evaluate(untilStill),
        /** The rows that a thumb could tap without scrolling, above a keyboard of this height. */
        rowsInReach: (keyboard = 0) => rows(keyboard),
        expectOrder: (names, id = 2) =>
            expect.poll(async () => (await app.saved(`store:${id}`)).itemOrder).toEqual(names),
        saved: key => page.evaluate(k => JSON.parse(localStorage.getItem(`aislewalk\\${k}`)), key),
    };
    return app;
};

export const test = base.extend({
    server: [
        // eslint-disable-next-line no-empty-pattern -- Playwright reads fixtures from the pattern.
        async ({}, use) => {
            const server = await serveBuiltApp();
            await use(server);
            server.stop();
        },
        { scope: 'worker' },
    ],
    baseURL: ({ server }, use) => use(server.url),
    app: async ({ page, context }, use) => {
        const errors = [];
        context.on('weberror', report => errors.push(report.error().message));
        // The browser's own recogniser would contact its maker.
        await context.addInitScript(installBrowserRecogniser);
        await use(shopperAt(page));
        expect(errors).toEqual([]);
    },
});

export { expect };
