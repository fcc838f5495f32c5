import type { LucideIcon } from 'lucide-react-native';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import FileX from 'lucide-react-native/icons/file-x';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { exportText } from '../../domain/import/exportText';
import { readList } from '../../domain/import/readList';
import { MAX_LIST_FILE_BYTES } from '../../domain/limits';
import { fromLines, toText } from '../../domain/lines';
import { fileService } from '../../services/device/file.service';
import { replaceList } from '../../store/lists.store';
import { openOverlay } from '../../store/overlay.store';
import { records } from '../../store/records.store';
import { defaultList } from '../../store/seed';
import { toast } from '../../store/toast.store';
import { fileStrings } from '../../strings/files.strings';
import { setupStrings } from '../../strings/setup.strings';
import type { FileRefusal, OpenRequest } from '../../types/files';
import type { Store, StoreId } from '../../types/records';
import { Dialog } from '../shared/Dialog';
import { ToolRow } from '../shared/ToolRow';
import { ImportSheet } from './ImportSheet';
import { leaveEditor } from './leaveEditor';

const LIST_FILE: OpenRequest = { extension: 'txt', maxBytes: MAX_LIST_FILE_BYTES };

const WIPES = {
    reset: { icon: RotateCcw, list: defaultList },
    clear: { icon: Trash, list: () => fromLines([]) },
};

const refuse = (reason: FileRefusal) => {
    const detail = fileStrings.refusal(reason, LIST_FILE);
    openOverlay(<Dialog danger icon={FileX} title={setupStrings.importFailed} detail={detail} />);
};

const importFile = async (id: StoreId) => {
    const file = await fileService.open(LIST_FILE);
    if (file.status === 'cancelled') return;
    if (file.status === 'refused') return refuse(file.reason);
    const preview = readList(file.text);
    if (preview.list.itemOrder.length === 0) return refuse('empty');
    openOverlay(<ImportSheet storeId={id} file={file} initial={preview} />);
};

const exportFile = async (id: StoreId) => {
    const store = records()[`store:${id}`];
    if (toText(store) === '') return toast(setupStrings.nothingToExport);
    const text = exportText(store);
    const result = await fileService.save({ name: store.name, extension: 'txt', text });
    if (result === 'failed') toast(setupStrings.exportFailed);
};

const askToWipe = (id: StoreId, reason: keyof typeof WIPES) => {
    const { icon, list } = WIPES[reason];
    const { title, detail, confirm, done } = setupStrings[reason];
    openOverlay(
        <Dialog
            danger
            icon={icon}
            title={title}
            detail={detail(records()[`store:${id}`].name)}
            confirm={{
                label: confirm,
                onPress: () => toast(done, replaceList(id, list(), reason)),
            }}
        />,
    );
};

export const ListTools = ({ store: { id, isDefaultSeed } }: { store: Store }) => {
    const tool = (icon: LucideIcon, label: string, act: () => unknown) => ({
        icon,
        label,
        onPress: () => leaveEditor(act),
    });
    const wipe = (reason: keyof typeof WIPES) =>
        tool(WIPES[reason].icon, setupStrings[reason].button, () => askToWipe(id, reason));
    return (
        <ToolRow
            tools={[
                tool(FileDown, setupStrings.import, () => importFile(id)),
                tool(FileUp, setupStrings.export, () => exportFile(id)),
                isDefaultSeed && wipe('reset'),
                { ...wipe('clear'), color: 'error' },
            ]}
        />
    );
};
