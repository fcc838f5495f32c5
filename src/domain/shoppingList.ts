import type { ListView, Store } from '../types/records';
import { aisleTitles, countAisles } from './aisles';
import { alphabetical, sortedByName } from './alphabet';
import { catalogOf } from './catalog';
import { itemKey } from './text';

export interface ListEntry {
    key: string;
    name: string;
    /** The item was selected, then removed from the store's list. */
    missing?: true;
}

export interface ListSection {
    /** Null where no headings are shown; empty for items in no aisle. */
    aisle: string | null;
    entries: ListEntry[];
}

/** The named items in the order of `view`. In store order, a section is a stretch of one aisle. */
export const shoppingList = (
    store: Store,
    names: readonly string[],
    view: ListView,
): ListSection[] => {
    const catalog = catalogOf(store.itemOrder);
    const wanted = new Map(names.map(name => [itemKey(name), name]));
    const isWanted = (entry: ListEntry) => wanted.has(entry.key);
    const missing = Array.from(wanted).flatMap(([key, name]): ListEntry[] =>
        catalog.has(key) ? [] : [{ key, name, missing: true }],
    );

    if (view === 'alpha') {
        const listed = alphabetical(store.itemOrder).filter(isWanted);
        const entries = missing.length > 0 ? sortedByName([...listed, ...missing]) : listed;
        return [{ aisle: null, entries }];
    }

    const hasAisles = countAisles(store) > 0;
    const titles = aisleTitles(store);
    const unplaced = new Set(store.unplaced.map(itemKey));
    const sections: ListSection[] = [];
    const add = (entry: ListEntry, title = '') => {
        const aisle = hasAisles ? title : null;
        const last = sections.at(-1);
        if (last?.aisle === aisle) last.entries.push(entry);
        else sections.push({ aisle, entries: [entry] });
    };
    for (const item of catalog.values()) {
        if (isWanted(item)) add(item, unplaced.has(item.key) ? '' : titles[item.position]);
    }
    for (const entry of missing) add(entry);
    return sections;
};
