import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '../support/browserApp.mjs';
import { pageFaults } from '../support/pageFaults.mjs';
import { SAVED, TOURS } from '../support/tours.mjs';

const CONDITIONS = {
    light: { options: { colorScheme: 'light' }, axe: true },
    dark: { options: { colorScheme: 'dark' }, axe: true },
    'at 320 points': { options: { viewport: { width: 320, height: 568 } } },
    'at 320 points and 200% text': {
        options: { viewport: { width: 320, height: 568 } },
        textSize: 32,
    },
};

for (const [condition, { options, axe, textSize = 16 }] of Object.entries(CONDITIONS)) {
    test.describe(condition, () => {
        test.use({ ...options, contextOptions: { reducedMotion: 'reduce' } });
        for (const [name, tour] of Object.entries(TOURS)) {
            test(`${name} is accessible`, async ({ app, page, context }, info) => {
                const devtools = await context.newCDPSession(page);
                await devtools.send('Page.setFontSizes', { fontSizes: { standard: textSize } });
                await app.open(SAVED);
                await app.row('apples').waitFor();
                let stop = 10;
                const check = async (...buttons) => {
                    await app.press(...buttons);
                    await app.settle();
                    stop += 1;
                    await page.screenshot({ path: info.outputPath(`${stop}.png`) });
                    const { violations = [] } = axe ? await new AxeBuilder({ page }).analyze() : {};
                    const faults = [
                        ...(await page.evaluate(pageFaults)),
                        ...violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
                    ];
                    expect.soft(faults, `${stop}.png`).toEqual([]);
                };
                await tour({ app, page, context, check });
            });
        }
    });
}
