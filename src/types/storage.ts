/** `set` and `delete` throw when the write fails. */
export interface KeyValueStorage {
    getString(key: string): string | undefined;
    set(key: string, value: string): void;
    delete(key: string): void;
}

/** What differs between a phone's storage, which is the app's alone, and a browser's. */
export interface StorageHost {
    /** Throws when a write would not outlast this run of the app. */
    assertDurable(): void;
    onOutsideChange(listener: () => void): () => void;
}
