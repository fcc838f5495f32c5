import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Settings from 'lucide-react-native/icons/settings';
import { memo, type RefObject } from 'react';
import { View, type TextInput } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { catalogOf } from '../../domain/catalog';
import { resetPicking, setQuery, usePicking } from '../../store/picking.store';
import { useRecords } from '../../store/records.store';
import { changeSettings } from '../../store/settings.store';
import { commonStrings } from '../../strings/common.strings';
import { mainStrings } from '../../strings/main.strings';
import { settingsStrings } from '../../strings/settings.strings';
import { tripStrings } from '../../strings/trips.strings';
import { size, space } from '../../theme/spacing';
import { themed } from '../../theme/themed';
import type { Navigation } from '../../types/navigation';
import type { StoreId } from '../../types/records';
import { AppText } from '../shared/AppText';
import { IconButton } from '../shared/IconButton';
import { SearchBox } from '../shared/SearchBox';
import { StoreChips } from '../shared/StoreChips';
import { FilterBar } from './FilterBar';

/** The height of the title row. The list reaches this far up behind the header. */
export const FOLD = size.bar;

interface MainHeaderProps {
    /** How much of the title row has scrolled away. */
    folded: SharedValue<number>;
    searchField: RefObject<TextInput | null>;
}

const switchStore = (activeStoreId: StoreId) => {
    resetPicking();
    changeSettings({ activeStoreId });
};

const Search = ({ searchField }: Pick<MainHeaderProps, 'searchField'>) => {
    const query = usePicking(state => state.query);
    const count = useRecords(
        state => catalogOf(state[`store:${state.app.activeStoreId}`].itemOrder).size,
    );
    return (
        <SearchBox
            ref={searchField}
            onHeader
            label={mainStrings.search}
            placeholder={mainStrings.searchHint(count)}
            value={query}
            onChangeText={setQuery}
        />
    );
};

export const MainHeader = memo(({ folded, searchField }: MainHeaderProps) => {
    const styles = useStyles();
    const navigation = useNavigation<Navigation>();
    const hasTrips = useRecords(
        state => state[`trips:${state.app.activeStoreId}`].trips.length > 0,
    );
    const slide = useAnimatedStyle(() => ({ transform: [{ translateY: -folded.get() }] }));
    const fade = useAnimatedStyle(() => ({ opacity: 1 - folded.get() / FOLD }));
    const unfold = () => folded.set(0);
    return (
        <Animated.View style={[styles.header, slide]}>
            <View style={styles.brand}>
                <Animated.View style={[styles.titleRow, fade]}>
                    <AppText
                        role="heading"
                        aria-level={1}
                        size="headline"
                        color="white"
                        bold
                        inBar
                        style={styles.title}
                    >
                        {commonStrings.appName}
                    </AppText>
                    {hasTrips && (
                        <IconButton
                            round
                            icon={ReceiptText}
                            label={tripStrings.title}
                            onFocus={unfold}
                            onPress={() => navigation.navigate('Trips')}
                        />
                    )}
                    <IconButton
                        round
                        icon={Settings}
                        label={settingsStrings.title}
                        onFocus={unfold}
                        onPress={() => navigation.navigate('Settings')}
                    />
                </Animated.View>
                <StoreChips onHeader onChoose={switchStore} />
                <View style={styles.search}>
                    <Search searchField={searchField} />
                </View>
            </View>
            <FilterBar />
        </Animated.View>
    );
});

const useStyles = themed(colors => ({
    header: { zIndex: 1, marginBottom: -FOLD },
    brand: { backgroundColor: colors.header },
    titleRow: {
        height: FOLD,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.xs,
        paddingTop: space.xs,
        paddingLeft: space.md,
        paddingRight: 14,
    },
    title: { flex: 1, letterSpacing: -1 },
    search: { paddingHorizontal: space.md, paddingTop: space.xxs, paddingBottom: space.sm },
}));
