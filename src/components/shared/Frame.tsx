import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shadow, space } from '../../theme/spacing';
import { themed } from '../../theme/themed';
import { ReadableStatusBar } from './ReadableStatusBar';
import { SaveFailure } from './SaveFailure';
import { ToastHost } from './ToastHost';

interface FrameProps {
    header?: ReactNode;
    footer?: ReactNode;
    /** The status bar lies on the orange header. */
    branded?: boolean;
    /** A white page, in place of the grey one that cards lie on. */
    plain?: boolean;
    children: ReactNode;
}

/** Every screen. It owns the safe areas and the keyboard, which covers the footer and no more. */
export const Frame = ({ header, footer, branded, plain, children }: FrameProps) => {
    const styles = useStyles();
    const { top, bottom, left, right } = useSafeAreaInsets();
    const isFocused = useIsFocused();
    const sides = { paddingLeft: left, paddingRight: right };
    return (
        <View role="main" style={[styles.screen, plain && styles.plain, sides]}>
            {isFocused && <ReadableStatusBar onOrange={branded} />}
            <View style={[styles.statusBar, branded && styles.branded, { height: top }]} />
            {header}
            <KeyboardAvoidingView behavior="padding" style={styles.body}>
                <View style={styles.body}>
                    {children}
                    {isFocused && <ToastHost />}
                </View>
                {isFocused && <SaveFailure />}
            </KeyboardAvoidingView>
            <View style={[Boolean(footer) && styles.bar, { paddingBottom: bottom }]}>
                {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
            </View>
        </View>
    );
};

const useStyles = themed(colors => ({
    screen: { flex: 1, backgroundColor: colors.page, overflow: 'hidden' },
    plain: { backgroundColor: colors.surface },
    statusBar: { zIndex: 2, backgroundColor: colors.surface },
    branded: { backgroundColor: colors.header },
    body: { flex: 1 },
    bar: {
        borderTopWidth: 1,
        borderColor: colors.line,
        backgroundColor: colors.bar,
        boxShadow: shadow.bar,
    },
    footer: { gap: space.xs, paddingHorizontal: space.md, paddingVertical: space.sm },
}));
