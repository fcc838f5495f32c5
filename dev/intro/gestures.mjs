import { linear } from './film.mjs';
import { FLOOR, project, SCREEN, WIDTH } from './frame.mjs';

const MIDDLE = SCREEN.width / 2;
const EDGE = 20;

export const VIEWS = {
    whole: { x: MIDDLE, y: SCREEN.height / 2 - 4, zoom: 0.57 },
    top: { x: MIDDLE, y: 222, zoom: 0.84 },
    bottom: { x: MIDDLE, y: SCREEN.height - 232, zoom: 0.84 },
};

/** What a hand does to the app, and the camera that follows it. */
export const gesturesFor = ({ scene, hold, move, animate }, { page, find, settle }) => {
    const look = view => animate(scene.camera, view, 0.5);

    const keepInView = async point => {
        const { x, y } = project(scene.camera, point);
        if (x > EDGE && x < WIDTH - EDGE && y > EDGE && y < FLOOR - EDGE) return;
        await look(point.y < SCREEN.height / 2 ? VIEWS.top : VIEWS.bottom);
    };

    /** `across` is how far along the control the finger lands. `then` runs before the next frame. */
    const tap = async (locator, { across = 0.5, then } = {}) => {
        const box = await find(locator);
        const point = { x: box.x + box.width * across, y: box.y + box.height / 2 };
        await keepInView(point);
        scene.finger = { ...point, down: 0, lifted: 0 };
        await animate(scene.finger, { down: 1 }, 0.23);
        await page.mouse.move(point.x, point.y);
        await page.mouse.down();
        await hold(0.13);
        await page.mouse.up();
        await then?.();
        await animate(scene.finger, { lifted: 1 }, 0.33, linear);
    };

    return {
        look,
        tap,
        /** Closes in on the top left of a control, where its text starts. */
        zoomOn: async (locator, zoom) => {
            const { y, height } = await find(locator);
            await look({ x: WIDTH / 2 / zoom, y: y + Math.min(height / 2, 60), zoom });
        },
        /** Taps a control that changes the screen. It slides in as on a phone. */
        go: locator =>
            tap(locator, {
                then: async () => {
                    await settle();
                    scene.slide = { share: 0 };
                    move(scene.slide, { share: 1 }, 0.33);
                },
            }),
        type: async text => {
            for (const letter of text) {
                await page.keyboard.type(letter);
                await hold(letter === '\n' ? 0.2 : 0.1);
            }
        },
        /** Drags the list under a control upward. */
        scroll: async (locator, points) => {
            const list = await locator.evaluateHandle(element => {
                while (getComputedStyle(element).overflowY !== 'auto') element = element.parentNode;
                return element;
            });
            const [start, from] = [await list.evaluate(element => element.scrollTop), 430];
            scene.finger = { x: MIDDLE + 40, y: from, down: 0, lifted: 0 };
            await animate(scene.finger, { down: 1 }, 0.2);
            move(scene.finger, { y: from - points }, 0.7);
            while (scene.finger.y > from - points) {
                await hold(0.03);
                const top = start + from - scene.finger.y;
                await list.evaluate((element, to) => (element.scrollTop = to), top);
            }
            await animate(scene.finger, { lifted: 1 }, 0.2, linear);
        },
        /** Says an item to the app, once it listens. */
        dictate: async item => {
            for (let waited = 0; !(await page.evaluate('recogniser.isListening()')); waited += 1) {
                if (waited > 50) throw new Error(`The app is not listening for “${item}”.`);
                await hold(0.1);
            }
            scene.bubble = { text: item, shown: 0 };
            await animate(scene.bubble, { shown: 1 }, 0.3);
            await page.evaluate(words => window.recogniser.partial(words), item);
            await hold(0.6);
            await page.evaluate(words => window.recogniser.say(words), item);
            await hold(0.4);
            await animate(scene.bubble, { shown: 0 }, 0.2);
        },
        chooseFile: async (locator, name, text) => {
            const [chooser] = await Promise.all([
                page.waitForEvent('filechooser', { timeout: 120_000 }),
                tap(locator),
            ]);
            await chooser.setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
            await find(page.getByRole('dialog'));
        },
    };
};
