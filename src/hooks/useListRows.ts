import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { shoppingList, type ListEntry } from '../domain/shoppingList';
import { useRecords } from '../store/records.store';
import { namesOnList } from '../store/selections.store';
import { useSetting } from '../store/settings.store';
import { commonStrings } from '../strings/common.strings';
import type { Store } from '../types/records';

export type ListRow =
    | { kind: 'aisle'; title: string }
    | { kind: 'entry'; entry: ListEntry; first: boolean; last: boolean };

/** List's rows. A tick leaves them as they are, unless picked items are hidden. */
export const useListRows = (store: Store): ListRow[] => {
    const view = useSetting('listView');
    const names = useRecords(useShallow(state => namesOnList(state, store.id)));
    return useMemo(
        () =>
            shoppingList(store, names, view).flatMap(({ aisle, entries }) => {
                const rows = entries.map((entry, index): ListRow => {
                    const [first, last] = [index === 0, index === entries.length - 1];
                    return { kind: 'entry', entry, first, last };
                });
                if (aisle === null) return rows;
                return [{ kind: 'aisle', title: commonStrings.aisle(aisle) }, ...rows];
            }),
        [store, names, view],
    );
};
