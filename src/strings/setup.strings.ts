import { MAX_ITEMS, MAX_LINE_LENGTH } from '../domain/limits';
import type { VersionReason } from '../types/records';
import { counted, figure } from './count.strings';

const reasons: Record<VersionReason, string> = {
    edit: 'before editing',
    import: 'before an import',
    reset: 'before a reset',
    clear: 'before clearing',
    copy: 'before a copy',
    restore: 'before a restore',
};

const tooMany = (over: number) => `${counted(over, 'item')} over the limit of ${figure(MAX_ITEMS)}`;

export const setupStrings = {
    title: 'Setup',
    name: 'Store name',
    editor: 'Walking order',
    editorHint:
        'One item a line, in the order you pass them. Start a line with ## to name an aisle.',
    modes: { text: 'Text', arrange: 'Arrange' },
    status: (count: number, state: 'saved' | 'saving' | 'unsaved') =>
        `${counted(count, 'item')} · ${{ saved: 'saved', saving: 'saving…', unsaved: 'not saved' }[state]}`,
    cut: (count: number) =>
        `${counted(count, 'line was', 'lines were')} cut to ${MAX_LINE_LENGTH} characters.`,
    over: (over: number) => `Not saved: the list is ${tooMany(over)}.`,
    discardTitle: 'Discard your changes?',
    discardDetail: (over: number) => `They can’t be saved while the list is ${tooMany(over)}.`,
    discard: 'Discard',
    keepEditing: 'Keep editing',

    import: 'Import text file',
    importFailed: 'Nothing was imported',
    replaceTitle: (store: string) => `Replace ${store}’s list?`,
    contents: (source: string | null, items: number, aisles: number) =>
        `${source ?? 'The file'} has ${counted(items, 'item')}` +
        `${aisles > 0 ? ` in ${counted(aisles, 'aisle')}` : ''}. Your selections are kept.`,
    replace: 'Replace',
    imported: (count: number) => `${counted(count, 'item')} imported`,
    export: 'Export text file',
    nothingToExport: 'This store has nothing to export yet',
    exportFailed: 'The file could not be written',

    reset: {
        button: 'Reset to default',
        title: 'Reset to default?',
        detail: (store: string) =>
            `${store} gets the list that came with the app. Its name and selections are kept.`,
        confirm: 'Reset',
        done: 'Default list restored',
    },
    clear: {
        button: 'Clear store',
        title: 'Clear this store?',
        detail: (store: string) =>
            `This empties the walking order of ${store}. Its name and selections are kept.`,
        confirm: 'Clear',
        done: 'Store cleared',
    },

    copy: 'Copy another store',
    copyDetail: 'Start from its walking order, then change what differs.',
    copied: (store: string) => `Copied the list of ${store}`,

    versions: 'Earlier versions',
    versionDetail: (items: number, reason: VersionReason) =>
        `${counted(items, 'item')}, ${reasons[reason]}`,
    versionName: (time: string) => `The version of ${time}`,
    restore: 'Restore',
    restored: 'Earlier version restored',
};
