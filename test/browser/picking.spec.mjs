import { numberedItems } from '../../dev/sampleData.mjs';
import { expect, shopperAt, test } from '../support/browserApp.mjs';
import { centreOf, finger } from '../support/finger.mjs';

test('after a pick from search, the next letters start a new search', async ({ app, page }) => {
    await app.open();
    await app.field('Search').tap();
    await page.keyboard.type('brocoli');
    await app.row('broccoli').tap();
    await expect(app.field('Search')).toBeFocused();
    await page.keyboard.type('yeast');
    await app.expectRows(['yeast']);
});

for (const [width, names] of [
    [320, ['Default store', 'Store 2', 'Store 3', 'Store 4']],
    [390, ['Farmers market', 'Corner shop', 'Big shop by the park', 'Bakery']],
]) {
    test(`all four stores show by name at ${width} points`, async ({ app, page }) => {
        await page.setViewportSize({ width, height: 568 });
        const stores = names.map((name, index) => [index + 1, { name, lines: ['milk'] }]);
        await app.open({ stores: Object.fromEntries(stores) });
        for (const name of names) {
            await expect(app.button(name)).toHaveText(name);
            await expect(app.button(name)).toBeInViewport({ ratio: 1 });
        }
    });
}

test('the letter rail jumps by tap, drag and arrow key', async ({ app, page }) => {
    await app.open();
    const rail = page.getByRole('slider', { name: 'Jump to letter' });
    const { x, y, width, height } = await rail.boundingBox();
    await page.touchscreen.tap(x + width / 2, y + height - 4);
    await expect(app.row('zucchini')).toBeInViewport();

    const thumb = await finger(page, await centreOf(rail));
    await thumb.moveTo(y + 4);
    await thumb.lift();
    await expect(app.row('almond milk')).toBeInViewport();

    await rail.press('ArrowDown');
    await rail.press('ArrowDown');
    await expect(rail).toHaveAttribute('aria-valuetext', 'C');
    await expect.poll(async () => (await app.rowsInReach())[0]).toBe('cabbage');
});

test('the title row folds away on scroll, and Main keeps its place behind List', async ({
    app,
    page,
}) => {
    await app.open();
    await app.row('apples').hover();
    await page.mouse.wheel(0, 3000);
    await expect(page.getByRole('heading', { name: 'Aislewalk' })).not.toBeInViewport();
    await expect(app.row('apples')).not.toBeInViewport();
    const shown = await app.rowsInReach();
    await app.tap(shown[2]);
    await app.press('List', 'Back');
    await expect.poll(app.rowsInReach).toEqual(shown);
});

test('a comment field stays in view when the room shrinks, as under a keyboard', async ({
    app,
    page,
}) => {
    await app.open();
    await app.press('Add comment to baby wipes');
    await page.setViewportSize({ width: 390, height: 480 });
    await expect(app.field('Comment for baby wipes')).toBeInViewport({ ratio: 1 });
    await expect(app.field('Comment for baby wipes')).toBeFocused();
});

test('a tick does not scroll the list', async ({ app, page }) => {
    const items = numberedItems(60);
    await app.open({ stores: { 2: { lines: items, selected: items } } });
    await app.press('List', 'Store order');
    await app.row('item 0003').hover();
    await page.mouse.wheel(0, 1500);
    await expect(app.row('item 0030')).toBeInViewport();
    const before = await app.row('item 0030').boundingBox();
    await app.row('item 0030').tap();
    await expect(app.button('Finish trip')).toBeVisible();
    expect(await app.row('item 0030').boundingBox()).toEqual(before);
});

test('the browser’s Back closes a dialog, then leaves a screen', async ({ app, page }) => {
    await app.openSetup(['tea']);
    await app.press('Clear store');
    await page.goBack();
    await expect(app.button('Speak')).toBeVisible();
    await page.goBack();
    await app.expectRows(['tea']);
});

test('two tabs do not undo each other’s changes', async ({ app, context, page }) => {
    await app.open({ stores: { 2: { lines: ['tea', 'jam'] } } });
    const other = shopperAt(await context.newPage());
    await other.open(null);
    await other.tap('jam');
    await app.tap('tea');
    await Promise.all([app.press('Setup'), other.press('Setup')]);
    await other.field('Walking order').fill('tea\nrice\njam');
    await app.field('Store name').fill('Corner');
    await expect(app.field('Walking order')).toHaveValue('tea\nrice\njam');
    await other.press('Store 3');
    await expect(app.field('Store name')).toHaveValue('Corner');
    await page.reload();
    await app.press('Corner', 'List');
    await app.expectRows(['tea', 'jam']);
});

test('a sheet closes when another tab changes the list that it is about', async ({
    app,
    context,
}) => {
    await app.openSetup(['tea', 'jam']);
    await app.press('Arrange', 'Options for jam');
    const other = shopperAt(await context.newPage());
    await other.open(null);
    await other.press('Setup');
    await other.field('Walking order').fill('rice\ntea\njam');
    await app.expectRows(['rice', 'tea', 'jam']);
    await expect(app.button('Remove')).toBeHidden();
});
