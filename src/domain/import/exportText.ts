import type { StoreList } from '../../types/records';
import { toText } from '../lines';
import { AS_WRITTEN, readList } from './readList';

/** A list as a file that imports back to the same items and aisles, whatever they look like. */
export const exportText = (list: StoreList): string => {
    const text = `${toText(list)}\n`;
    const wouldChange = Object.values(readList(text).choices).includes(true);
    return wouldChange ? `${AS_WRITTEN}\n${text}` : text;
};
