import type { KeyboardEvent as ReactKeyboardEvent, SyntheticEvent } from 'react';
import type { InputService } from '../../types/platform';
import { listenTo } from '../core/windowEvents.web';
import { endsPlainTap } from './plainTap.web';
import { enterInSight, tabInVisibleOrder } from './tabOrder.web';

export const inputService: InputService = {
    dragSurface: { touchAction: 'none', userSelect: 'none', cursor: 'pointer' },
    onKeys: handlers => ({
        onKeyDown: (event: ReactKeyboardEvent) => {
            const handler = handlers[event.key];
            if (!handler) return;
            event.preventDefault();
            // A held arrow goes on moving, but a held Space is one press.
            if (!event.repeat || event.key !== ' ') handler();
        },
    }),
    onLift: press => ({
        onPressOut: (event: SyntheticEvent | KeyboardEvent) => {
            const isLift = 'nativeEvent' in event && event.nativeEvent.type === 'touchend';
            if (!isLift || !endsPlainTap()) return;
            // This also spares the hover, focus and click that the browser would make of the touch.
            event.preventDefault();
            press();
        },
    }),
    tabsInVisibleOrder: { onKeyDownCapture: tabInVisibleOrder, onFocus: enterInSight },
    outOfReach: isOut => (isOut ? { inert: true, 'aria-hidden': true } : {}),
    selectText: field => {
        field.focus();
        (field as unknown as HTMLInputElement).select();
    },
    showEnd: field => {
        const area = field as unknown as HTMLElement;
        area.scrollTop = area.scrollHeight;
    },
    enterModal: (modal, dismiss) => {
        const element = modal.current as unknown as HTMLElement;
        const opener = document.activeElement as HTMLElement | null;
        if (!element.contains(opener)) element.focus({ preventScroll: true });
        const stopListening = listenTo(['keyup'], event => {
            if ((event as KeyboardEvent).key === 'Escape') dismiss();
        });
        return () => {
            stopListening();
            // The opener is still inert until React has finished this update.
            queueMicrotask(() => opener?.focus({ preventScroll: true }));
        };
    },
};
