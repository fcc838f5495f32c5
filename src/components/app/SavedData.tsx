import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { useStorageUpkeep } from '../../hooks/useStorageUpkeep';
import { openRecords, useStorageHealth } from '../../store/records.store';
import { recoveryStrings } from '../../strings/recovery.strings';
import { Halt } from './Halt';

/** Opens storage before its children are drawn. */
export const SavedData = ({ children }: { children: ReactNode }) => {
    const [isOpen, setIsOpen] = useState(false);
    const isNewer = useStorageHealth(health => health.newer);
    useLayoutEffect(() => {
        // After a crash, changes that could not be written are still in memory. They must stay.
        if (!useStorageHealth.getState().unsaved) openRecords();
        setIsOpen(true);
    }, []);
    useStorageUpkeep();

    if (!isNewer) return isOpen && children;
    return (
        <Halt
            icon={CircleArrowUp}
            title={recoveryStrings.newerTitle}
            detail={recoveryStrings.newerDetail}
            onRetry={openRecords}
        />
    );
};
