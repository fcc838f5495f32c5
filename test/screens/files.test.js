import { numberedItems } from '../../dev/sampleData.mjs';
import { cancelPicker, failNextWrite, offerFile, shared } from '../standins/files';
import { storage } from '../standins/memoryStorage';
import * as app from '../support/phoneApp';

const importInto = async file => {
    await app.openSetup(['tea'], { selected: ['tea'] });
    offerFile(file);
    await app.press('Import text file');
};

test('the preview changes nothing; Replace keeps selections and can be undone', async () => {
    await importInto({ name: 'weekly.txt', text: '# week 2\nDairy:\n- milk\n- eggs\n' });
    expect(app.shows('weekly.txt has 2 items in 1 aisle. Your selections are kept.')).toBe(true);
    expect(app.shows(/1 comment line was ignored/)).toBe(true);
    expect(app.savedOrder()).toEqual(['tea']);
    await app.press('Replace');
    expect(app.editorText()).toBe('## Dairy\nmilk\neggs');
    expect(storage.read('selections:2')).toHaveLength(1);
    await app.press('Undo');
    expect(app.savedOrder()).toEqual(['tea']);
});

test('tidying can be switched off', async () => {
    await importInto({ text: '- milk\n- eggs' });
    await app.flip('Tidy bullets and headings');
    await app.press('Replace');
    expect(app.savedOrder()).toEqual(['- milk', '- eggs']);
});

test('a longer file offers its first 1,000 items', async () => {
    await importInto({ text: numberedItems(1003).join('\n') });
    expect(app.shows(/3 items were left out/)).toBe(true);
    await app.press('Replace');
    expect(app.savedOrder()).toEqual(numberedItems(1000));
});

test.each([
    [/not a \.txt file/, { name: 'list.csv', text: 'milk' }],
    [/not UTF-8/, { bytes: Buffer.from('pâté', 'latin1') }],
    [/over 1 MB/, { text: 'milk', size: 2_000_000 }],
    [/File contains no items/, { text: '# only a comment\n\n' }],
])('a refusal names its cause: %s', async (cause, file) => {
    await importInto(file);
    expect(app.shows(cause)).toBe(true);
    expect(app.savedOrder()).toEqual(['tea']);
});

test('cancelling the picker is no error', async () => {
    await app.openSetup(['tea']);
    cancelPicker();
    await app.press('Import text file');
    expect(app.shows('Nothing was imported')).toBe(false);
    expect(app.editorText()).toBe('tea');
});

test('export writes what was just typed, under a safe name', async () => {
    await app.openSetup(['milk'], { name: 'Aldi/Lidl #2' });
    app.type('Walking order', '## Dairy\nmilk\n# top shelf\neggs');
    await app.press('Export text file');
    expect(shared).toMatchObject([
        { name: 'Aldi Lidl 2.txt', text: '## Dairy\nmilk\n# top shelf\neggs\n' },
    ]);
});

test('a failed export says so', async () => {
    await app.openSetup(['milk']);
    failNextWrite();
    await app.press('Export text file');
    expect(app.shows('The file could not be written')).toBe(true);
});
