import type { ReactNode } from 'react';
import {
    Pressable,
    StyleSheet,
    type PressableProps,
    type StyleProp,
    type ViewStyle,
} from 'react-native';
import { inputService } from '../../services/device/input.service';
import { size } from '../../theme/spacing';

export interface TappableProps extends Omit<PressableProps, 'role' | 'style' | 'children'> {
    label: string;
    onPress: () => void;
    role?: 'button' | 'checkbox' | 'switch';
    /** Whether a checkbox or switch is on, or a button is the chosen one of its group. */
    on?: boolean;
    style?: StyleProp<ViewStyle>;
    children: ReactNode;
}

/** Every control: a role, a name, a thumb-sized target and a pressed look. */
export const Tappable = ({
    label,
    role = 'button',
    on,
    style,
    onPress,
    ...rest
}: TappableProps) => (
    <Pressable
        {...rest}
        {...(role === 'button'
            ? { 'aria-pressed': on, accessibilityState: { selected: on } }
            : { 'aria-checked': on, ...inputService.onKeys({ ' ': onPress }) })}
        {...(on !== undefined && inputService.onLift(onPress))}
        role={role}
        aria-label={label}
        onPress={() => onPress()}
        style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
);

const styles = StyleSheet.create({
    target: { minWidth: size.touch, minHeight: size.touch, justifyContent: 'center' },
    pressed: { opacity: 0.7 },
});
