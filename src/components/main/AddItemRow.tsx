import Plus from 'lucide-react-native/icons/plus';
import { asOneLine } from '../../domain/lines';
import { itemNameProblem } from '../../domain/names';
import { placesForNewItem, type Place } from '../../domain/places';
import { addItem } from '../../store/items.store';
import { openOverlay } from '../../store/overlay.store';
import { setQuery } from '../../store/picking.store';
import { useRecords } from '../../store/records.store';
import { toast } from '../../store/toast.store';
import { commonStrings } from '../../strings/common.strings';
import { mainStrings } from '../../strings/main.strings';
import type { StoreId } from '../../types/records';
import { MenuRow } from '../shared/MenuRow';
import { PlaceSheet } from '../shared/PlaceSheet';

export const AddItemRow = ({ storeId, query }: { storeId: StoreId; query: string }) => {
    const store = useRecords(state => state[`store:${storeId}`]);
    const name = asOneLine(query);
    const problem = itemNameProblem(store.itemOrder, query);
    if (problem?.kind === 'taken') return null;

    const add = (place?: Place) => {
        const after = place?.kind === 'end' ? undefined : place?.after;
        toast(mainStrings.added(name), addItem(storeId, name, after));
        setQuery('');
    };

    const askWhere = () => {
        const refusal = commonStrings.nameProblem(problem);
        if (refusal) return toast(refusal);
        if (store.itemOrder.length === 0) return add();
        const places = placesForNewItem(store);
        openOverlay(
            <PlaceSheet title={mainStrings.whereIs(name)} places={places} onChoose={add} />,
        );
    };

    return (
        <MenuRow
            icon={Plus}
            color="accent"
            label={mainStrings.add(name)}
            onPress={askWhere}
            trailing={false}
        />
    );
};
