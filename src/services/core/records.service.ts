import { isFromNewerApp, parseJson, RECORD_KEYS, validRecord } from '../../domain/schema';
import type { RecordKey, Records } from '../../types/records';
import type { KeyValueStorage } from '../../types/storage';
import { openJournal } from './journal.service';

interface Reading {
    valid: Partial<Records>;
    missing: RecordKey[];
    damaged: RecordKey[];
}

/** Reads and writes the app's records as validated JSON. */
export const openRecordKeeper = (storage: KeyValueStorage) => {
    const journal = openJournal(storage);
    const seen = new Map<string, string | undefined>();
    let staged: Partial<Records> = {};

    const setAside = (key: RecordKey, text: string, copy = 1): void => {
        const asideKey = `damaged:${key}:${copy}`;
        const earlier = journal.read(asideKey);
        if (earlier === undefined) journal.stage(asideKey, text);
        else if (earlier !== text) setAside(key, text, copy + 1);
    };

    return {
        /** The keys that differ from what this keeper last read or wrote; at first, all. */
        readChanges: (): Reading | 'newer' => {
            if (isFromNewerApp(parseJson(journal.read('app') ?? '{}'))) return 'newer';
            const reading: Reading = { valid: {}, missing: [], damaged: [] };
            for (const key of RECORD_KEYS) {
                const text = journal.read(key);
                if (seen.has(key) && seen.get(key) === text) continue;
                seen.set(key, text);
                const record = text && validRecord(key, parseJson(text));
                if (record) Object.assign(reading.valid, { [key]: record });
                else if (text === undefined) reading.missing.push(key);
                else {
                    reading.damaged.push(key);
                    setAside(key, text);
                }
            }
            return reading;
        },

        stage: (changes: Partial<Records>) => void Object.assign(staged, changes),

        /** Whether everything is now stored. A record staged many times is serialised once. */
        flush: () => {
            for (const [key, record] of Object.entries(staged)) {
                const text = JSON.stringify(record);
                if (text !== seen.get(key)) journal.stage(key, text);
                seen.set(key, text);
            }
            staged = {};
            return journal.flush();
        },
    };
};
