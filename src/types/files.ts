import type { StoreList } from './records';

export type FileExtension = 'txt' | 'json';

export interface OpenRequest {
    extension: FileExtension;
    maxBytes: number;
}

/** `empty` is for the reader of the text to decide. `open` gives the others. */
export type FileRefusal = 'wrongType' | 'tooLarge' | 'notUtf8' | 'unreadable' | 'empty';

export type OpenResult =
    | { status: 'opened'; name: string | null; text: string }
    | { status: 'cancelled' }
    | { status: 'refused'; reason: FileRefusal };

export interface SaveRequest {
    /** Any text, such as a store's name. The service makes a safe file name of it. */
    name: string;
    extension: FileExtension;
    text: string;
}

/** No method rejects, and closing a share sheet counts as `done`. */
export interface FileService {
    open: (request: OpenRequest) => Promise<OpenResult>;
    save: (request: SaveRequest) => Promise<'done' | 'failed'>;
    shareText: (text: string) => Promise<'done' | 'copied' | 'failed'>;
}

export interface ImportChoices {
    unwrap: boolean;
    tidy: boolean;
    split: boolean;
    firstColumn: boolean;
}

export type ImportNoteKind =
    | 'overLimit'
    | 'cut'
    | 'emptyAisles'
    | 'fences'
    | 'joined'
    | 'unquoted'
    | 'notUnwrapped'
    | 'columnsDropped'
    | 'columnsKept'
    | 'outsideTable'
    | 'shortRows'
    | 'split'
    | 'notSplit'
    | 'markers'
    | 'headings'
    | 'rules'
    | 'unmarked'
    | 'notTidied'
    | 'comments'
    | 'duplicates';

export interface ImportNote {
    kind: ImportNoteKind;
    /** A warning means that words in the file will not be saved. */
    level: 'warning' | 'info';
    count: number;
    /** The first few lines concerned, shortened. */
    examples: string[];
}

export interface ImportPreview {
    /** What importing would save. With no items, the file is refused as `empty`. */
    list: StoreList;
    /** The choices in force: the file's defaults, overlaid by the user's. */
    choices: ImportChoices;
    /** The choices that matter for this file. They stay the same while the user tries them. */
    offered: (keyof ImportChoices)[];
    /** Warnings first. */
    notes: ImportNote[];
}
