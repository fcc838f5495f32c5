import { drawPng, mark, SCALE } from './mark.mjs';

const HEADER = `<?xml version="1.0" encoding="utf-8"?>
<!-- Written by "npm run icons" from src/assets/mark.svg. -->`;
const NAMESPACE = 'xmlns:android="http://schemas.android.com/apk/res/android"';

// Launchers and the Android 12 splash screen both show the middle two thirds of a layer.
const VISIBLE_PART = 72 / 108;

// Only Android 7 needs bitmaps; later versions take the adaptive icon.
const LEGACY_PIXELS = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };

const layerScale = (SCALE.round * VISIBLE_PART).toFixed(4);

const markLayer = `${HEADER}
<vector ${NAMESPACE}
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="${mark.side}"
    android:viewportHeight="${mark.side}">
    <group
        android:pivotX="${mark.side / 2}"
        android:pivotY="${mark.side / 2}"
        android:scaleX="${layerScale}"
        android:scaleY="${layerScale}">
        <path
            android:pathData="${mark.route}"
            android:strokeColor="${mark.ink}"
            android:strokeLineCap="round"
            android:strokeWidth="${mark.routeWidth}" />
        <path
            android:fillColor="${mark.ink}"
            android:pathData="${mark.wheels}" />
    </group>
</vector>
`;

const gradientLayer = `${HEADER}
<shape ${NAMESPACE}>
    <gradient
        android:angle="315"
        android:startColor="${mark.gradient.from}"
        android:endColor="${mark.gradient.to}" />
</shape>
`;

const adaptiveIcon = `${HEADER}
<adaptive-icon ${NAMESPACE}>
    <background android:drawable="@drawable/brand_gradient" />
    <foreground android:drawable="@drawable/brand_mark" />
    <monochrome android:drawable="@drawable/brand_mark" />
</adaptive-icon>
`;

const legacyIcons = (name, look) =>
    Object.fromEntries(
        Object.entries(LEGACY_PIXELS).map(([density, pixels]) => [
            `mipmap-${density}/${name}.png`,
            drawPng({ pixels, ...look }),
        ]),
    );

export const androidFiles = () => ({
    'drawable/brand_mark.xml': markLayer,
    'drawable/brand_gradient.xml': gradientLayer,
    'mipmap-anydpi-v26/ic_launcher.xml': adaptiveIcon,
    'mipmap-anydpi-v26/ic_launcher_round.xml': adaptiveIcon,
    ...legacyIcons('ic_launcher', { ground: 'rounded', scale: SCALE.square }),
    ...legacyIcons('ic_launcher_round', { ground: 'circle', scale: SCALE.round }),
});
