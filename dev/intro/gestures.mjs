import { linear } from './film.mjs';
import { project, SCREEN, WINDOW } from './frame.mjs';

const MIDDLE = SCREEN.width / 2;
const EDGE = 16;
const OPENING = { width: WINDOW.right - WINDOW.left, height: WINDOW.bottom - WINDOW.top };
const FULL_WIDTH = OPENING.width / SCREEN.width;
const HALF_SEEN = OPENING.height / FULL_WIDTH / 2;

export const VIEWS = {
    whole: { x: MIDDLE, y: SCREEN.height / 2, zoom: OPENING.height / SCREEN.height },
    top: { x: MIDDLE, y: HALF_SEEN, zoom: FULL_WIDTH },
    bottom: { x: MIDDLE, y: SCREEN.height - HALF_SEEN, zoom: FULL_WIDTH },
};

/** What a hand does to the app, and the camera that follows it. */
export const gesturesFor = ({ scene, hold, move, animate }, { page, find, settle }) => {
    const look = view => animate(scene.camera, view, 0.5);

    const keepInView = async point => {
        const { x, y } = project(scene.camera, point);
        const { left, top, right, bottom } = WINDOW;
        if (Math.min(x - left, y - top, right - x, bottom - y) > EDGE) return;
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
        /** Closes in on the top of a control, keeping the screen from `left` to `right` in view. */
        zoomOn: async (locator, { left, right }) => {
            const { y, height } = await find(locator);
            const zoom = OPENING.width / (right - left);
            const highest = OPENING.height / zoom / 2;
            await look({
                x: (left + right) / 2,
                y: Math.max(highest, y + Math.min(height / 2, 80)),
                zoom,
            });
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
