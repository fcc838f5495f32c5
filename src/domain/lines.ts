import type { StoreList } from '../types/records';
import { MAX_ITEMS, MAX_LINE_LENGTH } from './limits';
import { cutTo, isAscii } from './text';

export type LineKind = 'item' | 'heading' | 'comment';

const LINE_END = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;
const PRODUCT_SIZE = /^#\p{Nd}/u;

// Pasted text brings characters that nobody can see, yet that would make two items of one:
// controls, soft hyphens, zero-width spaces, direction marks, byte order marks and the places of
// pictures. Joiners are part of emoji and of Persian and Indic spelling, so they stay in a word.
const INVISIBLE =
    // eslint-disable-next-line no-control-regex
    /[\0-\x08\x0E-\x1F\x7F-\x84\x86-\x9F\xAD\u061C\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF\uFFFC]/g;
const NO_BREAK_SPACE = /[\xA0\u2007\u202F]/g;
const VISIBLE = /[^\s\uFE0F\u200C\u200D]/;

// Normalising takes quadratic time on a long run of accents, and only a line's start is ever kept.
const NORMALISED_LENGTH = 16 * MAX_LINE_LENGTH;

export const kindOf = (line: string): LineKind => {
    if (!line.startsWith('#') || PRODUCT_SIZE.test(line)) return 'item';
    return line.startsWith('##') ? 'heading' : 'comment';
};

export const isItem = (line: string) => kindOf(line) === 'item';
export const isHeading = (line: string) => kindOf(line) === 'heading';

/** A bare `##` has an empty title: it ends an aisle without naming the next. */
export const headingTitle = (line: string) => line.replace(/^#+/, '').trim();

export const headingLine = (title: string) => `## ${title}`.trim();

const cleanLine = (raw: string) => {
    if (isAscii(raw)) return raw.trim();
    const start = raw.search(VISIBLE);
    const line = start === -1 ? '' : raw.slice(start).trimEnd();
    return line.slice(0, NORMALISED_LENGTH).normalize('NFC') + line.slice(NORMALISED_LENGTH);
};

/** The trimmed, non-blank lines of a text, without invisible characters. */
export const splitLines = (text: string): string[] =>
    text
        .toWellFormed()
        .replace(INVISIBLE, '')
        .replace(NO_BREAK_SPACE, ' ')
        .split(LINE_END)
        .map(cleanLine)
        .filter(line => line !== '');

export const cutLine = (line: string) => cutTo(line, MAX_LINE_LENGTH).trim();

/** A spoken phrase or a typed name as one uncut line; empty when it holds nothing. */
export const asOneLine = (text: string) => splitLines(text).join(' ');

export const fromLines = (lines: readonly string[]): StoreList => {
    const list: StoreList = { itemOrder: [], hashLines: [] };
    for (const text of lines) {
        if (isItem(text)) list.itemOrder.push(text);
        else list.hashLines.push({ at: list.itemOrder.length, text });
    }
    return list;
};

export const toLines = ({ itemOrder, hashLines }: StoreList): string[] => {
    const lines: string[] = [];
    let next = 0;
    for (const { at, text } of hashLines) {
        for (const item of itemOrder.slice(next, at)) lines.push(item);
        lines.push(text);
        next = Math.max(next, at);
    }
    return lines.concat(itemOrder.slice(next));
};

export const toText = (list: StoreList) => toLines(list).join('\n');

export interface ParsedText {
    list: StoreList;
    /** How many lines were cut to the longest allowed. */
    cut: number;
    /** How many items `list` holds beyond what a store can. */
    over: number;
}

export const parseText = (text: string): ParsedText => {
    const whole = splitLines(text);
    const lines = whole.map(cutLine);
    const list = fromLines(lines);
    return {
        list,
        cut: lines.filter((line, index) => line !== whole[index]).length,
        over: Math.max(0, list.itemOrder.length - MAX_ITEMS),
    };
};
