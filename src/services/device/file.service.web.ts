import type { FileExtension, FileService, OpenRequest } from '../../types/files';
import { MIME_TYPES, openPicked, safeFileName } from './fileRules';

// Safari reads a download's address only after the user has agreed to it.
const DOWNLOAD_LIFETIME_MS = 60_000;

const chooseFile = (extension: FileExtension) =>
    new Promise<File | undefined>(resolve => {
        const input = document.createElement('input');
        input.type = 'file';
        input.accept = `.${extension}`;
        input.hidden = true;
        input.onchange = input.oncancel = () => {
            resolve(input.files?.[0]);
            input.remove();
        };
        // Safari may send no event to an input that is outside the page.
        document.body.append(input);
        input.click();
    });

const decode = async (file: File) => {
    const bytes = await file.arrayBuffer();
    try {
        return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    } catch {
        return null;
    }
};

export const openFile = (file: File, request: OpenRequest) =>
    openPicked({ name: file.name, measure: () => file.size, decode: () => decode(file) }, request);

const copy = async (text: string) => {
    try {
        await navigator.clipboard.writeText(text);
        return 'copied';
    } catch {
        return 'failed';
    }
};

export const fileService: FileService = {
    open: async request => {
        const file = await chooseFile(request.extension);
        return file ? openFile(file, request) : { status: 'cancelled' };
    },

    save: ({ name, extension, text }) => {
        const link = document.createElement('a');
        link.href = URL.createObjectURL(new Blob([text], { type: MIME_TYPES[extension] }));
        link.download = safeFileName(name, extension);
        link.click();
        setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_LIFETIME_MS);
        return Promise.resolve('done');
    },

    shareText: async text => {
        try {
            await navigator.share({ text });
            return 'done';
        } catch (error) {
            // Anything but closing the sheet means that this browser has none to offer.
            return error instanceof DOMException && error.name === 'AbortError'
                ? 'done'
                : copy(text);
        }
    },
};
