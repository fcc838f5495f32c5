import { useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import Video, { type VideoRef } from 'react-native-video';
import type { VideoPlayerProps } from '../../types/intro';

const START_MS = 2000;
const PROPS_ARRIVE_MS = 250;

export const VideoPlayer = ({ source, paused, muted, report, ref }: VideoPlayerProps) => {
    const video = useRef<VideoRef>(null);
    const [isLoaded, setLoaded] = useState(false);
    const [isPlaying, setPlaying] = useState(false);
    useImperativeHandle(ref, () => ({ seek: position => video.current?.seek(position) }));

    // Refused audio focus, Android loads the video and then neither plays nor reports anything.
    // Muted it needs no focus, but it has to be told to play again.
    const isHeldUp = isLoaded && !paused && !isPlaying;
    useEffect(() => {
        if (!isHeldUp) return;
        const timer = muted
            ? setTimeout(() => video.current?.resume(), PROPS_ARRIVE_MS)
            : setTimeout(() => report({ type: 'refused' }), START_MS);
        return () => clearTimeout(timer);
    }, [isHeldUp, muted, report]);

    return (
        <Video
            ref={video}
            source={useMemo(() => ({ uri: source }), [source])}
            paused={paused}
            muted={muted}
            disableFocus={muted}
            ignoreSilentSwitch="obey"
            resizeMode="cover"
            style={StyleSheet.absoluteFill}
            onLoad={() => {
                setLoaded(true);
                report({ type: 'loaded' });
            }}
            onPlaybackStateChanged={event => setPlaying(event.isPlaying)}
            onProgress={event => report({ type: 'progress', position: event.currentTime })}
            onEnd={() => report({ type: 'ended' })}
            onAudioBecomingNoisy={() => report({ type: 'interrupted' })}
            onAudioFocusChanged={({ hasAudioFocus }) => {
                if (!hasAudioFocus) report({ type: 'interrupted' });
            }}
        />
    );
};
