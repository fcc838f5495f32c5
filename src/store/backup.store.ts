import { create } from 'zustand';
import { writeBackup, type Backup } from '../domain/backup';
import { STORE_IDS } from '../domain/limits';
import { toText } from '../domain/lines';
import { mergeVersions } from '../domain/versions';
import { timestamp } from '../services/core/clock.service';
import { endBout } from './lists.store';
import { commit, records, useStorageHealth } from './records.store';
import { undoable, type Undo } from './undo.store';
import { keepVersion } from './versions.store';

/** It takes longer than a toast lasts to see that a backup was the wrong one. */
export const useRestores = create<{ undos: Undo[] }>(() => ({ undos: [] }));

/** Takes back the latest restores; with no count, all that were made since the app was opened. */
export const undoRestores = (count = Infinity) => {
    const { undos } = useRestores.getState();
    undos.slice(0, count).forEach(undo => undo());
    useRestores.setState({ undos: undos.slice(count) });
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
        STORE_IDS.forEach(endBout);
    });
    const isStored = !useStorageHealth.getState().unsaved;
    if (isStored) useRestores.setState(({ undos }) => ({ undos: [undo, ...undos] }));
    else undo();
    return isStored;
};
