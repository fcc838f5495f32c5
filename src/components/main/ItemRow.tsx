import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { memo } from 'react';
import { View } from 'react-native';
import type { Item } from '../../domain/catalog';
import { hapticsService } from '../../services/device/haptics.service';
import { closeComment, openComment, usePicking } from '../../store/picking.store';
import { useRecords } from '../../store/records.store';
import { deselect, draftOf, select, selectionOf } from '../../store/selections.store';
import { mainStrings } from '../../strings/main.strings';
import { size, space } from '../../theme/spacing';
import { themed } from '../../theme/themed';
import type { StoreId } from '../../types/records';
import { AppText } from '../shared/AppText';
import { CheckMark } from '../shared/CheckMark';
import { Chip } from '../shared/Chip';
import { IconButton } from '../shared/IconButton';
import { Tappable } from '../shared/Tappable';
import { CommentField } from './CommentField';

interface LiveItemRowProps {
    storeId: StoreId;
    item: Item;
    onSelected: () => void;
}

interface ItemRowProps extends LiveItemRowProps {
    /** The selection's comment; undefined while the item is not selected. */
    comment: string | undefined;
    draft: string;
    commenting: boolean;
}

export const ItemRow = ({
    storeId,
    item,
    onSelected,
    comment,
    draft,
    commenting,
}: ItemRowProps) => {
    const styles = useStyles();
    const { key, name } = item;
    const selected = comment !== undefined;
    const typed = draft.trim();

    const toggle = () => {
        hapticsService.play('tick');
        closeComment(key);
        if (selected) return void deselect(storeId, key);
        select(storeId, [name]);
        onSelected();
    };

    return (
        <View style={[styles.row, selected && styles.selected]}>
            <View style={styles.line}>
                <Tappable
                    role="checkbox"
                    on={selected}
                    label={typed ? `${name}, ${typed}` : name}
                    onPress={toggle}
                    style={styles.choice}
                >
                    <CheckMark on={selected} />
                    <View style={styles.words}>
                        <AppText bold={selected}>{name}</AppText>
                        {typed !== '' && !commenting && (
                            <AppText size="caption" color="muted">
                                {typed}
                            </AppText>
                        )}
                    </View>
                </Tappable>
                <IconButton
                    icon={typed ? MessageSquareText : MessageSquarePlus}
                    color={typed || commenting ? 'accent' : 'muted'}
                    label={typed ? mainStrings.editComment(name) : mainStrings.addComment(name)}
                    aria-expanded={commenting}
                    onPress={() => (commenting ? closeComment(key) : openComment(key))}
                />
            </View>
            {commenting && (
                <View style={[styles.indented, styles.field]}>
                    <CommentField key={key} storeId={storeId} item={item} draft={draft} />
                </View>
            )}
            {selected && comment !== typed && (
                <View style={[styles.indented, styles.late]}>
                    <AppText size="caption" color="muted" inBar>
                        {typed ? mainStrings.lateComment : mainStrings.erasedComment}
                    </AppText>
                    <Chip
                        label={mainStrings.reselect}
                        onPress={() => {
                            closeComment(key);
                            select(storeId, [name]);
                        }}
                    />
                </View>
            )}
        </View>
    );
};

/** A row that follows its own item and nothing else, so a tap renders one row. */
export const LiveItemRow = memo((props: LiveItemRowProps) => {
    const { storeId, item } = props;
    return (
        <ItemRow
            {...props}
            comment={useRecords(state => selectionOf(state, storeId, item.key)?.comment)}
            draft={useRecords(state => draftOf(state, storeId, item.key))}
            commenting={usePicking(state => state.commenting === item.key)}
        />
    );
});

const useStyles = themed(colors => ({
    row: {
        // The letter rail lies over this.
        paddingRight: size.touch,
        borderBottomWidth: 1,
        borderColor: colors.line,
        backgroundColor: colors.surface,
    },
    selected: { backgroundColor: colors.tint },
    line: { flexDirection: 'row' },
    choice: {
        flex: 1,
        minHeight: size.bar,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingLeft: space.md,
    },
    words: { flex: 1, paddingVertical: space.xs },
    indented: { paddingLeft: 52 },
    field: { paddingBottom: space.xs },
    late: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: space.xxs,
    },
}));
