import FileX from 'lucide-react-native/icons/file-x';
import { splitKey } from '../../domain/schema';
import { listOf } from '../../domain/versions';
import { updateStore } from '../../store/lists.store';
import { commit, records } from '../../store/records.store';
import { recoveryStrings } from '../../strings/recovery.strings';
import { dateAndTime } from '../../strings/time.strings';
import type { RecordKey } from '../../types/records';
import { Dialog } from '../shared/Dialog';

export const DamageDialog = ({ recordKey }: { recordKey: RecordKey }) => {
    const owner = recordKey === 'app' ? undefined : splitKey(recordKey);
    const version = owner?.kind === 'store' ? records()[`versions:${owner.id}`][0] : undefined;
    const storeName = owner && (version?.storeName ?? records()[`store:${owner.id}`].name);
    const news = recoveryStrings.damaged(
        owner && storeName
            ? recoveryStrings.ofStore(owner.kind, storeName)
            : recoveryStrings.settings,
    );
    const dialog = { danger: true, icon: FileX, title: recoveryStrings.damagedTitle };
    const goOnWithout = () => commit({ [recordKey]: records()[recordKey] });

    if (!owner || !version) {
        return <Dialog {...dialog} detail={news} dismiss={{ onPress: goOnWithout }} />;
    }
    const list = listOf(version);
    const offer = recoveryStrings.offer(list.itemOrder.length, dateAndTime(version.savedAt));
    return (
        <Dialog
            {...dialog}
            danger={false}
            detail={`${news} ${offer}`}
            dismiss={{ label: recoveryStrings.startEmpty, onPress: goOnWithout }}
            confirm={{
                label: recoveryStrings.restore,
                onPress: () => updateStore(owner.id, { ...list, name: version.storeName }),
            }}
        />
    );
};
