import { drawPng, SCALE } from './mark.mjs';

// The size at which Android shows the mark at launch.
const LAUNCH_MARK_POINTS = 192;

/** One folder of the asset catalogue: its pictures, and the Contents.json that lists them. */
const assetSet = (folder, pictures) => {
    const contents = {
        images: pictures.map(({ entry }) => ({ idiom: 'universal', ...entry })),
        info: { author: 'xcode', version: 1 },
    };
    return Object.fromEntries([
        [`${folder}/Contents.json`, `${JSON.stringify(contents, null, 2)}\n`],
        ...pictures.map(({ entry, look }) => [`${folder}/${entry.filename}`, drawPng(look)]),
    ]);
};

export const iosFiles = () => ({
    // Xcode derives every smaller icon from this one.
    ...assetSet('AppIcon.appiconset', [
        {
            entry: { filename: 'icon-1024.png', platform: 'ios', size: '1024x1024' },
            look: { pixels: 1024, ground: 'square', scale: SCALE.square },
        },
    ]),
    // A launch storyboard cannot draw a gradient, so it stretches a picture of one.
    ...assetSet('LaunchGradient.imageset', [
        { entry: { filename: 'gradient.png' }, look: { pixels: 256, ground: 'square' } },
    ]),
    ...assetSet(
        'LaunchMark.imageset',
        [2, 3].map(density => ({
            entry: { filename: `mark@${density}x.png`, scale: `${density}x` },
            look: { pixels: LAUNCH_MARK_POINTS * density, scale: SCALE.round },
        })),
    ),
});
