import Play from 'lucide-react-native/icons/play';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import film from '../../assets/intro/intro.json';
import source from '../../assets/intro/intro.mp4';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { PlaybackControl } from '../../hooks/usePlayback';
import { VideoPlayer } from '../../services/device/video.service';
import { introStrings } from '../../strings/intro.strings';
import { radius, shadow } from '../../theme/spacing';
import { themed, usePalette } from '../../theme/themed';
import { Gradient } from '../shared/Gradient';
import { Tappable } from '../shared/Tappable';
import { Captions } from './Captions';
import { SoundBadge } from './SoundBadge';

// One tick can fall between two reports of a video that is playing well.
const SPINNER_AFTER_SECONDS = 2;

interface VideoCardProps {
    playback: PlaybackControl;
    width: number;
}

export const VideoCard = ({ playback, width }: VideoCardProps) => {
    const styles = useStyles();
    const { brand } = usePalette();
    const { status, sound, position, stuckFor } = playback.state;
    const isPlaying = status === 'playing';
    useAnnouncement(status === 'ended' ? introStrings.ended : undefined);
    return (
        <View style={styles.card}>
            <View style={styles.picture}>
                <Gradient style={StyleSheet.absoluteFill} />
                <VideoPlayer source={source} {...playback.playerProps} />
                {isPlaying && stuckFor >= SPINNER_AFTER_SECONDS && (
                    <View style={styles.disc}>
                        <ActivityIndicator aria-label={introStrings.loading} color={brand} />
                    </View>
                )}
                <Tappable
                    label={introStrings.onPicture(introStrings.toggle[status])}
                    onPress={playback.togglePlay}
                    style={StyleSheet.absoluteFill}
                >
                    {status === 'paused' && (
                        <View style={styles.disc}>
                            <Play size={32} color={brand} />
                        </View>
                    )}
                </Tappable>
                {isPlaying && sound === 'refused' && <SoundBadge onPress={playback.toggleSound} />}
            </View>
            <Captions position={status === 'ended' ? null : position} width={width} />
        </View>
    );
};

const useStyles = themed(colors => ({
    card: { borderRadius: radius.card, overflow: 'hidden', backgroundColor: colors.brandSoft },
    picture: { aspectRatio: film.width / film.height, justifyContent: 'center' },
    disc: {
        width: 72,
        height: 72,
        alignSelf: 'center',
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.full,
        backgroundColor: colors.white,
        boxShadow: shadow.cast(colors.ink),
    },
}));
