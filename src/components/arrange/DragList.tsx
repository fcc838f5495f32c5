import { createContext, useCallback, useContext, useMemo, useState } from 'react';
import { Gesture, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import ReorderableList, {
    useReorderableDrag,
    type ReorderableListProps,
} from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

const SCREENS_AT_REST = 5;
const ROWS_ON_A_SMALL_SCREEN = 5;

const FingerLifted = createContext<SharedValue<boolean> | null>(null);

/** Starts dragging this row. Started after a quick tap has ended, a drag would never end. */
export const useStartDrag = () => {
    const [drag, lifted] = [useReorderableDrag(), useContext(FingerLifted)];
    return () => {
        if (!lifted?.get()) drag();
    };
};

/**
 * A virtualised list whose rows can be dragged. A dragged row belongs to its old place until it is
 * dropped, so the rendered stretch grows with the drag, or the row would vanish under the finger.
 */
export const DragList = <Row,>({ onReorder, ...rest }: ReorderableListProps<Row>) => {
    const [screensDragged, setScreensDragged] = useState(0);
    const origin = useSharedValue(0);
    const lifted = useSharedValue(false);
    // It waits for a clear vertical move, so that taps and the swipe back still work.
    const pan = useMemo(
        () =>
            Gesture.Pan()
                .activeOffsetY([-10, 10])
                .onTouchesDown(() => lifted.set(false))
                .onTouchesUp(() => lifted.set(true)),
        [lifted],
    );

    const start = useCallback(
        ({ index }: { index: number }) => {
            'worklet';
            origin.set(index);
        },
        [origin],
    );
    const follow = useCallback(
        ({ index }: { index: number }) => {
            'worklet';
            const rows = Math.abs(index - origin.get());
            scheduleOnRN(setScreensDragged, Math.floor(rows / ROWS_ON_A_SMALL_SCREEN));
        },
        [origin],
    );

    return (
        <GestureHandlerRootView>
            <FingerLifted value={lifted}>
                <ReorderableList
                    {...rest}
                    id="drag-list"
                    panGesture={pan}
                    autoscrollThreshold={0.18}
                    windowSize={SCREENS_AT_REST + 2 * screensDragged}
                    keyboardShouldPersistTaps="handled"
                    onDragStart={start}
                    onIndexChange={follow}
                    onReorder={event => {
                        setScreensDragged(0);
                        onReorder(event);
                    }}
                />
            </FingerLifted>
        </GestureHandlerRootView>
    );
};
