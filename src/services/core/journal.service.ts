import { z } from 'zod';
import { parseJson } from '../../domain/schema';
import type { KeyValueStorage } from '../../types/storage';

const JOURNAL_KEY = 'journal';
const journalEntries = z.array(z.tuple([z.string(), z.string()]));

/**
 * Storage whose staged writes land together or not at all. Writes to several keys go first into
 * one journal entry, which the next launch finishes if this one is killed halfway.
 */
export const openJournal = (storage: KeyValueStorage) => {
    const unfinished = storage.getString(JOURNAL_KEY);
    const staged = new Map(journalEntries.safeParse(parseJson(unfinished ?? '[]')).data);
    let journalled = unfinished !== undefined;

    return {
        read: (key: string) => staged.get(key) ?? storage.getString(key),

        stage: (key: string, value: string) => {
            const takenBack = !journalled && staged.has(key) && storage.getString(key) === value;
            if (takenBack) staged.delete(key);
            else staged.set(key, value);
        },

        /** Whether everything is now stored. What is not stays staged for the next try. */
        flush: (): boolean => {
            try {
                if (journalled || staged.size > 1) {
                    storage.set(JOURNAL_KEY, JSON.stringify(Array.from(staged)));
                    journalled = true;
                }
                staged.forEach((value, key) => storage.set(key, value));
                if (journalled) storage.delete(JOURNAL_KEY);
            } catch {
                return false;
            }
            journalled = false;
            staged.clear();
            return true;
        },
    };
};
