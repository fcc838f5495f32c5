import { IntroPage } from '../../components/intro/IntroPage';
import { Pill } from '../../components/shared/Pill';
import { isOver } from '../../domain/playback';
import { useGoBack } from '../../hooks/useGoBack';
import { usePlayback } from '../../hooks/usePlayback';
import { introStrings } from '../../strings/intro.strings';

export const ReplayScreen = () => {
    const leave = useGoBack();
    const playback = usePlayback({ unlocked: true });
    const isDone = isOver(playback.state);
    return (
        <IntroPage
            playback={playback}
            hint={introStrings.hints[isDone ? 'unlocked' : 'replay']}
            exit={
                <Pill
                    look={isDone ? 'main' : 'soft'}
                    label={isDone ? introStrings.continue : introStrings.skip}
                    onPress={leave}
                />
            }
        />
    );
};
