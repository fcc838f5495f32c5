/** Matches the name of an item's row, which goes on with its comment if it has one. */
export const rowName = item => new RegExp(`^${item.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')}(,|$)`);
