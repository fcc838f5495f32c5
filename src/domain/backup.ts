import { z } from 'zod';
import type { Records } from '../types/records';
import { STORE_IDS } from './limits';
import { parseText } from './lines';
import {
    isFromNewerApp,
    parseJson,
    RECORD_KEYS,
    SCHEMA_VERSION,
    time,
    validRecord,
} from './schema';

const FORMAT = 'aislewalk-backup';

const envelope = z.object({
    format: z.literal(FORMAT),
    schemaVersion: z.literal(SCHEMA_VERSION),
    createdAt: time,
    records: z.record(z.unknown()),
});

export interface Backup {
    createdAt: string;
    records: Records;
}

export type BackupProblem = 'foreign' | 'newer' | 'damaged';

export const writeBackup = (backup: Backup) =>
    JSON.stringify({ format: FORMAT, schemaVersion: SCHEMA_VERSION, ...backup });

/** A backup is taken whole or not at all. */
export const readBackup = (text: string): Backup | BackupProblem => {
    if (!text.includes(FORMAT)) return 'foreign';
    const value = parseJson(text);
    if (isFromNewerApp(value)) return 'newer';
    const file = envelope.safeParse(value).data;
    if (!file) return 'damaged';
    const entries = RECORD_KEYS.map(key => [key, validRecord(key, file.records[key])]);
    if (entries.some(([, record]) => !record)) return 'damaged';
    const records = Object.fromEntries(entries) as Records;
    const versions = STORE_IDS.flatMap(id => records[`versions:${id}`]);
    if (versions.some(version => parseText(version.text).over > 0)) return 'damaged';
    return { createdAt: file.createdAt, records };
};
