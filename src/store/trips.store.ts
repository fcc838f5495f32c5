import { catalogOf, keyOf } from '../domain/catalog';
import { withTrip } from '../domain/trips';
import { timestamp } from '../services/core/clock.service';
import type { Records, StoreId, Trip } from '../types/records';
import { commit, records } from './records.store';
import { changeSelections, select, selectionOf } from './selections.store';
import { undoable } from './undo.store';

/** Records what was picked as a trip and clears it. The rest stays selected. */
export const finishTrip = (id: StoreId) => {
    const selections = records()[`selections:${id}`];
    const picked = selections.filter(selection => selection.picked);
    const left = selections.filter(selection => !selection.picked);
    const undo = undoable(() => {
        commit({ [`trips:${id}`]: withTrip(records()[`trips:${id}`], picked, timestamp()) });
        changeSelections(id, () => left);
    });
    return { picked: picked.length, left: left.map(selection => selection.itemName), undo };
};

/** The trip's items that the store still lists and that are not selected now. */
export const repeatableItems = (state: Records, id: StoreId, trip: Trip) =>
    trip.ticks.flatMap(tick => {
        const item = catalogOf(state[`store:${id}`].itemOrder).get(keyOf(tick));
        return item && !selectionOf(state, id, item.key) ? [item] : [];
    });

export const repeatTrip = (id: StoreId, trip: Trip) => {
    const items = repeatableItems(records(), id, trip);
    const catalog = catalogOf(records()[`store:${id}`].itemOrder);
    const names = items.map(item => item.name);
    return {
        undo: undoable(() => select(id, names)),
        added: items.length,
        comments: items.filter(item => selectionOf(records(), id, item.key)?.comment).length,
        gone: trip.ticks.filter(tick => !catalog.has(keyOf(tick))).length,
    };
};

export const deleteTrip = (id: StoreId, { finishedAt }: Trip) =>
    undoable(() => {
        const log = records()[`trips:${id}`];
        const trips = log.trips.filter(trip => trip.finishedAt !== finishedAt);
        commit({ [`trips:${id}`]: { ...log, trips } });
    });
