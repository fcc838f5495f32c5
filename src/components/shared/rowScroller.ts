import type { FlashListRef } from '@shopify/flash-list';
import { createRef } from 'react';

/** Scrolls a LongList by rows, whether they are among its first `plainRows` or are FlashList's. */
export const rowScroller = <Row>(plainRows: number) => {
    const list = createRef<FlashListRef<Row>>();
    // The first screen's cells: the header, the plain rows and what follows them.
    const heights = Array<number>(plainRows + 2).fill(0);
    let offset = 0;
    let kept = -1;
    let revealed = 0;

    const scrollTo = (to: number) => list.current?.scrollToOffset({ offset: to, animated: false });

    const spanOf = (index: number) => {
        const seam = list.current?.getFirstItemOffset() ?? 0;
        const below = heights.slice(index + 1);
        const { y = 0, height = 0 } =
            index < plainRows
                ? { y: -below.reduce((sum, cell) => sum + cell), height: below[0] }
                : (list.current?.getLayout(index - plainRows) ?? {});
        return { top: seam + y, bottom: seam + y + height };
    };

    return {
        list,
        heights,
        isAtTop: () => offset <= 0,

        /** Takes note of a scroll, and gives the index of the row now at the top. */
        follow: (scrolledTo: number) => {
            offset = scrolledTo;
            for (let index = 0; index < plainRows; index += 1) {
                if (spanOf(index).bottom > offset) return index;
            }
            return plainRows + (list.current?.getFirstVisibleIndex() ?? 0);
        },

        scrollToRow: (index: number) => {
            if (index < plainRows) scrollTo(index === 0 ? 0 : spanOf(index).top);
            else void list.current?.scrollToIndex({ index: index - plainRows, animated: false });
        },

        keep: (index: number) => void (kept = index),

        /** Acts only when the row or the room for it has changed, so the shopper can scroll away. */
        keepInView: () => {
            if (kept === -1 || !list.current) return void (revealed = 0);
            const needed = spanOf(kept).bottom - list.current.getWindowSize().height;
            if (needed !== revealed && needed > offset) scrollTo(needed);
            revealed = needed;
        },
    };
};
