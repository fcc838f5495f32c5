import { WIDTH } from '../frame.mjs';
import { between, box, colors, disc, layer, pen, trail, write } from './pen.mjs';

const CENTRE = WIDTH / 2;
const MARK = { size: 1024, drawnAt: 190 };
const CHAPTERS = [1, 2, 3, 4];

let route;
let wheels;

export const loadMark = async () => {
    const text = await (await fetch('/src/assets/mark.svg')).text();
    const mark = new DOMParser().parseFromString(text, 'image/svg+xml');
    route = trail(mark.getElementById('route').getAttribute('d'));
    wheels = new Path2D(mark.getElementById('wheels').getAttribute('d'));
};

const rise = (share, draw) => layer({ y: 14 * (1 - share) ** 2, alpha: share }, draw);

export const drawLogo = ({ drawn, motto }) => {
    layer({ x: CENTRE - MARK.drawnAt / 2, y: 62, scale: MARK.drawnAt / MARK.size }, () => {
        route.draw(between(drawn, 0, 0.6), 82, colors.white);
        pen.fillStyle = colors.white;
        layer({ alpha: between(drawn, 0.5, 0.65) }, () => pen.fill(wheels));
    });
    rise(between(drawn, 0.4, 0.75), () => write('Aislewalk', CENTRE, 270, 42, colors.white));
    rise(between(drawn, 0.65, 1), () =>
        motto.forEach((line, index) => write(line, CENTRE, 324 + index * 27, 19, colors.white)),
    );
};

export const drawChapter = ({ number, title }) => {
    disc(CENTRE, 136, 36, colors.white);
    write(number, CENTRE, 138, 38, colors.brand);
    title.forEach((line, index) => write(line, CENTRE, 226 + index * 46, 38, colors.white));
    for (const step of CHAPTERS) {
        layer({ alpha: step <= number ? 1 : 0.35 }, () =>
            box(CENTRE - 69 + (step - 1) * 36, 328, 30, 6, 3, colors.white),
        );
    }
};
