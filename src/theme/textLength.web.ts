import type { TextLength } from '../types/platform';

// In rem, text follows the browser's font size. react-native-web takes any CSS length for a number.
export const textLength: TextLength = (points, maxScale) => {
    const scaled = `${points / 16}rem`;
    return (maxScale ? `min(${scaled}, ${points * maxScale}px)` : scaled) as unknown as number;
};
