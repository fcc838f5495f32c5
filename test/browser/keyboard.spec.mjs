import { expect, test } from '../support/browserApp.mjs';

const focusedName = page => page.evaluate(() => document.activeElement.ariaLabel);

test('a whole trip can be done from a keyboard', async ({ app, page }) => {
    const use = async (name, key = 'Enter') => {
        await page.getByLabel(name, { exact: true }).filter({ visible: true }).waitFor();
        for (let stop = 0; stop < 40 && (await focusedName(page)) !== name; stop += 1) {
            await page.keyboard.press('Tab');
        }
        expect(await focusedName(page)).toBe(name);
        await page.keyboard.press(key);
    };
    await app.open({ activeStoreId: 2 });
    await use('Setup');
    await use('Walking order', 't');
    await page.keyboard.type('ea\njam');
    await use('Back');
    await use('Add comment to tea');
    await page.keyboard.type('green\n');
    await use('tea, green', 'Space');
    await use('List');
    await use('Store order');
    await use('tea, green', 'Space');
    await use('Finish trip');
    await use('Done');
    expect((await app.saved('trips:2')).trips).toMatchObject([{ ticks: [{ comment: 'green' }] }]);
});

test('Tab walks a long list in A–Z order, although its rows are recycled', async ({
    app,
    page,
}) => {
    await app.open();
    await app.row('almond milk').focus();
    const visited = [];
    for (let row = 0; row < 45; row += 1) {
        visited.push(await focusedName(page));
        await page.keyboard.press('Tab');
        await page.keyboard.press('Tab');
        await app.settle();
    }
    const { itemOrder } = await app.saved('store:1');
    expect(visited).toEqual(itemOrder.sort(new Intl.Collator('en').compare).slice(0, 45));
});

test('Tab enters the list at the letter that the rail has reached', async ({ app, page }) => {
    await app.open();
    const rail = page.getByRole('slider', { name: 'Jump to letter' });
    await rail.press('ArrowDown');
    await rail.press('ArrowDown');
    await app.settle();
    await page.keyboard.press('Tab');
    await expect(app.row('cabbage')).toBeFocused();
    await app.button('Setup').press('Shift+Tab');
    await app.settle();
    await expect(page.locator('main :focus')).toBeInViewport();
    expect((await app.rowsInReach())[0]).toBe('cabbage');
});

test('a held Space picks one item', async ({ app, page }) => {
    const items = ['tea', 'jam', 'figs'];
    await app.open({ stores: { 2: { lines: items, selected: items } }, hidePicked: true });
    await app.press('List', 'Store order');
    await app.row('tea').focus();
    await page.keyboard.down('Space');
    await page.keyboard.down('Space');
    await app.expectRows(['jam', 'figs']);
});

test('a dialog takes focus, closes on Escape and gives focus back', async ({ app, page }) => {
    await app.openSetup(['tea']);
    await app.button('Clear store').press('Enter');
    await expect(page.getByRole('dialog')).toBeFocused();
    await page.keyboard.press('Escape');
    await expect(app.button('Clear store')).toBeFocused();
});
