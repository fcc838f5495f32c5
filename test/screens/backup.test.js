import { readFileSync } from 'node:fs';
import { offerFile, shared } from '../standins/files';
import { storage } from '../standins/memoryStorage';
import * as app from '../support/phoneApp';

// Both were written by version 1.0.0. Every later version must open them as they are.
const SAVED = JSON.parse(readFileSync('test/fixtures/saved-data-1.json', 'utf8'));
const BACKUP = readFileSync('test/fixtures/backup-1.json', 'utf8');

const onDisk = () =>
    Object.fromEntries([...storage.disk.keys()].map(key => [key, storage.read(key)]));

const chooseBackup = async (text, stores) => {
    await app.launch({ stores: { ...stores, 3: { lines: ['tea'], selected: ['tea'] } } });
    offerFile({ name: 'backup.json', text });
    await app.press('Settings', 'Restore a backup');
};

const expectTheSample = async () => {
    expect(app.rows()).toEqual(['Äpfel', 'bananas', 'figs', 'milk, 2 litres']);
    await app.press('List');
    expect(app.rows()).toEqual(['milk, 2 litres', 'figs']);
    expect(app.row('milk')).toBeChecked();
    await app.press('Back', 'Past trips');
    expect(app.hasButton(/2 items$/)).toBe(true);
    await app.press('Back', 'Settings');
    expect(app.hasButton('Appearance, Dark')).toBe(true);
    await app.press('Back', 'Setup');
    expect(app.field('Store name').props.value).toBe('Corner shop');
    expect(app.editorText()).toBe('# side door\n## Fruit\nbananas\nÄpfel\n## Dairy\nmilk\nfigs');
    await app.press('Earlier versions');
    expect(app.hasButton(/3 items, before editing/)).toBe(true);
};

test('saved data of version 1.0.0 opens whole, and is not rewritten', async () => {
    await app.launchOn(SAVED);
    await expectTheSample();
    expect(storage.writes).toEqual([]);
});

test('a backup of version 1.0.0 says what it holds, and restores whole', async () => {
    await chooseBackup(`\uFEFF${BACKUP}`);
    expect(app.shows('4 items, 2 selected, 1 trip')).toBe(true);
    expect(app.savedOrder()).toEqual([]);
    await app.press('Restore');
    await app.restart();
    expect(storage.read('versions:3')).toMatchObject([{ reason: 'restore', text: 'tea' }]);
    await expectTheSample();
});

test('a backup holds every saved record', async () => {
    await app.launchOn(SAVED);
    await app.press('Settings', 'Back up all stores');
    expect(shared[0].name).toMatch(/^Aislewalk backup \d{4}-\d\d-\d\d\.json$/);
    expect(JSON.parse(shared[0].text).records).toEqual(onDisk());
});

test.each([
    ['the toast', 0, 'Undo'],
    ['Settings, later', 60_000, /^Go back to what I had/],
])('a restore can be undone from %s', async (_, pause, undo) => {
    await chooseBackup(BACKUP);
    const before = onDisk();
    await app.press('Restore');
    await app.wait(pause);
    await app.press(undo);
    expect(onDisk()).toMatchObject(before);
});

test('going back after two restores and a trip gives valid data, and what was there', async () => {
    await chooseBackup(BACKUP, { 2: { lines: ['jam'], trips: Array(50).fill(['jam']) } });
    await app.press('Restore');
    offerFile({ name: 'backup.json', text: BACKUP });
    await app.press('Restore a backup', 'Restore', 'Back', 'List', 'Finish trip', 'Done', 'Back');
    await app.press('Settings', /^Go back to what I had/);
    await app.restart();
    expect(app.rows()).toEqual(['jam']);
    expect(storage.read('trips:2').trips).toHaveLength(50);
    expect(storage.read('selections:3')).toMatchObject([{ itemName: 'tea' }]);
});

test('a list damaged after a restore is offered as it was restored', async () => {
    await chooseBackup(BACKUP, { 2: { lines: ['jam'] } });
    await app.press('Restore');
    storage.disk.set('store:2', '{');
    await app.restart();
    await app.press('Restore');
    expect(app.savedOrder()).toEqual(['bananas', 'Äpfel', 'milk', 'figs']);
});

test('a restore that cannot be stored changes nothing', async () => {
    await chooseBackup(BACKUP);
    const before = onDisk();
    storage.failAfter(0);
    await app.press('Restore');
    expect(app.shows('Nothing was restored')).toBe(true);
    storage.failAfter(Infinity);
    await app.wait(5000);
    expect(onDisk()).toMatchObject(before);
});

test.each([
    [/not an Aislewalk backup/, '{"name":"something else"}'],
    [/damaged or incomplete/, BACKUP.slice(0, -40)],
    [/damaged or incomplete/, BACKUP.replace('"trips:4"', '"trips:5"')],
    [/damaged or incomplete/, BACKUP.replaceAll('Äpfel', 'x'.repeat(61))],
    [/newer Aislewalk/, BACKUP.replace('"schemaVersion":1', '"schemaVersion":2')],
])('a bad backup is refused: %s', async (cause, text) => {
    await chooseBackup(text);
    expect(app.shows(cause)).toBe(true);
    expect(storage.read('store:3').itemOrder).toEqual(['tea']);
});
