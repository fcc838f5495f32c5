import type { TextLength } from '../types/platform';

// The phones scale text themselves.
export const textLength: TextLength = points => points;
