import { useRef, type ReactNode } from 'react';
import {
    StyleSheet,
    View,
    type GestureResponderEvent,
    type StyleProp,
    type ViewStyle,
} from 'react-native';
import { inputService } from '../../services/device/input.service';
import { size } from '../../theme/spacing';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface AdjustableProps {
    label: string;
    /** A whole number from 0 to `max`. */
    value: number;
    max: number;
    valueText: string;
    onChange: (value: number) => void;
    /** How far an arrow key or a screen reader's swipe moves it. */
    step?: number;
    vertical?: boolean;
    style?: StyleProp<ViewStyle>;
    children: ReactNode;
}

/** A slider drawn by its children, and set by tap, drag, arrow keys or a screen reader. */
export const Adjustable = (props: AdjustableProps) => {
    const { label, value, max, valueText, onChange, step = 1, vertical, style, children } = props;
    const touch = useRef({ length: 1, origin: 0, last: -1 }).current;

    const within = (next: number) => Math.max(0, Math.min(max, next));
    const forward = () => onChange(within(value + step));
    const back = () => onChange(within(value - step));

    const follow = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) => {
        const share = ((vertical ? pageY : pageX) - touch.origin) / touch.length;
        const next = within(Math.floor(share * (max + 1)));
        if (next !== touch.last) onChange(next);
        touch.last = next;
    };

    const grab = (event: GestureResponderEvent) => {
        const { pageX, pageY, locationX, locationY } = event.nativeEvent;
        touch.origin = vertical ? pageY - locationY : pageX - locationX;
        touch.last = -1;
        follow(event);
    };

    return (
        <View
            accessible
            tabIndex={0}
            accessibilityRole="adjustable"
            aria-label={label}
            aria-orientation={vertical ? 'vertical' : 'horizontal'}
            aria-valuemin={0}
            aria-valuemax={max}
            aria-valuenow={value}
            aria-valuetext={valueText}
            accessibilityActions={ACTIONS}
            onAccessibilityAction={event =>
                event.nativeEvent.actionName === 'increment' ? forward() : back()
            }
            {...inputService.onKeys({
                ArrowRight: forward,
                ArrowLeft: back,
                ArrowDown: vertical ? forward : back,
                ArrowUp: vertical ? back : forward,
                Home: () => onChange(0),
                End: () => onChange(max),
            })}
            onLayout={({ nativeEvent: { layout } }) => {
                touch.length = vertical ? layout.height : layout.width;
            }}
            onStartShouldSetResponder={() => true}
            onResponderTerminationRequest={() => false}
            onResponderGrant={grab}
            onResponderMove={follow}
            style={[styles.target, style]}
        >
            {children}
        </View>
    );
};

const styles = StyleSheet.create({
    target: {
        minWidth: size.touch,
        minHeight: size.touch,
        pointerEvents: 'box-only',
        ...inputService.dragSurface,
    },
});
