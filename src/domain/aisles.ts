import type { Store, StoreList } from '../types/records';
import { catalogOf } from './catalog';
import { headingTitle, isHeading } from './lines';
import { itemKey } from './text';

const headingsOf = (list: StoreList) => list.hashLines.filter(line => isHeading(line.text));

/** How many named aisles hold an item. */
export const countAisles = (list: StoreList) =>
    headingsOf(list).filter(
        ({ at, text }, index, headings) =>
            headingTitle(text) !== '' && at < (headings[index + 1]?.at ?? list.itemOrder.length),
    ).length;

/** The title of the aisle at each index of `itemOrder`; empty outside any aisle. */
export const aisleTitles = (list: StoreList): string[] => {
    const titles = list.itemOrder.map(() => '');
    headingsOf(list).forEach(({ at, text }, index, headings) =>
        titles.fill(headingTitle(text), at, headings[index + 1]?.at),
    );
    return titles;
};

export const aisleOf = (list: StoreList, name: string) =>
    aisleTitles(list)[catalogOf(list.itemOrder).get(itemKey(name))?.position ?? -1] ?? '';

/** The store's unplaced items that its new `list` has neither moved nor put under a new heading. */
export const stillUnplaced = (store: Store, list: StoreList): string[] => {
    if (store.unplaced.length === 0) return [];
    const { itemOrder } = list;
    const [oldAisles, aisles] = [new Set(['', ...aisleTitles(store)]), aisleTitles(list)];
    const waiting = new Set(store.unplaced.map(itemKey));
    const lastPlaced = itemOrder.findLastIndex(name => !waiting.has(itemKey(name)));
    return Array.from(waiting).flatMap(key => {
        const before = catalogOf(store.itemOrder).get(key);
        const now = catalogOf(itemOrder).get(key);
        if (!before || !now || !oldAisles.has(aisles[now.position] ?? '')) return [];
        const stayed = itemOrder[now.position - 1] === store.itemOrder[before.position - 1];
        return stayed || now.position > lastPlaced ? [now.name] : [];
    });
};
