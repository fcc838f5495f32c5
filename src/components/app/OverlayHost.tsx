import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { inputService } from '../../services/device/input.service';
import { closeOverlay, openOverlay, useOverlay } from '../../store/overlay.store';
import { useStorageHealth } from '../../store/records.store';
import { dismissToast } from '../../store/toast.store';
import { DamageDialog } from './DamageDialog';

/** Draws the open sheet or dialog over its children. Damaged data is asked about until answered. */
export const OverlayHost = ({ children }: { children: ReactNode }) => {
    const overlay = useOverlay(state => state.current);
    const damaged = useStorageHealth(health => health.damaged[0]);

    useEffect(() => {
        if (damaged && !overlay) openOverlay(<DamageDialog recordKey={damaged} />);
    }, [damaged, overlay]);

    useEffect(
        () => () => {
            closeOverlay();
            dismissToast();
        },
        [],
    );

    return (
        <View style={styles.fill}>
            <View style={styles.fill} {...inputService.outOfReach(overlay !== null)}>
                {children}
            </View>
            {overlay}
        </View>
    );
};

const styles = StyleSheet.create({
    fill: { flex: 1 },
});
