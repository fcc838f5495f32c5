import { useMemo } from 'react';
import { toText } from '../domain/lines';
import { withVersion } from '../domain/versions';
import { timestamp } from '../services/core/clock.service';
import type { StoreId, StoreList, VersionReason } from '../types/records';
import { commit, records, useRecords } from './records.store';

/** Keeps the store's present list as an earlier version, before it becomes `next`. */
export const keepVersion = (id: StoreId, reason: VersionReason, next: StoreList) => {
    const change = { reason, savedAt: timestamp(), nextText: toText(next) };
    const versions = withVersion(records()[`versions:${id}`], records()[`store:${id}`], change);
    commit({ [`versions:${id}`]: versions });
};

/** The kept versions that differ from the store's list as it is now. */
export const useEarlierVersions = (id: StoreId) => {
    const store = useRecords(state => state[`store:${id}`]);
    const versions = useRecords(state => state[`versions:${id}`]);
    return useMemo(() => {
        const text = toText(store);
        return versions.filter(version => version.text !== text);
    }, [store, versions]);
};
