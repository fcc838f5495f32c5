import { useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEntrance } from '../../hooks/useEntrance';
import { inputService } from '../../services/device/input.service';
import { closeOverlay } from '../../store/overlay.store';
import { commonStrings } from '../../strings/common.strings';
import { motion } from '../../theme/motion';
import { radius, space } from '../../theme/spacing';
import { themed } from '../../theme/themed';
import { AppText } from './AppText';
import { Overlay } from './Overlay';
import { Pill } from './Pill';
import { PillRow } from './PillRow';

const RISE = 160;
const PULL_TO_CLOSE = 80;

interface SheetProps {
    title: string;
    detail?: string;
    /** A picture above the title, which is then centred. */
    emblem?: ReactNode;
    /** The button that leaves things as they are. Cancel, unless given. */
    dismiss?: ReactNode;
    confirm?: ReactNode;
    /** The children are a list that scrolls by itself and takes all the height there is. */
    tall?: boolean;
    children?: ReactNode;
}

export const Sheet = ({ title, detail, emblem, dismiss, confirm, tall, children }: SheetProps) => {
    const styles = useStyles();
    const { bottom } = useSafeAreaInsets();
    const grabbedAt = useRef(0);
    const pull = useSharedValue(0);
    const pulled = useAnimatedStyle(() => ({ transform: [{ translateY: pull.get() }] }));
    const springBack = () => pull.set(withTiming(0, motion.ease));
    const height = tall ? styles.tall : styles.fitted;
    const content = (
        <>
            {emblem}
            <View style={styles.heading}>
                <AppText
                    role="heading"
                    aria-level={2}
                    size={tall ? 'body' : 'title'}
                    bold
                    inBar
                    centered={Boolean(emblem)}
                >
                    {title}
                </AppText>
                {Boolean(detail) && (
                    <AppText size="label" color="muted" centered={Boolean(emblem)}>
                        {detail}
                    </AppText>
                )}
            </View>
            {children}
        </>
    );
    return (
        <Overlay label={title} align="flex-end">
            <Animated.View style={[height, useEntrance(RISE)]}>
                <Animated.View style={[styles.sheet, height, { paddingBottom: bottom }, pulled]}>
                    <View
                        style={styles.grip}
                        onStartShouldSetResponder={() => true}
                        onResponderGrant={({ nativeEvent }) => {
                            grabbedAt.current = nativeEvent.pageY;
                        }}
                        onResponderMove={({ nativeEvent }) =>
                            pull.set(Math.max(0, nativeEvent.pageY - grabbedAt.current))
                        }
                        onResponderRelease={({ nativeEvent }) =>
                            nativeEvent.pageY - grabbedAt.current > PULL_TO_CLOSE
                                ? closeOverlay()
                                : springBack()
                        }
                        onResponderTerminate={springBack}
                    >
                        <View style={styles.handle} />
                    </View>
                    {tall ? (
                        <View style={[styles.content, styles.tall]}>{content}</View>
                    ) : (
                        <ScrollView
                            tabIndex={0}
                            keyboardShouldPersistTaps="handled"
                            contentContainerStyle={styles.content}
                        >
                            {content}
                        </ScrollView>
                    )}
                    <View style={styles.buttons}>
                        <PillRow>
                            {dismiss ?? (
                                <Pill
                                    look="soft"
                                    small={tall}
                                    label={commonStrings.cancel}
                                    onPress={closeOverlay}
                                />
                            )}
                            {confirm}
                        </PillRow>
                    </View>
                </Animated.View>
            </Animated.View>
        </Overlay>
    );
};

const useStyles = themed(colors => ({
    fitted: { flexShrink: 1 },
    tall: { flex: 1 },
    sheet: {
        borderTopLeftRadius: radius.sheet,
        borderTopRightRadius: radius.sheet,
        backgroundColor: colors.surface,
    },
    grip: { height: space.xl, alignItems: 'center', paddingTop: 10, ...inputService.dragSurface },
    handle: { width: 40, height: 4, borderRadius: radius.full, backgroundColor: colors.disabled },
    heading: { gap: space.xxs },
    content: { gap: space.sm, paddingHorizontal: space.md },
    buttons: { paddingHorizontal: space.md, paddingVertical: space.sm },
}));
