import { readFileSync } from 'node:fs';
import { numberedItems } from '../../dev/sampleData.mjs';
import { expect } from './browserApp.mjs';

// Names, items and comments as long as they may be.
const storeName = id => `The big supermarket by road ${id}A`;
const LONG = 'aubergines, the small striped ones from the far end of row 9';
const COMMENT = 'only if they are firm and not too dear, '.repeat(3).slice(0, 119) + '!';
const LINES = ['## Fruit and vegetables', 'apples', 'bread', 'cheese', LONG, ...numberedItems(20)];
const WALKED = ['apples', LONG, 'bread', 'cheese'];

export const SAVED = {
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
export const TOURS = {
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
    Intro: async ({ app, page, check }) => {
        await check('Settings', 'Replay the intro video', 'Pause');
        await app.save({ introWatched: false });
        await page.waitForFunction(() => document.querySelector('video')?.currentTime > 1);
        await check();
        await page.locator('video').evaluate(video => (video.playbackRate = 0));
        await app.text('Video unavailable').waitFor({ timeout: 60_000 });
        await check();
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
