import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useEntrance } from '../../hooks/useEntrance';
import { dismissToast, useToast, type Toast } from '../../store/toast.store';
import { commonStrings } from '../../strings/common.strings';
import { radius, shadow, size, space } from '../../theme/spacing';
import { themed } from '../../theme/themed';
import { AppText } from './AppText';
import { dismissOnTouch } from './dismissOnTouch';
import { Tappable } from './Tappable';

/** Lists leave this much room below their last row, so that a toast never hides it for good. */
export const TOAST_ROOM = size.bar + space.md;

const ToastPill = ({ message, undo }: Toast) => {
    const styles = useStyles();
    return (
        <Animated.View style={useEntrance(space.md)}>
            <View style={styles.pill} {...dismissOnTouch(dismissToast)}>
                <AppText size="label" color="white" inBar style={styles.message}>
                    {message}
                </AppText>
                {undo && (
                    <Tappable
                        label={commonStrings.undo}
                        style={styles.undo}
                        onPress={() => {
                            dismissToast();
                            undo();
                        }}
                    >
                        <AppText size="label" color="onToast" bold inBar>
                            {commonStrings.undo}
                        </AppText>
                    </Tappable>
                )}
            </View>
        </Animated.View>
    );
};

export const ToastHost = () => {
    const styles = useStyles();
    const current = useToast(state => state.current);
    return (
        <View role="status" style={styles.host}>
            {current && <ToastPill key={current.shownAt} {...current} />}
        </View>
    );
};

const useStyles = themed(colors => ({
    // On a phone, plain wrappers are flattened away, so this competes with Main's letter rail.
    host: { position: 'absolute', zIndex: 2, left: space.md, right: space.md, bottom: space.xs },
    pill: {
        minHeight: size.touch,
        flexDirection: 'row',
        alignItems: 'center',
        borderRadius: radius.sheet,
        backgroundColor: colors.toast,
        boxShadow: shadow.soft,
    },
    message: { flex: 1, paddingVertical: space.xs, paddingLeft: 20, paddingRight: space.xs },
    undo: { paddingLeft: space.xs, paddingRight: 20 },
}));
