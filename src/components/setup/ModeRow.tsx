import { StyleSheet, View } from 'react-native';
import { useEditing } from '../../store/editor.store';
import { useStorageHealth } from '../../store/records.store';
import { setupStrings } from '../../strings/setup.strings';
import { size, space } from '../../theme/spacing';
import type { Store } from '../../types/records';
import { AppText } from '../shared/AppText';
import { Chip } from '../shared/Chip';
import { leaveEditor } from './leaveEditor';

const MODES = ['text', 'arrange'] as const;

export type SetupMode = (typeof MODES)[number];

interface ModeRowProps {
    store: Store;
    mode: SetupMode;
    onMode: (mode: SetupMode) => void;
}

/** The Text / Arrange switch, beside the item count and whether the list is saved. */
export const ModeRow = ({ store, mode, onMode }: ModeRowProps) => {
    const typing = useEditing(store, ({ pending, over }) => {
        if (over > 0) return 'unsaved';
        return pending ? 'saving' : 'saved';
    });
    const state = useStorageHealth(health => (health.unsaved ? 'unsaved' : typing));
    const count = store.itemOrder.length;
    return (
        <View style={styles.row}>
            {(count > 0 || mode === 'arrange') &&
                MODES.map(name => (
                    <Chip
                        key={name}
                        label={setupStrings.modes[name]}
                        on={name === mode}
                        onPress={() => name !== mode && leaveEditor(() => onMode(name))}
                    />
                ))}
            <AppText size="caption" color="muted" inBar style={styles.status}>
                {setupStrings.status(count, state)}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({
    row: { minHeight: size.bar, flexDirection: 'row', alignItems: 'center', gap: space.xxs },
    status: { flex: 1, textAlign: 'right' },
});
