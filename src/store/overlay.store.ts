import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

/**
 * The one sheet or dialog that is open. It is drawn in the app's own view tree, because iOS drops
 * a native modal that is presented while another, such as the file picker, is still closing.
 */
export const useOverlay = create<{ current: ReactElement | null }>(() => ({ current: null }));

export const openOverlay = (overlay: ReactElement) => {
    Keyboard.dismiss();
    useOverlay.setState({ current: overlay });
};

export const closeOverlay = () => useOverlay.setState({ current: null });

/** A handler that closes the overlay and then acts, so the action is free to open another. */
export const closing = (action?: () => void) => () => {
    closeOverlay();
    action?.();
};
