import type { RecordKind } from '../types/records';
import { counted } from './count.strings';

const kinds: Record<RecordKind, string> = {
    store: 'walking order',
    selections: 'selections',
    drafts: 'comments',
    versions: 'earlier versions',
    trips: 'past trips',
};

export const recoveryStrings = {
    saveFailed:
        'Couldn’t save your changes. Free some space, and keep the app open while it tries again.',
    crashTitle: 'Something went wrong',
    crashDetail: 'What you had saved is still on this device.',
    newerTitle: 'Update Aislewalk to go on',
    newerDetail: 'Your lists were saved by a newer version. This one has left them untouched.',
    damagedTitle: 'Some saved data is damaged',
    settings: 'Your settings',
    ofStore: (kind: RecordKind, store: string) => `The ${kinds[kind]} of ${store}`,
    damaged: (what: string) =>
        `${what} could not be read. The record has been set aside, and nothing else is affected.`,
    offer: (items: number, time: string) =>
        `The newest good version, from ${time}, has ${counted(items, 'item')}.`,
    restore: 'Restore',
    startEmpty: 'Start empty',
};
