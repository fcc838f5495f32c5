import fc from 'fast-check';
import { readBackup } from '../../src/domain/backup';
import { STORE_IDS } from '../../src/domain/limits';
import { fromLines, parseText } from '../../src/domain/lines';
import { backupText, restoreBackup } from '../../src/store/backup.store';
import { addItem, renameItem } from '../../src/store/items.store';
import { editList, endBout, renameStore, replaceList } from '../../src/store/lists.store';
import { openRecords, records, save, useStorageHealth } from '../../src/store/records.store';
import * as selections from '../../src/store/selections.store';
import { finishTrip } from '../../src/store/trips.store';
import { savedData } from '../../dev/sampleData.mjs';
import { storage } from '../standins/memoryStorage';

jest.mock('../../src/services/core/storage.service', () => ({
    storageService: require('../standins/memoryStorage').storage,
}));

const NAMES = ['tea', 'jam', 'milk', 'rice', 'soap', 'pâté', '__proto__', 'constructor'];

const freshInstall = () => {
    storage.reset(savedData({ stores: { 1: { lines: [] } } }));
    openRecords();
};

/** The app's state in the shape of the model: one plain object for each store. */
const observed = () =>
    STORE_IDS.map(id => ({
        name: records()[`store:${id}`].name,
        items: [...records()[`store:${id}`].itemOrder],
        selected: new Map(
            records()[`selections:${id}`].map(one => [one.itemName, [one.comment, one.picked]]),
        ),
        drafts: new Map(records()[`drafts:${id}`].map(one => [one.itemName, one.draftComment])),
        trips: records()[`trips:${id}`].trips.length,
    }));

const copyOf = model =>
    model.map(store => ({
        ...store,
        items: [...store.items],
        selected: new Map(store.selected),
        drafts: new Map(store.drafts),
    }));

const moveKey = (map, from, to) => map.has(from) && map.set(to, map.get(from)).delete(from);

// Each does one thing to the app and the same to `store`, its model. It returns the app's undo.
const ACTIONS = {
    edit: ({ id, items }, store) => {
        store.items = [...items];
        editList(id, fromLines(items));
    },
    import: ({ id, items }, store) => {
        store.items = [...items];
        return replaceList(id, fromLines(items), 'import');
    },
    renameStore: ({ id, item }, store) => {
        store.name = item;
        renameStore(id, item);
    },
    draft: ({ id, item, text }, store) => {
        if (text) store.drafts.set(item, text);
        else store.drafts.delete(item);
        selections.setDraft(id, item, text);
    },
    tap: ({ id, item }, store) => {
        if (store.selected.delete(item)) return selections.deselect(id, item);
        store.selected.set(item, [store.drafts.get(item) ?? '', false]);
        if (store.items.includes(item)) return selections.select(id, [item]);
        store.items.push(item);
        return addItem(id, item);
    },
    tick: ({ id, item }, store) => {
        const [comment, picked] = store.selected.get(item) ?? [];
        if (comment === undefined) return;
        store.selected.set(item, [comment, !picked]);
        return selections.setPicked(id, item, !picked);
    },
    clear: ({ id }, store) => {
        store.selected.clear();
        return selections.clearSelections(id);
    },
    finish: ({ id }, store) => {
        store.selected = new Map([...store.selected].filter(([, [, picked]]) => !picked));
        store.trips = Math.min(50, store.trips + 1);
        return finishTrip(id).undo;
    },
    renameItem: ({ id, item }, store) => {
        const [from] = store.items;
        if (!from || store.items.includes(item)) return;
        store.items = store.items.map(name => (name === from ? item : name));
        moveKey(store.selected, from, item);
        moveKey(store.drafts, from, item);
        return renameItem(id, from, item);
    },
    moveToStore: ({ id, item }, store, model) => {
        const other = model[id % 4];
        if (!store.selected.has(item) || other.selected.has(item)) return;
        const [comment] = store.selected.get(item);
        store.selected.delete(item);
        other.selected.set(item, [comment, false]);
        if (comment && !other.drafts.has(item)) other.drafts.set(item, comment);
        return selections.moveSelection(id, (id % 4) + 1, item);
    },
};

