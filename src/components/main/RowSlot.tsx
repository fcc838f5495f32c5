import { useDeferredValue, type ReactElement } from 'react';

interface RowSlotProps {
    index: number;
    /** The row is out of sight while the list is at its top. */
    belowFirstScreen: boolean;
    children: ReactElement;
}

/**
 * A search or another store brings the list to its top, so the rows kept ready further down can
 * change after the paint. A row that scrolling recycles gets another index, and changes at once.
 */
export const RowSlot = (slot: RowSlotProps) => {
    const earlier = useDeferredValue(slot);
    return (slot.belowFirstScreen && earlier.index === slot.index ? earlier : slot).children;
};
