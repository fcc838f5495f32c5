import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { hapticsService } from '../../services/device/haptics.service';
import { motion } from '../../theme/motion';
import { Tappable, type TappableProps } from './Tappable';

interface SpringyProps extends TappableProps {
    frameStyle?: StyleProp<ViewStyle>;
}

/** A button that gives under the thumb, with a light haptic. */
export const Springy = ({ frameStyle, ...rest }: SpringyProps) => {
    const scale = useSharedValue(1);
    const squeeze = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
    return (
        <Animated.View style={[frameStyle, squeeze]}>
            <Tappable
                {...rest}
                onPressIn={() => {
                    hapticsService.play('press');
                    scale.set(withSpring(0.95, motion.press));
                }}
                onPressOut={() => scale.set(withSpring(1, motion.press))}
            />
        </Animated.View>
    );
};
