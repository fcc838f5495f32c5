import { readFileSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';
import sharp from 'sharp';

export const markSource = readFileSync(
    new URL('../../src/assets/mark.svg', import.meta.url),
    'utf8',
);

const { svg } = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' }).parse(
    markSource,
);
const [route, wheels] = ['route', 'wheels'].map(id => svg.path.find(path => path.id === id));
const [from, to] = svg.linearGradient.stop.map(stop => stop['stop-color']);

export const mark = {
    side: Number(svg.rect.width),
    route: route.d,
    routeWidth: route['stroke-width'],
    wheels: wheels.d,
    ink: route.stroke,
    gradient: { from, to },
};

/** The source is drawn large to read in a browser tab. An icon needs a margin, a round one more. */
export const SCALE = { square: 0.88, round: 0.8 };

const CORNER_RADIUS = { square: 0, rounded: svg.rect.rx, circle: mark.side / 2 };

/** Draws the mark as a PNG, on a `square`, `rounded` or `circle` ground or on none. */
export const drawPng = ({ pixels, ground, scale }) => {
    const { side, ink } = mark;
    const margin = (side * (1 - scale)) / 2;
    const groundLayer = `
        <linearGradient id="brand" x2="1" y2="1">
            <stop stop-color="${from}" /><stop offset="1" stop-color="${to}" />
        </linearGradient>
        <rect width="${side}" height="${side}" rx="${CORNER_RADIUS[ground]}" fill="url(#brand)" />`;
    const markLayer = `
        <g transform="translate(${margin} ${margin}) scale(${scale})" stroke-linecap="round">
            <path d="${mark.route}" fill="none" stroke="${ink}" stroke-width="${mark.routeWidth}" />
            <path d="${mark.wheels}" fill="${ink}" />
        </g>`;
    const drawing = `
        <svg xmlns="${svg.xmlns}" viewBox="${svg.viewBox}" width="${pixels}" height="${pixels}">
            ${ground ? groundLayer : ''}${scale ? markLayer : ''}
        </svg>`;
    const image = sharp(Buffer.from(drawing.trim()));
    // The App Store refuses an icon with an alpha channel, even an opaque one.
    return (ground === 'square' ? image.removeAlpha() : image)
        .png({ compressionLevel: 9, adaptiveFiltering: true })
        .toBuffer();
};
