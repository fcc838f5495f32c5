import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactNode, RefObject } from 'react';
import { View } from 'react-native';
import type { Item } from '../../domain/catalog';
import { hapticsService } from '../../services/device/haptics.service';
import { closeComment, openComment } from '../../store/picking.store';
import { deselect, select } from '../../store/selections.store';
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

export interface ItemInStore {
    storeId: StoreId;
    item: Item;
}

export interface ItemRowProps extends ItemInStore {
    /** The item's name, which may change before the rest of the row is rendered again. */
    children: ReactNode;
    /** The item that `children` names now, which is the one that a tap is for. */
    named: RefObject<ItemInStore>;
    onSelected: () => void;
    /** The selection's comment; undefined while the item is not selected. */
    comment: string | undefined;
    draft: string;
    commenting: boolean;
}

export const ItemRow = (props: ItemRowProps) => {
    const styles = useStyles();
    const { storeId, item, children, named, onSelected, comment, draft, commenting } = props;
    const { key, name } = item;
    const selected = comment !== undefined;
    const typed = draft.trim();

    const toggle = () => {
        const tapped = named.current;
        hapticsService.play('tick');
        closeComment(tapped.item.key);
        if (selected) return void deselect(tapped.storeId, tapped.item.key);
        select(tapped.storeId, [tapped.item.name]);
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
                        <AppText bold={selected}>{children}</AppText>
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
                    onPress={() =>
                        commenting ? closeComment(key) : openComment(named.current.item.key)
                    }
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
