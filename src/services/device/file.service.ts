import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import Share, { type ShareOptions } from 'react-native-share';
import type { FileExtension, FileService } from '../../types/files';
import { MIME_TYPES, openPicked, refused, safeFileName } from './fileRules';

// A second tap while the picker is opening is no more an error than closing it.
const NOT_ERRORS: readonly string[] = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];

// Android's providers label .json as anything from text to binary, and a filter would grey it out.
const pickerType = (extension: FileExtension) => {
    if (extension === 'txt') return types.plainText;
    return Platform.OS === 'android' ? types.allFiles : types.json;
};

// The picker percent-encodes file URLs, and react-native-fs does not decode them.
const toPath = (uri: string) => (uri.startsWith('file://') ? decodeURIComponent(uri) : uri);

// `stat` fails on most content URIs. A native copy can be measured without loading it.
const measureCopy = async (path: string) => {
    const copy = `${RNFS.CachesDirectoryPath}/picked-file`;
    try {
        await RNFS.copyFile(path, copy);
        return (await RNFS.stat(copy)).size;
    } finally {
        await RNFS.unlink(copy).catch(() => undefined);
    }
};

// Native failures carry a code. The library's UTF-8 decoder throws a plain Error.
const decode = (path: string) =>
    RNFS.readFile(path, 'utf8').catch((error: unknown) => {
        if (isErrorWithCode(error)) throw error;
        return null;
    });

// Android can report a finished share as cancelled, so the answer says nothing worth showing.
const share = (options: ShareOptions) =>
    Share.open({ ...options, failOnCancel: false }).then(
        () => 'done' as const,
        () => 'failed' as const,
    );

export const fileService: FileService = {
    open: async request => {
        try {
            const [{ name, size, uri }] = await pick({ type: pickerType(request.extension) });
            const path = toPath(uri);
            // A provider that does not know the size may also say 0 or -1.
            const measure = () => (size !== null && size > 0 ? size : measureCopy(path));
            return await openPicked({ name, measure, decode: () => decode(path) }, request);
        } catch (error) {
            const isCancelled = isErrorWithCode(error) && NOT_ERRORS.includes(error.code);
            return isCancelled ? { status: 'cancelled' } : refused('unreadable');
        }
    },

    // The file stays in the cache: the receiving app may read it after the sheet has closed.
    save: async ({ name, extension, text }) => {
        const fileName = safeFileName(name, extension);
        try {
            await RNFS.writeFile(`${RNFS.CachesDirectoryPath}/${fileName}`, text, 'utf8');
        } catch {
            return 'failed';
        }
        return share({
            url: `file://${RNFS.CachesDirectoryPath}/${encodeURIComponent(fileName)}`,
            type: MIME_TYPES[extension],
        });
    },

    // With nothing to share, the iOS promise may never settle.
    shareText: async message => (message === '' ? 'failed' : share({ message })),
};
