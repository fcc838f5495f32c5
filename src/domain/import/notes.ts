import type { ImportNote, ImportNoteKind } from '../../types/files';
import { cutTo } from '../text';

const EXAMPLES = 2;
const EXAMPLE_LENGTH = 24;
const LOSSES: readonly ImportNoteKind[] = ['overLimit', 'cut', 'emptyAisles', 'columnsDropped'];

const shorten = (line: string) => {
    const start = cutTo(line, EXAMPLE_LENGTH);
    return start.replace(/\s+/g, ' ').trim() + (start === line ? '' : '…');
};

/** One note about these lines, or none when there are no lines. */
export const noteOn = (kind: ImportNoteKind, lines: readonly string[]): ImportNote[] => {
    if (lines.length === 0) return [];
    const level = LOSSES.includes(kind) ? 'warning' : 'info';
    return [{ kind, level, count: lines.length, examples: lines.slice(0, EXAMPLES).map(shorten) }];
};

export interface NotedLines {
    lines: string[];
    notes: ImportNote[];
}

/** What one of the preview's switches would do to a file's lines. */
export interface Offer {
    startsOn: boolean;
    accept: () => NotedLines;
    notesIfDeclined: ImportNote[];
}
