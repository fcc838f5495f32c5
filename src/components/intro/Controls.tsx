import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { StyleSheet, View } from 'react-native';
import { REWIND_SECONDS } from '../../domain/playback';
import type { PlaybackControl } from '../../hooks/usePlayback';
import { introStrings } from '../../strings/intro.strings';
import { space } from '../../theme/spacing';
import { IconButton } from '../shared/IconButton';
import { Timeline } from './Timeline';

export const Controls = ({ playback }: { playback: PlaybackControl }) => {
    const { status, sound, position } = playback.state;
    return (
        <View style={styles.row}>
            <IconButton
                color="text"
                icon={status === 'playing' ? Pause : Play}
                label={introStrings.toggle[status]}
                onPress={playback.togglePlay}
            />
            <IconButton
                color="text"
                icon={RotateCcw}
                label={introStrings.rewind}
                onPress={() => playback.seek(Math.max(0, position - REWIND_SECONDS))}
            />
            <Timeline playback={playback} />
            <IconButton
                color={sound === 'on' ? 'text' : 'accent'}
                icon={sound === 'on' ? Volume2 : VolumeX}
                label={sound === 'on' ? introStrings.mute : introStrings.unmute}
                onPress={playback.toggleSound}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.sm },
});
