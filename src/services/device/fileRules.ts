import { asOneLine, cutLine } from '../../domain/lines';
import { commonStrings } from '../../strings/common.strings';
import type { FileExtension, FileRefusal, OpenRequest, OpenResult } from '../../types/files';

export const MIME_TYPES: Record<FileExtension, string> = {
    txt: 'text/plain',
    json: 'application/json',
};

// `#` and `%` are legal in a file name, but Android reads a plain path as a URI.
const UNSAFE_IN_NAME = /[\s/\\:*?"<>|#%]+/g;

// A dot in front hides a file, and Windows drops one at the end.
const OUTER_DOTS = /^[. ]+|[. ]+$/g;

export const safeFileName = (name: string, extension: FileExtension) => {
    const stem = cutLine(asOneLine(name)).replace(UNSAFE_IN_NAME, ' ').replace(OUTER_DOTS, '');
    return `${stem || commonStrings.appName}.${extension}`;
};

interface PickedFile {
    /** Some Android providers give none. The picker's own filter is then the only check. */
    name: string | null;
    measure: () => number | Promise<number>;
    /** Null when the bytes are not UTF-8. */
    decode: () => Promise<string | null>;
}

export const refused = (reason: FileRefusal): OpenResult => ({ status: 'refused', reason });

/** Checks a file from the cheapest test to the dearest, so that a wrong one is never read. */
export const openPicked = async (
    { name, measure, decode }: PickedFile,
    { extension, maxBytes }: OpenRequest,
): Promise<OpenResult> => {
    if (name && !name.toLowerCase().endsWith(`.${extension}`)) return refused('wrongType');
    try {
        if ((await measure()) > maxBytes) return refused('tooLarge');
        const text = await decode();
        // UTF-16 without a byte order mark can be valid UTF-8, with a NUL beside each letter.
        if (text === null || text.includes('\0')) return refused('notUtf8');
        return { status: 'opened', name, text: text.replace(/^\uFEFF/, '') };
    } catch {
        return refused('unreadable');
    }
};
