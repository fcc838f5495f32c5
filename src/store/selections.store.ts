import { byItem, keyOf, withoutItem } from '../domain/catalog';
import { MAX_COMMENT_LENGTH } from '../domain/limits';
import { cutTo, itemKey, lengthOf } from '../domain/text';
import { timestamp } from '../services/core/clock.service';
import type { Records, Selection, StoreId } from '../types/records';
import { commit, records, useRecords } from './records.store';
import { undoable } from './undo.store';

export const selectionOf = (state: Records, id: StoreId, key: string) =>
    byItem(state[`selections:${id}`]).get(key);

export const draftOf = (state: Records, id: StoreId, key: string) =>
    byItem(state[`drafts:${id}`]).get(key)?.draftComment ?? '';

/** The selected items that List shows. */
export const namesOnList = (state: Records, id: StoreId) =>
    state[`selections:${id}`]
        .filter(selection => !(selection.picked && state.app.hidePicked))
        .map(selection => selection.itemName);

export const useSelectedCount = (id: StoreId) =>
    useRecords(state => state[`selections:${id}`].length);

export const useHasPicked = (id: StoreId) =>
    useRecords(state => state[`selections:${id}`].some(selection => selection.picked));

export const changeSelections = (id: StoreId, change: (selections: Selection[]) => Selection[]) =>
    commit({ [`selections:${id}`]: change(records()[`selections:${id}`]) });

export const setDraft = (storeId: StoreId, itemName: string, text: string) => {
    const draftComment = cutTo(text, MAX_COMMENT_LENGTH);
    const drafts = withoutItem(records()[`drafts:${storeId}`], itemKey(itemName));
    if (draftComment !== '') drafts.push({ storeId, itemName, draftComment });
    commit({ [`drafts:${storeId}`]: drafts });
};

const newSelection = (storeId: StoreId, itemName: string, comment: string): Selection => ({
    storeId,
    itemName,
    comment: comment.trim(),
    selectedAt: new Date().toISOString(),
    picked: false,
});

const put = (id: StoreId, added: Selection[]) =>
    changeSelections(id, all => [...all.filter(old => !byItem(added).has(keyOf(old))), ...added]);

/** Selects the items afresh, which is the moment that each one's draft becomes its comment. */
export const select = (id: StoreId, names: readonly string[]) =>
    put(
        id,
        names.map(name => newSelection(id, name, draftOf(records(), id, itemKey(name)))),
    );

export const deselect = (id: StoreId, key: string) =>
    undoable(() => changeSelections(id, all => withoutItem(all, key)));

export const clearSelections = (id: StoreId) => undoable(() => changeSelections(id, () => []));

export const setPicked = (id: StoreId, key: string, picked: boolean) => {
    const pickedAt = picked ? timestamp() : undefined;
    const pickedIn = picked ? records().app.listView : undefined;
    return undoable(() =>
        changeSelections(id, all =>
            all.map(old => (keyOf(old) === key ? { ...old, picked, pickedAt, pickedIn } : old)),
        ),
    );
};

/**
 * Moves a selection to another store. If it is selected there already, both comments are kept.
 * Returns null, changing nothing, when the two would not fit in one.
 */
export const moveSelection = (from: StoreId, to: StoreId, key: string) => {
    const moving = selectionOf(records(), from, key);
    const comments = new Set([moving?.comment, selectionOf(records(), to, key)?.comment]);
    const comment = [...comments].filter(Boolean).join('; ');
    if (lengthOf(comment) > MAX_COMMENT_LENGTH) return null;
    return undoable(() => {
        if (!moving) return;
        if (draftOf(records(), to, key) === '') setDraft(to, moving.itemName, comment);
        put(to, [newSelection(to, moving.itemName, comment)]);
        deselect(from, key);
    });
};
