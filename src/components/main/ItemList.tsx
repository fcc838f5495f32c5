import { memo, useCallback, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import type { Item } from '../../domain/catalog';
import type { Found } from '../../domain/search';
import { useAfterPaint } from '../../hooks/useAfterPaint';
import { useShownItems } from '../../hooks/useShownItems';
import { useWarmStores } from '../../hooks/useWarmStores';
import { usePicking } from '../../store/picking.store';
import { useSetting } from '../../store/settings.store';
import type { StoreId } from '../../types/records';
import { LongList, type LongListRef } from '../shared/LongList';
import { LetterRail, type LetterRailRef } from './LetterRail';
import { hasRail, listTrimmings } from './listTrimmings';
import { LiveItemRow } from './LiveItemRow';
import { FOLD } from './MainHeader';

// A browser takes any scroll for a drag, even the one that brings a field into view.
const KEYBOARD_DISMISS = Platform.OS === 'web' ? 'none' : 'on-drag';

export interface ItemListProps {
    folded: SharedValue<number>;
    onSelected: () => void;
}

interface FoundItemsProps extends ItemListProps {
    storeId: StoreId;
    found: Found<Item>;
}

const FoundItems = memo(({ storeId, found, folded, onSelected }: FoundItemsProps) => {
    const query = usePicking(state => state.query.trim());
    const filter = usePicking(state => state.filter.name);
    const commenting = usePicking(state => state.commenting);
    const { matches } = found;
    const railItems = useAfterPaint(hasRail(query, found) && matches, false);
    const list = useRef<LongListRef>(null);
    const rail = useRef<LetterRailRef>(null);

    const jump = useCallback((index: number) => list.current?.scrollToRow(index), []);
    const renderItem = useCallback(
        ({ item }: { item: Item }) => (
            <LiveItemRow
                storeId={storeId}
                item={item}
                onSelected={onSelected}
                commenting={item.key === commenting}
            />
        ),
        [storeId, onSelected, commenting],
    );

    return (
        <View style={styles.body}>
            {railItems && <LetterRail ref={rail} items={railItems} onJump={jump} />}
            <LongList
                {...listTrimmings(storeId, query, found)}
                ref={list}
                subject={`${storeId} ${filter}`}
                query={query}
                data={matches}
                renderItem={renderItem}
                keptInView={commenting ? matches.findIndex(item => item.key === commenting) : -1}
                keyboardDismissMode={KEYBOARD_DISMISS}
                onScroll={(offset, topRow) => {
                    folded.set(Math.max(0, Math.min(FOLD, offset)));
                    rail.current?.follow(topRow);
                }}
            />
        </View>
    );
});

export const ItemList = (props: ItemListProps) => {
    const storeId = useSetting('activeStoreId');
    useWarmStores();
    return <FoundItems {...props} storeId={storeId} found={useShownItems(storeId)} />;
};

const styles = StyleSheet.create({
    body: { flex: 1 },
});
