import { useEffect } from 'react';
import { storageHost } from '../services/core/storageHost.service';
import { systemService } from '../services/device/system.service';
import { loadOutsideChanges, save, useStorageHealth } from '../store/records.store';

const RETRY_MS = 2000;

/** Follows other browser tabs, and keeps trying a failed write until storage works again. */
export const useStorageUpkeep = () => {
    const unsaved = useStorageHealth(health => health.unsaved);
    useEffect(() => storageHost.onOutsideChange(loadOutsideChanges), []);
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
