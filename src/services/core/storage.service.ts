import { createMMKV, type MMKV } from 'react-native-mmkv';
import type { KeyValueStorage } from '../../types/storage';
import { storageHost } from './storageHost.service';

let instance: MMKV | undefined;

// Opening can throw, so it waits for first use, when the recovery screen can catch it. By default
// MMKV answers a corrupt file by discarding all of it.
const mmkv = () =>
    (instance ??= createMMKV({ id: 'aislewalk', recoveryStrategy: 'recover-on-error' }));

export const storageService: KeyValueStorage = {
    getString: key => mmkv().getString(key),
    set: (key, value) => {
        storageHost.assertDurable();
        mmkv().set(key, value);
    },
    delete: key => void mmkv().remove(key),
};
