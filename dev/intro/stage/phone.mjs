import { project, SCREEN, WINDOW } from '../frame.mjs';
import { box, colors, disc, layer, mix, outline, pen, widthOf, write } from './pen.mjs';

const { width, height } = SCREEN;
const BEZEL = 6;
const CORNER = 16;
const SOUND_WAVE = [10, 22, 30, 18, 8];

let screen;
let screenBefore;

/** Takes the app's latest screenshot. The one before a slide is kept for as long as that lasts. */
export const setScreen = (image, { slide }) => {
    if (slide?.share === 0) screenBefore = screen;
    else screen?.close();
    screen = image;
};

const drawScreen = ({ share = 1 } = {}) => {
    if (share < 1) {
        pen.drawImage(screenBefore, (-share * width) / 3, 0, width, height);
        layer({ alpha: share / 2 }, () => box(0, 0, width, height, 0, colors.scrim));
    }
    pen.drawImage(screen, (1 - share) * width, 0, width, height);
};

const drawFinger = ({ x, y, down, lifted }) =>
    layer({ x, y, alpha: down * (1 - lifted) }, () => {
        disc(0, 0, mix(34, 21, down) + 22 * lifted, `${colors.ink}66`);
        outline(3, colors.white);
    });

const drawBubble = ({ text, shown }) => {
    const words = `“${text}”`;
    const length = widthOf(words, 22) + 76;
    layer({ x: width - 28, y: 396, scale: mix(0.7, 1, shown), alpha: shown }, () => {
        box(-length, -56, length, 56, [28, 28, 4, 28], colors.go);
        SOUND_WAVE.forEach((tall, index) =>
            box(20 - length + index * 7, -28 - tall / 2, 4, tall, 2, colors.white),
        );
        write(words, -16, -27, 22, colors.white, 'right');
    });
};

export const drawPhone = (_, { camera, slide, finger, bubble }) => {
    const start = project(camera, { x: 0, y: 0 });
    const end = project(camera, { x: width, y: height });
    const [x, y] = [Math.max(start.x, WINDOW.left), Math.max(start.y, WINDOW.top)];
    const [across, down] = [Math.min(end.x, WINDOW.right) - x, Math.min(end.y, WINDOW.bottom) - y];
    box(x - BEZEL, y - BEZEL, across + 2 * BEZEL, down + 2 * BEZEL, CORNER + BEZEL, colors.ink);
    box(x, y, across, down, CORNER, colors.ink);
    pen.clip();
    layer({ ...start, scale: camera.zoom }, () => {
        drawScreen(slide);
        if (bubble) drawBubble(bubble);
        if (finger) drawFinger(finger);
    });
};
