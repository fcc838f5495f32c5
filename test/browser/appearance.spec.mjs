import { expect, test } from '../support/browserApp.mjs';

for (const [reducedMotion, moves] of [
    ['reduce', false],
    ['no-preference', true],
]) {
    test(`with reduced motion at "${reducedMotion}", the live dot ${moves ? 'pulses' : 'is still'}`, async ({
        app,
        page,
        context,
    }) => {
        await page.emulateMedia({ reducedMotion });
        await context.grantPermissions(['microphone']);
        await app.openSetup([]);
        await app.press('Speak');
        const indicator = app.text('Listening…').locator('..');
        await indicator.waitFor();
        const frames = new Set();
        for (let frame = 0; frame < 4; frame += 1) {
            await app.settle();
            frames.add(await indicator.innerHTML());
        }
        expect(frames.size > 1).toBe(moves);
    });
}

test('Appearance overrides the system’s, and a wide window gets a centred column', async ({
    app,
    page,
}) => {
    await page.setViewportSize({ width: 1280, height: 800 });
    await app.open();
    await app.press('Settings', 'Appearance, System', 'Dark');
    await page.reload();
    await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(18, 18, 18)');
    expect(await page.getByRole('main').boundingBox()).toMatchObject({ x: 400, width: 480 });
});
