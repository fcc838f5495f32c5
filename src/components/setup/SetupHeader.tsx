import Copy from 'lucide-react-native/icons/copy';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import { useShallow } from 'zustand/react/shallow';
import { STORE_IDS } from '../../domain/limits';
import { openOverlay } from '../../store/overlay.store';
import { useRecords } from '../../store/records.store';
import { changeSettings } from '../../store/settings.store';
import { useEarlierVersions } from '../../store/versions.store';
import { setupStrings } from '../../strings/setup.strings';
import type { StoreId } from '../../types/records';
import { IconButton } from '../shared/IconButton';
import { StoreChips } from '../shared/StoreChips';
import { TopBar } from '../shared/TopBar';
import { CopySheet } from './CopySheet';
import { leaveEditor } from './leaveEditor';
import { VersionsSheet } from './VersionsSheet';

interface SetupHeaderProps {
    storeId: StoreId;
    onSwitched: () => void;
}

export const SetupHeader = ({ storeId, onSwitched }: SetupHeaderProps) => {
    const switchStore = (activeStoreId: StoreId) =>
        leaveEditor(() => {
            changeSettings({ activeStoreId });
            onSwitched();
        });
    const hasVersions = useEarlierVersions(storeId).length > 0;
    const sources = useRecords(
        useShallow(state =>
            STORE_IDS.map(id => state[`store:${id}`]).filter(
                other => other.id !== storeId && other.itemOrder.length > 0,
            ),
        ),
    );
    const tools = [
        sources.length > 0 && {
            icon: Copy,
            label: setupStrings.copy,
            sheet: <CopySheet storeId={storeId} sources={sources} />,
        },
        hasVersions && {
            icon: History,
            label: setupStrings.versions,
            sheet: <VersionsSheet storeId={storeId} />,
        },
    ];
    const buttons = tools.map(
        tool =>
            tool && (
                <IconButton
                    key={tool.label}
                    round
                    icon={tool.icon}
                    label={tool.label}
                    onPress={() => leaveEditor(() => openOverlay(tool.sheet))}
                />
            ),
    );
    return (
        <TopBar title={setupStrings.title} buttons={buttons}>
            <StoreChips onChoose={switchStore} />
        </TopBar>
    );
};
