import type { FocusEvent, KeyboardEvent } from 'react';

const stopsIn = (list: HTMLElement) =>
    Array.from(list.querySelectorAll<HTMLElement>('[tabindex="0"], input'));

const inVisibleOrder = (stops: HTMLElement[]) =>
    stops
        .map(stop => ({ stop, box: stop.getBoundingClientRect() }))
        .sort((a, b) => a.box.top - b.box.top || a.box.left - b.box.left)
        .map(({ stop }) => stop);

const isInSight = (stop: HTMLElement) => {
    const { x, y, width, height } = stop.getBoundingClientRect();
    return stop.contains(document.elementFromPoint(x + width / 2, y + height / 2));
};

export const tabInVisibleOrder = (event: KeyboardEvent<HTMLElement>) => {
    if (event.key !== 'Tab') return;
    const stops = stopsIn(event.currentTarget);
    const ordered = inVisibleOrder(stops);
    const next = ordered[ordered.indexOf(event.target as HTMLElement) + (event.shiftKey ? -1 : 1)];
    // At either end, the browser's own Tab leaves the list from its outermost stop.
    if (!next) return stops.at(event.shiftKey ? 0 : -1)?.focus({ preventScroll: true });
    event.preventDefault();
    next.focus();
};

// Chromium scrolls to a stop before it reports the focus, and reports the scroll after both.
const offsets = new WeakMap<Element, number>();
const noteOffset = (list: Element) => offsets.set(list, list.scrollTop);
window.addEventListener('scroll', ({ target }) => noteOffset(target as Element), true);

/** Left to the browser, a Tab into a scrolled list would take it back to its first row. */
export const enterInSight = ({ currentTarget, target, relatedTarget }: FocusEvent<HTMLElement>) => {
    if (!relatedTarget || currentTarget.contains(relatedTarget)) return;
    if (!target.matches(':focus-visible:not(input)')) return;
    currentTarget.scrollTop = offsets.get(currentTarget) ?? 0;
    if (!isInSight(target)) inVisibleOrder(stopsIn(currentTarget)).find(isInSight)?.focus();
};
