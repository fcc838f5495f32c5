import { setFilter, usePicking } from '../../store/picking.store';
import { toast } from '../../store/toast.store';
import { repeatTrip } from '../../store/trips.store';
import { tripStrings } from '../../strings/trips.strings';
import type { StoreId, Trip } from '../../types/records';

export const repeatAndTell = (id: StoreId, trip: Trip) => {
    const result = repeatTrip(id, trip);
    setFilter(usePicking.getState().filter.name);
    const undo = () => {
        result.undo();
        setFilter('all');
    };
    toast(tripStrings.repeated(result), result.added > 0 ? undo : undefined);
};
