import { memo, useEffect, useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { labelsWithin } from '../../domain/labels';
import { STORE_IDS } from '../../domain/limits';
import { hapticsService } from '../../services/device/haptics.service';
import { useRecords } from '../../store/records.store';
import { useSelectedCount } from '../../store/selections.store';
import { useSetting } from '../../store/settings.store';
import { commonStrings } from '../../strings/common.strings';
import { radius, space } from '../../theme/spacing';
import { themed } from '../../theme/themed';
import { BAR_TEXT_SCALE, letterWidth } from '../../theme/typography';
import type { StoreId } from '../../types/records';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

interface StoreChipsProps {
    onChoose: (id: StoreId) => void;
    /** On Main's orange header, where each chip also counts its store's selections. */
    onHeader?: boolean;
}

interface StoreChipProps extends StoreChipsProps {
    id: StoreId;
    active: boolean;
    name?: string;
    /** The name as it is drawn. */
    text?: string;
    /** One of the row's names takes two lines. */
    tall: boolean;
}

// The row's margins, the gaps and each chip's padding.
const AROUND_THE_NAMES = 2 * space.md - space.xxs + STORE_IDS.length * (2 * space.xs + space.xxs);

const Count = memo(({ id, tall }: Pick<StoreChipProps, 'id' | 'tall'>) => {
    const styles = useStyles();
    const count = useSelectedCount(id);
    return (
        count > 0 && (
            <View style={[styles.count, tall && styles.highCount]}>
                <AppText
                    aria-label={commonStrings.selected(count)}
                    role="img"
                    size="caption"
                    color="white"
                    bold
                    inBar
                >
                    {count}
                </AppText>
            </View>
        )
    );
});

const StoreChip = memo((props: StoreChipProps) => {
    const styles = useStyles();
    const { id, active, onChoose, onHeader, name = '', text, tall } = props;
    const looks = onHeader
        ? ([styles.onHeader, 'white', styles.activeOnHeader, 'accentOnWhite'] as const)
        : ([styles.onBar, 'text', styles.activeOnBar, 'white'] as const);
    const [fill, ink, activeFill, activeInk] = looks;
    const choose = () => {
        hapticsService.play('tick');
        if (!active) onChoose(id);
    };
    return (
        <Tappable label={name} on={active} onPress={choose}>
            <View style={[styles.chip, tall && styles.tallChip, active ? activeFill : fill]}>
                <AppText size="caption" color={active ? activeInk : ink} bold centered inBar>
                    {text}
                </AppText>
            </View>
        </Tappable>
    );
});

/** The four stores by name. Long names take two lines, then scroll, with the active one in view. */
export const StoreChips = (props: StoreChipsProps) => {
    const styles = useStyles();
    const activeId = useSetting('activeStoreId');
    const { width, fontScale } = useWindowDimensions();
    const maxWidth = width - 2 * space.xl;
    const letter = letterWidth('caption') * Math.min(fontScale, BAR_TEXT_SCALE);
    const names = useRecords(useShallow(state => STORE_IDS.map(id => state[`store:${id}`].name)));
    const labels = labelsWithin((width - AROUND_THE_NAMES) / letter, names);
    const tall = labels.some(label => label.includes('\n'));
    const scroller = useRef<ScrollView>(null);
    const starts = useRef(new Map<StoreId, number>()).current;
    const reveal = () =>
        scroller.current?.scrollTo({ x: (starts.get(activeId) ?? 0) - space.xl, animated: false });
    useEffect(reveal, [activeId, starts]);
    return (
        <ScrollView
            ref={scroller}
            horizontal
            role="group"
            aria-label={commonStrings.stores}
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
            contentContainerStyle={[styles.row, tall && props.onHeader && styles.underHighCounts]}
        >
            {STORE_IDS.map((id, index) => (
                <View
                    key={id}
                    style={[styles.slot, { maxWidth }]}
                    onLayout={event => {
                        starts.set(id, event.nativeEvent.layout.x);
                        if (id === activeId) reveal();
                    }}
                >
                    <StoreChip
                        {...props}
                        id={id}
                        active={id === activeId}
                        name={names[index]}
                        text={labels[index]}
                        tall={tall}
                    />
                    {props.onHeader && <Count id={id} tall={tall} />}
                </View>
            ))}
        </ScrollView>
    );
};

const useStyles = themed(colors => ({
    scroller: { flexGrow: 0 },
    row: { flexGrow: 1, gap: space.xxs, paddingHorizontal: space.md, paddingTop: space.xxs },
    slot: { flexGrow: 1, justifyContent: 'center' },
    chip: { paddingHorizontal: space.xs, paddingVertical: 10, borderRadius: radius.chip },
    tallChip: { minHeight: 44, justifyContent: 'center', paddingVertical: 6 },
    onBar: { backgroundColor: colors.quiet },
    activeOnBar: { backgroundColor: colors.fill },
    onHeader: { backgroundColor: colors.headerChip },
    activeOnHeader: { backgroundColor: colors.white },
    count: {
        position: 'absolute',
        top: -3,
        right: -2,
        minWidth: 22,
        alignItems: 'center',
        paddingHorizontal: 5,
        paddingVertical: 3,
        borderRadius: radius.full,
        backgroundColor: colors.ink,
        pointerEvents: 'none',
    },
    highCount: { top: -11 },
    underHighCounts: { paddingTop: 11, paddingBottom: 2 },
}));
