import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { reorderItems, type ReorderableListReorderEvent } from 'react-native-reorderable-list';
import { aisleEnd, START } from '../../domain/arrange';
import { toLines } from '../../domain/lines';
import { outlineOf, type OutlineRow } from '../../domain/outline';
import { search } from '../../domain/search';
import { hapticsService } from '../../services/device/haptics.service';
import { useArranging } from '../../store/arrange.store';
import { arrangeStrings } from '../../strings/arrange.strings';
import { placeStrings } from '../../strings/place.strings';
import { space } from '../../theme/spacing';
import type { Store } from '../../types/records';
import { AppText } from '../shared/AppText';
import { SearchBox } from '../shared/SearchBox';
import { ArrangeRow } from './ArrangeRow';
import { moveRows } from './arrangeSteps';
import { DragList } from './DragList';

const keyOf = (row: OutlineRow) => row.key;

export const ArrangeView = ({ store, modeRow }: { store: Store; modeRow: ReactNode }) => {
    const [query, setQuery] = useState('');
    const folded = useArranging(state => state.folded);
    const isSearching = query.trim() !== '';
    const rows = useMemo(
        () =>
            search(outlineOf(store), query).matches.filter(
                row => isSearching || !folded.has(row.aisleKey ?? ''),
            ),
        [store, query, isSearching, folded],
    );

    const drop = ({ from, to }: ReorderableListReorderEvent) => {
        const above = reorderItems(rows, from, to)[to - 1];
        const line = above?.line ?? START;
        const after = above && folded.has(above.key) ? aisleEnd(toLines(store), line) : line;
        hapticsService.play('press');
        moveRows(store.id, rows.slice(from, from + 1), after);
    };

    return (
        <>
            <View style={styles.top}>
                <SearchBox
                    label={arrangeStrings.search}
                    placeholder={arrangeStrings.search}
                    value={query}
                    onChangeText={setQuery}
                />
                {modeRow}
            </View>
            <DragList
                data={rows}
                keyExtractor={keyOf}
                onReorder={drop}
                renderItem={({ item }) => (
                    <ArrangeRow storeId={store.id} row={item} canDrag={!isSearching} />
                )}
                ListEmptyComponent={
                    <AppText size="label" color="muted" centered>
                        {placeStrings.nothingFound}
                    </AppText>
                }
            />
        </>
    );
};

const styles = StyleSheet.create({
    top: { paddingHorizontal: space.md, paddingTop: space.sm + space.xs },
});
