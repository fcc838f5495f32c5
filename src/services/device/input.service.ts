import { AccessibilityInfo, Keyboard } from 'react-native';
import type { InputService } from '../../types/platform';

export const inputService: InputService = {
    dragSurface: {},
    onKeys: () => ({}),
    onLift: () => ({}),
    tabsInVisibleOrder: {},
    outOfReach: isOut => ({ 'aria-hidden': isOut, collapsable: false }),
    selectText: (field, length) => {
        field.focus();
        field.setSelection(0, length);
    },
    showEnd: (field, length) => {
        // A field scrolls only with its caret, which must not be taken from someone typing.
        if (!field.isFocused()) field.setSelection(length, length);
    },
    enterModal: modal => {
        const frame = requestAnimationFrame(() => {
            if (modal.current) AccessibilityInfo.sendAccessibilityEvent(modal.current, 'focus');
        });
        return () => {
            cancelAnimationFrame(frame);
            Keyboard.dismiss();
        };
    },
};
