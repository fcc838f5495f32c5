import { catalogOf } from './catalog';
import { MAX_ITEMS, MAX_LINE_LENGTH, MAX_NAME_LENGTH } from './limits';
import { asOneLine, headingLine, isItem } from './lines';
import { itemKey, lengthOf } from './text';

export type NameProblem =
    | { kind: 'length'; max: number }
    | { kind: 'hash' }
    | { kind: 'taken'; by: string }
    | { kind: 'full' };

const lengthProblem = (name: string, max: number): NameProblem | null => {
    const length = lengthOf(asOneLine(name));
    return length >= 1 && length <= max ? null : { kind: 'length', max };
};

export const storeNameProblem = (name: string) => lengthProblem(name, MAX_NAME_LENGTH);

export const aisleNameProblem = (name: string) =>
    lengthProblem(name, MAX_LINE_LENGTH - `${headingLine('')} `.length);

/** Why `name` cannot join the list, or take the place of the item named `replacing`. */
export const itemNameProblem = (
    itemOrder: readonly string[],
    name: string,
    replacing?: string,
): NameProblem | null => {
    const holder = catalogOf(itemOrder).get(itemKey(asOneLine(name)));
    if (holder && holder.key !== itemKey(replacing ?? ''))
        return { kind: 'taken', by: holder.name };
    if (!isItem(asOneLine(name))) return { kind: 'hash' };
    if (replacing === undefined && itemOrder.length >= MAX_ITEMS) return { kind: 'full' };
    return lengthProblem(name, MAX_LINE_LENGTH);
};
