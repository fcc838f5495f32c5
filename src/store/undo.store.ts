import { keyOf } from '../domain/catalog';
import { MAX_TRIPS, STORE_IDS } from '../domain/limits';
import { toText } from '../domain/lines';
import { revertEntries, revertFields, revertValue, stagesOf, type Stages } from '../domain/undo';
import type { RecordKey, Records, Store, TripLog } from '../types/records';
import { commit, records, transact } from './records.store';
import { keepVersion } from './versions.store';

export type Undo = () => void;

// A walking order goes back whole. Edits made to it since are kept as an earlier version.
const revertStore = (stages: Stages<Store>): Store => {
    const { before, after, now } = stages;
    const name = revertValue(stagesOf(stages, store => store.name));
    const editedSince = toText(now) !== toText(after);
    if (editedSince && before.itemOrder === after.itemOrder) return { ...now, name };
    if (editedSince) keepVersion(now.id, 'restore', before);
    return { ...before, name };
};

const revertLog = (stages: Stages<TripLog>): TripLog => ({
    trips: revertEntries(
        stagesOf(stages, log => log.trips),
        trip => trip.finishedAt,
    ).slice(-MAX_TRIPS),
    settled: revertEntries(
        stagesOf(stages, log => log.settled),
        keyOf,
    ),
});

/** Makes a change as one transaction, and returns what takes back that change and no other. */
export const undoable = (change: () => void): Undo => {
    const before = records();
    transact(change);
    const after = records();

    const revert = <Key extends RecordKey>(
        key: Key,
        how: (stages: Stages<Records[Key]>) => Records[Key],
    ) => {
        if (before[key] === after[key]) return;
        commit({ [key]: how({ before: before[key], after: after[key], now: records()[key] }) });
    };

    return () =>
        transact(() => {
            revert('app', revertFields);
            for (const id of STORE_IDS) {
                revert(`versions:${id}`, revertValue);
                revert(`store:${id}`, revertStore);
                revert(`selections:${id}`, stages => revertEntries(stages, keyOf));
                revert(`drafts:${id}`, stages => revertEntries(stages, keyOf));
                revert(`trips:${id}`, revertLog);
            }
        });
};
