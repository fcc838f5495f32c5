import { openOverlay } from '../../store/overlay.store';
import { commonStrings } from '../../strings/common.strings';
import { setupStrings } from '../../strings/setup.strings';
import type { Store, StoreId } from '../../types/records';
import { Menu } from '../shared/Menu';
import { MenuRow } from '../shared/MenuRow';
import { Sheet } from '../shared/Sheet';
import { ReplaceSheet } from './ReplaceSheet';

export const CopySheet = ({ storeId, sources }: { storeId: StoreId; sources: Store[] }) => {
    const preview = (source: Store) =>
        openOverlay(
            <ReplaceSheet
                storeId={storeId}
                source={source.name}
                list={source}
                reason="copy"
                done={setupStrings.copied(source.name)}
            />,
        );
    return (
        <Sheet title={setupStrings.copy} detail={setupStrings.copyDetail}>
            <Menu>
                {sources.map(source => (
                    <MenuRow
                        key={source.id}
                        label={source.name}
                        detail={commonStrings.items(source.itemOrder.length)}
                        onPress={() => preview(source)}
                    />
                ))}
            </Menu>
        </Sheet>
    );
};
