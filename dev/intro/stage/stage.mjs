// Runs in the browser. Paints one frame from a description of the scene, and never reads a clock.
import { HEIGHT, WIDTH } from '../frame.mjs';
import { drawMap } from './map.mjs';
import { box, canvas, colors, layer, pen } from './pen.mjs';
import { drawPhone, setScreen } from './phone.mjs';
import { drawChapter, drawLogo, loadMark } from './titles.mjs';

const SUBJECTS = { logo: drawLogo, map: drawMap, chapter: drawChapter, phone: drawPhone };

const drawBackdrop = () => {
    const gradient = pen.createLinearGradient(0, 0, 0, HEIGHT);
    gradient.addColorStop(0.3, colors.brand);
    gradient.addColorStop(1, colors.brandSoft);
    box(0, 0, WIDTH, HEIGHT, 0, gradient);
};

const decode = async jpeg =>
    createImageBitmap(await (await fetch(`data:image/jpeg;base64,${jpeg}`)).blob());

export const prepare = async palette => {
    Object.assign(colors, palette);
    await Promise.all([document.fonts.load('16px Bold'), loadMark()]);
};

/** Takes and returns JPEGs in base64. `screenshot` is null while the app's screen is unchanged. */
export const paint = async (scene, screenshot) => {
    if (screenshot) setScreen(await decode(screenshot), scene);
    const share = scene.cut?.share ?? 1;
    const draw = (subject, x) => layer({ x }, () => SUBJECTS[subject.kind](subject, scene));
    drawBackdrop();
    if (share < 1) draw(scene.leaving, -share * WIDTH);
    draw(scene.subject, (1 - share) * WIDTH);
    return canvas.toDataURL('image/jpeg', 0.97).split(',')[1];
};
