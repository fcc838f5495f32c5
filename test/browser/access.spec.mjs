import { readFileSync } from 'node:fs';
import AxeBuilder from '@axe-core/playwright';
import { numberedItems } from '../../dev/sampleData.mjs';
import { expect, test } from '../support/browserApp.mjs';
import { pageFaults } from '../support/pageFaults.mjs';

const storeName = id => `The big supermarket by road ${id}A`;
const LONG = 'aubergines, the small striped ones from the far end of row 9';
const COMMENT = 'only if they are firm and not too dear, '.repeat(3).slice(0, 119) + '!';
const LINES = ['## Fruit and vegetables', 'apples', 'bread', 'cheese', LONG, ...numberedItems(20)];
const WALKED = ['apples', LONG, 'bread', 'cheese'];

const SAVED = {
    stores: {
        1: {
            name: storeName(1),
            lines: LINES,
            selected: ['apples', 'bread', { itemName: LONG, comment: COMMENT }, 'kale'],
            drafts: { [LONG]: COMMENT },
            trips: [WALKED],
        },
        2: {
            name: storeName(2),
            lines: numberedItems(999).concat(LONG),
            selected: numberedItems(999),
        },
        3: { name: storeName(3), lines: [] },
    },
};

// Each tour calls `check` on every screen, sheet and dialog that it passes.
const TOURS = {
    Main: async ({ app, check }) => {
        await check();
        await app.comment('apples', 'green');
        await check();
        await check('Clear selections');
        await check('Clear');
        await app.field('Search').fill('aples');
        await check();
        await check('Add “aples” to this store');
        await check('Cancel', 'Erase text', 'Past trips');
        await check(/4 items$/);
        await check('Delete trip');
        await check('Back', storeName(3));
        await check('List');
        await check('Back', storeName(2));
    },
    List: async ({ app, check }) => {
        await check('Repeat trip', 'List', 'Store order');
        await check(`Options for ${LONG}`);
        await check('Move after…');
        await app.press('Cancel');
        for (const name of WALKED) await app.row(name).press('Enter');
        await check('Hide picked');
        await check('Finish trip');
        await check('Move it');
    },
    Setup: async ({ app, check }) => {
        await check('Setup', 'Text');
        await app.chooseFile('Import text file', 'weekly.txt', `Dairy:\n- milk\n- ${LONG}${LONG}`);
        await app.button('Replace').waitFor();
        await check();
        await check('Replace', 'Earlier versions');
        await check(/before an import/);
        await check('Cancel', 'Copy another store');
        await check('Cancel', 'Reset to default');
        await check('Cancel', 'Clear store');
        await app.press('Cancel');
        await app.chooseFile('Import text file', 'weekly.csv', 'milk');
        await check();
        await app.press('OK');
        await app.field('Store name').fill('');
        await app.field('Walking order').fill(numberedItems(1001).join('\n'));
        await check('Back');
        await check('Keep editing');
    },
    Speech: async ({ app, check, context }) => {
        await context.grantPermissions([]);
        await check('Setup', 'Speak');
        await check('Open settings');
        await context.grantPermissions(['microphone']);
        await app.press('OK', 'Speak');
        await app.say(LONG);
        await check('New aisle');
        await context.setOffline(true);
        await check();
    },
    Arrange: async ({ app, check }) => {
        await check('Setup', 'Arrange');
        await check(`Options for ${LONG}`);
        await check('Rename');
        await check('Save');
        await check('Add aisle', 'Next');
        await app.press('Cancel');
        await app.tap('apples');
        await check();
    },
    Settings: async ({ app, check }) => {
        await check('Settings', /^Appearance/);
        await check('Cancel');
        await app.chooseFile(
            'Restore a backup',
            'b.json',
            readFileSync('test/fixtures/backup-1.json'),
        );
        await check();
        await check('Cancel', 'About', /^MIT/);
        await check('Close');
    },
    Recovery: async ({ app, page, check }) => {
        const spoil = async (key, text) => {
            await page.evaluate(
                entry => localStorage.setItem(...entry),
                [`aislewalk\\${key}`, text],
            );
            await page.reload();
        };
        await spoil('store:3', '{');
        await app.text('Some saved data is damaged').waitFor();
        await check();
        await page.evaluate(() => {
            Storage.prototype.setItem = () => {
                throw new DOMException('Full', 'QuotaExceededError');
            };
        });
        await check('OK');
        await expect(page.getByRole('alert')).toContainText('Couldn’t save');
        await page.reload();
        await spoil('app', '{"schemaVersion":2}');
        await app.text('Update Aislewalk').waitFor();
        await check();
    },
};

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
