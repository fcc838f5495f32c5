const TIME = '2025-01-06T09:00:00.000Z';

const storeRecord = (id, name, lines) => {
    const [itemOrder, hashLines] = [[], []];
    for (const text of lines) {
        if (/^#\D/.test(text)) hashLines.push({ at: itemOrder.length, text });
        else itemOrder.push(text);
    }
    return { id, name, itemOrder, isDefaultSeed: id === 1, updatedAt: TIME, hashLines };
};

const selectionRecord = (storeId, entry) => ({
    storeId,
    comment: '',
    selectedAt: TIME,
    picked: false,
    ...(typeof entry === 'string' ? { itemName: entry } : entry),
});

// A week apart, with 20 s between ticks.
const tripRecord = (names, index, all) => {
    const start = Date.parse(TIME) - (all.length - index) * 7 * 86_400_000;
    const at = tick => new Date(start + tick * 20_000).toISOString();
    return {
        finishedAt: at(names.length),
        ticks: names.map((itemName, tick) => ({
            itemName,
            comment: '',
            at: at(tick),
            view: 'store',
        })),
    };
};

/**
 * Saved data, as JSON text by storage key, of someone who has watched the intro. `stores` maps a
 * store's id to `{ name, lines, selected, drafts, trips }`; other options go into the app record.
 */
export const savedData = ({ stores = {}, ...app } = {}) => {
    const records = {
        app: {
            schemaVersion: 1,
            introWatched: true,
            activeStoreId: Number(Object.keys(stores)[0] ?? 1),
            listView: 'store',
            keepAwake: false,
            ...app,
        },
    };
    for (const [key, { name, lines, selected, drafts, trips }] of Object.entries(stores)) {
        const id = Number(key);
        if (lines) records[`store:${id}`] = storeRecord(id, name ?? `Store ${id}`, lines);
        if (selected) records[`selections:${id}`] = selected.map(one => selectionRecord(id, one));
        if (trips) records[`trips:${id}`] = { trips: trips.map(tripRecord), settled: [] };
        records[`drafts:${id}`] = Object.entries(drafts ?? {}).map(([itemName, draftComment]) => ({
            storeId: id,
            itemName,
            draftComment,
        }));
    }
    return Object.fromEntries(
        Object.entries(records).map(([key, record]) => [key, JSON.stringify(record)]),
    );
};

/** A script for Playwright's `addInitScript` that puts saved data into a browser with none. */
export const storeInBrowser = data => {
    if (location.protocol === 'about:' || localStorage.length > 0) return;
    for (const [key, text] of Object.entries(data)) localStorage.setItem(`aislewalk\\${key}`, text);
};

export const numberedItems = count =>
    Array.from({ length: count }, (_, index) => `item ${String(index + 1).padStart(4, '0')}`);
