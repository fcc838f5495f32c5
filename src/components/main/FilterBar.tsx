import { ScrollView, View } from 'react-native';
import { usualsOf } from '../../domain/trips';
import { setFilter, usePicking, type FilterName } from '../../store/picking.store';
import { useRecords } from '../../store/records.store';
import { useSetting } from '../../store/settings.store';
import { repeatableItems } from '../../store/trips.store';
import { mainStrings } from '../../strings/main.strings';
import { tripStrings } from '../../strings/trips.strings';
import { size, space } from '../../theme/spacing';
import { themed } from '../../theme/themed';
import { AppText } from '../shared/AppText';
import { Chip } from '../shared/Chip';
import { repeatAndTell } from '../trips/repeatAndTell';

const FILTERS: FilterName[] = ['all', 'selected', 'usuals'];

/** Until it has a control to show, the bar holds a hint, so the first tap moves no rows. */
export const FilterBar = () => {
    const styles = useStyles();
    const id = useSetting('activeStoreId');
    const isSearching = usePicking(state => state.query.trim() !== '');
    const isEmpty = useRecords(state => state[`store:${id}`].itemOrder.length === 0);
    const filter = usePicking(state => state.filter.name);
    const trips = useRecords(state => state[`trips:${id}`].trips);
    const lastTrip = trips.at(-1);
    const canRepeat = useRecords(
        state => lastTrip !== undefined && repeatableItems(state, id, lastTrip).length > 0,
    );
    const selected = useRecords(
        state => filter === 'selected' || state[`selections:${id}`].length > 0,
    );
    const usuals = filter === 'usuals' || usualsOf(trips).size > 0;
    const offered = { all: selected || usuals, selected, usuals };

    return (
        <View style={[styles.bar, (isSearching || isEmpty) && styles.hidden]}>
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.row}
            >
                {FILTERS.filter(name => offered[name]).map(name => (
                    <Chip
                        key={name}
                        label={mainStrings.filters[name]}
                        on={name === filter}
                        onPress={() => setFilter(name)}
                    />
                ))}
                {!offered.all && (
                    <AppText size="caption" color="muted" inBar>
                        {mainStrings.hint}
                    </AppText>
                )}
                <View style={styles.gap} />
                {lastTrip && canRepeat && (
                    <Chip
                        bare
                        label={tripStrings.repeat}
                        onPress={() => repeatAndTell(id, lastTrip)}
                    />
                )}
            </ScrollView>
        </View>
    );
};

const useStyles = themed(colors => ({
    bar: { borderBottomWidth: 1, borderColor: colors.line, backgroundColor: colors.page },
    hidden: { display: 'none' },
    row: {
        flexGrow: 1,
        minHeight: size.touch,
        alignItems: 'center',
        gap: space.xxs,
        paddingLeft: space.md,
        paddingRight: space.xs,
    },
    gap: { flexGrow: 1, marginLeft: -space.xxs },
}));
