import type { StorageHost } from '../../types/storage';
import { listenTo } from './windowEvents.web';

export const storageHost: StorageHost = {
    // Where site data is blocked this throws, while MMKV would quietly write to memory.
    assertDurable: () => void window.localStorage.key(0),
    // A tab that was frozen or in the back-forward cache has missed its storage events.
    onOutsideChange: listener => listenTo(['storage', 'pageshow', 'visibilitychange'], listener),
};
