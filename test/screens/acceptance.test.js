import { Linking } from 'react-native';
import { offerFile } from '../standins/files';
import { storage } from '../standins/memoryStorage';
import { network } from '../standins/nativeNetInfo';
import { permissions } from '../standins/nativePermissions';
import { voice } from '../standins/nativeVoice';
import * as app from '../support/phoneApp';

const JUICE_STORE = { lines: ['juice', 'condensed milk', 'bacon'] };

test('3. Ordered list', async () => {
    await app.launch({ stores: { 2: JUICE_STORE } });
    await app.tap('bacon', 'juice');
    await app.press('List', 'Store order');
    expect(app.rows()).toEqual(['juice', 'bacon']);
    await app.press('A–Z');
    expect(app.rows()).toEqual(['bacon', 'juice']);
});

test('4. Comment before selection', async () => {
    await app.launch({ stores: { 2: JUICE_STORE } });
    await app.comment('juice', '2 litres');
    await app.tap('juice');
    await app.press('List');
    expect(app.rows()).toEqual(['juice, 2 litres']);
    expect(app.shows('2 litres')).toBe(true);
});

test('5. Comment after selection', async () => {
    await app.launch({ stores: { 2: { ...JUICE_STORE, selected: ['juice'] } } });
    await app.comment('juice', 'organic');
    await app.press('List');
    expect(app.rows()).toEqual(['juice']);
    await app.press('Back');
    await app.tap('juice', 'juice');
    await app.press('List');
    expect(app.rows()).toEqual(['juice, organic']);
});

test('6. Speech entry', async () => {
    await app.launch({ activeStoreId: 3 });
    await app.press('Setup', 'Speak');
    await app.say('bread');
    await app.say('eggs');
    expect(app.editorText()).toBe('bread\neggs');
    await app.restart();
    await app.press('Setup');
    expect(app.editorText()).toBe('bread\neggs');
});

test('7. Speech offline', async () => {
    await app.launch({ stores: { 2: JUICE_STORE } });
    network.setOnline(false);
    await app.press('Setup', 'Speak');
    await app.wait(3000);
    expect(app.shows('Speech entry needs an Internet connection')).toBe(true);
    expect(voice.isListening()).toBe(false);
    expect(storage.read('store:2').itemOrder).toEqual(JUICE_STORE.lines);
});

test('8. Manual edit', async () => {
    await app.launch({ stores: { 3: { lines: ['bread', 'eggs'] } } });
    await app.press('Setup');
    app.type('Walking order', 'bread\nmilk\neggs');
    await app.press('Back');
    expect(app.rows()).toEqual(['bread', 'eggs', 'milk']);
    await app.tap('bread', 'eggs', 'milk');
    await app.press('List');
    expect(app.rows()).toEqual(['bread', 'milk', 'eggs']);
});

test('9. Import', async () => {
    await app.launch({ activeStoreId: 4 });
    offerFile({ text: 'bananas\njuice\ncondensed milk\nbacon\n' });
    await app.press('Setup', 'Import text file', 'Replace');
    expect(app.shows('4 items imported')).toBe(true);
    expect(storage.read('store:4').itemOrder).toEqual(['bananas', ...JUICE_STORE.lines]);
});

test('10. Empty import', async () => {
    await app.launch({ stores: { 4: JUICE_STORE } });
    offerFile({ text: '' });
    await app.press('Setup', 'Import text file');
    expect(app.shows('File contains no items')).toBe(true);
    expect(storage.read('store:4').itemOrder).toEqual(JUICE_STORE.lines);
});

test('11. Store isolation', async () => {
    await app.launch({
        stores: {
            2: { ...JUICE_STORE, selected: ['juice'] },
            3: { lines: ['tea'], selected: ['tea'] },
        },
    });
    await app.press('Store 3', 'Clear selections', 'Clear');
    expect(app.row('tea')).not.toBeChecked();
    await app.press('Store 2');
    expect(app.row('juice')).toBeChecked();
});

test('12. Permission denied', async () => {
    await app.launch({ activeStoreId: 3 });
    permissions.deny();
    Linking.openSettings.mockResolvedValue();
    await app.press('Setup', 'Speak');
    expect(app.shows('Microphone permission needed')).toBe(true);
    await app.press('Open settings');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    expect(voice.isListening()).toBe(false);
    expect(app.editorText()).toBe('');
});
