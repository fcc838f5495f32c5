import { useNavigation } from '@react-navigation/native';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useCallback, useEffect, useRef, type ComponentType } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { inputService } from '../../services/device/input.service';
import { resetPicking, usePicking } from '../../store/picking.store';
import { useRecords } from '../../store/records.store';
import { mainStrings } from '../../strings/main.strings';
import type { Navigation } from '../../types/navigation';
import { EmptyState } from '../shared/EmptyState';
import { Frame } from '../shared/Frame';
import type { ItemListProps } from './ItemList';
import { MainFooter } from './MainFooter';
import { FOLD, MainHeader } from './MainHeader';

/** All of Main but its list. */
export const MainShell = ({ list: List }: { list: ComponentType<ItemListProps> }) => {
    const navigation = useNavigation<Navigation>();
    const folded = useSharedValue(0);
    const searchField = useRef<TextInput>(null);
    const hasItems = useRecords(
        state => state[`store:${state.app.activeStoreId}`].itemOrder.length > 0,
    );
    const isEmpty = usePicking(state => !hasItems && state.query.trim() === '');

    useEffect(() => navigation.addListener('blur', resetPicking), [navigation]);
    useEffect(() => resetPicking, []);
    useEffect(() => folded.set(0), [isEmpty, folded]);

    const readyNextSearch = useCallback(() => {
        const { length } = usePicking.getState().query;
        if (length > 0 && searchField.current) inputService.selectText(searchField.current, length);
    }, []);

    return (
        <Frame
            branded
            header={<MainHeader folded={folded} searchField={searchField} />}
            footer={<MainFooter />}
        >
            {isEmpty ? (
                <View style={styles.empty}>
                    <EmptyState
                        icon={ShoppingBasket}
                        title={mainStrings.empty}
                        action={{
                            label: mainStrings.emptyAction,
                            onPress: () => navigation.navigate('Setup'),
                        }}
                    />
                </View>
            ) : (
                <List folded={folded} onSelected={readyNextSearch} />
            )}
        </Frame>
    );
};

const styles = StyleSheet.create({
    empty: { flex: 1, paddingTop: FOLD },
});
