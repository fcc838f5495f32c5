import { storage } from '../standins/memoryStorage';
import * as app from '../support/phoneApp';

const LINES = ['apples', 'bread', 'cheese', 'dates', 'eggs', 'juice'];
const JUICE_EARLY = ['apples', 'juice', 'bread', 'cheese', 'dates', 'eggs'];

const launchWith = more => app.launch({ stores: { 2: { lines: LINES, ...more } } });
const savedTrips = () => storage.read('trips:2').trips;
const selectedNames = () => storage.read('selections:2').map(selection => selection.itemName);

const shop = async (names, pause = 20_000) => {
    await app.press('List');
    for (const name of names) {
        await app.tap(name);
        jest.setSystemTime(Date.now() + pause);
    }
    await app.press('Finish trip');
};

test('filters and Repeat trip appear only once they have something to do', async () => {
    await launchWith();
    const extras = ['Selected', 'Usuals', 'Repeat trip', 'Past trips'];
    expect(extras.filter(app.hasButton)).toEqual([]);
    await app.tap('bread');
    expect(extras.filter(app.hasButton)).toEqual(['Selected']);
});

test('a row deselected under the Selected filter stays in its place', async () => {
    await launchWith({ selected: ['eggs', 'bread'] });
    await app.press('Selected');
    await app.tap('bread');
    expect(app.rows()).toEqual(['bread', 'eggs']);
    await app.press('Selected');
    expect(app.rows()).toEqual(['eggs']);
    await app.tap('eggs');
    expect(app.rows()).toEqual(['eggs']);
});

test('Usuals are what recent trips bought most often', async () => {
    const old = Array(20).fill(['dates']);
    const recent = [...Array(7).fill(['eggs', 'bread']), ['eggs', 'juice']];
    await launchWith({ trips: [...old, ...recent] });
    await app.press('Usuals');
    expect(app.rows()).toEqual(['bread', 'eggs']);
});

test('Finish trip records the ticks in order, keeps the rest, and can be undone', async () => {
    await launchWith({ selected: ['apples', 'bread', 'eggs'] });
    await shop(['eggs', 'apples']);
    expect(['2 of 3 picked', 'bread stays on your list'].map(app.shows)).toEqual([true, true]);
    const [first, second] = savedTrips()[0].ticks;
    expect([first.itemName, second.itemName]).toEqual(['eggs', 'apples']);
    expect(Date.parse(second.at) - Date.parse(first.at)).toBeGreaterThanOrEqual(20_000);
    expect(selectedNames()).toEqual(['bread']);
    await app.press('Undo');
    expect(savedTrips()).toEqual([]);
    expect(app.shows('2 of 3')).toBe(true);
});

test('backing out of a finished trip’s sheet still offers Undo', async () => {
    await launchWith({ selected: ['apples', 'bread'] });
    await shop(['apples']);
    await app.pressSystemBack();
    await app.press('Undo');
    expect(app.row('apples')).toBeChecked();
});

test('only the last 50 trips are kept', async () => {
    await launchWith({ trips: [['dates'], ...Array(49).fill(['bread'])], selected: ['eggs'] });
    await shop(['eggs']);
    const bought = savedTrips().map(trip => trip.ticks[0].itemName);
    expect(bought).toEqual([...Array(49).fill('bread'), 'eggs']);
});

test('Repeat trip captures current drafts, leaves selections alone, and has Undo', async () => {
    await launchWith({
        trips: [['dates'], ['apples', 'bread', 'eggs', 'kale']],
        selected: [{ itemName: 'eggs', comment: 'six' }],
        drafts: { eggs: 'twelve', bread: 'sliced' },
    });
    await app.press('Repeat trip');
    expect(app.shows(/^Selected 2 items, with 1 comment\. .*no longer has 1 more/)).toBe(true);
    expect(storage.read('selections:2').map(one => [one.itemName, one.comment])).toEqual([
        ['eggs', 'six'],
        ['apples', ''],
        ['bread', 'sliced'],
    ]);
    await app.press('Undo');
    expect(selectedNames()).toEqual(['eggs']);
});

test('a past trip can be viewed, deleted and repeated', async () => {
    await launchWith({ trips: [['dates', 'eggs'], ['bread']] });
    await app.press('Past trips', /1 item$/, 'Delete trip');
    expect(savedTrips()).toHaveLength(1);
    await app.press('Undo', /2 items$/);
    expect(savedTrips()).toHaveLength(2);
    expect(app.shows('dates eggs')).toBe(true);
    await app.press('Repeat trip');
    expect(selectedNames()).toEqual(['dates', 'eggs']);
    expect(app.row('dates')).toBeChecked();
});

describe('an offered move', () => {
    const secondTrip = async pause => {
        await launchWith({ trips: [JUICE_EARLY], selected: LINES });
        await shop(JUICE_EARLY, pause);
    };

    test('gives its reason, and changes the order only on consent', async () => {
        await secondTrip();
        expect(app.shows('On your last two trips you picked it right after apples.')).toBe(true);
        expect(app.savedOrder()).toEqual(LINES);
        await app.press('Move it');
        expect(app.savedOrder()).toEqual(JUICE_EARLY);
        await app.press('Change my answer');
        expect(app.savedOrder()).toEqual(LINES);
    });

    test('once declined, is not offered again on the same evidence', async () => {
        await secondTrip();
        await app.press('Leave it', 'Done');
        await app.tap('apples', 'bread');
        await shop(['apples', 'bread']);
        expect(app.shows('Has juice moved?')).toBe(false);
        expect(app.savedOrder()).toEqual(LINES);
    });

    test('never comes from ticks made in a burst at the till', async () => {
        await secondTrip(500);
        expect(['6 of 6 picked', 'Has juice moved?'].map(app.shows)).toEqual([true, false]);
    });

    test('gives an item with no place one after a single trip', async () => {
        await launchWith({ selected: ['apples', 'bread', 'cheese'] });
        await app.search('figs');
        await app.press('Add “figs” to this store', 'At the end');
        await shop(['apples', 'figs', 'bread', 'cheese']);
        await app.press('Move it');
        expect(app.savedOrder().slice(0, 3)).toEqual(['apples', 'figs', 'bread']);
        expect(storage.read('store:2').unplaced).toEqual([]);
    });
});
