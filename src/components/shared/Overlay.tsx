import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useEntrance } from '../../hooks/useEntrance';
import { inputService } from '../../services/device/input.service';
import { systemService } from '../../services/device/system.service';
import { closeOverlay } from '../../store/overlay.store';
import { space } from '../../theme/spacing';
import { themed } from '../../theme/themed';
import { dismissOnTouch } from './dismissOnTouch';

interface OverlayProps {
    label: string;
    align: 'center' | 'flex-end';
    children: ReactNode;
}

/** What sheets and dialogs share: the scrim, focus, the keyboard, and every way of backing out. */
export const Overlay = ({ label, align, children }: OverlayProps) => {
    const styles = useStyles();
    const { top, left, right } = useSafeAreaInsets();
    const modal = useRef<View>(null);
    useAnnouncement(label);
    useLayoutEffect(() => systemService.onBack(closeOverlay), []);
    useLayoutEffect(() => inputService.enterModal(modal, closeOverlay), []);
    return (
        <View
            ref={modal}
            role="dialog"
            aria-modal
            accessibilityViewIsModal
            aria-label={label}
            tabIndex={-1}
            onAccessibilityEscape={closeOverlay}
            style={styles.layer}
        >
            <Animated.View style={[StyleSheet.absoluteFill, useEntrance(0)]}>
                <View {...dismissOnTouch(closeOverlay)} style={styles.scrim} />
            </Animated.View>
            <KeyboardAvoidingView
                behavior="padding"
                style={[
                    styles.room,
                    { justifyContent: align, paddingTop: top + space.md },
                    { paddingLeft: left, paddingRight: right },
                ]}
            >
                {children}
            </KeyboardAvoidingView>
        </View>
    );
};

const useStyles = themed(colors => ({
    layer: {
        position: 'absolute',
        inset: 0,
        overflow: 'hidden',
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
    scrim: { flex: 1, backgroundColor: colors.scrim },
    room: { flex: 1, pointerEvents: 'box-none' },
}));
