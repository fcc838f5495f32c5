import { StyleSheet } from 'react-native';
import type { Item } from '../../domain/catalog';
import type { Found } from '../../domain/search';
import { mainStrings } from '../../strings/main.strings';
import { space } from '../../theme/spacing';
import type { StoreId } from '../../types/records';
import { Remark } from '../shared/Remark';
import { TOAST_ROOM } from '../shared/ToastHost';
import { AddItemRow } from './AddItemRow';
import { FOLD } from './MainHeader';

const FEWEST_ITEMS_FOR_A_RAIL = 20;

export const hasRail = (query: string, { matches }: Found<Item>) =>
    query === '' && matches.length >= FEWEST_ITEMS_FOR_A_RAIL;

/** The list props for what lies above and below Main's rows. */
export const listTrimmings = (storeId: StoreId, query: string, { matches, near }: Found<Item>) => {
    const remark = near ? mainStrings.nearMatches : matches.length === 0 && mainStrings.noMatches;
    return {
        showsVerticalScrollIndicator: false,
        contentContainerStyle: styles.content,
        ListHeaderComponent: remark ? <Remark text={remark} style={styles.remark} /> : null,
        ListFooterComponent: query ? <AddItemRow storeId={storeId} query={query} /> : null,
    };
};

const styles = StyleSheet.create({
    content: { paddingTop: FOLD, paddingBottom: TOAST_ROOM },
    remark: { padding: space.md },
});
