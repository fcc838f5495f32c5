import type { MoveOffer } from '../../types/learning';
import type { StoreList } from '../../types/records';
import { linesOfItems, moveAisle, moveLines, START, tailStart } from '../arrange';
import { fromLines, isHeading, isItem, toLines } from '../lines';

/** The anchor's line, or the last of the nearer items that have already gathered beside it. */
const lineToAdjoin = (lines: readonly string[], anchor: number, { kind, place }: MoveOffer) => {
    const nearer = new Set(linesOfItems(lines, place.nearer));
    const step = place.side === 'after' ? 1 : -1;
    let edge = anchor;
    for (let index = anchor + step; index >= 0 && index < lines.length; index += step) {
        if (nearer.has(index)) edge = index;
        else if (kind !== 'aisle' || isItem(lines[index] ?? '')) break;
    }
    return edge;
};

const lineAboveAisle = (lines: readonly string[], index: number) =>
    Math.max(START, lines.slice(0, index).findLastIndex(isHeading) - 1);

/** The list with the offer's move made. It is unchanged if the items or their anchor are gone. */
export const applyOffer = (list: StoreList, offer: MoveOffer): StoreList => {
    const lines = toLines(list);
    const [anchor] = linesOfItems(lines, [offer.place.itemName]);
    if (anchor === undefined) return fromLines(lines);
    const beside = lineToAdjoin(lines, anchor, offer);
    const isAfter = offer.place.side === 'after';
    if (offer.kind !== 'aisle') {
        const chosen = linesOfItems(lines, offer.itemNames);
        return fromLines(moveLines(lines, chosen, isAfter ? beside : beside - 1));
    }

    const [member] = linesOfItems(lines, offer.itemNames.slice(0, 1));
    if (member === undefined) return fromLines(lines);
    const end = Math.max(beside + 1, tailStart(lines, offer.waiting));
    const after = isAfter ? beside : lineAboveAisle(lines, beside);
    return fromLines([...moveAisle(lines.slice(0, end), member, after), ...lines.slice(end)]);
};
