import { fireEvent } from '@testing-library/react-native';
import { numberedItems } from '../../dev/sampleData.mjs';
import { storage } from '../standins/memoryStorage';
import * as app from '../support/phoneApp';

const { editorText, openSetup, savedOrder } = app;

describe('the editor', () => {
    test('saves after a second of idle typing, and keeps the new blank line', async () => {
        await openSetup(['bread']);
        app.type('Walking order', 'bread\n  eggs\n');
        await app.wait(900);
        expect(savedOrder()).toEqual(['bread']);
        await app.wait(1100);
        expect(savedOrder()).toEqual(['bread', 'eggs']);
        expect(editorText()).toBe('bread\n  eggs\n');
        expect(app.shows('2 items · saved')).toBe(true);
    });

    test.each([
        ['blur', () => fireEvent(app.field('Walking order'), 'blur')],
        ['a store switch', () => app.press('Store 3')],
        ['going to the background', () => app.setAppState('background')],
        ['the system’s Back', app.pressSystemBack],
    ])('saves at once on %s, to the store where it was typed', async (_, leave) => {
        await openSetup(['bread']);
        app.type('Walking order', 'bread\neggs');
        await leave();
        expect(savedOrder()).toEqual(['bread', 'eggs']);
        await app.wait(2000);
        expect(storage.read('store:3').itemOrder).toEqual([]);
    });

    test('keeps headings and comments out of the items, and in their places', async () => {
        const text = '# north door\n## Coffee\n#2 coffee filters\nbeans\n#end';
        await openSetup([]);
        app.type('Walking order', text);
        await app.wait(1000);
        expect(savedOrder()).toEqual(['#2 coffee filters', 'beans']);
        await app.restart();
        await app.press('Setup');
        expect(editorText()).toBe(text);
    });

    test.each([
        ['staying', () => app.wait(1000)],
        ['leaving', () => app.press('Back')],
    ])('cuts a long line, with a warning on %s', async (_, next) => {
        await openSetup([]);
        app.type('Walking order', 'x'.repeat(61));
        await next();
        expect(savedOrder()).toEqual(['x'.repeat(60)]);
        expect(app.shows('1 line was cut to 60 characters.')).toBe(true);
    });

    test('refuses more than 1,000 items, keeps the text and asks before leaving', async () => {
        const text = ['first', 'second', ...numberedItems(1000)].join('\n');
        await openSetup(numberedItems(1000));
        app.type('Walking order', text);
        await app.press('Back', 'Keep editing', 'Store 3', 'Keep editing');
        expect(app.shows(/2 items over the limit of 1,000/)).toBe(true);
        expect(editorText()).toBe(text);
        await app.press('Back', 'Discard');
        expect(app.hasButton('List')).toBe(true);
        expect(savedOrder()).toEqual(numberedItems(1000));
    });

    test('a change of case keeps the selection and the draft', async () => {
        await openSetup(['milk'], { selected: ['milk'], drafts: { milk: 'oat' } });
        app.type('Walking order', 'Milk');
        await app.press('Back');
        expect(app.rows()).toEqual(['Milk, oat']);
        expect(app.row('Milk')).toBeChecked();
    });
});

describe('the name', () => {
    test('is saved as it is typed', async () => {
        await openSetup([]);
        app.type('Store name', ` ${'é'.repeat(30)} `);
        expect(storage.read('store:2').name).toBe('é'.repeat(30));
    });

    test.each(['', '  ', '\u200B', 'x'.repeat(31)])('%j is not saved, and says why', async name => {
        await openSetup([]);
        app.type('Store name', 'S');
        app.type('Store name', name);
        expect(app.shows('A name needs 1–30 characters.')).toBe(true);
        expect(storage.read('store:2').name).toBe('Store 2');
    });
});

test('Clear store asks, keeps the name and selections, and can be undone', async () => {
    await openSetup(['## Dairy', 'milk'], { name: 'Corner', selected: ['milk'] });
    await app.press('Clear store', 'Cancel');
    app.type('Walking order', '## Dairy\nmilk\neggs');
    await app.press('Clear store', 'Clear');
    expect(editorText()).toBe('');
    expect(storage.read('store:2')).toMatchObject({ name: 'Corner', itemOrder: [] });
    expect(storage.read('selections:2')).toHaveLength(1);
    await app.press('Undo');
    expect(editorText()).toBe('## Dairy\nmilk\neggs');
});

test('Reset to default stays with store 1 through renaming and clearing', async () => {
    await openSetup([]);
    expect(app.hasButton('Reset to default')).toBe(false);
    await app.press('Default store');
    app.type('Store name', 'Market');
    await app.press('Clear store', 'Clear', 'Reset to default', 'Reset');
    expect(storage.read('store:1').name).toBe('Market');
    expect(storage.read('store:1').itemOrder).toHaveLength(300);
    await app.press('Undo');
    expect(editorText()).toBe('');
});

test('another store’s list can be copied as a starting point', async () => {
    await openSetup(['## Dairy', 'milk']);
    await app.press('Store 3', 'Copy another store', 'Store 2, 1 item', 'Replace');
    expect(editorText()).toBe('## Dairy\nmilk');
});

describe('earlier versions', () => {
    const WALKED = numberedItems(30);

    const typeAndPause = async (text, ms = 1000) => {
        app.type('Walking order', text);
        await app.wait(ms);
    };

    test('bring back a list that was typed and wiped in one bout', async () => {
        await openSetup([]);
        await typeAndPause(WALKED.join('\n'));
        expect(app.hasButton('Earlier versions')).toBe(false);
        await typeAndPause('x');
        await app.press('Earlier versions', /30 items, before editing/, 'Restore');
        expect(savedOrder()).toEqual(WALKED);
        await app.press('Earlier versions');
        expect(app.hasButton(/1 item, before a restore/)).toBe(true);
    });

    test('get one entry for a whole bout of typing', async () => {
        await openSetup(['bread']);
        for (const word of ['e', 'eg', 'egg', 'eggs']) await typeAndPause(`bread\n${word}`);
        expect(storage.read('versions:2')).toMatchObject([{ text: 'bread' }]);
    });

    test.each([
        ['one sitting', 0, ['clear', 'edit']],
        ['many', 3_600_000, ['clear', ...Array(5).fill('edit')]],
    ])('outlast cut after cut in %s', async (_, pause, reasons) => {
        await openSetup(['tea']);
        await app.press('Clear store', 'Clear');
        for (let left = 90; left >= 54; left -= 3) {
            jest.setSystemTime(Date.now() + pause);
            await typeAndPause(numberedItems(left).join('\n'));
        }
        expect(
            storage
                .read('versions:2')
                .map(version => version.reason)
                .reverse(),
        ).toEqual(reasons);
    });

    test('are bounded, and ordinary typing pushes no useful one out', async () => {
        await openSetup(WALKED);
        for (let bout = 1; bout <= 25; bout += 1) {
            jest.setSystemTime(Date.now() + 3_600_000);
            await typeAndPause(numberedItems(bout).join(' new\n'));
        }
        const texts = storage.read('versions:2').map(version => version.text);
        expect(texts).toHaveLength(4);
        expect(texts).toContain(WALKED.join('\n'));
    });
});
