import { shoppingList, type ListEntry } from '../../domain/shoppingList';
import { fileService } from '../../services/device/file.service';
import { records } from '../../store/records.store';
import { namesOnList, selectionOf } from '../../store/selections.store';
import { toast } from '../../store/toast.store';
import { commonStrings } from '../../strings/common.strings';
import { listStrings } from '../../strings/list.strings';
import type { Store } from '../../types/records';

/** Shares what List is showing, in the order shown. */
export const shareList = async (store: Store) => {
    const state = records();
    const names = namesOnList(state, store.id);
    if (state[`selections:${store.id}`].length === 0) return toast(listStrings.nothingToShare);
    if (names.length === 0) return toast(listStrings.allPicked);

    const line = ({ key, name, missing }: ListEntry) =>
        listStrings.sharedLine(name, selectionOf(state, store.id, key)?.comment ?? '', !!missing);
    const sections = shoppingList(store, names, state.app.listView).map(({ aisle, entries }) => {
        const heading = aisle === null ? [] : [`${commonStrings.aisle(aisle)}:`];
        return [...heading, ...entries.map(line)].join('\n');
    });

    const result = await fileService.shareText([store.name, ...sections].join('\n\n'));
    if (result !== 'done') toast(listStrings.shareResult[result]);
};
