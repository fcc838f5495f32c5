// The picture, in the units that it is drawn in. One unit is about one point on a phone.
export const WIDTH = 360;
export const HEIGHT = 496;
export const PIXELS_PER_UNIT = 2;
export const FPS = 30;

/** The app draws captions over the picture below this line, so nothing may happen there. */
export const FLOOR = 420;

/** The app shows only in here. Without a frame, a close-up would pass for the live app. */
export const WINDOW = { left: 16, top: 16, right: WIDTH - 16, bottom: FLOOR - 12 };

/** The filmed app's screen, in points. */
export const SCREEN = { width: 390, height: 664 };

/** Where a point of the app's screen is in the picture. A camera centres `x`, `y` in the window. */
export const project = (camera, { x, y }) => ({
    x: WIDTH / 2 + (x - camera.x) * camera.zoom,
    y: (WINDOW.top + WINDOW.bottom) / 2 + (y - camera.y) * camera.zoom,
});
