import { AccessibilityInfo } from 'react-native';
import type { ScreenReaderService } from '../../types/platform';

const FEW_WORDS_MS = 1500;

export const screenReaderService: ScreenReaderService = {
    announce: message => AccessibilityInfo.announceForAccessibility(message),
    busy: () => ({}),
    pause: async () => {
        if (await AccessibilityInfo.isScreenReaderEnabled()) {
            await new Promise<void>(resolve => setTimeout(resolve, FEW_WORDS_MS));
        }
    },
};
