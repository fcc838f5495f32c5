import type { ScreenReaderService } from '../../types/platform';

// A page cannot tell whether a screen reader is running.
export const screenReaderService: ScreenReaderService = {
    announce: () => {},
    busy: isBusy => ({ 'aria-busy': isBusy }),
    pause: () => Promise.resolve(),
};
