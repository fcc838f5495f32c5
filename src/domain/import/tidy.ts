import { MAX_LINE_LENGTH } from '../limits';
import { headingLine, kindOf } from '../lines';
import { withoutMarker } from './markers';
import { noteOn, type Offer } from './notes';

type Shape = 'comment' | 'heading' | 'rule' | 'title' | 'marked' | 'plain';

interface Row {
    line: string;
    shape: Shape;
    tidied: string;
}

const NOT_A_RULE = /[^-\s_=*~+.·•…‐-―−─━═ー－＝＿＊〜]/;
const FRAMED = /^(?:[-=*_~—─]{2,}([^-=*_~—─].*?)[-=*_~—─]{2,}|\*([^\s*][^*]*)\*):?$/;
const COLON = /[:：]$/;

/** A list's name, and its date or its first aisle. */
const MAX_OPENING_TITLES = 2;

const asTitle = (line: string, title: string): Row => ({
    line,
    shape: 'title',
    tidied: headingLine(title.trim().replace(COLON, '')),
});

const toRow = (line: string): Row => {
    const kind = kindOf(line);
    if (kind !== 'item') return { line, shape: kind, tidied: line };
    const bare = withoutMarker(line);
    if (!NOT_A_RULE.test(bare)) return { line, shape: 'rule', tidied: '' };
    const framed = line.length <= MAX_LINE_LENGTH ? FRAMED.exec(line) : null;
    if (framed || COLON.test(bare)) return asTitle(line, framed?.[1] ?? framed?.[2] ?? bare);
    return { line, shape: bare === line ? 'plain' : 'marked', tidied: bare };
};

const linesOf = (rows: readonly Row[], ...shapes: Shape[]) =>
    rows.filter(row => shapes.includes(row.shape)).map(row => row.line);

// Further down, a plain line above a bullet may be an item whose own bullet was forgotten. It is
// a title only where the writer began the first run of bullets in the same way.
const withPlainTitles = (rows: Row[]): Row[] => {
    const body = rows.filter(({ shape }) => shape !== 'comment' && shape !== 'rule');
    const opening = body.findIndex(row => row.shape !== 'plain');
    if (opening === 0 || opening > MAX_OPENING_TITLES) return rows;
    const isAboveBullet = (index: number) => body[index + 1]?.shape === 'marked';
    const isTitle = (index: number) =>
        index < opening || (isAboveBullet(opening - 1) && isAboveBullet(index));
    const titles = new Set(body.filter((row, index) => row.shape === 'plain' && isTitle(index)));
    return rows.map(row => (titles.has(row) ? asTitle(row.line, row.line) : row));
};

/** Turns a list from a notes app into plain items and `##` headings. */
export const offerTidy = (lines: readonly string[]): Offer | null => {
    const written = lines.map(toRow);
    const untidy = linesOf(written, 'marked', 'title', 'rule');
    if (untidy.length === 0) return null;
    const marked = linesOf(written, 'marked');
    const plain = linesOf(written, 'plain');
    const isBulleted = marked.length > 0 && marked.length >= plain.length;
    return {
        startsOn: marked.length > plain.length || linesOf(written, 'plain', 'title').length === 0,
        notesIfDeclined: noteOn('notTidied', untidy),
        accept: () => {
            const rows = isBulleted ? withPlainTitles(written) : written;
            return {
                lines: rows.map(row => row.tidied),
                notes: [
                    ...noteOn('markers', marked),
                    ...noteOn('headings', linesOf(rows, 'title')),
                    ...noteOn('rules', linesOf(rows, 'rule')),
                    ...noteOn('unmarked', isBulleted ? linesOf(rows, 'plain') : []),
                ],
            };
        },
    };
};
