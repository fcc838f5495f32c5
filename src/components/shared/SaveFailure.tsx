import { StyleSheet, View } from 'react-native';
import { useStorageHealth } from '../../store/records.store';
import { recoveryStrings } from '../../strings/recovery.strings';
import { space } from '../../theme/spacing';
import { Note } from './Note';

export const SaveFailure = () =>
    useStorageHealth(health => health.unsaved) && (
        <View style={styles.margin}>
            <Note tone="error" text={recoveryStrings.saveFailed} inBar />
        </View>
    );

const styles = StyleSheet.create({
    margin: { padding: space.xs },
});
