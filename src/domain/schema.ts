import { z } from 'zod';
import type { ListView, RecordKey, RecordKind, Records, StoreId, Tick } from '../types/records';
import {
    MAX_COMMENT_LENGTH,
    MAX_ITEMS,
    MAX_LINE_LENGTH,
    MAX_NAME_LENGTH,
    MAX_TRIPS,
    STORE_IDS,
} from './limits';
import { isItem } from './lines';
import { lengthOf } from './text';

export const SCHEMA_VERSION = 1;

const fits = (text: string, max: number) => text.length <= max || lengthOf(text) <= max;

const isLine = (text: unknown, max = MAX_LINE_LENGTH): text is string =>
    typeof text === 'string' && text.trim() !== '' && !text.includes('\n') && fits(text, max);

// z.string().datetime() would build this pattern again for each value.
const TIME = z.datetimeRegex({ offset: true });

const isTime = (text: unknown) => typeof text === 'string' && TIME.test(text);
const isComment = (text: unknown) => typeof text === 'string' && fits(text, MAX_COMMENT_LENGTH);
const isView = (value: unknown) => value === 'store' || value === 'alpha';
const isTick = (tick: Partial<Record<keyof Tick, unknown>> | null) =>
    isLine(tick?.itemName) && isComment(tick.comment) && isTime(tick.at) && isView(tick.view);

// One check for a whole array: a schema for each of thousands of entries would slow every launch.
const ticks = z.custom<Tick[]>(value => Array.isArray(value) && value.every(isTick));
const items = z.custom<string[]>(
    value =>
        Array.isArray(value) &&
        value.length <= MAX_ITEMS &&
        value.every(line => isLine(line) && isItem(line)),
);
const itemName = z.custom<string>(value => isLine(value));
const storeName = z.custom<string>(value => isLine(value, MAX_NAME_LENGTH));
const hashText = z.custom<string>(value => isLine(value) && !isItem(value));
const comment = z.custom<string>(isComment);
const storeId = z.custom<StoreId>(value => STORE_IDS.some(id => id === value));
const view = z.custom<ListView>(isView);
export const time = z.custom<string>(isTime);

type Schema<Key extends RecordKey> = z.ZodType<Records[Key], z.ZodTypeDef, unknown>;

const app: Schema<'app'> = z.object({
    schemaVersion: z.literal(SCHEMA_VERSION),
    introWatched: z.boolean(),
    activeStoreId: storeId,
    listView: view,
    keepAwake: z.boolean(),
    hidePicked: z.boolean().default(false),
    appearance: z.enum(['system', 'light', 'dark']).default('system'),
});

const ofStore: { [Kind in RecordKind]: Schema<`${Kind}:1`> } = {
    store: z.object({
        id: storeId,
        name: storeName,
        itemOrder: items,
        isDefaultSeed: z.boolean(),
        updatedAt: time,
        hashLines: z.array(z.object({ at: z.number().int().min(0), text: hashText })).default([]),
        unplaced: items.default([]),
    }),
    selections: z.array(
        z.object({
            storeId,
            itemName,
            comment,
            selectedAt: time,
            picked: z.boolean(),
            pickedAt: time.optional(),
            pickedIn: view.optional(),
        }),
    ),
    drafts: z.array(z.object({ storeId, itemName, draftComment: comment })),
    versions: z.array(
        z.object({
            savedAt: time,
            reason: z.enum(['edit', 'import', 'reset', 'clear', 'copy', 'restore']),
            storeName,
            text: z.string(),
        }),
    ),
    trips: z.object({
        trips: z.array(z.object({ finishedAt: time, ticks })).max(MAX_TRIPS),
        settled: z.array(z.object({ itemName, at: time })),
    }),
};

export const RECORD_KEYS: readonly RecordKey[] = [
    'app',
    ...(Object.keys(ofStore) as RecordKind[]).flatMap(kind =>
        STORE_IDS.map(id => `${kind}:${id}` as const),
    ),
];

export const splitKey = (key: Exclude<RecordKey, 'app'>) => {
    const [kind, id] = key.split(':');
    return { kind: kind as RecordKind, id: Number(id) as StoreId };
};

/** The record with its defaults filled in, or undefined when `value` is not one for this key. */
export const validRecord = <Key extends RecordKey>(key: Key, value: unknown) => {
    const record = (key === 'app' ? app : ofStore[splitKey(key).kind]).safeParse(value).data;
    const misfiled = record && 'id' in record && key !== `store:${record.id}`;
    return misfiled ? undefined : (record as Records[Key] | undefined);
};

const newer = z.object({ schemaVersion: z.number().gt(SCHEMA_VERSION) });

export const isFromNewerApp = (value: unknown) => newer.safeParse(value).success;

/** Undefined when the text is not JSON. */
export const parseJson = (text: string): unknown => {
    try {
        return JSON.parse(text);
    } catch {
        return undefined;
    }
};
