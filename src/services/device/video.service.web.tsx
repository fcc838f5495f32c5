import { useEffect, useImperativeHandle, useRef, type CSSProperties } from 'react';
import type { VideoPlayerProps } from '../../types/intro';

const ROUNDING_SECONDS = 0.1;

// react-native-video's own web player leaves a refused play() unhandled, and does not report it.
export const VideoPlayer = ({ source, paused, muted, canSkip, report, ref }: VideoPlayerProps) => {
    const video = useRef<HTMLVideoElement>(null);
    const reached = useRef(0);

    useImperativeHandle(ref, () => ({
        seek: position => {
            if (video.current) video.current.currentTime = position;
        },
    }));

    useEffect(() => {
        if (paused) return video.current?.pause();
        // Any other rejection is a pause that came first, or a file that will show no progress.
        video.current?.play().catch((error: Error) => {
            if (error.name === 'NotAllowedError') report({ type: 'refused' });
        });
    }, [paused, muted, report]);

    return (
        <video
            ref={video}
            src={source}
            muted={muted}
            preload="auto"
            // Otherwise Chrome drops a download that the service worker takes over halfway.
            crossOrigin="anonymous"
            playsInline
            disablePictureInPicture
            aria-hidden
            tabIndex={-1}
            style={style}
            onLoadedMetadata={() => report({ type: 'loaded' })}
            onTimeUpdate={({ currentTarget: { seeking, currentTime } }) => {
                if (seeking) return;
                reached.current = currentTime;
                report({ type: 'progress', position: currentTime });
            }}
            onSeeking={({ currentTarget }) => {
                const isForward = currentTarget.currentTime > reached.current + ROUNDING_SECONDS;
                if (isForward && !canSkip) currentTarget.currentTime = reached.current;
            }}
            onPlay={({ currentTarget }) => {
                if (paused) currentTarget.pause();
            }}
            onPause={({ currentTarget: element }) => {
                const isFromOutside = !paused && element.paused && !element.ended && !element.error;
                if (isFromOutside) report({ type: 'interrupted' });
            }}
            onEnded={({ currentTarget }) => {
                if (currentTarget.ended) report({ type: 'ended' });
            }}
        />
    );
};

const style: CSSProperties = {
    position: 'absolute',
    width: '100%',
    height: '100%',
    objectFit: 'cover',
};
