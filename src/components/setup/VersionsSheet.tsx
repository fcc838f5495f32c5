import { listOf } from '../../domain/versions';
import { openOverlay } from '../../store/overlay.store';
import { useEarlierVersions } from '../../store/versions.store';
import { setupStrings } from '../../strings/setup.strings';
import { dateAndTime } from '../../strings/time.strings';
import type { StoreId, Version } from '../../types/records';
import { Menu } from '../shared/Menu';
import { MenuRow } from '../shared/MenuRow';
import { Sheet } from '../shared/Sheet';
import { ReplaceSheet } from './ReplaceSheet';

export const VersionsSheet = ({ storeId }: { storeId: StoreId }) => {
    const preview = (version: Version) =>
        openOverlay(
            <ReplaceSheet
                storeId={storeId}
                source={setupStrings.versionName(dateAndTime(version.savedAt))}
                list={listOf(version)}
                reason="restore"
                done={setupStrings.restored}
            />,
        );
    return (
        <Sheet title={setupStrings.versions}>
            <Menu>
                {useEarlierVersions(storeId).map(version => (
                    <MenuRow
                        key={version.savedAt}
                        label={dateAndTime(version.savedAt)}
                        detail={setupStrings.versionDetail(
                            listOf(version).itemOrder.length,
                            version.reason,
                        )}
                        onPress={() => preview(version)}
                    />
                ))}
            </Menu>
        </Sheet>
    );
};
