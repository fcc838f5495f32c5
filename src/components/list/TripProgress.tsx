import { StyleSheet, View } from 'react-native';
import { useRecords } from '../../store/records.store';
import { useSelectedCount } from '../../store/selections.store';
import { listStrings } from '../../strings/list.strings';
import { space } from '../../theme/spacing';
import type { StoreId } from '../../types/records';
import { AppText } from '../shared/AppText';
import { Progress } from '../shared/Progress';

export const TripProgress = ({ storeId }: { storeId: StoreId }) => {
    const total = useSelectedCount(storeId);
    const picked = useRecords(
        state => state[`selections:${storeId}`].filter(selection => selection.picked).length,
    );
    if (total === 0) return null;
    const text = listStrings.progress(picked, total);
    return (
        <View style={styles.row}>
            <Progress
                label={listStrings.progressLabel}
                value={picked}
                max={total}
                valueText={text}
            />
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
