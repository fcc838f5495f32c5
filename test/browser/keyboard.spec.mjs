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

test('a dialog takes focus, closes on Escape and gives focus back', async ({ app, page }) => {
    await app.openSetup(['tea']);
    await app.button('Clear store').press('Enter');
    await expect(page.getByRole('dialog')).toBeFocused();
    await page.keyboard.press('Escape');
    await expect(app.button('Clear store')).toBeFocused();
});
