import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { alphabetical } from '../domain/alphabet';
import { byItem, type Item } from '../domain/catalog';
import { search, type Found } from '../domain/search';
import { usualsOf } from '../domain/trips';
import { usePicking } from '../store/picking.store';
import { records, useRecords } from '../store/records.store';
import type { StoreId } from '../types/records';
import { useAfterPaint } from './useAfterPaint';

/** While another screen covers Main, that screen shows a change first and Main follows. */
const useItemOrder = (id: StoreId) => {
    const itemOrder = useRecords(state => state[`store:${id}`].itemOrder);
    const earlier = useAfterPaint(itemOrder);
    return useNavigation().isFocused() ? itemOrder : earlier;
};

/** Main's rows. A search looks through the whole store, whichever filter is on. */
export const useShownItems = (id: StoreId): Found<Item> => {
    const itemOrder = useItemOrder(id);
    const query = usePicking(state => state.query.trim());
    const filter = usePicking(state => state.filter);
    return useMemo(() => {
        const all = alphabetical(itemOrder);
        if (query !== '' || filter.name === 'all') return search(all, query);
        // Read once and not followed, so that a deselected row stays under the thumb.
        const keys =
            filter.name === 'selected'
                ? byItem(records()[`selections:${id}`])
                : usualsOf(records()[`trips:${id}`].trips);
        return { matches: all.filter(item => keys.has(item.key)), near: false };
    }, [id, itemOrder, query, filter]);
};
