import { HEIGHT, PIXELS_PER_UNIT, WIDTH } from '../frame.mjs';

export const canvas = Object.assign(document.querySelector('canvas'), {
    width: WIDTH * PIXELS_PER_UNIT,
    height: HEIGHT * PIXELS_PER_UNIT,
});

export const pen = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
pen.scale(PIXELS_PER_UNIT, PIXELS_PER_UNIT);
Object.assign(pen, { lineCap: 'round', lineJoin: 'round', textBaseline: 'middle' });
pen.imageSmoothingQuality = 'medium';

/** The app's light palette, filled in before the first frame. */
export const colors = {};

export const mix = (from, to, share) => from + (to - from) * share;

/** How far `value` is between two marks, from 0 to 1. */
export const between = (value, from, to) => Math.max(0, Math.min(1, (value - from) / (to - from)));

/** Draws moved, scaled or faded, and then puts the pen back as it was. */
export const layer = ({ x = 0, y = 0, scale = 1, alpha = 1 }, draw) => {
    if (alpha <= 0) return;
    pen.save();
    pen.translate(x, y);
    pen.scale(scale, scale);
    pen.globalAlpha *= alpha;
    draw();
    pen.restore();
};

export const box = (x, y, width, height, radius, color) => {
    pen.beginPath();
    pen.roundRect(x, y, width, height, radius);
    pen.fillStyle = color;
    pen.fill();
};

export const disc = (x, y, radius, color) =>
    box(x - radius, y - radius, 2 * radius, 2 * radius, radius, color);

/** Outlines the box or disc that was drawn last. */
export const outline = (width, color) => {
    Object.assign(pen, { lineWidth: width, strokeStyle: color });
    pen.stroke();
};

export const write = (text, x, y, size, color, align = 'center') => {
    Object.assign(pen, { font: `${size}px Bold`, fillStyle: color, textAlign: align });
    pen.fillText(text, x, y);
};

export const widthOf = (text, size) => text.length * size * 0.6;

/** An SVG path that can be drawn part of the way. */
export const trail = data => {
    const element = document.createElementNS('http://www.w3.org/2000/svg', 'path');
    element.setAttribute('d', data);
    const length = element.getTotalLength();
    return {
        length,
        pointAt: share => element.getPointAtLength(length * share),
        draw: (share, width, color) =>
            layer({ alpha: share > 0 ? 1 : 0 }, () => {
                Object.assign(pen, { lineWidth: width, strokeStyle: color });
                pen.setLineDash([length * share, length * 2]);
                pen.stroke(new Path2D(data));
            }),
    };
};
