import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { hapticsService } from '../../services/device/haptics.service';
import { motion } from '../../theme/motion';
import { radius } from '../../theme/spacing';
import { themed } from '../../theme/themed';
import { MenuRow, type MenuRowProps } from './MenuRow';

interface SwitchRowProps extends Pick<MenuRowProps, 'label' | 'icon'> {
    on: boolean;
    onChange: (on: boolean) => void;
}

export const SwitchRow = ({ on, onChange, ...rest }: SwitchRowProps) => {
    const styles = useStyles();
    const slide = useAnimatedStyle(() => ({
        transform: [{ translateX: withTiming(on ? 20 : 0, motion.ease) }],
    }));
    return (
        <MenuRow
            {...rest}
            role="switch"
            on={on}
            onPress={() => {
                hapticsService.play('tick');
                onChange(!on);
            }}
            trailing={
                <View style={[styles.track, on && styles.on]}>
                    <Animated.View style={[styles.thumb, slide]} />
                </View>
            }
        />
    );
};

const useStyles = themed(colors => ({
    track: { width: 48, padding: 2, borderRadius: radius.full, backgroundColor: colors.outline },
    on: { backgroundColor: colors.brand },
    thumb: { width: 24, height: 24, borderRadius: radius.full, backgroundColor: colors.white },
}));
