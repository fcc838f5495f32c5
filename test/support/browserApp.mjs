import { test as base, expect } from '@playwright/test';
import { savedData, storeInBrowser } from '../../dev/sampleData.mjs';
import { serveBuiltApp } from '../../dev/serve.mjs';
import { installBrowserRecogniser } from '../standins/browserRecogniser.js';
import { rowName } from './rowName.mjs';

/** The app in one tab, found by role and name as a screen reader would find it. */
export const shopperAt = page => {
    const button = name => page.getByRole('button', { name, exact: true });
    const row = name => page.getByRole('checkbox', { name: rowName(name) });
    // The list recycles its rows, so their order on screen is not their order in the page.
    const rows = () =>
        page
            .getByRole('checkbox')
            .evaluateAll(all =>
                all
                    .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
                    .map(one => one.ariaLabel),
            );
    return {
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
        saved: key => page.evaluate(k => JSON.parse(localStorage.getItem(`aislewalk\\${k}`)), key),
    };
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
