import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import StoreIcon from 'lucide-react-native/icons/store';
import Trash from 'lucide-react-native/icons/trash';
import { catalogOf } from '../../domain/catalog';
import { STORE_IDS } from '../../domain/limits';
import { placesForItems } from '../../domain/places';
import type { ListEntry } from '../../domain/shoppingList';
import { moveItems } from '../../store/items.store';
import { closing, openOverlay } from '../../store/overlay.store';
import { records } from '../../store/records.store';
import { deselect, moveSelection } from '../../store/selections.store';
import { toast } from '../../store/toast.store';
import { commonStrings } from '../../strings/common.strings';
import { listStrings } from '../../strings/list.strings';
import { placeStrings } from '../../strings/place.strings';
import type { Store, StoreId } from '../../types/records';
import { Dialog } from '../shared/Dialog';
import { Menu } from '../shared/Menu';
import { MenuRow } from '../shared/MenuRow';
import { PlaceSheet } from '../shared/PlaceSheet';
import { Sheet } from '../shared/Sheet';

interface EntrySheetProps {
    storeId: StoreId;
    entry: ListEntry;
    picked: boolean;
}

export const removeEntry = (storeId: StoreId, { key, name }: ListEntry) =>
    toast(commonStrings.removed(name), deselect(storeId, key));

export const EntrySheet = ({ storeId, entry, picked }: EntrySheetProps) => {
    const { key, name } = entry;
    const otherStores = STORE_IDS.map(id => records()[`store:${id}`]).filter(
        store => !picked && store.id !== storeId && catalogOf(store.itemOrder).has(key),
    );

    const moveTo = (other: Store) => {
        const undo = moveSelection(storeId, other.id, key);
        if (undo) return toast(listStrings.movedToStore(name, other.name), undo);
        const detail = listStrings.commentsTooLong(other.name);
        openOverlay(<Dialog icon={StoreIcon} title={listStrings.notMoved} detail={detail} />);
    };

    const askWhere = () =>
        openOverlay(
            <PlaceSheet
                title={placeStrings.moveTitle(name)}
                places={placesForItems(records()[`store:${storeId}`], [name])}
                onChoose={({ after }) =>
                    toast(placeStrings.moved(name), moveItems(storeId, [name], after))
                }
            />,
        );

    return (
        <Sheet title={name}>
            <Menu>
                {!entry.missing && (
                    <MenuRow
                        icon={CornerDownRight}
                        label={placeStrings.moveAfter}
                        onPress={askWhere}
                    />
                )}
                {otherStores.map(other => (
                    <MenuRow
                        key={other.id}
                        icon={StoreIcon}
                        label={listStrings.moveToStore(other.name)}
                        onPress={closing(() => moveTo(other))}
                        trailing={false}
                    />
                ))}
                <MenuRow
                    icon={Trash}
                    color="error"
                    label={listStrings.takeOff}
                    onPress={closing(() => removeEntry(storeId, entry))}
                    trailing={false}
                />
            </Menu>
        </Sheet>
    );
};
