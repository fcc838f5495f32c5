import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { endDictation } from '../../store/dictation.store';
import { discardTyped, saveTyped } from '../../store/editor.store';
import { openOverlay } from '../../store/overlay.store';
import { toast } from '../../store/toast.store';
import { setupStrings } from '../../strings/setup.strings';
import { Dialog } from '../shared/Dialog';

/** Ends speech and typing, then goes on. Text that cannot be saved is given up only on consent. */
export const leaveEditor = (next: () => void) => {
    const leave = () => {
        discardTyped();
        next();
    };
    endDictation();
    const { cut, over } = saveTyped();
    if (over === 0) {
        if (cut > 0) toast(setupStrings.cut(cut));
        return leave();
    }
    openOverlay(
        <Dialog
            danger
            icon={TriangleAlert}
            title={setupStrings.discardTitle}
            detail={setupStrings.discardDetail(over)}
            dismiss={{ label: setupStrings.keepEditing }}
            confirm={{ label: setupStrings.discard, onPress: leave }}
        />,
    );
};
