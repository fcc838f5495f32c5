import { useFlashListContext } from '@shopify/flash-list';
import { createContext, memo, useContext, type ReactNode } from 'react';
import { View } from 'react-native';

/** What each cell shows. It comes by context, so that it can change while FlashList stays still. */
export const CellsContext = createContext<readonly ReactNode[]>([]);

const Cell = ({ index }: { index: number }) => useContext(CellsContext)[index];

/** The top of a LongList, as plain views. It has a cell for each of `heights`, and fills them in. */
export const FirstScreen = memo(({ heights }: { heights: number[] }) => {
    const list = useFlashListContext();
    return heights.map((_, index) => (
        <View
            key={index}
            onLayout={({ nativeEvent: { layout } }) => {
                if (heights[index] === layout.height) return;
                heights[index] = layout.height;
                // FlashList does not notice by itself that its header has changed.
                list?.layout();
            }}
        >
            <Cell index={index} />
        </View>
    ));
});
