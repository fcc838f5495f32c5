import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import type { Item } from '../../domain/catalog';
import { useShownItems } from '../../hooks/useShownItems';
import { usePicking } from '../../store/picking.store';
import { useSetting } from '../../store/settings.store';
import { mainStrings } from '../../strings/main.strings';
import { space } from '../../theme/spacing';
import { AppText } from '../shared/AppText';
import { LongList, type LongListRef } from '../shared/LongList';
import { TOAST_ROOM } from '../shared/ToastHost';
import { AddItemRow } from './AddItemRow';
import { LiveItemRow } from './ItemRow';
import { LetterRail, type LetterRailRef } from './LetterRail';
import { FOLD } from './MainHeader';

const FEWEST_ITEMS_FOR_A_RAIL = 20;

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
    const { matches, near } = useShownItems(storeId);
    const list = useRef<LongListRef<Item>>(null);
    const rail = useRef<LetterRailRef>(null);
    const [scroll] = useState({ offset: 0, revealed: 0 });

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
        ({ item }: { item: Item }) => (
            <LiveItemRow storeId={storeId} item={item} onSelected={onSelected} />
        ),
        [storeId, onSelected],
    );

    const remark = near ? mainStrings.nearMatches : matches.length === 0 && mainStrings.noMatches;

    return (
        <View style={styles.body}>
            {query === '' && matches.length >= FEWEST_ITEMS_FOR_A_RAIL && (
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
                ref={list}
                data={matches}
                renderItem={renderItem}
                keyboardDismissMode={KEYBOARD_DISMISS}
                showsVerticalScrollIndicator={false}
                contentContainerStyle={styles.content}
                onCommitLayoutEffect={keepCommentInView}
                scrollEventThrottle={16}
                onScroll={({ nativeEvent }) => {
                    scroll.offset = nativeEvent.contentOffset.y;
                    folded.set(Math.max(0, Math.min(FOLD, scroll.offset)));
                    rail.current?.follow(list.current?.getFirstVisibleIndex() ?? 0);
                }}
                ListHeaderComponent={
                    remark ? (
                        <AppText role="status" size="caption" color="muted" style={styles.remark}>
                            {remark}
                        </AppText>
                    ) : null
                }
                ListFooterComponent={query ? <AddItemRow storeId={storeId} query={query} /> : null}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    body: { flex: 1 },
    content: { paddingTop: FOLD, paddingBottom: TOAST_ROOM },
    remark: { padding: space.md },
});
