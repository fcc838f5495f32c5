import { MAX_ITEMS } from '../limits';
import { cutLine, isItem, kindOf } from '../lines';
import { itemKey } from '../text';
import { noteOn, type NotedLines } from './notes';

/** Headings are not items, so without a bound a file could bring 300,000 of them. */
const MAX_HEADINGS = 2 * MAX_ITEMS;

const repeatsIn = (items: readonly string[]) => {
    const seen = new Set<string>();
    return items.filter(item => seen.size === seen.add(itemKey(item)).size);
};

/** What a store keeps of these lines: no comments, and nothing past its limits. */
export const fitToStore = (lines: readonly string[]): NotedLines => {
    const comments: string[] = [];
    const over: string[] = [];
    const within: string[] = [];
    let count = 0;
    for (const line of lines) {
        const kind = kindOf(line);
        if (kind === 'item') count += 1;
        if (kind === 'comment') comments.push(line);
        else if (count <= MAX_ITEMS) within.push(line);
        else if (kind === 'item') over.push(line);
    }
    // An aisle goes with its items when all of them are left out.
    if (over.length > 0) within.length = within.findLastIndex(isItem) + 1;

    const isCrowded = within.length - Math.min(count, MAX_ITEMS) > MAX_HEADINGS;
    const isKept = (line: string, index: number) =>
        !isCrowded || isItem(line) || isItem(within[index + 1] ?? line);
    const whole = within.filter(isKept);
    const kept = whole.map(cutLine);
    const emptyAisles = within.filter((line, index) => !isKept(line, index));
    const tooLong = whole.filter((line, index) => line !== kept[index]);
    return {
        lines: kept,
        notes: [
            ...noteOn('overLimit', over),
            ...noteOn('cut', tooLong),
            ...noteOn('emptyAisles', emptyAisles),
            ...noteOn('comments', comments),
            ...noteOn('duplicates', repeatsIn(kept.filter(isItem))),
        ],
    };
};
