import { MAX_COMMENT_LENGTH } from '../domain/limits';
import { counted } from './count.strings';

export const mainStrings = {
    search: 'Search',
    searchHint: (count: number) => (count > 0 ? `Search ${counted(count, 'item')}` : 'Search'),
    empty: 'No items for this store yet – open Setup.',
    emptyAction: 'Add items',
    hint: 'Tap what you need',
    filters: { all: 'All', selected: 'Selected', usuals: 'Usuals' },
    rail: 'Jump to letter',
    nearMatches: 'Did you mean…',
    noMatches: 'Nothing in this store matches.',
    add: (name: string) => `Add “${name}” to this store`,
    whereIs: (name: string) => `Where is “${name}”?`,
    added: (name: string) => `Added and selected ${name}`,
    comment: (name: string) => `Comment for ${name}`,
    addComment: (name: string) => `Add comment to ${name}`,
    editComment: (name: string) => `Edit comment on ${name}`,
    commentHint: 'Size, brand…',
    commentLimit: `${MAX_COMMENT_LENGTH} characters at most`,
    lateComment: 'Comment not on your list yet',
    erasedComment: 'The old comment is still on your list',
    reselect: 'Reselect',
    list: 'List',
    clearSelections: 'Clear selections',
    clearTitle: 'Clear selections?',
    clearDetail: (count: number, store: string) =>
        `This deselects ${counted(count, 'item')} in ${store}. Other stores keep theirs.`,
    clearConfirm: 'Clear',
    cleared: 'Selections cleared',
    nothingToClear: 'There is nothing to clear in this store',
};
