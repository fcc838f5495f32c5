import { toText } from '../../src/domain/lines';
import { storage } from '../standins/memoryStorage';
import * as app from '../support/phoneApp';

const ROUTE = '## Fruit, apples, pears, ## Bakery, bread, ## Dairy, milk, eggs';

const route = () => toText(storage.read('store:2')).replaceAll('\n', ', ');

const openArrange = async more => {
    await app.openSetup(ROUTE.split(', '), more);
    await app.press('Arrange');
};

const name = async (field, text, ...buttons) => {
    app.type(field, text);
    await app.wait(50);
    await app.press(...buttons);
};

const CHANGES = [
    [
        'moves an item',
        () => app.press('Options for eggs', 'Move after…', 'After apples, Fruit'),
        '## Fruit, apples, eggs, pears, ## Bakery, bread, ## Dairy, milk',
    ],
    [
        'moves several items',
        async () => {
            await app.tap('milk', 'apples');
            await app.press('Move after…', 'In Bakery');
        },
        '## Fruit, pears, ## Bakery, bread, apples, milk, ## Dairy, eggs',
    ],
    [
        'moves an aisle',
        () => app.press('Options for Fruit', 'Move after…', 'After Bakery'),
        '## Bakery, bread, ## Fruit, apples, pears, ## Dairy, milk, eggs',
    ],
    [
        'adds an aisle',
        async () => {
            await app.press('Add aisle');
            await name('Aisle name', 'Farm', 'Next', /^At eggs/);
        },
        '## Fruit, apples, pears, ## Bakery, bread, ## Dairy, milk, ## Farm, eggs',
    ],
    [
        'renames an aisle',
        async () => {
            await app.press('Options for Dairy', 'Rename');
            await name('Aisle name', 'Chilled', 'Save');
        },
        '## Fruit, apples, pears, ## Bakery, bread, ## Chilled, milk, eggs',
    ],
    [
        'removes an aisle and keeps its items',
        () => app.press('Options for Bakery', /^Remove aisle/),
        '## Fruit, apples, pears, bread, ## Dairy, milk, eggs',
    ],
    [
        'removes an item',
        () => app.press('Options for pears', 'Remove'),
        '## Fruit, apples, ## Bakery, bread, ## Dairy, milk, eggs',
    ],
    [
        'reverses the route',
        () => app.press('Reverse route'),
        '## Dairy, eggs, milk, ## Bakery, bread, ## Fruit, pears, apples',
    ],
];

test.each(CHANGES)('%s', async (_, change, expected) => {
    await openArrange();
    await change();
    expect(route()).toBe(expected);
});

test('every change can be undone, one after another', async () => {
    await openArrange({ trips: [['apples', 'milk']] });
    const routes = [];
    for (const [, change] of CHANGES) {
        routes.unshift(route());
        await change();
    }
    for (const earlier of routes) {
        await app.press('Undo change');
        expect(route()).toBe(earlier);
    }
    await app.press('Undo change');
    expect(route()).toBe(ROUTE);
    expect(storage.read('trips:2').settled).toEqual([]);
});

test('aisles fold, and a search finds items inside them', async () => {
    await openArrange();
    await app.press('Fold Fruit');
    expect(app.rows()).toEqual(['bread', 'milk', 'eggs']);
    await app.press('Fold all');
    expect(app.rows()).toEqual([]);
    app.type('Find an item', 'pear');
    expect(app.rows()).toEqual(['pears']);
});

test('a renamed item keeps its selection, draft and history', async () => {
    await openArrange({ selected: ['milk'], drafts: { milk: 'two' }, trips: [['milk']] });
    await app.press('Options for milk', 'Rename');
    await name('Item name', 'oat milk', 'Save', 'Back', 'Usuals');
    expect(app.rows()).toEqual(['oat milk, two']);
    expect(app.row('oat milk')).toBeChecked();
});

test.each([
    ['Eggs ', 'This store already has “eggs”.'],
    ['# milk', 'An item can’t start with #, which marks a comment.'],
    ['m'.repeat(61), 'A name needs 1–60 characters.'],
])('renaming to %j is refused', async (text, why) => {
    await openArrange();
    await app.press('Options for milk', 'Rename');
    await name('Item name', text, 'Save');
    expect(app.shows(why)).toBe(true);
    expect(route()).toBe(ROUTE);
});

test('an item with no place stays last when the route is reversed', async () => {
    await app.launch({ stores: { 2: { lines: ['apples', 'bread'] } } });
    await name('Search', 'figs', 'Add “figs” to this store', 'At the end');
    await app.press('Setup', 'Arrange', 'Reverse route');
    expect(route()).toBe('bread, apples, figs');
    expect(storage.read('store:2').unplaced).toEqual(['figs']);
});

test('an item with no place gets one from a heading typed above it', async () => {
    await app.launch({ stores: { 2: { lines: ['## Dairy', 'milk'] } } });
    await name('Search', 'peas', 'Add “peas” to this store', 'At the end', 'Setup');
    await name('Walking order', '## Dairy\nmilk\n## Frozen\npeas', 'Arrange', 'Reverse route');
    expect(route()).toBe('## Frozen, peas, ## Dairy, milk');
});

test('a duplicated item takes its other line along, so the move counts', async () => {
    await app.openSetup(['milk', 'bread', 'Milk', 'tea']);
    await app.press('Arrange', 'Options for milk', 'Move after…', 'After tea');
    expect(route()).toBe('bread, tea, milk, Milk');
});

test('an aisle move leaves an unplaced item alone once others follow it', async () => {
    await app.launch({ stores: { 2: { lines: ROUTE.split(', ') } } });
    await name('Search', 'figs', 'Add “figs” to this store', 'At the end', 'Setup');
    await name('Walking order', `${app.editorText()}\nbutter`, 'Arrange');
    await app.press('Options for Fruit', 'Move after…', 'After Bakery');
    expect(route()).toBe(
        '## Bakery, bread, ## Fruit, apples, pears, ## Dairy, milk, eggs, figs, butter',
    );
});
