import { textLength } from './textLength';

export const fonts = { regular: 'NotoSansMono-Regular', bold: 'NotoSansMono-Bold' } as const;

/** Text in fixed bars stops growing here, so that the content between them keeps its room. */
export const BAR_TEXT_SCALE = 1.4;

const scale = {
    caption: [12, 16],
    label: [14, 20],
    body: [16, 22],
    title: [20, 28],
    headline: [24, 32],
    display: [32, 40],
} as const;

export type TextSize = keyof typeof scale;

export const TEXT_SIZES = Object.keys(scale) as TextSize[];

export const textMetrics = (size: TextSize, maxScale?: number) => ({
    fontSize: textLength(scale[size][0], maxScale),
    lineHeight: textLength(scale[size][1], maxScale),
});

/** Every letter of Noto Sans Mono is 0.6 em wide. */
export const letterWidth = (size: TextSize) => 0.6 * scale[size][0];

// With a line height, iOS sets a one-line field's text off centre.
export const fieldText = { fontFamily: fonts.regular, fontSize: textMetrics('body').fontSize };
