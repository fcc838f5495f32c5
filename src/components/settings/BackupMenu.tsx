import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileX from 'lucide-react-native/icons/file-x';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { readBackup, type Backup } from '../../domain/backup';
import { MAX_BACKUP_FILE_BYTES } from '../../domain/limits';
import { timestamp } from '../../services/core/clock.service';
import { fileService } from '../../services/device/file.service';
import { backupText, restoreBackup, undoRestores, useRestores } from '../../store/backup.store';
import { openOverlay } from '../../store/overlay.store';
import { toast } from '../../store/toast.store';
import { fileStrings } from '../../strings/files.strings';
import { settingsStrings } from '../../strings/settings.strings';
import { sortableDate } from '../../strings/time.strings';
import type { OpenRequest } from '../../types/files';
import { Dialog } from '../shared/Dialog';
import { Menu } from '../shared/Menu';
import { MenuRow } from '../shared/MenuRow';
import { RestoreSheet } from './RestoreSheet';

const BACKUP_FILE: OpenRequest = { extension: 'json', maxBytes: MAX_BACKUP_FILE_BYTES };

const refuse = (why: string) =>
    openOverlay(<Dialog danger icon={FileX} title={settingsStrings.restoreFailed} detail={why} />);

const backUp = async () => {
    const name = settingsStrings.backupName(sortableDate(timestamp()));
    const result = await fileService.save({ name, extension: 'json', text: backupText() });
    if (result === 'failed') toast(settingsStrings.backupFailed);
};

const goBack = () => {
    undoRestores();
    toast(settingsStrings.restoreUndone);
};

const restore = (backup: Backup) =>
    restoreBackup(backup)
        ? toast(settingsStrings.restored, () => undoRestores(1))
        : refuse(settingsStrings.noRoom);

const chooseBackup = async () => {
    const file = await fileService.open(BACKUP_FILE);
    if (file.status === 'cancelled') return;
    if (file.status === 'refused') return refuse(fileStrings.refusal(file.reason, BACKUP_FILE));
    const backup = readBackup(file.text);
    if (typeof backup === 'string') return refuse(settingsStrings.backupProblems[backup]);
    openOverlay(<RestoreSheet backup={backup} onRestore={() => restore(backup)} />);
};

export const BackupMenu = () => (
    <Menu title={settingsStrings.yourLists}>
        <MenuRow icon={Archive} label={settingsStrings.backUp} onPress={() => void backUp()} />
        <MenuRow
            icon={ArchiveRestore}
            label={settingsStrings.restore}
            onPress={() => void chooseBackup()}
        />
        {useRestores(({ undos }) => undos.length > 0) && (
            <MenuRow {...settingsStrings.takeBack} icon={Undo2} onPress={goBack} trailing={false} />
        )}
    </Menu>
);
