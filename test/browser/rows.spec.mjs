import { numberedItems } from '../../dev/sampleData.mjs';
import { expect, test } from '../support/browserApp.mjs';
import { centreOf, finger } from '../support/finger.mjs';

const ITEMS = numberedItems(200);

const selected = async app => (await app.saved('selections:2')).map(entry => entry.itemName);

// Runs in the page. Nothing that the app puts off until after the paint can run in between.
const searchThenClick = ({ query, target }) => {
    document.execCommand('insertText', false, query);
    const rows = [...document.querySelectorAll('[role=checkbox]')];
    const onScreen = rows.filter(row => row.getBoundingClientRect().top < innerHeight);
    const names = onScreen.map(row => row.textContent);
    if (target) document.querySelector(target).click();
    return names;
};

test.describe('straight after a keystroke', () => {
    test.beforeEach(async ({ app }) => {
        await app.open({ stores: { 2: { lines: ITEMS } } });
        await app.row('item 0015').waitFor();
        await app.field('Search').focus();
    });

    test('only the matches are on screen', async ({ page }) => {
        expect(await page.evaluate(searchThenClick, { query: '77' })).toEqual([
            'item 0077',
            'item 0177',
        ]);
    });

    test('no old row shows in a window that has grown', async ({ page }) => {
        await page.setViewportSize({ width: 390, height: 1200 });
        const names = await page.evaluate(searchThenClick, { query: '01' });
        expect(names).toEqual(ITEMS.slice(99, 110));
    });

    test('a tap selects the item that the row shows', async ({ app, page }) => {
        await page.evaluate(searchThenClick, { query: '77', target: '[role=checkbox]' });
        expect(await selected(app)).toEqual(['item 0077']);
        await expect(app.row('item 0077')).toBeChecked();
    });

    test('the comment button is for the item that the row shows', async ({ app, page }) => {
        await page.evaluate(searchThenClick, { query: '15', target: '[role=checkbox] + button' });
        await expect(app.button('Add comment to item 0115')).toBeVisible();
        await expect(app.field('Comment for item 0015')).toBeFocused();
    });
});

test.describe('a touch on a row', () => {
    test.beforeEach(async ({ app }) => {
        await app.open({ stores: { 2: { lines: ITEMS } } });
        await app.row('item 0015').waitFor();
        await app.settle();
    });

    test('counts once, and leaves the keyboard up', async ({ app }) => {
        await app.field('Search').tap();
        await app.row('item 0002').tap();
        await app.row('item 0003').tap();
        await app.row('item 0002').tap();
        await app.settle();
        expect(await selected(app)).toEqual(['item 0003']);
        await expect(app.field('Search')).toBeFocused();
    });

    test('counts once when the thumb wobbles', async ({ app, page }) => {
        const centre = await centreOf(app.row('item 0005'));
        const thumb = await finger(page, centre);
        await thumb.moveTo(centre.y + 5);
        await thumb.lift();
        await app.settle();
        expect(await selected(app)).toEqual(['item 0005']);
    });

    test('selects nothing when it pulls at the top of the list', async ({ app, page }) => {
        const centre = await centreOf(app.row('item 0005'));
        const thumb = await finger(page, centre);
        await thumb.moveTo(centre.y + 120);
        await thumb.lift();
        await app.settle();
        expect(await selected(app)).toEqual([]);
    });

    test('selects nothing when it flings the list, or stops it', async ({ app, page }) => {
        const flick = await finger(page, { x: 150, y: 740 });
        await flick.moveTo(240);
        await flick.lift();
        const stop = await finger(page, { x: 150, y: 500 });
        await stop.lift();
        await app.settle();
        await expect(app.row('item 0001')).not.toBeInViewport();
        expect(await selected(app)).toEqual([]);
    });
});

test('scrolling shows each item once, in order, with rows of any height', async ({ app, page }) => {
    const lines = numberedItems(40).map((name, at) =>
        at % 3 ? name : `${name} with a name that takes more than two lines`,
    );
    await app.open({ stores: { 2: { lines } } });
    await app.row(lines[1]).hover();
    const seen = new Set();
    for (let turn = 0; turn < 9; turn += 1) {
        const rows = await app.rowsInReach();
        const from = lines.indexOf(rows[0]);
        expect(rows).toEqual(lines.slice(from, from + rows.length));
        rows.forEach(name => seen.add(name));
        await page.mouse.wheel(0, 330);
        await app.settle();
    }
    expect([...seen]).toEqual(lines);
});

test('the rail lands on each letter, also below a row that has grown', async ({ app, page }) => {
    const lines = [...'abcdefghij'].flatMap(letter => [1, 2, 3, 4].map(n => `${letter} ${n}`));
    await app.open({ stores: { 2: { lines } } });
    await app.press('Add comment to a 2');
    await app.settle();
    const rail = page.getByRole('slider', { name: 'Jump to letter' });
    for (const letter of 'bcde') {
        await rail.press('ArrowDown');
        await expect.poll(async () => (await app.rowsInReach())[0]).toBe(`${letter} 1`);
    }
    await app.row('e 2').hover();
    await page.mouse.wheel(0, -57 * 10);
    // The rail ignores scrolling for a moment after a jump.
    await expect(async () => {
        await page.mouse.wheel(0, -1);
        await expect(rail).toHaveAttribute('aria-valuetext', 'B', { timeout: 200 });
    }).toPass();
});

