import { create } from 'zustand';
import { RECORD_KEYS } from '../domain/schema';
import { openRecordKeeper } from '../services/core/records.service';
import { storageService } from '../services/core/storage.service';
import type { RecordKey, Records } from '../types/records';
import { blankRecords, seededRecords } from './seed';

interface StorageHealth {
    /** Some change is in memory only, because a write failed. */
    unsaved: boolean;
    /** Keys that could not be read. They stay as they are until the shopper has been told. */
    damaged: RecordKey[];
    /** A newer version of the app wrote the data, so nothing may be written. */
    newer: boolean;
}

const HEALTHY: StorageHealth = { unsaved: false, damaged: [], newer: false };

/** Everything saved, by storage key. Change it only through `commit`. */
export const useRecords = create(() => blankRecords(RECORD_KEYS) as Records);
export const useStorageHealth = create(() => HEALTHY);
export const records = useRecords.getState;

let keeper: ReturnType<typeof openRecordKeeper>;
let openTransactions = 0;

/** Writes whatever is not stored yet. */
export const save = () => {
    const health = useStorageHealth.getState();
    if (health.newer || openTransactions > 0) return;
    const unsaved = !keeper.flush();
    if (unsaved !== health.unsaved) useStorageHealth.setState({ unsaved });
};

const show = (changes: Partial<Records>) => {
    useRecords.setState(changes);
    const { damaged } = useStorageHealth.getState();
    if (damaged.some(key => key in changes)) {
        useStorageHealth.setState({ damaged: damaged.filter(key => !(key in changes)) });
    }
};

export const commit = (changes: Partial<Records>) => {
    keeper.stage(changes);
    save();
    show(changes);
};

/** The commits made by `change` are stored together or not at all. */
export const transact = (change: () => void) => {
    openTransactions += 1;
    try {
        change();
    } finally {
        openTransactions -= 1;
        save();
    }
};

/** Takes in what is stored: everything at launch, and later what another browser tab changed. */
const load = (isLaunch: boolean) => {
    const reading = keeper.readChanges();
    if (reading === 'newer') return useStorageHealth.setState({ newer: true });
    const { valid, missing, damaged } = reading;
    // Each tab stays on the store that it is showing.
    if (valid.app && !isLaunch) valid.app.activeStoreId = records().app.activeStoreId;
    show({ ...valid, ...blankRecords(damaged) });
    if (damaged.length > 0) {
        useStorageHealth.setState(health => ({ damaged: [...health.damaged, ...damaged] }));
    }
    if (isLaunch) commit(seededRecords(missing));
    else show(seededRecords(missing));
};

export const loadOutsideChanges = () => load(false);

export const openRecords = () => {
    keeper = openRecordKeeper(storageService);
    useStorageHealth.setState(HEALTHY);
    load(true);
};
