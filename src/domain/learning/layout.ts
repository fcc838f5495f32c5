import type { Store } from '../../types/records';
import { headingTitle, kindOf, toLines } from '../lines';
import { itemKey } from '../text';

// A position counts the placed items in walking order. Gap `n` lies just before position `n`.

export type LearningStore = Pick<Store, 'itemOrder' | 'hashLines' | 'unplaced'>;

/** The positions from `start` up to, but without, `end`. */
export interface Block {
    start: number;
    end: number;
}

export interface Aisle extends Block {
    /** Empty above the first heading and under a bare one. */
    title: string;
    /** Items with a second line here, whose first line is in an earlier aisle. */
    repeats: string[];
}

export interface Layout {
    names: string[];
    /** By item key. */
    positions: Map<string, number>;
    /** Names by item key. These items have no position and belong to no aisle. */
    unplaced: Map<string, string>;
    aisles: Aisle[];
}

export const holds = ({ start, end }: Block, position: number) =>
    start <= position && position < end;

export const readLayout = (store: LearningStore): Layout => {
    const waiting = new Set(store.unplaced.map(itemKey));
    const names: string[] = [];
    const positions = new Map<string, number>();
    const unplaced = new Map<string, string>();
    let aisle: Aisle = { title: '', start: 0, end: 0, repeats: [] };
    const aisles = [aisle];
    for (const line of toLines(store)) {
        const kind = kindOf(line);
        if (kind === 'heading') {
            aisle = { title: headingTitle(line), start: aisle.end, end: aisle.end, repeats: [] };
            aisles.push(aisle);
        }
        if (kind !== 'item') continue;
        const key = itemKey(line);
        const first = positions.get(key);
        if (waiting.has(key)) unplaced.set(key, unplaced.get(key) ?? line);
        else if (first === undefined) {
            positions.set(key, names.length);
            aisle.end = names.push(line);
        } else if (first < aisle.start) aisle.repeats.push(names[first] ?? line);
    }
    return { names, positions, unplaced, aisles };
};
