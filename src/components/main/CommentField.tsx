import { useEffect } from 'react';
import type { Item } from '../../domain/catalog';
import { MAX_COMMENT_LENGTH } from '../../domain/limits';
import { lengthOf } from '../../domain/text';
import { closeComment } from '../../store/picking.store';
import { setDraft } from '../../store/selections.store';
import { mainStrings } from '../../strings/main.strings';
import type { StoreId } from '../../types/records';
import { Input } from '../shared/Input';
import { Remark } from '../shared/Remark';

interface CommentFieldProps {
    storeId: StoreId;
    item: Item;
    draft: string;
}

export const CommentField = ({ storeId, item, draft }: CommentFieldProps) => {
    // Left open after its row was recycled, it would raise the keyboard on scrolling back.
    useEffect(() => () => closeComment(item.key), [item.key]);
    return (
        <>
            <Input
                autoFocus
                autoCapitalize="none"
                returnKeyType="done"
                label={mainStrings.comment(item.name)}
                placeholder={mainStrings.commentHint}
                value={draft}
                onChangeText={text => setDraft(storeId, item.name, text)}
                onSubmitEditing={() => closeComment(item.key)}
            />
            {lengthOf(draft) >= MAX_COMMENT_LENGTH && <Remark text={mainStrings.commentLimit} />}
        </>
    );
};
