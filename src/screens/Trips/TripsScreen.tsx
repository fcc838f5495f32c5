import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '../../components/shared/EmptyState';
import { Frame } from '../../components/shared/Frame';
import { Menu } from '../../components/shared/Menu';
import { MenuRow } from '../../components/shared/MenuRow';
import { TOAST_ROOM } from '../../components/shared/ToastHost';
import { TopBar } from '../../components/shared/TopBar';
import { repeatAndTell } from '../../components/trips/repeatAndTell';
import { TripSheet } from '../../components/trips/TripSheet';
import { openOverlay } from '../../store/overlay.store';
import { useRecords } from '../../store/records.store';
import { useActiveStore } from '../../store/settings.store';
import { commonStrings } from '../../strings/common.strings';
import { listStrings } from '../../strings/list.strings';
import { dateAndTime } from '../../strings/time.strings';
import { tripStrings } from '../../strings/trips.strings';
import { space } from '../../theme/spacing';
import type { Trip } from '../../types/records';

export const TripsScreen = () => {
    const navigation = useNavigation();
    const { id, name } = useActiveStore();
    const trips = useRecords(state => state[`trips:${id}`].trips);

    const show = (trip: Trip) => {
        const repeat = () => {
            repeatAndTell(id, trip);
            navigation.goBack();
        };
        openOverlay(<TripSheet storeId={id} trip={trip} onRepeat={repeat} />);
    };

    return (
        <Frame header={<TopBar title={tripStrings.title} />}>
            {trips.length === 0 ? (
                <EmptyState
                    icon={ReceiptText}
                    title={tripStrings.empty}
                    detail={tripStrings.emptyDetail}
                    action={{ label: listStrings.emptyAction, onPress: () => navigation.goBack() }}
                />
            ) : (
                <ScrollView contentContainerStyle={styles.page}>
                    <Menu title={name}>
                        {trips.toReversed().map(trip => (
                            <MenuRow
                                key={trip.finishedAt}
                                label={dateAndTime(trip.finishedAt)}
                                detail={commonStrings.items(trip.ticks.length)}
                                onPress={() => show(trip)}
                            />
                        ))}
                    </Menu>
                </ScrollView>
            )}
        </Frame>
    );
};

const styles = StyleSheet.create({
    page: { paddingHorizontal: space.md, paddingBottom: TOAST_ROOM },
});
