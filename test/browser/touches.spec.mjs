import fc from 'fast-check';
import { expect, test } from '../support/browserApp.mjs';

// While searching, a phone's keyboard covers this much of the screen.
const KEYBOARD_HEIGHT = 300;
const ONE_SWIPE = 400;

for (const seed of [1, 2, 3]) {
    test(`a second week’s 40 items are picked in 60 touches (basket ${seed})`, async ({
        app,
        page,
    }) => {
        await app.open();
        await app.field('Search').waitFor();
        const { itemOrder } = await app.saved('store:1');
        const fifty = fc.shuffledSubarray(itemOrder, { minLength: 50, maxLength: 50 });
        const [drawn] = fc.sample(fifty, { seed, numRuns: 1, unbiased: true });
        const [firstWeek, secondWeek] = [drawn.slice(0, 40), drawn.slice(10)];

        await app.save({
            stores: { 1: { selected: firstWeek.map(itemName => ({ itemName, picked: true })) } },
        });
        await app.press('List', 'Finish trip', 'Done');
        await page.reload();

        let touches = 0;
        const touch = async action => {
            touches += 1;
            await action;
            await app.settle();
        };

        await touch(app.button('Repeat trip').tap());
        await touch(app.button('Selected').tap());
        const unwanted = new Set(drawn.slice(0, 10));
        while (unwanted.size > 0 && touches <= 60) {
            const inReach = await app.rowsInReach();
            const name = inReach.find(row => unwanted.delete(row));
            await page.mouse.move(150, 400);
            await touch(name ? app.row(name).tap() : page.mouse.wheel(0, ONE_SWIPE));
        }

        await touch(app.field('Search').tap());
        for (const name of drawn.slice(40)) {
            for (const letter of name) {
                await touch(page.keyboard.type(letter));
                if ((await app.rowsInReach(KEYBOARD_HEIGHT)).includes(name)) break;
            }
            await touch(app.row(name).tap());
        }

        const selected = (await app.saved('selections:1')).map(selection => selection.itemName);
        expect(selected.sort()).toEqual(secondWeek.sort());
        console.log(`basket ${seed}: ${touches} touches`);
        expect(touches).toBeLessThanOrEqual(60);
    });
}
