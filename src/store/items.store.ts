import { linesOfItems, moveLines, tailStart } from '../domain/arrange';
import { withItemRenamed } from '../domain/catalog';
import { fromLines, toLines } from '../domain/lines';
import { itemKey } from '../domain/text';
import { withHistoryRenamed, withSettled } from '../domain/trips';
import { timestamp } from '../services/core/clock.service';
import type { StoreId } from '../types/records';
import { editList, updateStore } from './lists.store';
import { commit, records } from './records.store';
import { select } from './selections.store';
import { undoable } from './undo.store';

export const markPlaced = (id: StoreId, names: readonly string[]) => {
    const keys = new Set(names.map(itemKey));
    const { unplaced } = records()[`store:${id}`];
    updateStore(id, { unplaced: unplaced.filter(name => !keys.has(itemKey(name))) });
};

/** Notes that the shopper has decided these items' places, so that older trips cannot move them. */
export const settleItems = (id: StoreId, names: readonly string[]) => {
    markPlaced(id, names);
    commit({ [`trips:${id}`]: withSettled(records()[`trips:${id}`], names, timestamp()) });
};

/** Changes a store's lines. `placed` names the items that the change puts somewhere on purpose. */
export const changeLines = (
    id: StoreId,
    change: (lines: string[]) => string[],
    placed: readonly string[] = [],
) =>
    undoable(() => {
        editList(id, fromLines(change(toLines(records()[`store:${id}`]))));
        if (placed.length > 0) settleItems(id, placed);
    });

export const moveItems = (id: StoreId, names: readonly string[], after: number) =>
    changeLines(id, lines => moveLines(lines, linesOfItems(lines, names), after), names);

/** Moves whole aisles. Unplaced items that end the list belong to none, so they stay there. */
export const moveAisles = (id: StoreId, move: (lines: string[]) => string[], names: string[]) => {
    const { unplaced } = records()[`store:${id}`];
    const change = (lines: string[]) => {
        const waiting = lines.slice(tailStart(lines, unplaced));
        const moved = move(lines);
        return moveLines(moved, linesOfItems(moved, waiting), Infinity);
    };
    const placed = names.filter(name => !unplaced.includes(name));
    return changeLines(id, change, placed);
};

export const insertLine = (id: StoreId, line: string, after: number) =>
    changeLines(id, lines => [...lines.slice(0, after + 1), line, ...lines.slice(after + 1)]);

/** Adds an item after line `after`, or with no place at the end, and selects it. */
export const addItem = (id: StoreId, name: string, after?: number) =>
    undoable(() => {
        insertLine(id, name, after ?? Infinity);
        const { unplaced } = records()[`store:${id}`];
        if (after === undefined) updateStore(id, { unplaced: [...unplaced, name] });
        select(id, [name]);
    });

export const renameItem = (id: StoreId, from: string, to: string) =>
    undoable(() => {
        const before = records();
        const fromKey = itemKey(from);
        const renamed = (name: string) => (itemKey(name) === fromKey ? to : name);
        changeLines(id, lines => lines.map(renamed));
        updateStore(id, { unplaced: before[`store:${id}`].unplaced.map(renamed) });
        commit({
            [`selections:${id}`]: withItemRenamed(before[`selections:${id}`], from, to),
            [`drafts:${id}`]: withItemRenamed(before[`drafts:${id}`], from, to),
            [`trips:${id}`]: withHistoryRenamed(before[`trips:${id}`], from, to),
        });
    });
