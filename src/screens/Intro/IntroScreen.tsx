import { useContext, useEffect } from 'react';
import { IntroPage } from '../../components/intro/IntroPage';
import { Pill } from '../../components/shared/Pill';
import { LeaveIntroContext } from '../../hooks/useIntroGate';
import { usePlayback } from '../../hooks/usePlayback';
import { changeSettings } from '../../store/settings.store';
import { introStrings } from '../../strings/intro.strings';

export const IntroScreen = () => {
    const leave = useContext(LeaveIntroContext);
    const playback = usePlayback({ unlocked: false });
    const { unlocked } = playback.state;
    useEffect(() => {
        if (unlocked) changeSettings({ introWatched: true });
    }, [unlocked]);
    return (
        <IntroPage
            playback={playback}
            hint={introStrings.hints[unlocked ? 'unlocked' : 'locked']}
            exit={<Pill label={introStrings.continue} disabled={!unlocked} onPress={leave} />}
        />
    );
};
