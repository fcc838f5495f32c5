import { lengthOf } from './text';

const widthOf = (label: string) => Math.max(...label.split('\n').map(lengthOf));

const onTwoLines = (name: string) =>
    Array.from(name.matchAll(/ /g))
        .map(({ index }) => `${name.slice(0, index)}\n${name.slice(index + 1)}`)
        .reduce((best, label) => (widthOf(label) < widthOf(best) ? label : best), name);

/** Names for a row with `room` for so many letters. As few as possible take a second line. */
export const labelsWithin = (room: number, names: readonly string[]): readonly string[] => {
    if (names.reduce((sum, name) => sum + widthOf(name), 0) <= room) return names;
    const gains = names.map(name =>
        name.includes('\n') ? 0 : widthOf(name) - widthOf(onTwoLines(name)),
    );
    const best = gains.indexOf(Math.max(...gains));
    if (gains[best] === 0) return names;
    return labelsWithin(
        room,
        names.map((name, index) => (index === best ? onTwoLines(name) : name)),
    );
};
