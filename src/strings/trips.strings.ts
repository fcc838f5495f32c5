import { counted, figure } from './count.strings';

export const tripStrings = {
    finish: 'Finish trip',
    finished: (picked: number, total: number) => `${figure(picked)} of ${figure(total)} picked`,
    left: ([first, ...others]: string[]) => {
        if (first === undefined) return 'Nothing is left on your list';
        return others.length === 0
            ? `${first} stays on your list`
            : `${first} and ${figure(others.length)} more stay on your list`;
    },
    recorded: 'Trip finished',
    done: 'Done',
    accept: 'Move it',
    decline: 'Leave it',
    accepted: 'Moved in your walking order',
    declined: 'Left where it was',
    undoAnswer: 'Change my answer',
    title: 'Past trips',
    empty: 'No trips yet.',
    emptyDetail: 'Finish a trip on List, and it is kept here.',
    repeat: 'Repeat trip',
    repeated: ({ added, comments, gone }: Record<'added' | 'comments' | 'gone', number>) => {
        const along = comments > 0 ? counted(comments, 'comment') : 'no comments';
        const result =
            added > 0 ? `Selected ${counted(added, 'item')}, with ${along}` : 'Nothing to add';
        return gone > 0 ? `${result}. This store no longer has ${figure(gone)} more.` : result;
    },
    remove: 'Delete trip',
    removed: 'Trip deleted',
};
