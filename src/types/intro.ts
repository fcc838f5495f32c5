import type { Ref } from 'react';

/** What a player tells its owner. Positions are in seconds. */
export type PlayerEvent =
    | { type: 'loaded' }
    | { type: 'progress'; position: number }
    | { type: 'ended' }
    /** The system would not let it start. */
    | { type: 'refused' }
    /** Something outside the app paused it, such as a call or a headphone button. */
    | { type: 'interrupted' };

export interface VideoPlayerRef {
    seek: (position: number) => void;
}

export interface VideoPlayerProps {
    source: string;
    paused: boolean;
    muted: boolean;
    /** Whether a browser's own controls, which a page cannot remove, may seek forward. */
    canSkip: boolean;
    /** Must be the same function at every render. */
    report: (event: PlayerEvent) => void;
    ref?: Ref<VideoPlayerRef>;
}
