import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { numberedItems } from '../../dev/sampleData.mjs';
import { storage } from '../standins/memoryStorage';
import * as app from '../support/phoneApp';

const launchWith = (lines, more) => app.launch({ stores: { 2: { lines, ...more } } });

test('a first launch seeds the default store and three empty ones', async () => {
    await app.launch();
    expect(storage.read('store:1')).toMatchObject({ name: 'Default store', isDefaultSeed: true });
    expect(new Set(storage.read('store:1').itemOrder).size).toBe(300);
    expect(app.rows().slice(0, 3)).toEqual(['almond milk', 'almonds', 'apple juice']);
    for (const id of [2, 3, 4]) {
        await app.press(`Store ${id}`);
        expect(app.shows('No items for this store yet – open Setup.')).toBe(true);
        expect(storage.read(`store:${id}`)).toMatchObject({ itemOrder: [], isDefaultSeed: false });
    }
});

describe('the A–Z list', () => {
    test('survives a row’s size arriving after a search has removed the row', async () => {
        await launchWith(numberedItems(200));
        await app.wait(50);
        let cell = app.row(app.rows().at(-1));
        while (cell.props.index === undefined) cell = cell.parent;
        const { onLayout } = cell.props;
        await app.search('177');
        onLayout({ nativeEvent: { layout: { width: 390, height: 57 } } });
        expect(app.rows()).toEqual(['item 0177']);
    });

    test('shows `Bread` and `bread ` as one row', async () => {
        await app.launch({ activeStoreId: 2 });
        await app.press('Setup');
        app.type('Walking order', 'Bread\npâté\nbread \npate');
        await app.press('Back');
        expect(app.rows()).toEqual(['Bread', 'pate', 'pâté']);
    });

    test('sorts `Äpfel` among the As, whatever the case', async () => {
        await launchWith(['Zwiebel', 'birne', 'Äpfel', 'Avocado', 'ananas']);
        expect(app.rows()).toEqual(['ananas', 'Äpfel', 'Avocado', 'birne', 'Zwiebel']);
    });

    test.each(['constructor', '__proto__'])(
        'treats an item named %s like any other',
        async name => {
            await launchWith(['tea', name]);
            expect(app.row(name)).not.toBeChecked();
            await app.comment(name, 'two');
            await app.tap(name);
            await app.restart();
            await app.press('List');
            expect(app.rows()).toEqual([`${name}, two`]);
        },
    );

    test('has a rail of the letters present, in any script', async () => {
        await launchWith([...numberedItems(20), '7 Up', 'Äpfel', 'ananas', 'яйца', 'りんご']);
        const rail = () => screen.getByRole('adjustable', { name: 'Jump to letter' });
        const letters = [];
        for (let step = 0; step < 5; step += 1) {
            letters.push(rail().props['aria-valuetext']);
            fireEvent(rail(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
            await app.wait(400);
        }
        expect(letters).toEqual(['#', 'A', 'I', 'Я', 'り']);
    });
});

describe('search', () => {
    const ITEMS = ['Feijão', 'oat milk', 'milk', 'Ben & Jerry’s', 'broccoli', 'smørbrød', 'rice'];

    test.each([
        ['feijao', ['Feijão']],
        ['MILK ', ['milk', 'oat milk']],
        ['milk oat', ['oat milk']],
        ["jerry's", ['Ben & Jerry’s']],
        ['smorbrod', ['smørbrød']],
        ['o', ['oat milk']],
        ['cc', ['broccoli']],
        ['ilk', ['milk', 'oat milk']],
        ['.*', []],
        ['brcli', []],
    ])('for %j finds %j', async (query, found) => {
        await launchWith(ITEMS);
        await app.search(query);
        expect(app.rows()).toEqual(found);
        expect(app.shows('Did you mean…')).toBe(false);
    });

    test.each(['brocoli', 'broccolli', 'brocxoli', 'borccoli'])(
        'forgives the slip %s',
        async query => {
            await launchWith(ITEMS);
            await app.search(query);
            expect(app.rows()).toEqual(['broccoli']);
            expect(app.shows('Did you mean…')).toBe(true);
        },
    );

    test('selects its text after a pick, so the next letters replace it', async () => {
        await launchWith(ITEMS);
        await app.search('ric');
        await app.tap('rice');
        expect(TextInput.prototype.setSelection).toHaveBeenLastCalledWith(0, 3);
    });
});

describe('comments', () => {
    test('a late one is flagged, and Reselect captures it', async () => {
        await launchWith(['juice'], { selected: ['juice'] });
        await app.comment('juice', 'organic');
        expect(app.shows('Comment not on your list yet')).toBe(true);
        await app.press('Reselect');
        expect(app.shows('Comment not on your list yet')).toBe(false);
        expect(storage.read('selections:2')).toMatchObject([{ comment: 'organic' }]);
    });

    test('a draft survives deselection, Clear selections and a restart', async () => {
        await launchWith(['juice']);
        await app.comment('juice', '2 litres');
        await app.tap('juice', 'juice', 'juice');
        await app.press('Clear selections', 'Clear');
        await app.restart();
        expect(app.row('juice')).not.toBeChecked();
        expect(app.shows('2 litres')).toBe(true);
    });

    test('they stop at 120 characters, and say so', async () => {
        await launchWith(['juice']);
        await app.comment('juice', '🍊'.repeat(121));
        expect(app.shows('120 characters at most')).toBe(true);
        await app.tap('juice');
        expect(storage.read('selections:2')[0].comment).toBe('🍊'.repeat(120));
    });
});

test('Clear selections asks first, and its Undo keeps what was selected since', async () => {
    await launchWith(['tea', 'jam'], { selected: ['tea'] });
    await app.press('Clear selections');
    await app.pressSystemBack();
    expect(app.row('tea')).toBeChecked();
    await app.press('Clear selections', 'Clear');
    await app.tap('jam');
    await app.press('Undo');
    expect(storage.read('selections:2')).toMatchObject([{ itemName: 'tea' }, { itemName: 'jam' }]);
});

describe('adding an item from search', () => {
    const LINES = ['## Fruit', 'apples', 'pears', '## Dairy', 'milk'];

    test.each([
        ['After apples, Fruit', ['apples', 'figs', 'pears', 'milk'], []],
        ['In Fruit', ['apples', 'pears', 'figs', 'milk'], []],
        ['At the end', ['apples', 'pears', 'milk', 'figs'], ['figs']],
    ])('%s', async (place, itemOrder, unplaced) => {
        await launchWith(LINES);
        await app.search('figs');
        await app.press('Add “figs” to this store', place);
        expect(storage.read('store:2')).toMatchObject({ itemOrder, unplaced });
        expect(app.row('figs')).toBeChecked();
        await app.press('Undo');
        expect(app.rows()).toEqual(['apples', 'milk', 'pears']);
        expect(storage.read('selections:2')).toEqual([]);
    });

    test('is not offered for an exact match', async () => {
        await launchWith(LINES);
        await app.search('Milk');
        expect(app.hasButton(/to this store/)).toBe(false);
    });

    test('is refused in a full store', async () => {
        await launchWith(numberedItems(1000));
        await app.search('figs');
        await app.press('Add “figs” to this store');
        expect(app.shows(/This store is full.*1 over/)).toBe(true);
        expect(storage.read('store:2').itemOrder).toEqual(numberedItems(1000));
    });
});
