import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/spacing';

/** Buttons of equal width side by side, or one above the other where a label needs the room. */
export const PillRow = ({ children }: { children: ReactNode }) => (
    <View style={styles.row}>
        {Children.map(children, child => child && <View style={styles.cell}>{child}</View>)}
    </View>
);

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    cell: { flexGrow: 1, minWidth: '47%', maxWidth: '100%' },
});
