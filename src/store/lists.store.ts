import { stillUnplaced } from '../domain/aisles';
import { asOneLine } from '../domain/lines';
import { dropsUnkeptWork } from '../domain/versions';
import { timestamp } from '../services/core/clock.service';
import type { Store, StoreId, StoreList, VersionReason } from '../types/records';
import { commit, records } from './records.store';
import { undoable } from './undo.store';
import { keepVersion } from './versions.store';

const PAUSE_THAT_ENDS_A_BOUT_MS = 5 * 60_000;

// The order that the last edit left. An edit of anything else starts a new bout of editing.
let lastEdited: string[] | undefined;

export const updateStore = (id: StoreId, changes: Partial<Store>) =>
    commit({
        [`store:${id}`]: { ...records()[`store:${id}`], ...changes, updatedAt: timestamp() },
    });

export const renameStore = (id: StoreId, name: string) =>
    updateStore(id, { name: asOneLine(name) });

/** Saves one edit. A version is kept before each bout of them, and before a slip. */
export const editList = (id: StoreId, list: StoreList) => {
    const store = records()[`store:${id}`];
    const pause = Date.now() - Date.parse(store.updatedAt);
    const startsBout = store.itemOrder !== lastEdited || pause > PAUSE_THAT_ENDS_A_BOUT_MS;
    if (startsBout || dropsUnkeptWork(store, list, records()[`versions:${id}`]))
        keepVersion(id, 'edit', list);
    const { itemOrder, hashLines } = list;
    lastEdited = itemOrder;
    updateStore(id, { itemOrder, hashLines, unplaced: stillUnplaced(store, list) });
};

/** Keeps the finished list too, so that it is the one offered if its record is ever damaged. */
export const endBout = (id: StoreId) => {
    lastEdited = undefined;
    keepVersion(id, 'edit', records()[`store:${id}`]);
};

export const replaceList = (id: StoreId, list: StoreList, reason: VersionReason) =>
    undoable(() => {
        keepVersion(id, reason, list);
        updateStore(id, {
            itemOrder: [...list.itemOrder],
            hashLines: list.hashLines,
            unplaced: [],
        });
    });