test('a comment field far down the list stays in view under a keyboard', async ({ app, page }) => {
    await app.open({ stores: { 2: { lines: ITEMS } } });
    await app.row('item 0002').hover();
    await page.mouse.wheel(0, 3000);
    await app.settle();
    const lowest = (await app.rowsInReach()).at(-1);
    await app.press(`Add comment to ${lowest}`);
    await page.setViewportSize({ width: 390, height: 480 });
    await expect(app.field(`Comment for ${lowest}`)).toBeInViewport({ ratio: 1 });
});

test('a comment field comes into view as a lower one closes', async ({ app, page }) => {
    await app.open({ stores: { 2: { lines: ITEMS } } });
    await app.press('Add comment to item 0009');
    await page.setViewportSize({ width: 390, height: 520 });
    await app.settle();
    await page.mouse.move(150, 300);
    await page.mouse.wheel(0, -200);
    await app.settle();
    const lowest = (await app.rowsInReach()).at(-1);
    await app.press(`Add comment to ${lowest}`);
    await app.settle();
    await expect(app.field(`Comment for ${lowest}`)).toBeInViewport({ ratio: 1 });
});

test.describe('with a comment open at the end of the list', () => {
    test.beforeEach(async ({ app, page }) => {
        await app.open({ stores: { 2: { lines: ITEMS } }, activeStoreId: 1 });
        await page.getByRole('slider', { name: 'Jump to letter' }).press('End');
        await app.settle();
        await app.comment('zucchini', 'two');
        await app.settle();
    });

    test('a search keeps every letter', async ({ app, page }) => {
        await app.field('Search').tap();
        await page.keyboard.type('cheese', { delay: 120 });
        await expect(app.field('Search')).toHaveValue('cheese');
        expect(await app.saved('drafts:1')).toMatchObject([{ draftComment: 'two' }]);
    });

    test('another store opens at its top', async ({ app }) => {
        await app.button('Store 2').tap();
        await app.settle();
        expect((await app.rowsInReach())[0]).toBe(ITEMS[0]);
    });
});

test('a scroll brings the other matches without waiting for typing to pause', async ({
    app,
    page,
}) => {
    await page.clock.install();
    await app.open({ stores: { 2: { lines: ITEMS } } });
    await app.row('item 0002').hover();
    await page.clock.pauseAt(Date.now() + 60_000);
    await app.field('Search').fill('01');
    await page.mouse.wheel(0, 400);
    await expect(page.getByText('item 0100')).not.toBeInViewport();
    await page.clock.runFor(100);
    await expect(app.row('item 0113')).toBeInViewport();
});

test('a search from far down the list starts at its first match', async ({ app, page }) => {
    await app.open({ stores: { 2: { lines: ITEMS } } });
    await app.row('item 0002').hover();
    await page.mouse.wheel(0, 3000);
    await app.settle();
    await app.field('Search').fill('01');
    await expect.poll(app.rowsInReach).toEqual(ITEMS.slice(99, 109));
    await expect(page.getByRole('heading', { name: 'Aislewalk' })).toBeInViewport();
});

test('typing faster than the list can follow breaks nothing', async ({ app, page }) => {
    await app.open({ stores: { 2: { lines: ITEMS } } });
    await app.field('Search').focus();
    for (const delay of [0, 5, 10, 15, 20, 30, 40]) {
        await page.keyboard.press('ControlOrMeta+a');
        await page.keyboard.type('i 0177', { delay });
    }
    await app.expectRows(['item 0177']);
});

test('picked rows leave a long list in order, and come back in order', async ({ app }) => {
    const items = ITEMS.slice(0, 13);
    await app.open({ stores: { 2: { lines: items, selected: items } }, hidePicked: true });
    await app.press('List');
    await app.button('Store order').waitFor();
    for (const picked of [1, 2, 3]) {
        await app.row(items[picked - 1]).tap();
        await app.expectRows(items.slice(picked));
    }
    await app.press('Hide picked');
    await app.expectRows(items);
});

test('a pick among short aisles leaves no gap at the bottom', async ({ app, page }) => {
    const lines = ITEMS.flatMap(name => [`## Aisle of ${name}`, name]);
    await app.open({ stores: { 2: { lines, selected: ITEMS } }, hidePicked: true });
    await app.press('List', 'Store order');
    await app.tap(ITEMS[0]);
    await app.settle();
    const { y: footer } = await app.button('Finish trip').boundingBox();
    const edges = await app.row(ITEMS[1]).evaluate(async row => {
        const main = row.closest('main');
        await row.click();
        return [...main.querySelectorAll('[role=checkbox], h2')].map(
            cell => cell.getBoundingClientRect().bottom,
        );
    });
    expect(edges.filter(edge => edge > footer - 16 && edge < footer + 64)).not.toEqual([]);
    await expect(page.getByText('2 of 200')).toBeVisible();
});
