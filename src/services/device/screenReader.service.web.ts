import type { ScreenReaderService } from '../../types/platform';

// A page cannot tell whether a screen reader is running.
export const screenReaderService: ScreenReaderService = {
    announce: () => {},
    pause: () => Promise.resolve(),
};
