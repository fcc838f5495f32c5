import { MAX_ITEMS, MAX_LINE_LENGTH, MEGABYTE } from '../domain/limits';
import type {
    FileRefusal,
    ImportChoices,
    ImportNote,
    ImportNoteKind,
    OpenRequest,
} from '../types/files';
import { counted, figure } from './count.strings';

const refusal = (reason: FileRefusal, { extension, maxBytes }: OpenRequest): string => {
    const fix = (forList: string) =>
        extension === 'txt' ? forList : 'Choose a backup that Aislewalk made.';
    switch (reason) {
        case 'empty':
            return 'File contains no items';
        case 'wrongType':
            return `This is not a .${extension} file. ${fix('Save the list as plain text (.txt) and try again.')}`;
        case 'tooLarge':
            return `This file is over ${maxBytes / MEGABYTE} MB. ${fix('Choose a file that holds only the list.')}`;
        case 'notUtf8':
            return `This file is not UTF-8 text. ${fix('Save it with the encoding set to UTF-8 and try again.')}`;
        case 'unreadable':
            return 'This file could not be read. Check that it is on this device and try again.';
    }
};

const were = (count: number, noun: string) => counted(count, `${noun} was`, `${noun}s were`);
const linesHave = (count: number) => counted(count, 'line has', 'lines have');
const keptWithout = (what: string, count: number) =>
    `${counted(count, 'line')} with no ${what} ${count === 1 ? 'became an item' : 'became items'}`;

const notes: Record<ImportNoteKind, (count: number) => string> = {
    overLimit: count =>
        `A store holds ${figure(MAX_ITEMS)} items, so ${were(count, 'item')} left out`,
    cut: count => `${were(count, 'line')} cut to ${MAX_LINE_LENGTH} characters`,
    emptyAisles: count => `${were(count, 'empty aisle')} left out`,
    fences: count =>
        `${counted(count, 'line of backticks was', 'lines of backticks were')} dropped`,
    joined: count => `${were(count, 'row')} joined across a line break inside quotes`,
    unquoted: count => `Quotes were removed from ${counted(count, 'line')}`,
    notUnwrapped: count => `Quotes or backticks were kept on ${counted(count, 'line')}`,
    columnsDropped: count =>
        `${linesHave(count)} tab-separated columns. All but the first were left out`,
    columnsKept: count => `${linesHave(count)} tab-separated columns`,
    outsideTable: count => keptWithout('columns', count),
    shortRows: count => `${linesHave(count)} a column missing, which may be the first`,
    split: count => `${were(count, 'line')} split into items at commas, semicolons or tabs`,
    notSplit: count =>
        `${counted(count, 'line')} may hold several items between commas, semicolons or tabs`,
    markers: count => `Bullets, checkboxes or numbers were removed from ${counted(count, 'line')}`,
    headings: count =>
        counted(count, 'line became an aisle heading', 'lines became aisle headings'),
    rules: count =>
        `${counted(count, 'divider or empty bullet was', 'dividers or empty bullets were')} dropped`,
    unmarked: count => keptWithout('bullet', count),
    notTidied: count =>
        `${counted(count, 'bullet, heading or divider was', 'bullets, headings or dividers were')} kept as written`,
    comments: count => `${were(count, 'comment line')} ignored`,
    duplicates: count =>
        `${counted(count, 'line repeats', 'lines repeat')} an earlier item, whose first place counts`,
};

const choice: Record<keyof ImportChoices, string> = {
    unwrap: 'Remove quotes and backticks',
    tidy: 'Tidy bullets and headings',
    split: 'Split into separate items',
    firstColumn: 'Take the first column only',
};

export const fileStrings = {
    refusal,
    note: ({ kind, count, examples }: ImportNote): string => {
        const quoted = examples.map(example => `“${example}”`).join(', ');
        const more = count > examples.length ? ` and ${figure(count - examples.length)} more` : '';
        return `${notes[kind](count)}: ${quoted}${more}.`;
    },
    choice,
};
