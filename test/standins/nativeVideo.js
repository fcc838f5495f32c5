// Stands in for react-native-video, as its Android source behaves. Importing this file installs it.
import { useEffect, useImperativeHandle, useRef } from 'react';
import film from '../../src/assets/intro/intro.json';

const STEP_MS = 250;

const HEALTHY = {
    /** A missing file gives no event at all, not even an error. */
    isMissing: false,
    /** The player then stays still until it is told to play with `disableFocus`. */
    refusesFocus: false,
    stallsAt: Infinity,
};

export const video = {
    ...HEALTHY,
    reset: () => Object.assign(video, HEALTHY),
    /** `{ props, position, isPlaying }` while one is mounted. */
    player: null,
    loseFocus: () => {
        video.player.props.onAudioFocusChanged({ hasAudioFocus: false });
        setPlaying(video.player, false);
    },
};

const setPlaying = (player, isPlaying) => {
    if (player.isPlaying === isPlaying) return;
    player.isPlaying = isPlaying;
    player.props.onPlaybackStateChanged({ isPlaying, isSeeking: false });
};

const play = player => {
    const mayPlay = player.props.disableFocus || !video.refusesFocus;
    if (player.isLoaded && mayPlay) setPlaying(player, true);
};

const step = player => {
    if (video.isMissing) return;
    if (!player.isLoaded) {
        player.isLoaded = true;
        player.props.onLoad({ duration: film.seconds });
        if (!player.props.paused) play(player);
    } else if (player.isPlaying) {
        player.position = Math.min(player.position + STEP_MS / 1000, video.stallsAt, film.seconds);
        player.props.onProgress({ currentTime: player.position });
        if (player.position < film.seconds) return;
        setPlaying(player, false);
        player.props.onEnd();
    }
};

const Video = ({ ref, ...props }) => {
    const player = useRef({ position: 0, isLoaded: false, isPlaying: false }).current;
    player.props = props;
    useImperativeHandle(ref, () => ({
        seek: position => (player.position = position),
        resume: () => play(player),
    }));
    useEffect(() => {
        video.player = player;
        const timer = setInterval(step, STEP_MS, player);
        return () => {
            clearInterval(timer);
            video.player = null;
        };
    }, [player]);
    useEffect(
        () => (props.paused ? setPlaying(player, false) : play(player)),
        [player, props.paused],
    );
    return null;
};

const mockLibrary = { __esModule: true, default: Video };
jest.doMock('react-native-video', () => mockLibrary);
