import { headingLine, isHeading, kindOf } from './lines';
import { itemKey } from './text';

// These rules work on a list's lines (see `toLines`). A place is the index of the line to follow.

type Lines = readonly string[];

/** The place before every line. */
export const START = -1;

const NO_AISLE = headingLine('');

/** The indices of every line that holds one of these items, duplicates included. */
export const linesOfItems = (lines: Lines, names: readonly string[]): number[] => {
    const keys = new Set(names.map(itemKey));
    return lines.flatMap((line, index) => (keys.has(itemKey(line)) ? [index] : []));
};

/** The index from which every line, to the end of the list, holds one of these items. */
export const tailStart = (lines: Lines, names: readonly string[]): number => {
    const held = new Set(linesOfItems(lines, names));
    return lines.findLastIndex((_, index) => !held.has(index)) + 1;
};

/** Puts the chosen lines, in their present order, straight after line `after`. */
export const moveLines = (lines: Lines, chosen: readonly number[], after: number): string[] => {
    const moving = new Set(chosen);
    return [
        ...lines.filter((_, index) => index <= after && !moving.has(index)),
        ...lines.filter((_, index) => moving.has(index)),
        ...lines.filter((_, index) => index > after && !moving.has(index)),
    ];
};

/** The index of the last line of the aisle that holds line `index`. */
export const aisleEnd = (lines: Lines, index: number): number => {
    const next = lines.findIndex((line, other) => other > index && isHeading(line));
    return (next === -1 ? lines.length : next) - 1;
};

// Items above the first heading get a bare one while aisles move, so they join no other aisle.
const withEveryItemInAnAisle = (lines: Lines, change: (aisles: string[][]) => string[][]) => {
    const first = lines.findIndex(line => kindOf(line) !== 'comment');
    if (first === -1) return [...lines];
    const aisles: string[][] = [];
    for (const line of lines.slice(first)) {
        if (isHeading(line)) aisles.push([line]);
        else if (aisles.length === 0) aisles.push([NO_AISLE, line]);
        else aisles.at(-1)?.push(line);
    }
    const changed = change(aisles).flat();
    return [...lines.slice(0, first), ...changed.slice(changed[0] === NO_AISLE ? 1 : 0)];
};

const aisleNumber = (lines: Lines, index: number) => {
    const above = lines.slice(0, index + 1).filter(line => kindOf(line) !== 'comment');
    return above.filter((line, position) => position === 0 || isHeading(line)).length - 1;
};

/** Moves the aisle that holds line `index` to follow the whole aisle that holds line `after`. */
export const moveAisle = (lines: Lines, index: number, after: number): string[] => {
    const from = aisleNumber(lines, index);
    const to = aisleNumber(lines, after);
    // A comment above every aisle belongs to none.
    if (from === -1 || from === to) return [...lines];
    return withEveryItemInAnAisle(lines, aisles => {
        const moving = aisles.splice(from, 1);
        aisles.splice(to < from ? to + 1 : to, 0, ...moving);
        return aisles;
    });
};

/** The route from the other entrance. Each heading stays above its own items. */
export const reverseRoute = (lines: Lines): string[] =>
    withEveryItemInAnAisle(lines, aisles =>
        aisles.map(aisle => [...aisle.slice(0, 1), ...aisle.slice(1).reverse()]).reverse(),
    );
