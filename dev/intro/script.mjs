// What is said and shown, in order. Each `say` is both the narration and the caption.
import { linear } from './film.mjs';
import { SCREEN } from './frame.mjs';
import { gesturesFor, VIEWS } from './gestures.mjs';
import { MARKET_FILE } from './props.mjs';

export const perform = async (film, app) => {
    const { scene, say, hold, move, animate } = film;
    const { look, zoomOn, tap, go, type, scroll, dictate, chooseFile } = gesturesFor(film, app);
    const { page } = app;
    const button = name => page.getByRole('button', { name, exact: true });
    const field = name => page.getByRole('textbox', { name, exact: true });
    const row = name => page.getByRole('checkbox', { name: new RegExp(`^${name}(,|$)`) });

    const tapRows = async (...names) => {
        for (const name of names) await tap(row(name), { across: 0.6 });
    };

    /** Pushes a new subject into the picture. */
    const show = subject => {
        Object.assign(scene, { leaving: scene.subject, subject, cut: { share: 0 } });
        return animate(scene.cut, { share: 1 }, 0.5);
    };

    const showApp = view => {
        scene.camera = { ...view };
        return show({ kind: 'phone' });
    };

    const outlastToast = () => app.advance(11_000);

    const offCamera = async (...names) => {
        for (const name of names) {
            await app.find(button(name));
            await button(name).click();
            await app.settle();
        }
        await outlastToast();
    };

    const chapter = (number, title, line) =>
        say(line, () => show({ kind: 'chapter', number, title }));

    // Screens load on demand, and would be blank for their first frames.
    await offCamera('Setup', 'Back', 'List', 'Back');

    scene.subject = {
        kind: 'logo',
        drawn: 0,
        motto: ['Your list, in the order', 'you walk the store.'],
    };
    move(scene.subject, { drawn: 1 }, 1.4, linear);
    await hold(0.5);
    await say('Welcome to Aislewalk.', () => hold(2.2));

    const map = { kind: 'map', zigzag: 0, sorted: 0, lap: 0 };
    await say('Most lists are written in the order you think of things.', async () => {
        await show(map);
        await hold(0.6);
        move(map, { zigzag: 1 }, 5.8, linear);
    });
    await say('So you cross the whole store, again and again.', () => hold(3.2));
    await say('Aislewalk sorts the same list into the order you walk.', async () => {
        await hold(0.5);
        await animate(map, { sorted: 1 }, 1.3);
        await hold(0.6);
        move(map, { lap: 1 }, 2.8, linear);
    });
    await say('One lap, and you are done.');

    await chapter(
        1,
        ['Set up', 'your store'],
        'First, teach it your store. You only do this once.',
    );
    await say('A sample store is included, but your order will be different.', async () => {
        await showApp(VIEWS.whole);
        await hold(1.6);
        await look(VIEWS.bottom);
    });
    await say('Open Setup, choose an empty store, and give it a name.', async () => {
        await go(button('Setup'));
        await hold(0.2);
        await tap(button('Store 2'));
        await hold(0.4);
        await tap(field('Store name'));
        await page.keyboard.press('ControlOrMeta+A');
        await type('Market\n');
    });
    await say('Tap Speak, walk the store, and say each item as you pass it.', async () => {
        await tap(button('Speak'), { across: 0.7 });
        await hold(1);
        await dictate('bananas');
    });
    await say('Each one is saved. Wait two seconds, then say the next.', () => dictate('apples'));
    await say('Speech needs the Internet. Everything else works offline.', async () => {
        await dictate('bread');
        await hold(1.3);
        await tap(button('Stop'), { across: 0.7 });
    });
    await say('You can also type the list, one item on each line.', async () => {
        await zoomOn(field('Walking order'), { left: 4, right: 254 });
        await tap(field('Walking order'));
        await page.keyboard.press('ControlOrMeta+End');
        await type('\nrice\ncoffee\nmilk');
        await hold(0.4);
    });
    await say('Or write it in any text editor, and import the file.', async () => {
        await look(VIEWS.bottom);
        await hold(1);
        await chooseFile(button('Import text file'), 'market.txt', MARKET_FILE);
    });
    await say('Check the preview, then tap Replace.', async () => {
        await hold(1.3);
        await tap(button('Replace'));
        await hold(1);
    });

    await chapter(2, ['Pick what', 'you need'], 'Before each trip, pick what you need.');
    await offCamera('Back');
    await say('Your items are listed from A to Z. Tap to select them.', async () => {
        await showApp(VIEWS.top);
        await hold(1.6);
        await tapRows('apples', 'bread', 'butter');
    });
    await say('Scroll, or search, to find the rest.', async () => {
        await scroll(row('bread'), 230);
        await tapRows('lemons');
        await tap(field('Search'), { across: 0.7 });
        await type('milk');
        await hold(0.3);
    });
    await say('To add a comment, type it first.', async () => {
        await zoomOn(row('milk'), { left: 6, right: 356 });
        await hold(0.4);
        await tap(button('Add comment to milk'));
        await type('2 litres');
        await hold(0.4);
    });
    await say('Then select the item, and the comment goes with it.', async () => {
        await hold(0.4);
        await tapRows('milk');
        await hold(1.2);
        await look(VIEWS.top);
        await tap(button('Erase text'), { then: app.settle });
    });
    await say('A comment typed after selecting is not on your list yet.', async () => {
        await tap(button('Add comment to apples'));
        await zoomOn(field('Comment for apples'), { left: 6, right: 356 });
        await type('green');
    });
    await say('Tap Reselect to record it.', async () => {
        await hold(0.5);
        await tap(button('Reselect'));
        await hold(1.2);
    });

    await chapter(3, ['Shop in', 'one lap'], 'Now, go shopping.');
    await say('Tap List. Your items come back in the order you walk.', async () => {
        await showApp(VIEWS.bottom);
        await hold(0.2);
        await go(button('List'));
        await zoomOn(row('bread'), { left: 0, right: SCREEN.width });
    });
    await say('You can switch to A to Z, and back, at any time.', async () => {
        await look(VIEWS.top);
        await tap(button('A–Z'), { across: 0.75, then: app.settle });
        await hold(0.9);
        await tap(button('Store order'), { then: app.settle });
    });
    await say('Tick things off as they go in the basket.', async () => {
        await tapRows('apples', 'lemons');
        await look(VIEWS.bottom);
        await tapRows('bread', 'milk', 'butter');
    });
    await say('At the checkout, tap Finish trip.', async () => {
        await hold(0.7);
        await tap(button('Finish trip'), { across: 0.8 });
        await hold(1.2);
    });
    await say('Next time, Repeat trip selects the same things again.', async () => {
        await tap(button('Done'), { then: app.settle });
        await look(VIEWS.top);
        await hold(0.5);
        await tap(button('Repeat trip'));
        await look(VIEWS.bottom);
        await hold(0.8);
    });

    await chapter(4, ['Keep four', 'stores'], 'Do you shop in more than one place?');
    await outlastToast();
    await say('There is room for four stores. Tap a name to switch.', async () => {
        await showApp(VIEWS.top);
        await hold(1.7);
        await tap(button('Deli'), { then: app.settle });
    });
    await say('Each keeps its own order, and its own selections.', async () => {
        await tap(button('Pharmacy'), { then: app.settle });
        await hold(1.2);
        await tap(button('Market'), { then: app.settle });
    });

    const logo = { kind: 'logo', drawn: 0, motto: ['One lap.', 'No doubling back.'] };
    await say('That is all there is to it. Happy shopping!', async () => {
        move(logo, { drawn: 1 }, 1.7, linear);
        await show(logo);
    });
};
