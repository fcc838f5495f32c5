import type { StoreList } from '../types/records';
import { aisleEnd, START } from './arrange';
import { headingTitle, kindOf, toLines } from './lines';
import { itemKey } from './text';

/** Somewhere in a walking order that the shopper can choose. */
export interface Place {
    kind: 'start' | 'end' | 'inAisle' | 'afterAisle' | 'afterItem' | 'beforeItem';
    /** The item's or the aisle's. */
    name: string;
    aisle: string;
    /** The index of the line to follow. */
    after: number;
}

const THE_START: Place = { kind: 'start', name: '', aisle: '', after: START };
const THE_END: Place = { kind: 'end', name: '', aisle: '', after: Infinity };

const placesIn = (list: StoreList) => {
    const lines = toLines(list);
    const [aisles, items]: [Place[], Place[]] = [[], []];
    let aisle = '';
    lines.forEach((line, index) => {
        const kind = kindOf(line);
        if (kind === 'item') items.push({ kind: 'afterItem', name: line, aisle, after: index });
        if (kind !== 'heading') return;
        aisle = headingTitle(line);
        const after = aisleEnd(lines, index);
        if (aisle !== '') aisles.push({ kind: 'inAisle', name: aisle, aisle: '', after });
    });
    return { aisles, items };
};

export const placesForNewItem = (list: StoreList): Place[] => {
    const { aisles, items } = placesIn(list);
    return [THE_END, ...aisles, ...items];
};

export const placesForItems = (list: StoreList, moving: readonly string[]): Place[] => {
    const { aisles, items } = placesIn(list);
    const keys = new Set(moving.map(itemKey));
    return [THE_START, ...aisles, ...items.filter(place => !keys.has(itemKey(place.name)))];
};

/** Where the aisle whose heading is line `heading` can go. */
export const placesForAisle = (list: StoreList, heading: number): Place[] => {
    const ownEnd = aisleEnd(toLines(list), heading);
    const others = placesIn(list).aisles.filter(place => place.after !== ownEnd);
    return [
        THE_START,
        ...others.map((place): Place => ({ ...place, kind: 'afterAisle' })),
        THE_END,
    ];
};

export const placesForNewAisle = (list: StoreList): Place[] => [
    THE_END,
    ...placesIn(list).items.map((place): Place => ({
        ...place,
        kind: 'beforeItem',
        after: place.after - 1,
    })),
];
