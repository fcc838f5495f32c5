import { drawPng, markSource, SCALE } from './mark.mjs';

export const webFiles = () => ({
    'favicon.svg': markSource,
    'icon-192.png': drawPng({ pixels: 192, ground: 'rounded', scale: SCALE.square }),
    'icon-512.png': drawPng({ pixels: 512, ground: 'rounded', scale: SCALE.square }),
    'icon-maskable-512.png': drawPng({ pixels: 512, ground: 'square', scale: SCALE.round }),
    'apple-touch-icon.png': drawPng({ pixels: 180, ground: 'square', scale: SCALE.square }),
});
