import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { OutlineRow } from '../../domain/outline';
import { closing } from '../../store/overlay.store';
import { arrangeStrings } from '../../strings/arrange.strings';
import { commonStrings } from '../../strings/common.strings';
import { placeStrings } from '../../strings/place.strings';
import type { StoreId } from '../../types/records';
import { Menu } from '../shared/Menu';
import { MenuRow } from '../shared/MenuRow';
import { Sheet } from '../shared/Sheet';
import { askNewName, askWhereToMove, removeRows, titleOf } from './arrangeSteps';

const REMOVAL = {
    item: { label: commonStrings.remove },
    heading: { label: arrangeStrings.removeAisle, detail: arrangeStrings.removeAisleDetail },
};

export const RowSheet = ({ storeId, row }: { storeId: StoreId; row: OutlineRow }) => (
    <Sheet title={titleOf([row])}>
        <Menu>
            <MenuRow
                icon={CornerDownRight}
                label={placeStrings.moveAfter}
                onPress={() => askWhereToMove(storeId, [row])}
            />
            <MenuRow
                icon={Pencil}
                label={arrangeStrings.rename}
                onPress={() => askNewName(storeId, row)}
            />
            <MenuRow
                {...REMOVAL[row.kind]}
                icon={Trash}
                color="error"
                onPress={closing(() => removeRows(storeId, [row]))}
                trailing={false}
            />
        </Menu>
    </Sheet>
);
