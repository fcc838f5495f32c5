import { create } from 'zustand';
import type { Store, StoreId } from '../types/records';
import { records } from './records.store';
import type { Undo } from './undo.store';

interface Step {
    undo: Undo;
    /** The order that the step left. It can be undone only while the store still has it. */
    itemOrder: string[];
}

/** What Setup's Arrange view is showing. Both sets hold row keys. None of it is saved. */
interface Arranging {
    chosen: ReadonlySet<string>;
    folded: ReadonlySet<string>;
    steps: Step[];
    hasChanged: boolean;
}

export const useArranging = create<Arranging>(() => ({
    chosen: new Set(),
    folded: new Set(),
    steps: [],
    hasChanged: false,
}));

export const setRows = (which: 'chosen' | 'folded', keys: Iterable<string>) =>
    useArranging.setState({ [which]: new Set(keys) });

export const toggleRow = (which: 'chosen' | 'folded', key: string) => {
    const keys = new Set(useArranging.getState()[which]);
    if (!keys.delete(key)) keys.add(key);
    setRows(which, keys);
};

/** Adds a change that has just been made to those that can be undone. */
export const recordStep = (id: StoreId, undo: Undo) =>
    useArranging.setState(({ steps }) => ({
        chosen: new Set(),
        hasChanged: true,
        steps: [...steps, { undo, itemOrder: records()[`store:${id}`].itemOrder }],
    }));

export const useCanUndoStep = (store: Store) =>
    useArranging(state => state.steps.at(-1)?.itemOrder === store.itemOrder);

export const undoStep = () => {
    const { steps } = useArranging.getState();
    steps.at(-1)?.undo();
    useArranging.setState({ steps: steps.slice(0, -1) });
};

export const resetArranging = () => useArranging.setState(useArranging.getInitialState());
