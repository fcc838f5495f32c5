import type { StoreId } from '../types/records';

export const STORE_IDS: readonly StoreId[] = [1, 2, 3, 4];
export const MAX_ITEMS = 1000;
export const MAX_TRIPS = 50;

// Lengths are in code points.
export const MAX_LINE_LENGTH = 60;
export const MAX_NAME_LENGTH = 30;
export const MAX_COMMENT_LENGTH = 120;

export const MEGABYTE = 1024 * 1024;
export const MAX_LIST_FILE_BYTES = 1 * MEGABYTE;
export const MAX_BACKUP_FILE_BYTES = 16 * MEGABYTE;
