// The native halves of the document picker, react-native-fs and react-native-share, modelled on
// their Kotlin, Java and Objective-C sources. The libraries' own JavaScript runs on top, UTF-8
// decoder included. Importing this file installs them, so import it before the app's code.
import { NativeModules, Platform } from 'react-native';

const CACHE = '/app/cache';

/** The device's files, by plain path or content URI. */
export const disk = new Map();

/** What reached the share sheet, oldest first: `{ text }`, or `{ name, type, text }` for a file. */
export const shared = [];

/** The types that the picker was asked for, one array a call. */
export const pickerFilters = [];

const picks = [];
const faults = new Set();

const isAndroid = () => Platform.OS === 'android';

// On iOS a rejection is not always an instance of Error.
const nativeError = code =>
    isAndroid() ? Object.assign(new Error(code), { code }) : { code, message: code };

/**
 * Has the user choose this file at the next pick. `size` overrides what the provider reports,
 * `name` and `size` may be null, and a `missing` file can be picked but not read.
 */
export const offerFile = ({ name = 'list.txt', text = '', bytes, size, missing = false }) => {
    picks.push(() => {
        const content = Buffer.from(bytes ?? text);
        const fileName = name ?? 'document';
        const uri = isAndroid()
            ? `content://documents/${encodeURIComponent(`primary:Download/${fileName}`)}`
            : `file:///app/inbox/${encodeURIComponent(fileName)}`;
        if (!missing) disk.set(isAndroid() ? uri : `/app/inbox/${fileName}`, content);
        return [{ uri, name, size: size === undefined ? content.length : size, type: null }];
    });
};

/** Rejects the next pick with one of the picker's error codes. */
export const failPicker = code => {
    picks.push(() => Promise.reject(nativeError(code)));
};

export const cancelPicker = () => failPicker('OPERATION_CANCELED');
export const failNextWrite = () => faults.add('write');
export const failNextShare = () => faults.add('share');
export const dismissNextShare = () => faults.add('dismiss');

export const resetFiles = () => {
    for (const list of [shared, pickerFilters, picks]) list.length = 0;
    disk.clear();
    faults.clear();
};

const pathOfUrl = url => decodeURIComponent(url.replace(/^file:\/\//, '').split(/[?#]/)[0]);

// Android parses a plain path as a URI. iOS takes it as it is.
const locate = path => (isAndroid() && path.startsWith('/') ? pathOfUrl(path) : path);

const bytesAt = key => {
    if (!disk.has(key)) throw nativeError('ENOENT');
    return disk.get(key);
};

NativeModules.RNDocumentPicker = {
    pick: async ({ type }) => {
        pickerFilters.push(type);
        if (picks.length === 0) cancelPicker();
        return picks.shift()();
    },
};

NativeModules.RNFSManager = {
    RNFSCachesDirectoryPath: CACHE,
    addListener: () => {},
    removeListeners: () => {},
    readFile: async path => bytesAt(locate(path)).toString('base64'),
    writeFile: async (path, base64) => {
        if (faults.delete('write')) throw nativeError('ENOSPC');
        const key = locate(path);
        if (key.lastIndexOf('/') !== CACHE.length) throw nativeError('ENOENT');
        disk.set(key, Buffer.from(base64, 'base64'));
    },
    copyFile: async (from, to) => disk.set(locate(to), bytesAt(locate(from))),
    stat: async path => {
        if (path.startsWith('content://')) throw nativeError('EUNSPECIFIED');
        return { size: bytesAt(path).length };
    },
    unlink: async path => {
        if (!disk.delete(path)) throw nativeError('ENOENT');
    },
};

const received = ({ message, url, urls, type }) => {
    const address = url ?? urls?.[0];
    if (!address?.startsWith('file://')) return { text: message ?? address };
    const path = pathOfUrl(address);
    return { name: path.split('/').at(-1), type, text: bytesAt(path).toString() };
};

NativeModules.RNShare = {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: async options => {
        if (faults.delete('share')) throw nativeError('EUNSPECIFIED');
        shared.push(received(options));
        return { success: !faults.delete('dismiss'), message: '' };
    },
};
