import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withRepeat,
    withTiming,
} from 'react-native-reanimated';
import { motion } from '../../theme/motion';
import { radius } from '../../theme/spacing';
import { themed } from '../../theme/themed';

/** Sends out rings while the microphone is open. */
export const LiveDot = ({ live }: { live: boolean }) => {
    const styles = useStyles();
    const spread = useSharedValue(0);
    useEffect(() => {
        if (live) spread.set(withRepeat(withTiming(1, motion.ripple), -1));
        return () => spread.set(0);
    }, [live, spread]);
    const ring = useAnimatedStyle(() => ({
        opacity: 0.5 * (1 - spread.get()),
        transform: [{ scale: 1 + 1.4 * spread.get() }],
    }));
    return (
        <View style={[styles.dot, styles.placed, live && styles.live]}>
            {live && <Animated.View style={[styles.dot, styles.live, ring]} />}
        </View>
    );
};

const useStyles = themed(colors => ({
    dot: { width: 10, height: 10, borderRadius: radius.full, backgroundColor: colors.outline },
    placed: { marginRight: 6 },
    live: { backgroundColor: colors.brand },
}));
