import type { StorageHost } from '../../types/storage';

export const storageHost: StorageHost = {
    assertDurable: () => {},
    onOutsideChange: () => () => {},
};
