import type { StoreList } from '../types/records';
import { MAX_ITEMS, MAX_LINE_LENGTH } from './limits';
import { cutTo } from './text';

export type LineKind = 'item' | 'heading' | 'comment';

const LINE_END = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;
const PRODUCT_SIZE = /^#\p{Nd}/u;

export const kindOf = (line: string): LineKind => {
    if (!line.startsWith('#') || PRODUCT_SIZE.test(line)) return 'item';
    return line.startsWith('##') ? 'heading' : 'comment';
};

/** A bare `##` has an empty title: it ends an aisle without naming the next. */
export const headingTitle = (line: string) => line.replace(/^#+/, '').trim();

export const headingLine = (title: string) => `## ${title}`.trim();

/** The trimmed, non-blank lines of a text. Trimming also drops a byte order mark. */
export const splitLines = (text: string): string[] =>
    text
        .toWellFormed()
        .normalize('NFC')
        .split(LINE_END)
        .map(line => line.trim())
        .filter(line => line !== '');

export const cutLine = (line: string) => cutTo(line, MAX_LINE_LENGTH).trim();

/** A spoken phrase or a typed name as one line; empty when it holds nothing. */
export const asOneLine = (text: string) => cutLine(splitLines(text).join(' '));

export const fromLines = (lines: readonly string[]): StoreList => {
    const list: StoreList = { itemOrder: [], hashLines: [] };
    for (const text of lines) {
        if (kindOf(text) === 'item') list.itemOrder.push(text);
        else list.hashLines.push({ at: list.itemOrder.length, text });
    }
    return list;
};

export const toLines = ({ itemOrder, hashLines }: StoreList): string[] => {
    const lines: string[] = [];
    let next = 0;
    for (const { at, text } of hashLines) {
        lines.push(...itemOrder.slice(next, at), text);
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
