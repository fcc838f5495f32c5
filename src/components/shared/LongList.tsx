import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { inputService } from '../../services/device/input.service';

export type LongListRef<Row> = FlashListRef<Row>;

// Left on, this would scroll a list to follow a row that a filter has moved.
const NO_ANCHOR = { disabled: true };

/** A recycling list: keep nothing in a row's own state. A tap counts even with the keyboard up. */
export const LongList = <Row,>(props: FlashListProps<Row> & { ref?: Ref<LongListRef<Row>> }) => (
    <FlashList
        drawDistance={250}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={NO_ANCHOR}
        {...inputService.tabsInVisibleOrder}
        {...props}
    />
);
