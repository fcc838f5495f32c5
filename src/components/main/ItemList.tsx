import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import type { Item } from '../../domain/catalog';
import { useShownItems } from '../../hooks/useShownItems';
import { useWarmStores } from '../../hooks/useWarmStores';
import { usePicking } from '../../store/picking.store';
import { useSetting } from '../../store/settings.store';
import { size } from '../../theme/spacing';
import { LongList, type LongListRef } from '../shared/LongList';
import { LiveItemRow } from './ItemRow';
import { LetterRail, type LetterRailRef } from './LetterRail';
import { hasRail, listTrimmings } from './listTrimmings';
import { FOLD } from './MainHeader';
import { RowSlot } from './RowSlot';

// A browser takes any scroll for a drag, even the one that brings a field into view.
const KEYBOARD_DISMISS = Platform.OS === 'web' ? 'none' : 'on-drag';

export interface ItemListProps {
    folded: SharedValue<number>;
    onSelected: () => void;
}

export const ItemList = ({ folded, onSelected }: ItemListProps) => {
    const storeId = useSetting('activeStoreId');
    const query = usePicking(state => state.query.trim());
    const filter = usePicking(state => state.filter.name);
    const found = useShownItems(storeId);
    const { matches } = found;
    const list = useRef<LongListRef<Item>>(null);
    const rail = useRef<LetterRailRef>(null);
    const [scroll] = useState({ offset: 0, revealed: 0 });
    useWarmStores();

    useLayoutEffect(() => {
        if (scroll.offset !== 0) list.current?.scrollToTop();
    }, [storeId, query, filter, scroll]);

    // Runs after each layout, and acts when the open comment field or the room for it has changed.
    const keepCommentInView = () => {
        const { commenting } = usePicking.getState();
        const index = commenting === null ? -1 : matches.findIndex(item => item.key === commenting);
        const row = index === -1 ? undefined : list.current?.getLayout(index);
        if (!row || !list.current) return void (scroll.revealed = 0);
        const bottom = list.current.getFirstItemOffset() + row.y + row.height;
        const offset = bottom - list.current.getWindowSize().height;
        if (offset !== scroll.revealed && offset > scroll.offset) {
            list.current.scrollToOffset({ offset, animated: false });
        }
        scroll.revealed = offset;
    };

    const renderItem = useCallback(
        ({ item, index }: { item: Item; index: number }) => {
            // This counts the part behind the header, which covers what hiding the filters adds.
            const room = list.current?.getWindowSize().height ?? Infinity;
            return (
                <RowSlot index={index} belowFirstScreen={index * size.bar >= room}>
                    <LiveItemRow storeId={storeId} item={item} onSelected={onSelected} />
                </RowSlot>
            );
        },
        [storeId, onSelected],
    );

    return (
        <View style={styles.body}>
            {hasRail(query, found) && (
                <LetterRail
                    ref={rail}
                    items={matches}
                    onJump={index =>
                        index === 0
                            ? list.current?.scrollToTop()
                            : void list.current?.scrollToIndex({ index, animated: false })
                    }
                />
            )}
            <LongList
                {...listTrimmings(storeId, query, found)}
                ref={list}
                data={matches}
                renderItem={renderItem}
                keyboardDismissMode={KEYBOARD_DISMISS}
                onCommitLayoutEffect={keepCommentInView}
                scrollEventThrottle={16}
                onScroll={({ nativeEvent }) => {
                    scroll.offset = nativeEvent.contentOffset.y;
                    folded.set(Math.max(0, Math.min(FOLD, scroll.offset)));
                    rail.current?.follow(list.current?.getFirstVisibleIndex() ?? 0);
                }}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    body: { flex: 1 },
});
