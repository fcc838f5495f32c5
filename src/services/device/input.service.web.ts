import type { KeyboardEvent as ReactKeyboardEvent, SyntheticEvent } from 'react';
import type { InputService } from '../../types/platform';
import { listenTo } from '../core/windowEvents.web';
import { endsPlainTap } from './plainTap.web';

const tabInVisibleOrder = (event: ReactKeyboardEvent<HTMLElement>) => {
    if (event.key !== 'Tab') return;
    const stops = Array.from(
        event.currentTarget.querySelectorAll<HTMLElement>('[tabindex="0"], input'),
    );
    const onScreen = stops
        .map(stop => ({ stop, box: stop.getBoundingClientRect() }))
        .sort((a, b) => a.box.top - b.box.top || a.box.left - b.box.left);
    const here = onScreen.findIndex(({ stop }) => stop === event.target);
    const next = onScreen[here + (event.shiftKey ? -1 : 1)];
    // At either end, the browser's own Tab leaves the list from its outermost stop.
    if (!next) return stops.at(event.shiftKey ? 0 : -1)?.focus({ preventScroll: true });
    event.preventDefault();
    next.stop.focus();
};

export const inputService: InputService = {
    dragSurface: { touchAction: 'none', userSelect: 'none', cursor: 'pointer' },
    onKeys: handlers => ({
        onKeyDown: (event: ReactKeyboardEvent) => {
            const handler = handlers[event.key];
            if (!handler) return;
            event.preventDefault();
            handler();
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
    tabsInVisibleOrder: { onKeyDownCapture: tabInVisibleOrder },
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
