import { createContext, memo, useContext, useDeferredValue, useLayoutEffect, useRef } from 'react';
import { usePicking } from '../../store/picking.store';
import { useRecords } from '../../store/records.store';
import { draftOf, selectionOf } from '../../store/selections.store';
import { ItemRow, type ItemInStore, type ItemRowProps } from './ItemRow';

type LiveItemRowProps = ItemInStore & Pick<ItemRowProps, 'onSelected' | 'commenting'>;

const NameContext = createContext('');

const Name = () => useContext(NameContext);

const isBare = ({ comment, draft, commenting }: ItemRowProps) =>
    comment === undefined && draft === '' && !commenting;

// Two bare rows differ to the eye only in their names. So a recycled one changes its name at once,
// and its controls, whose labels only a screen reader meets, after the paint.
const RecycledRow = memo<ItemRowProps & { isNew: boolean }>(
    ItemRow,
    (shown, next) => next.isNew && isBare(shown) && isBare(next),
);

/** A row that follows its own item and nothing else, so a tap renders one row. */
export const LiveItemRow = memo((props: LiveItemRowProps) => {
    const { storeId, item } = props;
    const named = useRef({ storeId, item });
    useLayoutEffect(() => {
        named.current = { storeId, item };
    }, [storeId, item]);
    // A row that LongList holds back has old props, and must not mount a field that takes focus.
    const commenting = usePicking(state => props.commenting && state.commenting === item.key);
    return (
        <NameContext value={item.name}>
            <RecycledRow
                {...props}
                named={named}
                commenting={commenting}
                isNew={useDeferredValue(item) !== item}
                comment={useRecords(state => selectionOf(state, storeId, item.key)?.comment)}
                draft={useRecords(state => draftOf(state, storeId, item.key))}
            >
                <Name />
            </RecycledRow>
        </NameContext>
    );
});
