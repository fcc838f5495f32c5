import { create } from 'zustand';
import { writeBackup, type Backup } from '../domain/backup';
import { STORE_IDS } from '../domain/limits';
import { toText } from '../domain/lines';
import { mergeVersions } from '../domain/versions';
import { timestamp } from '../services/core/clock.service';
import { commit, records, useStorageHealth } from './records.store';
import { undoable, type Undo } from './undo.store';
import { keepVersion } from './versions.store';

/** It takes longer than a toast lasts to see that a backup was the wrong one. */
export const useLastRestore = create<{ undo: Undo | null }>(() => ({ undo: null }));

export const undoRestore = () => {
    useLastRestore.getState().undo?.();
    useLastRestore.setState({ undo: null });
};

export const backupText = () => writeBackup({ createdAt: timestamp(), records: records() });

/** Replaces everything with the backup. Returns false, changing nothing, if it cannot be stored. */
export const restoreBackup = ({ records: restored }: Backup): boolean => {
    const undo = undoable(() => {
        const next = { ...restored, app: { ...restored.app, introWatched: true } };
        for (const id of STORE_IDS) {
            const [key, store] = [`versions:${id}` as const, restored[`store:${id}`]];
            const text = toText(store);
            if (text !== toText(records()[`store:${id}`])) keepVersion(id, 'restore', store);
            next[key] = mergeVersions(records()[key], restored[key], text);
        }
        commit(next);
    });
    const isStored = !useStorageHealth.getState().unsaved;
    if (isStored) useLastRestore.setState({ undo });
    else undo();
    return isStored;
};
