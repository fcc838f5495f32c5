import type { StoreList } from '../types/records';
import { headingTitle, kindOf, toLines } from './lines';
import { oncePer } from './memo';

/** An item or an aisle heading of a walking order. */
export interface OutlineRow {
    /** Unique, even for duplicate lines, and the same after a move. */
    key: string;
    kind: 'item' | 'heading';
    name: string;
    /** Its index among the list's lines. */
    line: number;
    /** For an item, the key of its aisle's heading. */
    aisleKey?: string;
    /** The item's own name, or those of the aisle's items. */
    itemNames: string[];
}

export const outlineOf = oncePer((list: StoreList): OutlineRow[] => {
    const seen = new Map<string, number>();
    let aisle: OutlineRow | undefined;
    return toLines(list).flatMap((text, line) => {
        const kind = kindOf(text);
        if (kind === 'comment') return [];
        seen.set(text, (seen.get(text) ?? 0) + 1);
        const key = `${seen.get(text)} ${text}`;
        if (kind === 'heading') {
            aisle = { key, kind, name: headingTitle(text), line, itemNames: [] };
            return aisle;
        }
        aisle?.itemNames.push(text);
        return { key, kind, name: text, line, aisleKey: aisle?.key, itemNames: [text] };
    });
});
