import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withSequence,
    withTiming,
    type SharedValue,
} from 'react-native-reanimated';
import { afterPaint } from '../../services/core/frame.service';
import { useSelectedCount } from '../../store/selections.store';
import { useSetting } from '../../store/settings.store';
import { commonStrings } from '../../strings/common.strings';
import { mainStrings } from '../../strings/main.strings';
import { motion } from '../../theme/motion';
import { radius, shadow, size, space } from '../../theme/spacing';
import { themed, usePalette } from '../../theme/themed';
import { AppText } from '../shared/AppText';
import { Springy } from '../shared/Springy';

// Large text on a small screen leaves room for the words alone.
const NARROWEST_WITH_ARROW = 130;

const Count = ({ scale }: { scale: SharedValue<number> }) => {
    const count = useSelectedCount(useSetting('activeStoreId'));
    const shown = useRef(count);
    useEffect(() => {
        if (shown.current === count) return;
        shown.current = count;
        // Starting an animation is slow enough to hold up the tick that caused it.
        return afterPaint(() =>
            scale.set(withSequence(withTiming(1.2, motion.beat), withTiming(1, motion.beat))),
        );
    }, [count, scale]);
    return (
        <AppText size="caption" color="white" inBar>
            {commonStrings.items(count)}
        </AppText>
    );
};

const PulsingCount = () => {
    const scale = useSharedValue(1);
    const pulse = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
    return (
        <Animated.View style={pulse}>
            <Count scale={scale} />
        </Animated.View>
    );
};

export const ListPill = ({ onPress }: { onPress: () => void }) => {
    const styles = useStyles();
    const colors = usePalette();
    const [hasArrow, setHasArrow] = useState(true);
    return (
        <Springy
            onLayout={event => setHasArrow(event.nativeEvent.layout.width >= NARROWEST_WITH_ARROW)}
            label={mainStrings.list}
            onPress={onPress}
            frameStyle={styles.frame}
            style={styles.pill}
        >
            <View style={styles.words}>
                <AppText color="white" bold inBar>
                    {mainStrings.list}
                </AppText>
                <PulsingCount />
            </View>
            {hasArrow && (
                <View style={styles.arrow}>
                    <ChevronRight size={20} strokeWidth={3} color={colors.white} />
                </View>
            )}
        </Springy>
    );
};

const useStyles = themed(colors => ({
    frame: { flex: 1, justifyContent: 'center' },
    pill: {
        minHeight: size.bar,
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: 20,
        paddingRight: 10,
        paddingVertical: space.xxs,
        borderRadius: size.bar / 2,
        backgroundColor: colors.go,
        boxShadow: shadow.cast(colors.go),
    },
    words: { flex: 1, alignItems: 'flex-start' },
    arrow: { padding: space.xs, borderRadius: radius.full, backgroundColor: colors.goDeep },
}));
