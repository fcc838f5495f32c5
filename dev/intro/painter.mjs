import { createRequire } from 'node:module';

const { palettes } = createRequire(import.meta.url)('../../src/theme/colors.ts');

/** Opens stage/ in the browser. The result paints a scene and the app's screen into one JPEG. */
export const openPainter = async (browser, url) => {
    const page = await browser.newPage();
    await page.route('**/*', route =>
        route.fulfill({ path: `.${new URL(route.request().url()).pathname}` }),
    );
    await page.goto(`${url}dev/intro/painter.html`);
    const stage = await page.evaluateHandle(() => import('./stage/stage.mjs'));
    await stage.evaluate(({ prepare }, colors) => prepare(colors), palettes.light);

    let last = {};
    return async (scene, screen) => {
        const description = JSON.stringify(scene);
        if (description === last.description && screen === last.screen) return last.frame;
        const jpeg = await stage.evaluate(
            ({ paint }, args) => paint(...args),
            [scene, screen === last.screen ? null : screen.toString('base64')],
        );
        last = { description, screen, frame: Buffer.from(jpeg, 'base64') };
        return last.frame;
    };
};
