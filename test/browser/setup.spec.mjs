import { readFileSync } from 'node:fs';
import { numberedItems } from '../../dev/sampleData.mjs';
import { expect, test } from '../support/browserApp.mjs';

const download = async (app, page, button) => {
    const [file] = await Promise.all([page.waitForEvent('download'), app.press(button)]);
    return { name: file.suggestedFilename(), text: readFileSync(await file.path(), 'utf8') };
};

test('pressing Enter and pausing 2 s keeps the new blank line', async ({ app, page }) => {
    await app.openSetup([]);
    await app.field('Walking order').pressSequentially('bread\n');
    await page.waitForTimeout(2000);
    await app.expectOrder(['bread']);
    await page.keyboard.type('eggs');
    await expect(app.field('Walking order')).toHaveValue('bread\neggs');
});

test('text typed just before a reload is kept, and markup in it stays text', async ({
    app,
    page,
}) => {
    await app.openSetup([]);
    await app.field('Walking order').fill('<b>jam</b> & tea');
    await page.reload();
    await expect(app.text('<b>jam</b> & tea')).toBeVisible();
});

test('the editor follows the newest spoken line', async ({ app, context }) => {
    await context.grantPermissions(['microphone']);
    await app.openSetup(numberedItems(100));
    await app.press('Speak');
    await app.say('eggs');
    await expect(app.text('101 items · saved')).toBeVisible();
    const below = area => area.scrollHeight - area.scrollTop - area.clientHeight;
    await expect.poll(() => app.field('Walking order').evaluate(below)).toBeLessThan(2);
});

test('a browser with no recogniser is told what to do', async ({ app, page, context }) => {
    await context.grantPermissions(['microphone']);
    await app.openSetup([]);
    await page.evaluate(() => {
        window.SpeechRecognition = window.webkitSpeechRecognition = undefined;
    });
    await app.press('Speak');
    await expect(page.getByRole('alert')).toContainText('Use Chrome, Edge or Safari');
});

test('an export downloads under a safe name, and imports as the same list', async ({
    app,
    page,
}) => {
    const lines = ['## Käse', 'Gouda', '#2 coffee filters'];
    await app.openSetup(lines, { name: 'Aldi/Lidl #2' });
    const { name, text } = await download(app, page, 'Export text file');
    expect(name).toBe('Aldi Lidl 2.txt');
    await app.press('Store 3');
    await app.chooseFile('Import text file', name, text);
    await app.press('Replace');
    await expect(app.field('Walking order')).toHaveValue(lines.join('\n'));
});

for (const encoding of ['latin1', 'utf16le']) {
    test(`a ${encoding} file is refused`, async ({ app }) => {
        await app.openSetup(['tea']);
        await app.chooseFile('Import text file', 'LIST.TXT', Buffer.from('pâté', encoding));
        await expect(app.text('not UTF-8')).toBeVisible();
        await app.expectOrder(['tea']);
    });
}

test('a backup moves everything to a browser that has nothing', async ({ app, page }) => {
    await app.open({
        stores: { 2: { lines: ['tea', 'jam'], trips: [['jam']], drafts: { jam: 'fig' } } },
    });
    await app.press('Settings');
    const { name, text } = await download(app, page, 'Back up all stores');
    await page.evaluate(() => localStorage.clear());
    await app.save({});
    await app.press('Settings');
    await app.chooseFile('Restore a backup', name, text);
    await app.press('Restore', 'Back', 'Repeat trip', 'List');
    await app.expectRows(['jam, fig']);
});

test('the list is shared through the share sheet, or else copied', async ({
    app,
    page,
    context,
}) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await app.open({ stores: { 2: { lines: ['tea'], selected: ['tea'] } } });
    await page.evaluate(() => delete Navigator.prototype.share);
    await app.press('List', 'Share list as text');
    await expect(app.text('List copied')).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('Store 2\n\ntea');
    await page.evaluate(() => {
        navigator.share = async data => (window.shared = data);
    });
    await app.press('Share list as text');
    expect(await page.evaluate(() => window.shared)).toEqual({ text: 'Store 2\n\ntea' });
});

test('the wake lock is held only while List is in front', async ({ app, page }) => {
    await app.open({ keepAwake: true });
    await page.evaluate(() => {
        window.locks = 0;
        navigator.wakeLock.request = async () => {
            window.locks += 1;
            return { release: async () => (window.locks -= 1) };
        };
    });
    await app.press('List');
    await expect.poll(() => page.evaluate(() => window.locks)).toBe(1);
    await app.press('Back');
    await expect.poll(() => page.evaluate(() => window.locks)).toBe(0);
});
