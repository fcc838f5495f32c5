import { expect, test } from '../support/browserApp.mjs';

const JUICE_STORE = { lines: ['juice', 'condensed milk', 'bacon'] };

test('3. Ordered list', async ({ app }) => {
    await app.open({ stores: { 2: JUICE_STORE } });
    await app.tap('bacon', 'juice');
    await app.press('List', 'Store order');
    await app.expectRows(['juice', 'bacon']);
    await app.press('A–Z');
    await app.expectRows(['bacon', 'juice']);
});

test('4. Comment before selection', async ({ app }) => {
    await app.open({ stores: { 2: JUICE_STORE } });
    await app.comment('juice', '2 litres');
    await app.row('juice').tap();
    await app.press('List');
    await app.expectRows(['juice, 2 litres']);
    await expect(app.text('2 litres')).toBeVisible();
});

test('5. Comment after selection', async ({ app }) => {
    await app.open({ stores: { 2: { ...JUICE_STORE, selected: ['juice'] } } });
    await app.comment('juice', 'organic');
    await app.press('List');
    await app.expectRows(['juice']);
    await app.press('Back');
    await app.tap('juice', 'juice');
    await app.press('List');
    await app.expectRows(['juice, organic']);
});

test('6. Speech entry', async ({ app, page, context }) => {
    await context.grantPermissions(['microphone']);
    await app.open({ activeStoreId: 3 });
    await app.press('Setup', 'Speak');
    await app.say('bread');
    await app.say('eggs');
    await expect(app.field('Walking order')).toHaveValue('bread\neggs');
    await page.reload();
    await app.press('Setup');
    await expect(app.field('Walking order')).toHaveValue('bread\neggs');
});

test('7. Speech offline', async ({ app, page, context }) => {
    await app.openSetup(JUICE_STORE.lines);
    await context.setOffline(true);
    await app.press('Speak');
    await expect(page.getByRole('alert')).toHaveText('Speech entry needs an Internet connection');
    expect(await app.isListening()).toBe(false);
    await app.expectOrder(JUICE_STORE.lines);
});

test('8. Manual edit', async ({ app, page }) => {
    await app.open({ stores: { 3: { lines: ['bread', 'eggs'] } } });
    await app.press('Setup');
    await app.field('Walking order').click({ position: { x: 200, y: 24 } });
    await page.keyboard.type('\nmilk');
    await app.press('Back');
    await app.expectRows(['bread', 'eggs', 'milk']);
    await app.tap('bread', 'eggs', 'milk');
    await app.press('List');
    await app.expectRows(['bread', 'milk', 'eggs']);
});

test('9. Import', async ({ app }) => {
    await app.open({ activeStoreId: 4 });
    await app.press('Setup');
    await app.chooseFile('Import text file', 'a.txt', 'bananas\njuice\ncondensed milk\nbacon\n');
    await app.press('Replace');
    await expect(app.text('4 items imported')).toBeVisible();
    await app.expectOrder(['bananas', ...JUICE_STORE.lines], 4);
});

test('10. Empty import', async ({ app }) => {
    await app.open({ stores: { 4: JUICE_STORE } });
    await app.press('Setup');
    await app.chooseFile('Import text file', 'blank.txt', '');
    await expect(app.text('File contains no items')).toBeVisible();
    await app.expectOrder(JUICE_STORE.lines, 4);
});

test('11. Store isolation', async ({ app }) => {
    await app.open({ stores: { 2: JUICE_STORE, 3: { lines: ['tea'], selected: ['tea'] } } });
    await app.tap('juice');
    await app.press('Store 3', 'Clear selections', 'Clear');
    await expect(app.row('tea')).not.toBeChecked();
    await app.press('Store 2');
    await expect(app.row('juice')).toBeChecked();
});

test('12. Permission denied', async ({ app, context }) => {
    // Granting nothing denies everything.
    await context.grantPermissions([]);
    await app.openSetup([]);
    await app.press('Speak');
    await expect(app.text('Microphone permission needed')).toBeVisible();
    await app.press('Open settings');
    await expect(app.text('set Microphone to Allow')).toBeVisible();
    expect(await app.isListening()).toBe(false);
    await app.expectOrder([]);
});
