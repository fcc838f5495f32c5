import { useFlashListContext } from '@shopify/flash-list';
import { Platform, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

/** The view round each of FlashList's own rows. */
export const ListCell = (props: ViewProps & { index: number }) => {
    const list = useFlashListContext();
    return (
        <View
            {...props}
            style={[styles.cell, props.style]}
            // A size can arrive after its row has left the list, and FlashList would throw on it.
            onLayout={event => list?.getRef()?.getLayout(props.index) && props.onLayout?.(event)}
        />
    );
};

const styles = StyleSheet.create({
    // A browser then moves a row without painting it again.
    cell: Platform.OS === 'web' ? ({ contain: 'content' } as ViewStyle) : {},
});
