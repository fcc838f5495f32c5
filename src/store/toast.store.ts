import { create } from 'zustand';
import { screenReaderService } from '../services/device/screenReader.service';
import type { Undo } from './undo.store';

export interface Toast {
    shownAt: number;
    message: string;
    undo?: Undo;
}

const JUST_SHOWN_MS = 500;
const PLAIN_MS = 4000;
const WITH_UNDO_MS = 10_000;

export const useToast = create<{ current: Toast | null }>(() => ({ current: null }));

let expiry: ReturnType<typeof setTimeout> | undefined;

export const dismissToast = () => {
    clearTimeout(expiry);
    useToast.setState({ current: null });
};

export const toast = (message: string, undo?: Undo) => {
    useToast.setState({ current: { shownAt: Date.now(), message, undo } });
    screenReaderService.announce(message);
    clearTimeout(expiry);
    expiry = setTimeout(dismissToast, undo ? WITH_UNDO_MS : PLAIN_MS);
};

/** On a change of screen, only a toast about that very change comes along. */
export const dismissOldToast = () => {
    const { current } = useToast.getState();
    if (current && Date.now() - current.shownAt > JUST_SHOWN_MS) dismissToast();
};
