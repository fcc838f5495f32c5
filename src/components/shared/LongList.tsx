import { FlashList, type FlashListProps } from '@shopify/flash-list';
import {
    memo,
    useImperativeHandle,
    useLayoutEffect,
    useMemo,
    useState,
    type ReactElement,
    type Ref,
} from 'react';
import { Dimensions, StyleSheet, View } from 'react-native';
import { useAfterPaint } from '../../hooks/useAfterPaint';
import { inputService } from '../../services/device/input.service';
import { screenReaderService } from '../../services/device/screenReader.service';
import { size } from '../../theme/spacing';
import { CellsContext, FirstScreen } from './FirstScreen';
import { ListCell } from './ListCell';
import { rowScroller } from './rowScroller';

// Left on, this would scroll a list to follow a row that a filter has moved.
const NO_ANCHOR = { disabled: true };

// About what the bars above and below a list take of the window.
const BARS = 240;

const TYPING_PAUSE_MS = 300;

// A tablet may be turned while a list is open.
const longerSide = () => Math.max(Dimensions.get('window').width, Dimensions.get('window').height);

export interface LongListRef {
    scrollToRow: (index: number) => void;
}

type PassedOn =
    | 'getItemType'
    | 'contentContainerStyle'
    | 'keyboardDismissMode'
    | 'showsVerticalScrollIndicator';

interface LongListProps<Row> extends Pick<FlashListProps<Row>, PassedOn> {
    /** What the list is of, such as a store. Another subject or query starts at the top. */
    subject?: string;
    /** While this is being typed, only the first screen follows it. */
    query?: string;
    data: readonly Row[];
    renderItem: (row: { item: Row }) => ReactElement;
    /** The least that a screenful of rows can average. */
    rowHeight?: number;
    ListHeaderComponent?: ReactElement | null;
    ListFooterComponent?: ReactElement | null;
    /** The index of a row that must show when it grows or the list shrinks, or -1. */
    keptInView?: number;
    onScroll?: (offset: number, topRow: number) => void;
    ref?: Ref<LongListRef>;
}

const Hold = memo(
    ({ children }: { still: boolean; children: ReactElement }) => children,
    (_, next) => next.still,
);

/**
 * A recycling list: keep nothing in a row's own state. A tap counts even with the keyboard up.
 *
 * FlashList renders and measures several times to place new rows. So the first screenful is plain
 * views in its header. At the top, those are painted first, and FlashList's rows follow unseen.
 * Until then it keeps its old props, so its rows and handlers must not act on those.
 */
export const LongList = <Row,>(props: LongListProps<Row>) => {
    const {
        subject = '',
        query = '',
        data,
        rowHeight = size.bar,
        keptInView = -1,
        onScroll,
        ref,
        ...others
    } = props;
    // Read once: a row that crossed over to FlashList as a keyboard opened would lose its focus.
    const [height] = useState(longerSide);
    const plainRows = Math.max(1, Math.ceil((height - BARS) / rowHeight));
    const [scroller] = useState(() => rowScroller<Row>(plainRows));
    const [isScrolled, setScrolled] = useState(false);
    const isShort = data.length <= plainRows;
    const topic = `${subject} ${query}`;
    const showing = useMemo(() => ({ topic, data }), [topic, data]);
    const painted = useAfterPaint(showing, null, query === '' || isScrolled ? 0 : TYPING_PAUSE_MS);
    const isNew = painted?.topic !== topic || (painted.data !== data && !isScrolled);
    const rest = useMemo(() => (isNew ? [] : data.slice(plainRows)), [isNew, data, plainRows]);

    useImperativeHandle(ref, () => scroller, [scroller]);
    useLayoutEffect(() => scroller.keep(keptInView), [keptInView, scroller]);
    useLayoutEffect(() => {
        if (!scroller.isAtTop()) scroller.scrollToRow(0);
    }, [topic, scroller]);

    const rows = Array.from({ length: plainRows }, (_, index) => {
        const item = data[index];
        return item !== undefined && props.renderItem({ item });
    });
    const hasOldRows = isNew && (painted?.data.length ?? 0) > plainRows;
    const end = (
        <>
            {isShort && props.ListFooterComponent}
            {/* Keeps them off the screen until FlashList has dropped them. */}
            {hasOldRows && <View style={{ height }} />}
        </>
    );

    return (
        <View style={styles.list} {...screenReaderService.busy(isNew)}>
            <CellsContext value={[props.ListHeaderComponent, ...rows, end]}>
                <Hold still={isNew}>
                    <FlashList
                        {...others}
                        {...inputService.tabsInVisibleOrder}
                        ref={scroller.list}
                        CellRendererComponent={ListCell}
                        data={rest}
                        ListHeaderComponent={<FirstScreen heights={scroller.heights} />}
                        ListFooterComponent={isShort ? null : props.ListFooterComponent}
                        drawDistance={250}
                        keyboardShouldPersistTaps="handled"
                        maintainVisibleContentPosition={NO_ANCHOR}
                        onCommitLayoutEffect={scroller.keepInView}
                        scrollEventThrottle={16}
                        onScroll={({ nativeEvent: { contentOffset } }) => {
                            const topRow = scroller.follow(contentOffset.y);
                            setScrolled(!scroller.isAtTop());
                            onScroll?.(contentOffset.y, topRow);
                        }}
                    />
                </Hold>
            </CellsContext>
        </View>
    );
};

const styles = StyleSheet.create({
    list: { flex: 1 },
});
