import { useIsFocused, useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import { Entries } from '../../components/list/Entries';
import { FinishedSheet } from '../../components/list/FinishedSheet';
import { ListHeader } from '../../components/list/ListHeader';
import { Frame } from '../../components/shared/Frame';
import { Pill } from '../../components/shared/Pill';
import { StayAwake } from '../../components/shared/StayAwake';
import { hapticsService } from '../../services/device/haptics.service';
import { currentOffers } from '../../store/offers.store';
import { openOverlay } from '../../store/overlay.store';
import { useRecords } from '../../store/records.store';
import { useHasPicked } from '../../store/selections.store';
import { useActiveStore, useSetting } from '../../store/settings.store';
import { dismissToast } from '../../store/toast.store';
import { finishTrip } from '../../store/trips.store';
import { tripStrings } from '../../strings/trips.strings';

export const ListScreen = () => {
    const navigation = useNavigation();
    const store = useActiveStore();
    const hasPicked = useHasPicked(store.id);
    const hasAll = useRecords(state => state[`selections:${store.id}`].every(one => one.picked));
    const keepAwake = useSetting('keepAwake');
    const isFocused = useIsFocused();

    const finish = () => {
        const trip = finishTrip(store.id);
        hapticsService.play('saved');
        dismissToast();
        openOverlay(
            <FinishedSheet
                {...trip}
                storeId={store.id}
                offers={currentOffers(store.id)}
                onDone={() => trip.left.length === 0 && navigation.goBack()}
            />,
        );
    };

    return (
        <Frame
            header={<ListHeader store={store} />}
            footer={
                hasPicked && (
                    <Pill
                        look={hasAll ? 'main' : 'soft'}
                        icon={Flag}
                        label={tripStrings.finish}
                        onPress={finish}
                    />
                )
            }
        >
            {keepAwake && isFocused && <StayAwake />}
            <Entries store={store} />
        </Frame>
    );
};
