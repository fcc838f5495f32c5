import { numberedItems } from '../../dev/sampleData.mjs';
import { expect, test } from '../support/browserApp.mjs';
import { centreOf, finger } from '../support/finger.mjs';

const ITEMS = numberedItems(300);

const grab = async (page, name) =>
    finger(page, await centreOf(page.getByRole('img', { name: `Drag ${name}` })));

const openArrange = async (app, lines) => {
    await app.openSetup(lines);
    await app.press('Arrange');
    await app.settle();
};

test('an item is dragged by touch', async ({ app, page }) => {
    await openArrange(app, ['apples', 'bread', 'cheese', 'dates']);
    const target = await centreOf(app.row('cheese'));
    const thumb = await grab(page, 'apples');
    await thumb.moveTo(target.y + 20);
    await thumb.lift();
    await app.expectOrder(['bread', 'cheese', 'apples', 'dates']);
    await app.expectRows(['bread', 'cheese', 'apples', 'dates']);
    await app.press('Undo change');
    await app.expectRows(['apples', 'bread', 'cheese', 'dates']);
});

test('a folded aisle is dragged with its items', async ({ app, page }) => {
    await openArrange(app, ['## Fruit', 'apples', 'pears', '## Dairy', 'milk', 'eggs']);
    await app.press('Fold all');
    await app.settle();
    const target = await centreOf(app.button('Unfold Dairy'));
    const thumb = await grab(page, 'Fruit');
    await thumb.moveTo(target.y + 20);
    await thumb.lift();
    await app.expectOrder(['milk', 'eggs', 'apples', 'pears']);
});

test('a drag held at the edge scrolls on through a virtualised list', async ({ app, page }) => {
    await openArrange(app, ITEMS);
    expect((await app.rows()).length).toBeLessThan(100);
    const footer = await app.button('Add aisle').boundingBox();
    await app.row(ITEMS[14]).scrollIntoViewIfNeeded();
    await app.settle();
    const thumb = await grab(page, ITEMS[14]);
    await thumb.moveTo(footer.y - 20);
    await expect
        .poll(async () => (await app.rowsInReach()).some(name => name > ITEMS[70]), {
            timeout: 60_000,
        })
        .toBe(true);
    await expect(app.row(ITEMS[14])).toBeInViewport();
    await thumb.lift();
    const place = async () => (await app.saved('store:2')).itemOrder.indexOf(ITEMS[14]);
    await expect.poll(place).toBeGreaterThan(65);
});

test('a swipe beside the handles scrolls, and moves nothing', async ({ app, page }) => {
    await openArrange(app, ITEMS);
    const thumb = await finger(page, await centreOf(app.row(ITEMS[8])));
    await thumb.moveTo(280);
    await thumb.lift();
    await expect(app.row(ITEMS[0])).not.toBeInViewport();
    await app.expectOrder(ITEMS);
});

test('item 280 of 300 moves to fourth place', async ({ app }) => {
    await openArrange(app, ITEMS);
    await app.field('Find an item').fill('280');
    await app.press('Options for item 0280', 'Move after…');
    await app.field('Find a place').fill('0003');
    await app.press('After item 0003');
    await app.expectOrder(ITEMS.toSpliced(279, 1).toSpliced(3, 0, 'item 0280'));
});

test('a move is offered after two trips, and accepted', async ({ app, page }) => {
    const walked = ['apples', 'juice', 'bread', 'cheese', 'eggs'];
    await page.clock.install();
    await app.open({ stores: { 2: { lines: walked.toSorted(), selected: walked } } });
    const shop = async () => {
        await app.press('List', 'Store order');
        for (const name of walked) {
            await app.tap(name);
            await page.clock.fastForward(20_000);
        }
        await app.press('Finish trip');
        await expect(app.text('5 of 5 picked')).toBeVisible();
    };
    await shop();
    await expect(app.button('Move it')).toBeHidden();
    await app.press('Done', 'Repeat trip');
    await shop();
    await expect(
        app.text('On your last two trips you picked it right after apples.'),
    ).toBeVisible();
    await app.press('Move it', 'Done');
    await app.expectOrder(walked);
});
