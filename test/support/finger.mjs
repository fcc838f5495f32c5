const STEPS = 16;

export const centreOf = async locator => {
    const { x, y, width, height } = await locator.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
};

/** Puts a finger on the screen. Playwright's own touchscreen can only tap. */
export const finger = async (page, { x, y }) => {
    const devtools = await page.context().newCDPSession(page);
    // Stamped as a touchscreen would. On a busy machine, real times would read as a resting finger.
    let timestamp = Date.now() / 1000;
    const send = async (type, touchPoints) => {
        timestamp += 1 / 60;
        await devtools.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
        await page.evaluate(() => new Promise(requestAnimationFrame));
    };
    await send('touchStart', [{ x, y }]);
    return {
        moveTo: async endY => {
            const stride = (endY - y) / STEPS;
            for (let step = 0; step < STEPS; step += 1) {
                y += stride;
                await send('touchMove', [{ x, y }]);
            }
        },
        lift: () => send('touchEnd', []),
    };
};
