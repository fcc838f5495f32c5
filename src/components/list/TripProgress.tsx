import { StyleSheet, View } from 'react-native';
import { useRecords } from '../../store/records.store';
import { useSelectedCount } from '../../store/selections.store';
import { listStrings } from '../../strings/list.strings';
import { space } from '../../theme/spacing';
import type { StoreId } from '../../types/records';
import { AppText } from '../shared/AppText';
import { ProgressBar } from '../shared/ProgressBar';

export const TripProgress = ({ storeId }: { storeId: StoreId }) => {
    const total = useSelectedCount(storeId);
    const picked = useRecords(
        state => state[`selections:${storeId}`].filter(selection => selection.picked).length,
    );
    if (total === 0) return null;
    const text = listStrings.progress(picked, total);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={listStrings.progressLabel}
            aria-valuemin={0}
            aria-valuemax={total}
            aria-valuenow={picked}
            aria-valuetext={text}
            style={styles.row}
        >
            <ProgressBar share={picked / total} />
            <AppText size="caption" bold inBar>
                {text}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingHorizontal: space.md,
        paddingTop: space.xxs,
        paddingBottom: space.xs,
    },
});
