export type StoreId = 1 | 2 | 3 | 4;
export type ListView = 'store' | 'alpha';
export type Appearance = 'system' | 'light' | 'dark';

/** A `#` comment or `##` aisle heading. It stands just before `itemOrder[at]`. */
export interface HashLine {
    at: number;
    text: string;
}

/** A store's walking order. */
export interface StoreList {
    itemOrder: string[];
    hashLines: HashLine[];
}

export interface Store extends StoreList {
    id: StoreId;
    name: string;
    isDefaultSeed: boolean;
    updatedAt: string;
    /** Items added with no place. They wait at the end of the list until they get one. */
    unplaced: string[];
}

export interface Selection {
    storeId: StoreId;
    itemName: string;
    comment: string;
    selectedAt: string;
    picked: boolean;
    pickedAt?: string;
    pickedIn?: ListView;
}

export interface ItemDraft {
    storeId: StoreId;
    itemName: string;
    draftComment: string;
}

export interface AppRecord {
    schemaVersion: number;
    introWatched: boolean;
    activeStoreId: StoreId;
    listView: ListView;
    keepAwake: boolean;
    hidePicked: boolean;
    appearance: Appearance;
}

export type VersionReason = 'edit' | 'import' | 'reset' | 'clear' | 'copy' | 'restore';

/** A store's list as it was before the change named by `reason`, in the text format. */
export interface Version {
    savedAt: string;
    reason: VersionReason;
    storeName: string;
    text: string;
}

export interface Tick {
    itemName: string;
    comment: string;
    at: string;
    view: ListView;
}

export interface Trip {
    finishedAt: string;
    /** What was bought, in the order that it was ticked. */
    ticks: Tick[];
}

/** The shopper decided this item's place at `at`, by moving it or by declining a move. */
export interface SettledPlace {
    itemName: string;
    at: string;
}

export interface TripLog {
    /** Oldest first. */
    trips: Trip[];
    settled: SettledPlace[];
}

interface RecordsOfStore {
    store: Store;
    selections: Selection[];
    drafts: ItemDraft[];
    /** Newest first. */
    versions: Version[];
    trips: TripLog;
}

export type RecordKind = keyof RecordsOfStore;

/** Everything saved, by storage key. */
export type Records = { app: AppRecord } & {
    [Kind in RecordKind as `${Kind}:${StoreId}`]: RecordsOfStore[Kind];
};

export type RecordKey = keyof Records;
