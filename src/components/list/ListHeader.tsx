import EyeOff from 'lucide-react-native/icons/eye-off';
import Share2 from 'lucide-react-native/icons/share-2';
import { StyleSheet, View } from 'react-native';
import { useHasPicked } from '../../store/selections.store';
import { changeSettings, useSetting } from '../../store/settings.store';
import { listStrings } from '../../strings/list.strings';
import { size } from '../../theme/spacing';
import type { Store } from '../../types/records';
import { IconButton } from '../shared/IconButton';
import { TopBar } from '../shared/TopBar';
import { OrderSwitch } from './OrderSwitch';
import { shareList } from './shareList';
import { TripProgress } from './TripProgress';

export const ListHeader = ({ store }: { store: Store }) => {
    const hasPicked = useHasPicked(store.id);
    const hidePicked = useSetting('hidePicked');
    const buttons = (
        <>
            {/* Its room is kept, or a long title would wrap at the first tick and move the rows. */}
            <View style={styles.slot}>
                {hasPicked && (
                    <IconButton
                        round
                        icon={EyeOff}
                        label={listStrings.hidePicked}
                        on={hidePicked}
                        onPress={() => changeSettings({ hidePicked: !hidePicked })}
                    />
                )}
            </View>
            <IconButton
                round
                icon={Share2}
                label={listStrings.share}
                onPress={() => void shareList(store)}
            />
        </>
    );
    return (
        <TopBar title={store.name} buttons={buttons}>
            <OrderSwitch />
            <TripProgress storeId={store.id} />
        </TopBar>
    );
};

const styles = StyleSheet.create({
    slot: { width: size.touch },
});
