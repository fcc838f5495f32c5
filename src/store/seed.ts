import { DEFAULT_LIST } from '../assets/defaultList';
import { fromLines, parseText } from '../domain/lines';
import { SCHEMA_VERSION, splitKey } from '../domain/schema';
import { timestamp } from '../services/core/clock.service';
import { commonStrings } from '../strings/common.strings';
import type { RecordKey, Records } from '../types/records';

export const defaultList = () => parseText(DEFAULT_LIST).list;

const startingRecord = (key: RecordKey, isFirstUse: boolean): Records[RecordKey] => {
    if (key === 'app') {
        return {
            schemaVersion: SCHEMA_VERSION,
            introWatched: !isFirstUse,
            activeStoreId: 1,
            listView: 'store',
            keepAwake: false,
            hidePicked: false,
            appearance: 'system',
        };
    }
    const { kind, id } = splitKey(key);
    if (kind === 'trips') return { trips: [], settled: [] };
    if (kind !== 'store') return [];
    const isDefaultSeed = id === 1;
    const { itemOrder, hashLines } = isDefaultSeed && isFirstUse ? defaultList() : fromLines([]);
    const name = commonStrings.firstStoreName(id);
    return { id, name, itemOrder, isDefaultSeed, updatedAt: timestamp(), hashLines, unplaced: [] };
};

const startingRecords = (keys: readonly RecordKey[], isFirstUse: boolean): Partial<Records> =>
    Object.fromEntries(keys.map(key => [key, startingRecord(key, isFirstUse)]));

/** What a new install holds under these keys. */
export const seededRecords = (keys: readonly RecordKey[]) => startingRecords(keys, true);

/** What is shown in place of records that could not be read. */
export const blankRecords = (keys: readonly RecordKey[]) => startingRecords(keys, false);
