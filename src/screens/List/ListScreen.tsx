import { useIsFocused } from '@react-navigation/native';
import { Entries } from '../../components/list/Entries';
import { ListFooter } from '../../components/list/ListFooter';
import { ListHeader } from '../../components/list/ListHeader';
import { Frame } from '../../components/shared/Frame';
import { StayAwake } from '../../components/shared/StayAwake';
import { useSelectedCount } from '../../store/selections.store';
import { useActiveStore, useSetting } from '../../store/settings.store';

export const ListScreen = () => {
    const store = useActiveStore();
    const hasItems = useSelectedCount(store.id) > 0;
    const keepAwake = useSetting('keepAwake');
    const isFocused = useIsFocused();
    return (
        <Frame
            header={<ListHeader store={store} />}
            footer={hasItems && <ListFooter storeId={store.id} />}
        >
            {keepAwake && isFocused && <StayAwake />}
            <Entries store={store} />
        </Frame>
    );
};
