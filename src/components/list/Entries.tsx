import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useListRows, type ListRow } from '../../hooks/useListRows';
import { useSelectedCount } from '../../store/selections.store';
import { changeSettings, useSetting } from '../../store/settings.store';
import { listStrings } from '../../strings/list.strings';
import { space } from '../../theme/spacing';
import type { Store } from '../../types/records';
import { EmptyState } from '../shared/EmptyState';
import { LongList } from '../shared/LongList';
import { SectionTitle } from '../shared/SectionTitle';
import { TOAST_ROOM } from '../shared/ToastHost';
import { EntryRow } from './EntryRow';

const SHOW_PICKED = {
    look: 'soft' as const,
    label: listStrings.showPicked,
    onPress: () => changeSettings({ hidePicked: false }),
};

// Every row may have an aisle's title to itself.
const HALF_A_TITLED_ROW = 48;

const kindOf = (row: ListRow) => row.kind;

export const Entries = memo(({ store }: { store: Store }) => {
    const navigation = useNavigation();
    const view = useSetting('listView');
    const total = useSelectedCount(store.id);
    const rows = useListRows(store);

    if (total === 0) {
        const action = { label: listStrings.emptyAction, onPress: () => navigation.goBack() };
        return <EmptyState icon={ShoppingBasket} title={listStrings.empty} action={action} />;
    }
    if (rows.length === 0) {
        return <EmptyState icon={CheckCheck} title={listStrings.allPicked} action={SHOW_PICKED} />;
    }
    return (
        <LongList
            subject={view}
            data={rows}
            rowHeight={HALF_A_TITLED_ROW}
            getItemType={kindOf}
            contentContainerStyle={styles.content}
            ListHeaderComponent={
                rows[0]?.kind === 'entry' ? <View style={styles.untitled} /> : null
            }
            renderItem={({ item: row }) =>
                row.kind === 'aisle' ? (
                    <SectionTitle text={row.title} spaced />
                ) : (
                    <EntryRow storeId={store.id} {...row} />
                )
            }
        />
    );
});

const styles = StyleSheet.create({
    content: { paddingHorizontal: space.md, paddingBottom: TOAST_ROOM },
    untitled: { height: space.md },
});
