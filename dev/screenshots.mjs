// Writes the README's picture from the built browser app.
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { installBrowserRecogniser } from '../test/standins/browserRecogniser.mjs';
import { shopperAt } from '../test/support/browserApp.mjs';
import { launchOptions } from './chromium.mjs';
import { serveBuiltApp } from './serve.mjs';

const WALKED = ['bananas', 'apples', 'orange juice', 'avocados', 'sourdough', 'bagels', 'bacon'];

const server = await serveBuiltApp();
const browser = await chromium.launch(launchOptions());
try {
    const page = await browser.newPage({
        baseURL: server.url,
        viewport: { width: 390, height: 780 },
        deviceScaleFactor: 1.5,
        permissions: ['microphone'],
        reducedMotion: 'reduce',
        serviceWorkers: 'block',
    });
    await page.addInitScript(installBrowserRecogniser);
    await page.clock.install();
    const app = shopperAt(page);
    const pictures = [];
    const picture = async () => {
        await app.settle();
        pictures.push(await page.screenshot());
    };
    const pick = async names => {
        for (const name of names) {
            await app.tap(name);
            await page.clock.fastForward(20_000);
        }
    };

    const selected = [...WALKED.filter(name => name !== 'avocados'), 'butter'];
    await app.open({
        stores: { 1: { selected, drafts: { avocados: 'two, ripe' }, trips: [WALKED] } },
    });
    await app.tap('avocados');
    await picture();

    await app.press('List', 'Store order');
    await pick(WALKED.slice(0, 2));
    await picture();

    await app.press('Back', 'Store 2', 'Setup');
    await app.field('Walking order').fill('## Produce\nbananas\nspinach\n## Bakery\nbread');
    await app.press('Speak');
    await app.say('bagels');
    await page.waitForFunction(() => window.recogniser.isListening());
    await page.evaluate(() => window.recogniser.partial('condensed milk'));
    await picture();

    await app.press('Default store', 'Back', 'List', 'Store order');
    await pick(WALKED.slice(2));
    await page.emulateMedia({ colorScheme: 'dark' });
    await app.press('Finish trip');
    await picture();

    await sharp(pictures, { join: { across: 4, shim: 30, background: '#D9D8D4' } })
        .png({ palette: true })
        .toFile('docs/screens.png');
} finally {
    await browser.close();
    server.stop();
}
