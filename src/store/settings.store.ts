import type { AppRecord } from '../types/records';
import { commit, records, useRecords } from './records.store';

export const useSetting = <Name extends keyof AppRecord>(name: Name) =>
    useRecords(state => state.app[name]);

export const changeSettings = (changes: Partial<AppRecord>) =>
    commit({ app: { ...records().app, ...changes } });

export const useActiveStore = () => useRecords(state => state[`store:${state.app.activeStoreId}`]);
