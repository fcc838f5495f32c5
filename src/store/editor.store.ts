import { create } from 'zustand';
import { parseText, toText } from '../domain/lines';
import { oncePer } from '../domain/memo';
import type { Store, StoreId } from '../types/records';
import { editList } from './lists.store';
import { records } from './records.store';

const AUTOSAVE_MS = 1000;

/** Setup's text editor for one store. */
interface Editing {
    storeId: StoreId;
    /** The text exactly as typed. Saving never rewrites it. */
    text: string;
    /** The saved order that `text` stands for. Once the store has another, `text` is stale. */
    itemOrder: string[];
    pending: boolean;
    /** Lines that the last save cut, and items too many for it to go through. */
    cut: number;
    over: number;
}

const useTyped = create<{ typed: Editing | null }>(() => ({ typed: null }));

let autosave: ReturnType<typeof setTimeout> | undefined;

const untouched = oncePer((store: Store): Editing => {
    const { id, itemOrder } = store;
    return { storeId: id, text: toText(store), itemOrder, pending: false, cut: 0, over: 0 };
});

const editingOf = (store: Store, { typed } = useTyped.getState()) =>
    typed?.storeId === store.id && (typed.pending || typed.itemOrder === store.itemOrder)
        ? typed
        : untouched(store);

const editing = (id: StoreId) => editingOf(records()[`store:${id}`]);

export const useEditing = <Part>(store: Store, part: (editing: Editing) => Part) =>
    useTyped(state => part(editingOf(store, state)));

/** Saves what was typed, to the store where it was typed, unless it holds too many items. */
export const saveTyped = (): Pick<Editing, 'cut' | 'over'> => {
    clearTimeout(autosave);
    const { typed } = useTyped.getState();
    if (!typed?.pending) return typed ?? { cut: 0, over: 0 };
    const { list, cut, over } = parseText(typed.text);
    const key = `store:${typed.storeId}` as const;
    if (over === 0 && toText(list) !== toText(records()[key])) editList(typed.storeId, list);
    const { itemOrder } = records()[key];
    useTyped.setState({ typed: { ...typed, itemOrder, pending: over > 0, cut, over } });
    return { cut, over };
};

export const typeText = (id: StoreId, text: string) => {
    if (useTyped.getState().typed?.storeId !== id) saveTyped();
    useTyped.setState({ typed: { ...editing(id), text, pending: true } });
    clearTimeout(autosave);
    autosave = setTimeout(saveTyped, AUTOSAVE_MS);
};

/** With the caret gone, the editor can show the lines as they were saved. */
export const finishTyping = (id: StoreId) => {
    if (saveTyped().over > 0) return;
    useTyped.setState({ typed: { ...editing(id), text: toText(records()[`store:${id}`]) } });
};

export const discardTyped = () => {
    clearTimeout(autosave);
    useTyped.setState({ typed: null });
};

/** Adds a line below whatever has been typed, and saves. False when the store has no room. */
export const appendLine = (id: StoreId, line: string): boolean => {
    const { text } = editing(id);
    const longer = text === '' || text.endsWith('\n') ? text + line : `${text}\n${line}`;
    if (parseText(longer).over > 0) return false;
    typeText(id, longer);
    saveTyped();
    return true;
};

/** Removes the last line that reads `line`, if typing has left one, and saves. */
export const removeLastLine = (id: StoreId, line: string) => {
    const lines = editing(id).text.split('\n');
    const last = lines.findLastIndex(other => other.trim() === line);
    typeText(id, lines.filter((_, index) => index !== last).join('\n'));
    saveTyped();
};
