import MicOff from 'lucide-react-native/icons/mic-off';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { permissionService } from '../../services/device/permission.service';
import { useDictation } from '../../store/dictation.store';
import { openOverlay } from '../../store/overlay.store';
import { commonStrings } from '../../strings/common.strings';
import { speechStrings } from '../../strings/speech.strings';
import { Dialog } from '../shared/Dialog';
import { Note } from '../shared/Note';

const IN_BROWSER = Platform.OS === 'web';

const BANNERS = {
    offline: speechStrings.offline,
    unavailable: speechStrings.unavailable(IN_BROWSER),
    full: commonStrings.storeFull,
};

const openSettings = async () => {
    if (await permissionService.openSettings()) return;
    const steps = speechStrings.steps(IN_BROWSER);
    openOverlay(<Dialog icon={MicOff} title={speechStrings.stepsTitle} detail={steps} />);
};

/** Why listening stopped, or never began. */
export const SpeechProblem = () => {
    const problem = useDictation(walk => walk.view.problem);
    const denial = useDictation(({ view }) => (view.problem === 'denied' ? view : null));
    useEffect(() => {
        if (!denial) return;
        openOverlay(
            <Dialog
                icon={MicOff}
                title={speechStrings.deniedTitle}
                detail={speechStrings.denied}
                dismiss={{ label: speechStrings.notNow }}
                confirm={{ label: speechStrings.openSettings, onPress: () => void openSettings() }}
            />,
        );
    }, [denial]);
    return problem && problem !== 'denied' && <Note inBar tone="warning" text={BANNERS[problem]} />;
};
