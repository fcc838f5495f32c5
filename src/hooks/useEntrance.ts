import { useEffect } from 'react';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { motion } from '../theme/motion';

/** A style that fades a view in as it rises by `rise` points. */
export const useEntrance = (rise: number) => {
    const shown = useSharedValue(0);
    useEffect(() => shown.set(withTiming(1, motion.ease)), [shown]);
    return useAnimatedStyle(() => ({
        opacity: shown.get(),
        transform: [{ translateY: (1 - shown.get()) * rise }],
    }));
};
