import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import film from '../../assets/intro/intro.json';
import type { PlaybackControl } from '../../hooks/usePlayback';
import { introStrings } from '../../strings/intro.strings';
import { size, space } from '../../theme/spacing';
import { AppText } from '../shared/AppText';
import { Frame } from '../shared/Frame';
import { Controls } from './Controls';
import { Unavailable } from './Unavailable';
import { VideoCard } from './VideoCard';

const RATIO = film.width / film.height;
const READABLE_WIDTH = 272;
const WORDS_HEIGHT = { small: 44, large: 108 };

/** The video gets the room first. The words shrink for it, and then the page scrolls. */
const fitInto = (room: { width: number; height: number }) => {
    const spare = room.height - space.sm - size.touch;
    const width = Math.max(
        READABLE_WIDTH,
        Math.min(room.width - 2 * space.lg, Math.floor((spare - WORDS_HEIGHT.small) * RATIO)),
    );
    return { width, isTight: spare - width / RATIO < WORDS_HEIGHT.large };
};

interface IntroPageProps {
    playback: PlaybackControl;
    hint: string;
    /** The pill that leaves the page. */
    exit: ReactNode;
}

export const IntroPage = ({ playback, hint, exit }: IntroPageProps) => {
    const [room, setRoom] = useState({ width: 0, height: 0 });
    const { width, isTight } = fitInto(room);
    const isAvailable = playback.state.status !== 'unavailable';
    return (
        <Frame plain>
            <ScrollView
                onLayout={event => setRoom(event.nativeEvent.layout)}
                contentContainerStyle={[styles.page, room.width === 0 && styles.unmeasured]}
            >
                <View style={[styles.media, { width }]}>
                    {isAvailable ? (
                        <VideoCard playback={playback} width={width} />
                    ) : (
                        <Unavailable minHeight={width / RATIO} onRetry={playback.togglePlay} />
                    )}
                </View>
                <View style={styles.controls}>
                    {isAvailable && <Controls playback={playback} />}
                </View>
                <View style={[styles.words, !isTight && styles.roomy]}>
                    <AppText role="heading" size={isTight ? 'body' : 'headline'} bold centered>
                        {introStrings.title}
                    </AppText>
                    <AppText size={isTight ? 'caption' : 'label'} color="muted" centered>
                        {hint}
                    </AppText>
                </View>
            </ScrollView>
            <View style={styles.exit}>{exit}</View>
        </Frame>
    );
};

const styles = StyleSheet.create({
    page: { flexGrow: 1, justifyContent: 'center', paddingTop: space.sm },
    unmeasured: { opacity: 0 },
    media: { alignSelf: 'center' },
    controls: { minHeight: size.touch },
    words: { gap: space.xxs, paddingHorizontal: space.lg },
    roomy: { gap: space.sm, paddingTop: space.xs },
    exit: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.md },
});