const sometimes = (value, inEvery) =>
    fc.nat(inEvery - 1).chain(n => (n ? fc.constant(null) : value));

const anyStep = fc.record({
    action: fc.constantFrom('tap', 'tap', 'tap', 'tick', 'tick', ...Object.keys(ACTIONS)),
    id: fc.constantFrom(...STORE_IDS),
    item: fc.constantFrom(...NAMES),
    items: fc.array(fc.constantFrom(...NAMES), { maxLength: 8 }),
    text: fc.constantFrom('', 'two', 'big 🧺'),
    undone: sometimes(fc.constant(true), 6),
    writesBeforeFailure: sometimes(fc.nat(6), 3),
    killed: sometimes(fc.constant(true), 4),
});

const sorted = map => [...map].sort(([a], [b]) => (a < b ? -1 : 1));
const textOf = model => JSON.stringify(model, (_, v) => (v instanceof Map ? sorted(v) : v));

test('10,000 actions with failed writes and kills lose no change that was reported saved', () => {
    freshInstall();
    let model = observed();
    // Every whole state since the last one that the app reported as saved, that one included.
    let survivors = [textOf(model)];
    const seen = { killedMidChange: 0, recovered: 0 };

    const check = () => {
        expect(textOf(observed())).toBe(textOf(model));
        if (!useStorageHealth.getState().unsaved) survivors = [];
        survivors.push(textOf(model));
    };

    for (const step of fc.sample(anyStep, { seed: 20270107, numRuns: 10_000, unbiased: true })) {
        storage.failAfter(step.writesBeforeFailure ?? Infinity);
        const before = copyOf(model);
        const undo = ACTIONS[step.action](step, model[step.id - 1], model);
        check();
        if (undo && step.undone) {
            undo();
            model = before;
            check();
        }
        if (step.killed) {
            seen.killedMidChange += Number(storage.disk.has('journal'));
            openRecords();
            model = observed();
            expect(survivors).toContain(textOf(model));
            expect(useStorageHealth.getState().damaged).toEqual([]);
            survivors = [textOf(model)];
        } else if (useStorageHealth.getState().unsaved && step.undone) {
            storage.failAfter(Infinity);
            save();
            check();
            seen.recovered += 1;
        }
    }
    expect(seen.killedMidChange).toBeGreaterThan(50);
    expect(seen.recovered).toBeGreaterThan(50);
});

test('a restore that is killed after any write applies whole or not at all', () => {
    freshInstall();
    STORE_IDS.forEach(id => addItem(id, NAMES[id]));
    const [backup, restored] = [readBackup(backupText()), textOf(observed())];
    const outcomes = new Set();
    for (let writes = 0; writes < 25; writes += 1) {
        freshInstall();
        storage.failAfter(writes);
        restoreBackup(backup);
        storage.failAfter(Infinity);
        openRecords();
        outcomes.add(textOf(observed()));
    }
    freshInstall();
    expect([...outcomes]).toEqual([textOf(observed()), restored]);
});

test('any state comes back from its backup on a new device', () => {
    const anyText = fc
        .array(fc.string({ unit: 'binary', maxLength: 70 }))
        .map(all => all.join('\n'));
    // A restore keeps each list as a version afresh, which renews that one version's date.
    const undated = all => ({
        ...all,
        ...Object.fromEntries(
            STORE_IDS.map(id => [
                `versions:${id}`,
                all[`versions:${id}`].map((one, index) => (index ? one : one.text)),
            ]),
        ),
    });
    const roundTrip = (steps, text) => {
        freshInstall();
        const model = observed();
        steps.forEach(step => ACTIONS[step.action](step, model[step.id - 1], model));
        replaceList(4, parseText(`## ${text}`).list, 'import');
        STORE_IDS.forEach(endBout);
        const [original, file] = [undated(records()), backupText()];
        freshInstall();
        restoreBackup(readBackup(file));
        openRecords();
        expect(undated(records())).toEqual(original);
    };
    const steps = fc.array(anyStep, { minLength: 20, maxLength: 60 });
    fc.assert(fc.property(steps, anyText, roundTrip), { seed: 11, numRuns: 100 });
});
