import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ChevronsDownUp from 'lucide-react-native/icons/chevrons-down-up';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Signpost from 'lucide-react-native/icons/signpost';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { outlineOf } from '../../domain/outline';
import { setRows, undoStep, useArranging, useCanUndoStep } from '../../store/arrange.store';
import { toast } from '../../store/toast.store';
import { arrangeStrings } from '../../strings/arrange.strings';
import { placeStrings } from '../../strings/place.strings';
import type { Store } from '../../types/records';
import { ToolRow } from '../shared/ToolRow';
import { askForAisle, askWhereToMove, removeRows, reverse } from './arrangeSteps';

export const ArrangeFooter = ({ store }: { store: Store }) => {
    const { id } = store;
    const chosenKeys = useArranging(state => state.chosen);
    // Undo stays after the last step is undone, or its neighbour would slide under the thumb.
    const hasChanged = useArranging(state => state.hasChanged);
    const canUndo = useCanUndoStep(store);
    const chosen = outlineOf(store).filter(row => chosenKeys.has(row.key));
    const aisles = outlineOf(store).flatMap(row => (row.kind === 'heading' ? row.key : []));
    const allFolded = useArranging(state => aisles.every(key => state.folded.has(key)));

    const undo = () => {
        if (canUndo) undoStep();
        toast(canUndo ? arrangeStrings.undone : arrangeStrings.nothingToUndo);
    };

    return chosen.length > 0 ? (
        <ToolRow
            tools={[
                { icon: X, label: arrangeStrings.chooseNone, onPress: () => setRows('chosen', []) },
                {
                    icon: Trash,
                    color: 'error',
                    label: arrangeStrings.removeItems(chosen.length),
                    onPress: () => removeRows(id, chosen),
                },
                {
                    icon: CornerDownRight,
                    color: 'accent',
                    label: placeStrings.moveAfter,
                    onPress: () => askWhereToMove(id, chosen),
                },
            ]}
        />
    ) : (
        <ToolRow
            tools={[
                { icon: Signpost, label: arrangeStrings.addAisle, onPress: () => askForAisle(id) },
                aisles.length > 0 && {
                    icon: allFolded ? ChevronsUpDown : ChevronsDownUp,
                    label: allFolded ? arrangeStrings.unfoldAll : arrangeStrings.foldAll,
                    onPress: () => setRows('folded', allFolded ? [] : aisles),
                },
                { icon: ArrowUpDown, label: arrangeStrings.reverse, onPress: () => reverse(id) },
                hasChanged && { icon: Undo2, label: arrangeStrings.undo, onPress: undo },
            ]}
        />
    );
};
