import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { View } from 'react-native';
import type { ListEntry } from '../../domain/shoppingList';
import { hapticsService } from '../../services/device/haptics.service';
import { openOverlay } from '../../store/overlay.store';
import { records, useRecords } from '../../store/records.store';
import { selectionOf, setPicked } from '../../store/selections.store';
import { toast } from '../../store/toast.store';
import { commonStrings } from '../../strings/common.strings';
import { listStrings } from '../../strings/list.strings';
import { radius, space } from '../../theme/spacing';
import { themed } from '../../theme/themed';
import type { StoreId } from '../../types/records';
import { AppText } from '../shared/AppText';
import { CheckMark } from '../shared/CheckMark';
import { IconButton } from '../shared/IconButton';
import { Tappable } from '../shared/Tappable';
import { EntrySheet, removeEntry } from './EntrySheet';

interface EntryRowProps {
    storeId: StoreId;
    entry: ListEntry;
    /** The rows of an aisle form one card. */
    first: boolean;
    last: boolean;
}

export const EntryRow = memo(({ storeId, entry, first, last }: EntryRowProps) => {
    const styles = useStyles();
    const { key, name, missing } = entry;
    const { picked = false, comment = '' } =
        useRecords(state => selectionOf(state, storeId, key)) ?? {};

    const toggle = () => {
        hapticsService.play('tick');
        const undo = setPicked(storeId, key, !picked);
        if (records().app.hidePicked) toast(listStrings.picked(name), undo);
    };

    return (
        <View style={[styles.row, first && styles.first, last && styles.last]}>
            <Tappable
                role="checkbox"
                on={picked}
                label={[name, comment, missing && listStrings.missing].filter(Boolean).join(', ')}
                onPress={toggle}
                style={styles.choice}
            >
                <CheckMark round on={picked} />
                <View style={styles.words}>
                    <AppText
                        bold={!picked}
                        color={picked ? 'muted' : 'text'}
                        style={picked && styles.struck}
                    >
                        {name}
                    </AppText>
                    {comment !== '' && (
                        <AppText size="label" color="muted">
                            {comment}
                        </AppText>
                    )}
                    {missing && (
                        <AppText size="caption" color="warning">
                            {listStrings.missing}
                        </AppText>
                    )}
                </View>
            </Tappable>
            {missing && (
                <IconButton
                    icon={Trash}
                    label={listStrings.removeMissing(name)}
                    onPress={() => removeEntry(storeId, entry)}
                />
            )}
            <IconButton
                icon={Ellipsis}
                label={commonStrings.optionsFor(name)}
                onPress={() =>
                    openOverlay(<EntrySheet storeId={storeId} entry={entry} picked={picked} />)
                }
            />
        </View>
    );
});

const useStyles = themed(colors => ({
    row: {
        flexDirection: 'row',
        borderWidth: 1,
        borderTopWidth: 0,
        borderColor: colors.line,
        backgroundColor: colors.surface,
    },
    first: {
        borderTopWidth: 1,
        borderTopLeftRadius: radius.card,
        borderTopRightRadius: radius.card,
    },
    last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
    choice: {
        flex: 1,
        minHeight: 60,
        paddingLeft: space.md,
        flexDirection: 'row',
        alignItems: 'center',
    },
    words: { flex: 1, paddingLeft: space.sm, paddingVertical: space.xs },
    struck: { textDecorationLine: 'line-through' },
}));
