import { useEffect, useReducer, useRef } from 'react';
import { isOver, maySeek, nextPlayback, startPlayback } from '../domain/playback';
import { useIsInFront } from '../services/device/foreground.service';
import type { VideoPlayerRef } from '../types/intro';

export type PlaybackControl = ReturnType<typeof usePlayback>;

/** Joins the playback rules to a player and a clock. */
export const usePlayback = ({ unlocked }: { unlocked: boolean }) => {
    const [state, send] = useReducer(nextPlayback, unlocked, startPlayback);
    const player = useRef<VideoPlayerRef>(null);
    const isInFront = useIsInFront();

    const isTimed = isInFront && !isOver(state);
    useEffect(() => {
        if (!isTimed) return;
        const timer = setInterval(() => send({ type: 'tick' }), 1000);
        return () => clearInterval(timer);
    }, [isTimed]);

    return {
        state,
        playerProps: {
            ref: player,
            paused: state.status !== 'playing' || !isInFront,
            muted: state.sound !== 'on',
            canSkip: state.unlocked,
            report: send,
        },
        togglePlay: () => {
            if (state.status === 'ended') player.current?.seek(0);
            send({ type: state.status === 'playing' ? 'pause' : 'play' });
        },
        toggleSound: () => send({ type: 'toggleSound' }),
        seek: (position: number) => {
            if (maySeek(state, position)) player.current?.seek(position);
            send({ type: 'seek', position });
        },
    };
};
