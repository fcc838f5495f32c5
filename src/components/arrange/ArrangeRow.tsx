import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo } from 'react';
import { View } from 'react-native';
import type { OutlineRow } from '../../domain/outline';
import { hapticsService } from '../../services/device/haptics.service';
import { inputService } from '../../services/device/input.service';
import { toggleRow, useArranging } from '../../store/arrange.store';
import { openOverlay } from '../../store/overlay.store';
import { arrangeStrings } from '../../strings/arrange.strings';
import { commonStrings } from '../../strings/common.strings';
import { size, space } from '../../theme/spacing';
import { themed, usePalette } from '../../theme/themed';
import type { StoreId } from '../../types/records';
import { AppText } from '../shared/AppText';
import { CheckMark } from '../shared/CheckMark';
import { IconButton } from '../shared/IconButton';
import { Tappable } from '../shared/Tappable';
import { titleOf } from './arrangeSteps';
import { useStartDrag } from './DragList';
import { RowSheet } from './RowSheet';

interface ArrangeRowProps {
    storeId: StoreId;
    row: OutlineRow;
    canDrag: boolean;
}

const Handle = ({ name }: { name: string }) => {
    const drag = useStartDrag();
    return (
        <View
            role="img"
            aria-label={arrangeStrings.drag(name)}
            style={useStyles().handle}
            onStartShouldSetResponder={() => true}
            onResponderGrant={() => {
                hapticsService.play('press');
                drag();
            }}
        >
            <GripVertical size={22} color={usePalette().muted} />
        </View>
    );
};

/** An item can always be dragged; an aisle once it is folded, and then with all its items. */
export const ArrangeRow = memo(({ storeId, row, canDrag }: ArrangeRowProps) => {
    const styles = useStyles();
    const colors = usePalette();
    const isAisle = row.kind === 'heading';
    const set = isAisle ? 'folded' : 'chosen';
    const on = useArranging(state => state[set].has(row.key));
    const name = titleOf([row]);
    const Chevron = on ? ChevronRight : ChevronDown;
    const tap = { onPress: () => toggleRow(set, row.key), style: styles.body };
    return (
        <View style={[styles.row, isAisle ? styles.aisle : on && styles.chosen]}>
            {isAisle ? (
                <Tappable {...tap} label={arrangeStrings[on ? 'unfold' : 'fold'](name)}>
                    <View>
                        <Chevron size={24} color={colors.muted} />
                    </View>
                    <AppText size="label" bold>
                        {arrangeStrings.aisleRow(name, row.itemNames.length)}
                    </AppText>
                </Tappable>
            ) : (
                <Tappable {...tap} role="checkbox" on={on} label={name}>
                    <CheckMark on={on} />
                    <AppText>{name}</AppText>
                </Tappable>
            )}
            <IconButton
                icon={Ellipsis}
                label={commonStrings.optionsFor(name)}
                onPress={() => openOverlay(<RowSheet storeId={storeId} row={row} />)}
            />
            {canDrag && (
                <View style={styles.grip}>{(on || !isAisle) && <Handle name={name} />}</View>
            )}
        </View>
    );
});

const useStyles = themed(colors => ({
    row: {
        flexDirection: 'row',
        borderTopWidth: 1,
        borderColor: colors.line,
        backgroundColor: colors.surface,
    },
    aisle: { backgroundColor: colors.quiet },
    chosen: { backgroundColor: colors.tint },
    body: {
        flex: 1,
        flexDirection: 'row',
        justifyContent: 'flex-start',
        alignItems: 'center',
        gap: space.sm,
        paddingVertical: space.xs,
        paddingLeft: space.md,
    },
    grip: { width: size.touch },
    handle: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        ...inputService.dragSurface,
    },
}));
