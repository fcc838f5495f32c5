import { useNavigation } from '@react-navigation/native';
import Eraser from 'lucide-react-native/icons/eraser';
import Route from 'lucide-react-native/icons/route';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { openOverlay } from '../../store/overlay.store';
import { setFilter } from '../../store/picking.store';
import { records } from '../../store/records.store';
import { clearSelections } from '../../store/selections.store';
import { toast } from '../../store/toast.store';
import { mainStrings } from '../../strings/main.strings';
import { setupStrings } from '../../strings/setup.strings';
import { space } from '../../theme/spacing';
import type { Navigation } from '../../types/navigation';
import { Dialog } from '../shared/Dialog';
import { ToolButton } from '../shared/ToolButton';
import { ListPill } from './ListPill';

const askToClear = () => {
    const id = records().app.activeStoreId;
    const count = records()[`selections:${id}`].length;
    if (count === 0) return toast(mainStrings.nothingToClear);
    openOverlay(
        <Dialog
            danger
            icon={Eraser}
            title={mainStrings.clearTitle}
            detail={mainStrings.clearDetail(count, records()[`store:${id}`].name)}
            confirm={{
                label: mainStrings.clearConfirm,
                onPress: () => {
                    toast(mainStrings.cleared, clearSelections(id));
                    setFilter('all');
                },
            }}
        />,
    );
};

export const MainFooter = memo(() => {
    const navigation = useNavigation<Navigation>();
    return (
        <View style={styles.footer}>
            <ToolButton
                icon={Route}
                label={setupStrings.title}
                onPress={() => navigation.navigate('Setup')}
            />
            <ToolButton icon={Eraser} label={mainStrings.clearSelections} onPress={askToClear} />
            <ListPill onPress={() => navigation.navigate('List')} />
        </View>
    );
});

const styles = StyleSheet.create({
    footer: { flexDirection: 'row', gap: space.sm },
});
