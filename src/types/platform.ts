import type { RefObject } from 'react';
import type { StyleProp, TextInput, View, ViewStyle } from 'react-native';
import type { Appearance } from './records';

// What each file with a `.web` twin provides.

export type TextLength = (points: number, maxScale?: number) => number;

export interface GradientProps {
    style: StyleProp<ViewStyle>;
}

/** Focus, drags and hardware keys, which a browser leaves to the page. */
export interface InputService {
    /** Style for a view that is dragged, so that no scroll or text selection starts on it. */
    dragSurface: object;
    /** Props that run a handler for each named key. */
    onKeys(handlers: Record<string, () => void>): object;
    /** Props that make a Pressable act as the finger lifts, as it does on a phone. */
    onLift(press: () => void): object;
    /** Props that make Tab follow the order on screen, which recycled rows do not keep. */
    tabsInVisibleOrder: object;
    /** Props that put a view beyond focus and screen readers. */
    outOfReach(isOut: boolean): object;
    /** Keeps the keyboard up, with the text selected so that the next letter replaces it. */
    selectText(field: TextInput, length: number): void;
    /** Scrolls a multiline field to its last line, without taking focus. */
    showEnd(field: TextInput, length: number): void;
    /** Moves focus into a sheet or dialog. Returns what to call when that closes. */
    enterModal(modal: RefObject<View | null>, dismiss: () => void): () => void;
}

export interface ScreenReaderService {
    /** For phones. A browser announces views by their `status` or `alert` role instead. */
    announce(message: string): void;
    /** Props that ask a browser's screen reader to wait while a view's labels catch up. */
    busy(isBusy: boolean): object;
    /** Resolves once a screen reader has had time to finish a few words. */
    pause(): Promise<void>;
}

export interface SystemService {
    /** Android's and the browser's Back. The handler that was added last gets it. */
    onBack(handler: () => void): () => void;
    onBackground(listener: () => void): () => void;
    /** Until the result is called, a browser asks before it closes the page. */
    holdOpen(): () => void;
    /** Makes keyboards, pickers and scroll bars match the app. */
    setAppearance(appearance: Appearance): void;
}
