import Trash from 'lucide-react-native/icons/trash';
import { closing } from '../../store/overlay.store';
import { toast } from '../../store/toast.store';
import { deleteTrip } from '../../store/trips.store';
import { commonStrings } from '../../strings/common.strings';
import { listStrings } from '../../strings/list.strings';
import { dateAndTime } from '../../strings/time.strings';
import { tripStrings } from '../../strings/trips.strings';
import type { StoreId, Trip } from '../../types/records';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { MenuRow } from '../shared/MenuRow';
import { Pill } from '../shared/Pill';
import { Sheet } from '../shared/Sheet';

interface TripSheetProps {
    storeId: StoreId;
    trip: Trip;
    onRepeat: () => void;
}

export const TripSheet = ({ storeId, trip, onRepeat }: TripSheetProps) => (
    <Sheet
        title={dateAndTime(trip.finishedAt)}
        detail={commonStrings.items(trip.ticks.length)}
        confirm={<Pill label={tripStrings.repeat} onPress={closing(onRepeat)} />}
    >
        <Card padded>
            <AppText size="label">
                {trip.ticks
                    .map(tick => listStrings.sharedLine(tick.itemName, tick.comment, false))
                    .join('\n')}
            </AppText>
        </Card>
        <Card>
            <MenuRow
                icon={Trash}
                color="error"
                label={tripStrings.remove}
                onPress={closing(() => toast(tripStrings.removed, deleteTrip(storeId, trip)))}
                trailing={false}
            />
        </Card>
    </Sheet>
);
