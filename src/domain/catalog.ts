import { oncePer } from './memo';
import { itemKey } from './text';

export interface Item {
    key: string;
    name: string;
    /** The index in `itemOrder` of the item's first line. */
    position: number;
}

interface Named {
    itemName: string;
}

/** A store's items by key, each once, in walking order. */
export const catalogOf = oncePer((itemOrder: readonly string[]): ReadonlyMap<string, Item> => {
    const items = new Map<string, Item>();
    itemOrder.forEach((name, position) => {
        const key = itemKey(name);
        if (!items.has(key)) items.set(key, { key, name, position });
    });
    return items;
});

/** The key of the item that a selection, draft or tick is about. */
export const keyOf = oncePer((entry: Named) => itemKey(entry.itemName));

/** Selections or drafts by item key. */
export const byItem = oncePer((entries: readonly Named[]): ReadonlyMap<string, Named> => {
    return new Map(entries.map(entry => [keyOf(entry), entry]));
}) as <Entry extends Named>(entries: readonly Entry[]) => ReadonlyMap<string, Entry>;

export const withoutItem = <Entry extends Named>(entries: readonly Entry[], key: string) =>
    entries.filter(entry => keyOf(entry) !== key);

/** Entries about `from` become entries about `to`, replacing any left over under that name. */
export const withItemRenamed = <Entry extends Named>(
    entries: Entry[],
    from: string,
    to: string,
): Entry[] => {
    const [fromKey, toKey] = [itemKey(from), itemKey(to)];
    if (!byItem(entries).has(fromKey)) return entries;
    return entries.flatMap(entry => {
        if (keyOf(entry) === fromKey) return [{ ...entry, itemName: to }];
        return keyOf(entry) === toKey ? [] : [entry];
    });
};
