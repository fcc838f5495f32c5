import { MAX_COMMENT_LENGTH } from '../domain/limits';
import { figure } from './count.strings';

const missing = 'not in store list';

export const listStrings = {
    order: 'Order',
    views: { store: 'Store order', alpha: 'A–Z' },
    empty: 'Nothing selected.',
    emptyAction: 'Pick items',
    missing,
    progressLabel: 'Picked',
    progress: (picked: number, total: number) => `${figure(picked)} of ${figure(total)}`,
    hint: 'Tap each item as you pick it up',
    hidePicked: 'Hide picked',
    allPicked: 'Everything is picked.',
    showPicked: 'Show picked',
    picked: (name: string) => `Picked ${name}`,
    removeMissing: (name: string) => `Remove ${name}`,
    takeOff: 'Remove from this trip',
    moveToStore: (store: string) => `Move to ${store}`,
    movedToStore: (name: string, store: string) => `Moved ${name} to ${store}`,
    notMoved: 'Not moved',
    commentsTooLong: (store: string) =>
        `It is on your list for ${store} too, and its two comments come to over ${MAX_COMMENT_LENGTH} characters. Shorten one first.`,
    share: 'Share list as text',
    sharedLine: (name: string, comment: string, isMissing: boolean) =>
        `${name}${comment && ` – ${comment}`}${isMissing ? ` (${missing})` : ''}`,
    nothingToShare: 'Select some items to share first',
    shareResult: { copied: 'List copied', failed: 'The list could not be shared' },
};
