import { savedData } from '../../dev/sampleData.mjs';
import { storage } from '../standins/memoryStorage';
import * as app from '../support/phoneApp';
import * as rules from '../../src/domain/shoppingList';

const DATA = savedData({ stores: { 2: { lines: ['tea', 'jam'], selected: ['jam'] } } });
const SAVE_FAILED = /Couldn’t save/;

const damage = async (key, text) => {
    storage.disk.set(key, text);
    await app.restart();
};

test('a failed write is shown, kept in memory and written once storage works', async () => {
    await app.launchOn(DATA);
    storage.failAfter(0);
    await app.tap('tea');
    await app.wait(5000);
    expect(app.shows(SAVE_FAILED)).toBe(true);
    expect(app.row('tea')).toBeChecked();
    storage.failAfter(Infinity);
    await app.wait(2000);
    expect(app.shows(SAVE_FAILED)).toBe(false);
    expect(storage.read('selections:2')).toHaveLength(2);
});

test('a damaged list is set aside, and its newest good version is offered', async () => {
    await app.openSetup([]);
    app.type('Store name', 'Corner');
    app.type('Walking order', 'tea\njam');
    await app.press('Back');
    await damage('store:2', 'garbage');
    expect(app.shows(/walking order of Corner could not be read.*has 2 items/)).toBe(true);
    expect(storage.writes).toEqual(['damaged:store:2:1']);
    await app.pressSystemBack();
    await app.press('Restore');
    expect(storage.read('store:2')).toMatchObject({ name: 'Corner', itemOrder: ['tea', 'jam'] });
    expect(storage.disk.get('damaged:store:2:1')).toBe('garbage');
});

test('a damaged default store is not seeded again, and no damage overwrites another', async () => {
    await app.launch();
    for (const text of ['', '{"id":1}']) {
        await damage('store:1', text);
        await app.press('OK');
    }
    expect(storage.read('store:1').itemOrder).toEqual([]);
    expect([1, 2].map(copy => storage.disk.get(`damaged:store:1:${copy}`))).toEqual([
        '',
        '{"id":1}',
    ]);
});

test.each(['app', 'selections:2', 'drafts:2', 'versions:2', 'trips:2'])(
    'damage to %s is told once and touches no other key',
    async key => {
        await app.launchOn(DATA);
        await damage(key, '[{"picked":"yes"}]');
        await app.press('OK');
        expect(storage.writes).toEqual([`damaged:${key}:1`, key]);
        await app.restart();
        expect(app.shows('Some saved data is damaged')).toBe(false);
    },
);

test('data from a newer schema is never written to', async () => {
    await app.launchOn({ app: '{"schemaVersion":2}', 'store:1': '{"aisles":[]}' });
    await app.press('Try again');
    await app.setAppState('background');
    expect(app.shows('Update Aislewalk to go on')).toBe(true);
    expect(storage.writes).toEqual([]);
});

test('a crash shows a recovery screen, and even unwritten changes outlive it', async () => {
    const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
    const broken = jest.spyOn(rules, 'shoppingList').mockImplementation(() => {
        throw new Error('broken');
    });
    await app.launchOn(DATA);
    storage.failAfter(0);
    await app.tap('tea');
    await app.press('List');
    expect(app.shows('Something went wrong')).toBe(true);
    broken.mockRestore();
    quiet.mockRestore();
    await app.press('Try again', 'List');
    expect(app.rows()).toEqual(['tea', 'jam']);
});
