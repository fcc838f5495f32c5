import { isItem } from '../lines';
import { noteOn, type Offer } from './notes';

/** Spreadsheets put quotes round a cell that holds a separator, a quote or a line break. */
export const QUOTED_CELL = '"(?:[^"]|""){1,200}"';

const QUOTED_LINE = new RegExp(`^${QUOTED_CELL}$`);
const NEEDS_QUOTES = /[\t,;"]/;

// A quote with a space or nothing after it is a ditto mark, and opens no cell.
const CELL_IN_TEXT = new RegExp(`(?:^|\\t)(?="\\S)${QUOTED_CELL}(?=\\t|$)`, 'gm');

const CODE_FENCE = /^```\w*$/;

export const unquote = (cell: string) =>
    cell.length > 1 && cell.startsWith('"') && cell.endsWith('"')
        ? cell.slice(1, -1).replaceAll('""', '"').trim()
        : cell;

const isFence = (line: string) => CODE_FENCE.test(line);
const isQuoted = (line: string) => QUOTED_LINE.test(line);

/** The lines without code fences and with each spreadsheet row whole: the same array if they were. */
export const wholeRows = (lines: readonly string[]) => {
    const rows = lines
        .filter(line => !isFence(line))
        .join('\n')
        .replace(CELL_IN_TEXT, cell => cell.replaceAll('\n', ' '))
        .split('\n')
        .filter(row => row !== '');
    return rows.length < lines.length ? rows : lines;
};

/** Takes off what a spreadsheet or a chat put round the writer's own text, given its `wholeRows`. */
export const offerUnwrap = (lines: readonly string[], rows: readonly string[]): Offer | null => {
    const quoted = rows.filter(isQuoted);
    if (rows === lines && quoted.length === 0) return null;
    const written = new Set(lines);
    const joined = rows.filter(row => !written.has(row));
    const fences = lines.filter(isFence);
    return {
        startsOn:
            rows !== lines ||
            quoted.some(row => NEEDS_QUOTES.test(unquote(row))) ||
            2 * quoted.length > rows.filter(isItem).length,
        notesIfDeclined: noteOn('notUnwrapped', [...fences, ...new Set([...joined, ...quoted])]),
        accept: () => ({
            lines: rows.map(row => (isQuoted(row) ? unquote(row) : row)),
            notes: [
                ...noteOn('fences', fences),
                ...noteOn('joined', joined),
                ...noteOn('unquoted', quoted),
            ],
        }),
    };
};
