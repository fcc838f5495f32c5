import type { ReactNode } from 'react';
import { countAisles } from '../../domain/aisles';
import { replaceList } from '../../store/lists.store';
import { closing } from '../../store/overlay.store';
import { useRecords } from '../../store/records.store';
import { toast } from '../../store/toast.store';
import { setupStrings } from '../../strings/setup.strings';
import type { StoreId, StoreList, VersionReason } from '../../types/records';
import { Pill } from '../shared/Pill';
import { Sheet } from '../shared/Sheet';
import { ListPreview } from './ListPreview';

interface ReplaceSheetProps {
    storeId: StoreId;
    /** Where `list` comes from; null for a file with no name. */
    source: string | null;
    list: StoreList;
    reason: VersionReason;
    /** What to say once it is done. */
    done: string;
    children?: ReactNode;
}

/** Shows a list, and asks whether it should replace the store's own. */
export const ReplaceSheet = ({
    storeId,
    source,
    list,
    reason,
    done,
    children,
}: ReplaceSheetProps) => {
    const name = useRecords(state => state[`store:${storeId}`].name);
    return (
        <Sheet
            title={setupStrings.replaceTitle(name)}
            detail={setupStrings.contents(source, list.itemOrder.length, countAisles(list))}
            confirm={
                <Pill
                    label={reason === 'restore' ? setupStrings.restore : setupStrings.replace}
                    disabled={list.itemOrder.length === 0 && reason === 'import'}
                    onPress={closing(() => toast(done, replaceList(storeId, list, reason)))}
                />
            }
        >
            <ListPreview list={list} />
            {children}
        </Sheet>
    );
};
