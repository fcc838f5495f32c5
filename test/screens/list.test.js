import { screen } from '@testing-library/react-native';
import { shared } from '../standins/files';
import { storage } from '../standins/memoryStorage';
import { display } from '../standins/nativeFeedback';
import * as app from '../support/phoneApp';

const LINES = ['## Fruit', 'pears', 'apples', '## Bakery', 'bread', '## Dairy', 'milk', 'pears'];
const MILK = { itemName: 'milk', comment: '2 litres' };

const openList = async (selected, otherStores) => {
    await app.launch({ stores: { 2: { lines: LINES, selected }, ...otherStores } });
    await app.press('List');
};

test('says so when nothing is selected', async () => {
    await openList([]);
    expect(app.shows('Nothing selected.')).toBe(true);
    await app.press('Share list as text');
    expect(shared).toEqual([]);
    await app.pressSystemBack();
    expect(app.hasButton('Setup')).toBe(true);
});

test('heads only the aisles with something to pick, and orders by first occurrence', async () => {
    await openList(['milk', 'pears']);
    expect(app.rows()).toEqual(['pears', 'milk']);
    expect(['Fruit', 'Bakery', 'Dairy'].map(app.shows)).toEqual([true, false, true]);
});

test('a late addition lands in walking order', async () => {
    await openList(['pears', 'milk']);
    await app.tap('pears');
    await app.press('Back');
    await app.tap('bread');
    await app.press('List');
    expect(app.rows()).toEqual(['pears', 'bread', 'milk']);
    expect(app.row('pears')).toBeChecked();
});

test('a tap strikes a row through in its place, and a second tap unpicks it', async () => {
    await openList(['pears', 'milk']);
    await app.tap('pears');
    expect(screen.getByText('pears')).toHaveStyle({ textDecorationLine: 'line-through' });
    expect(app.rows()).toEqual(['pears', 'milk']);
    expect(app.shows('1 of 2')).toBe(true);
    await app.tap('pears');
    expect(app.row('pears')).not.toBeChecked();
});

test('the A–Z choice survives a restart', async () => {
    await openList(['pears', 'apples']);
    await app.press('A–Z');
    await app.restart();
    await app.press('List');
    expect(app.button('A–Z')).toBeSelected();
    expect(app.rows()).toEqual(['apples', 'pears']);
});

test('an item that left the store goes last, marked, and can be removed', async () => {
    await openList(['anise', 'milk']);
    expect(app.rows()).toEqual(['milk', 'anise, not in store list']);
    await app.press('Remove anise');
    expect(app.rows()).toEqual(['milk']);
});

test('Hide picked hides ticked rows, and a mis-tap can be undone', async () => {
    await openList(['pears', 'bread', 'milk']);
    expect(app.hasButton('Hide picked')).toBe(false);
    await app.tap('pears');
    await app.press('Hide picked');
    await app.tap('milk');
    expect(app.rows()).toEqual(['bread']);
    await app.press('Undo');
    expect(app.rows()).toEqual(['bread', 'milk']);
});

test('shares the list in the order shown, with comments', async () => {
    await openList([MILK, 'pears']);
    await app.press('Share list as text', 'A–Z', 'Share list as text');
    expect(shared).toEqual([
        { text: 'Store 2\n\nFruit:\npears\n\nDairy:\nmilk – 2 litres' },
        { text: 'Store 2\n\nmilk – 2 litres\npears' },
    ]);
});

test('an unpicked item moves, with its comment, to another store that lists it', async () => {
    await openList([MILK], { 3: { lines: ['Milk'] }, 4: { lines: ['tea'] } });
    await app.press('Options for milk');
    expect(app.hasButton('Move to Store 4')).toBe(false);
    await app.press('Move to Store 3');
    expect(storage.read('selections:2')).toEqual([]);
    expect(storage.read('selections:3')).toMatchObject([{ ...MILK, storeId: 3 }]);
    await app.press('Undo');
    expect(app.rows()).toEqual(['milk, 2 litres']);
    expect(storage.read('selections:3')).toEqual([]);
});

test('a move keeps both comments whole, or is refused', async () => {
    const milkWith = length => ({
        lines: ['milk'],
        selected: [{ itemName: 'milk', comment: 'x'.repeat(length) }],
    });
    await openList([MILK], { 3: milkWith(111), 4: milkWith(110) });
    const before = Object.fromEntries(storage.disk);
    await app.press('Options for milk', 'Move to Store 3');
    expect(app.shows(/Store 3 too, .* over 120 characters/)).toBe(true);
    expect(Object.fromEntries(storage.disk)).toEqual(before);
    await app.press('OK', 'Options for milk', 'Move to Store 4');
    expect(storage.read('selections:4')[0].comment).toBe(`2 litres; ${'x'.repeat(110)}`);
});

test('a row can be given a new place while shopping', async () => {
    await openList(['apples', 'bread', 'milk']);
    await app.press('Options for milk', 'Move after…');
    app.type('Find a place', 'app');
    await app.press('After apples, Fruit');
    expect(app.rows()).toEqual(['apples', 'milk', 'bread']);
});

test('the screen stays awake only with the setting on and List in front', async () => {
    await openList(['milk']);
    expect(display.keptAwake).toBe(false);
    await app.press('Back', 'Settings');
    await app.flip('Keep screen awake on List');
    expect(display.keptAwake).toBe(false);
    await app.press('Back', 'List');
    expect(display.keptAwake).toBe(true);
    await app.press('Back');
    expect(display.keptAwake).toBe(false);
});
