import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import { StyleSheet, View } from 'react-native';
import { hapticsService } from '../../services/device/haptics.service';
import { currentOffers } from '../../store/offers.store';
import { openOverlay } from '../../store/overlay.store';
import { useRecords } from '../../store/records.store';
import { useHasPicked } from '../../store/selections.store';
import { dismissToast, toast } from '../../store/toast.store';
import { finishTrip } from '../../store/trips.store';
import { listStrings } from '../../strings/list.strings';
import { tripStrings } from '../../strings/trips.strings';
import { size } from '../../theme/spacing';
import type { StoreId } from '../../types/records';
import { AppText } from '../shared/AppText';
import { Pill } from '../shared/Pill';
import { FinishedSheet } from './FinishedSheet';

/** A hint holds Finish trip's room, or the button would appear under the thumb at the first tick. */
export const ListFooter = ({ storeId }: { storeId: StoreId }) => {
    const navigation = useNavigation();
    const hasPicked = useHasPicked(storeId);
    const hasAll = useRecords(state => state[`selections:${storeId}`].every(one => one.picked));

    const finish = () => {
        const trip = finishTrip(storeId);
        hapticsService.play('saved');
        // It lies under the sheet, for whoever backs out of that by mistake.
        toast(tripStrings.recorded, trip.undo);
        openOverlay(
            <FinishedSheet
                {...trip}
                storeId={storeId}
                offers={currentOffers(storeId)}
                undo={() => {
                    dismissToast();
                    trip.undo();
                }}
                onDone={() => {
                    dismissToast();
                    if (trip.left.length === 0) navigation.goBack();
                }}
            />,
        );
    };

    return hasPicked ? (
        <Pill
            look={hasAll ? 'main' : 'soft'}
            icon={Flag}
            label={tripStrings.finish}
            onPress={finish}
        />
    ) : (
        <View style={styles.hint}>
            <AppText size="caption" color="muted" centered inBar>
                {listStrings.hint}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({
    hint: { minHeight: size.bar, justifyContent: 'center' },
});
