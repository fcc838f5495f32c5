import { MAX_ITEMS } from '../domain/limits';
import type { NameProblem } from '../domain/names';
import type { StoreId } from '../types/records';
import { counted, figure } from './count.strings';

const storeFull = `This store is full. It holds ${figure(MAX_ITEMS)} items.`;

export const commonStrings = {
    appName: 'Aislewalk',
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    ok: 'OK',
    save: 'Save',
    undo: 'Undo',
    remove: 'Remove',
    tryAgain: 'Try again',
    clearText: 'Erase text',
    stores: 'Stores',
    aisle: (title: string) => title || 'Other items',
    storeFull,
    firstStoreName: (id: StoreId) => (id === 1 ? 'Default store' : `Store ${id}`),
    items: (count: number) => counted(count, 'item'),
    selected: (count: number) => `${figure(count)} selected`,
    andMore: (count: number) => `and ${figure(count)} more`,
    optionsFor: (name: string) => `Options for ${name}`,
    removed: (what: string) => `Removed ${what}`,
    nameProblem: (problem: NameProblem | null) => {
        switch (problem?.kind) {
            case undefined:
                return undefined;
            case 'length':
                return `A name needs 1–${problem.max} characters.`;
            case 'hash':
                return 'An item can’t start with #, which marks a comment.';
            case 'taken':
                return `This store already has “${problem.by}”.`;
            case 'full':
                return `${storeFull} This one would be 1 over.`;
        }
    },
};
