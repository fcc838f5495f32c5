import { headingLine, isItem, splitLines } from '../lines';
import { withoutMarker } from './markers';
import { noteOn, type Offer } from './notes';
import { QUOTED_CELL, unquote } from './wrapping';

const SEPARATOR = /[\t;；؛,，、،]/;
const STRONG_SEPARATOR = /[\t;；؛]/;

// Each also matches what must stay whole: a quoted cell, and the comma in `1,5% Milch`.
const AT_STRONG_SEPARATORS = /\B"[^"]{1,200}"|[\t;；؛]/g;
const AT_COMMAS = /\B"[^"]{1,200}"|\d,(?=\d)|[,，、،]/g;

/** `salt, coarse` has two parts, and a product's full name can have five. */
const PARTS_OF_A_LONE_LIST = 3;
const PARTS_OF_A_LIST_AMONG_ITEMS = 6;

/** `Dairy: milk, eggs` names an aisle first. */
const LABEL = /^([^:：\t;；,，、]{1,30})(?::\s|：)/;

const NOT_A_FIGURE = /[^-\d\s.,/x$£€]/;

const partsOf = (line: string) => {
    const separators = STRONG_SEPARATOR.test(line) ? AT_STRONG_SEPARATORS : AT_COMMAS;
    return splitLines(line.replace(separators, found => (found.length === 1 ? '\n' : found)))
        .map(unquote)
        .filter(part => part !== '');
};

// The tab in `1.⇥milk` and the comma in `一、牛奶` belong to the marker.
const holds = (separator: RegExp) => (line: string) =>
    separator.test(line) && isItem(line) && separator.test(withoutMarker(line));

const hasParts = holds(SEPARATOR);
const hasColumns = holds(/\t/);

const splitLine = (line: string) => {
    const bare = withoutMarker(line);
    const label = LABEL.exec(bare)?.[1];
    const parts = partsOf(bare.replace(LABEL, ''));
    return label ? [headingLine(label), ...parts] : parts;
};

/** Makes an item of each part of `milk, eggs, bread`. */
export const offerSplit = (lines: readonly string[]): Offer | null => {
    const items = lines.filter(isItem);
    const isLone = items.length === 1;
    // Tabs on one line of several are columns.
    const candidates = items.filter(line => hasParts(line) && (isLone || !hasColumns(line)));
    const fewestParts = 2 * candidates.length >= items.length ? 0 : PARTS_OF_A_LIST_AMONG_ITEMS;
    const splits = new Map<string, string[]>();
    for (const line of new Set(candidates)) {
        const parts = splitLine(line);
        if (parts.length >= fewestParts && parts[0] !== withoutMarker(line))
            splits.set(line, parts);
    }
    if (splits.size === 0) return null;
    const joined = candidates.filter(line => splits.has(line));
    const split = () => lines.flatMap(line => splits.get(line) ?? line);
    return {
        startsOn: isLone && split().filter(isItem).length >= PARTS_OF_A_LONE_LIST,
        notesIfDeclined: noteOn('notSplit', joined),
        accept: () => ({ lines: split(), notes: noteOn('split', joined) }),
    };
};

const QUOTED_START = new RegExp(`^${QUOTED_CELL}(?=\\t)`);

const firstTab = (line: string) =>
    line.indexOf('\t', line.length - withoutMarker(line).replace(QUOTED_START, '').length);
const firstCell = (line: string) => unquote(line.slice(0, firstTab(line)).trim());
const otherCells = (line: string) => line.slice(firstTab(line)).trim();

// A tab that starts a line may be an indent, so it is trimmed. An empty first cell then shows only
// as a row that still has its price or quantity, yet fewer cells than most.
const shortRows = (rows: readonly string[]) => {
    const table = rows.map(row => ({ row, cells: otherCells(row).split(/\t\s*/) }));
    const counts = table.map(({ cells }) => cells.length).sort((a, b) => b - a);
    const usual = counts[Math.floor(rows.length / 2)] ?? 0;
    return table
        .filter(({ cells }) => cells.length < usual && !NOT_A_FIGURE.test(cells.at(-1) ?? ''))
        .map(({ row }) => row);
};

/** Keeps the names from a table of names, aisles, prices and the like. */
export const offerFirstColumn = (lines: readonly string[]): Offer | null => {
    const rows = lines.filter(hasColumns);
    if (rows.length === 0) return null;
    // A first column of quantities, or of a few aisles over and over, does not hold the items.
    const names = new Set(rows.map(firstCell).filter(cell => NOT_A_FIGURE.test(cell)));
    const others = lines.filter(line => isItem(line) && !hasColumns(line));
    const isTable = rows.length > 1 && 2 * names.size > rows.length + others.length;
    return {
        startsOn: isTable,
        notesIfDeclined: noteOn('columnsKept', rows),
        accept: () => ({
            lines: lines.map(line => (hasColumns(line) ? firstCell(line) : line)),
            notes: [
                ...noteOn('columnsDropped', rows.map(otherCells)),
                ...noteOn('outsideTable', isTable ? others : []),
                ...noteOn('shortRows', shortRows(rows).map(firstCell)),
            ],
        }),
    };
};
