import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { IntroPage } from '../../components/intro/IntroPage';
import { Pill } from '../../components/shared/Pill';
import { isOver } from '../../domain/playback';
import { usePlayback } from '../../hooks/usePlayback';
import { systemService } from '../../services/device/system.service';
import { introStrings } from '../../strings/intro.strings';

export const ReplayScreen = () => {
    const navigation = useNavigation();
    const playback = usePlayback({ unlocked: true });
    const isDone = isOver(playback.state);
    useEffect(() => systemService.onBack(() => navigation.goBack()), [navigation]);
    return (
        <IntroPage
            playback={playback}
            hint={introStrings.hints[isDone ? 'unlocked' : 'replay']}
            exit={
                <Pill
                    look={isDone ? 'main' : 'soft'}
                    label={isDone ? introStrings.continue : introStrings.skip}
                    onPress={() => navigation.goBack()}
                />
            }
        />
    );
};
