import { useEffect } from 'react';
import { storageHost } from '../services/core/storageHost.service';
import { systemService } from '../services/device/system.service';
import { closeOverlay } from '../store/overlay.store';
import { loadOutsideChanges, records, save, useStorageHealth } from '../store/records.store';

const RETRY_MS = 2000;

const followOtherTab = () => {
    const key = `store:${records().app.activeStoreId}` as const;
    const shown = records()[key];
    loadOutsideChanges();
    // An open sheet may name lines of the list as it was.
    if (records()[key] !== shown) closeOverlay();
};

/** Follows other browser tabs, and keeps trying a failed write until storage works again. */
export const useStorageUpkeep = () => {
    const unsaved = useStorageHealth(health => health.unsaved);
    useEffect(() => storageHost.onOutsideChange(followOtherTab), []);
    useEffect(() => systemService.onBackground(save), []);
    useEffect(() => {
        if (!unsaved) return;
        const retry = setInterval(save, RETRY_MS);
        const letClose = systemService.holdOpen();
        return () => {
            clearInterval(retry);
            letClose();
        };
    }, [unsaved]);
};
