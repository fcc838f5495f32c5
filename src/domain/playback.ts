import type { PlayerEvent } from '../types/intro';

export const REWIND_SECONDS = 10;
const GIVE_UP_SECONDS = 10;

export interface Playback {
    /** `playing` is what is asked of the player, whether or not the picture moves. */
    status: 'playing' | 'paused' | 'ended' | 'unavailable';
    sound: 'on' | 'off' | 'refused';
    position: number;
    loaded: boolean;
    /** Seconds for which the video should have moved and has not. */
    stuckFor: number;
    /** Play was pressed, and nothing has moved since. */
    asked: boolean;
    /** The shopper may leave, and seek forward. Nothing takes this back. */
    unlocked: boolean;
}

export type PlaybackEvent =
    | PlayerEvent
    | { type: 'play' | 'pause' | 'toggleSound' }
    | { type: 'seek'; position: number }
    /** A second has passed with the app in front. */
    | { type: 'tick' };

export const startPlayback = (unlocked: boolean): Playback => ({
    status: 'playing',
    sound: 'on',
    position: 0,
    loaded: false,
    stuckFor: 0,
    asked: false,
    unlocked,
});

export const isOver = ({ status }: Playback) => status === 'ended' || status === 'unavailable';

export const maySeek = (state: Playback, position: number) =>
    state.loaded && (state.unlocked || position <= state.position);

// Play is offered once. If that too is turned down, the clock runs on and opens the gate.
const offerPlay = (state: Playback): Playback =>
    state.status === 'playing' && !state.asked ? { ...state, status: 'paused' } : state;

export const nextPlayback = (state: Playback, event: PlaybackEvent): Playback => {
    const { status, sound } = state;
    switch (event.type) {
        // Players fail without a word in too many ways, so only a lack of progress is a failure.
        case 'tick':
            if (isOver(state) || (status === 'paused' && state.loaded)) return state;
            return state.stuckFor + 1 < GIVE_UP_SECONDS
                ? { ...state, stuckFor: state.stuckFor + 1 }
                : { ...startPlayback(true), status: 'unavailable', sound };
        case 'loaded':
            return { ...state, loaded: true };
        case 'progress':
            if (status !== 'playing' || event.position === state.position) return state;
            return { ...state, position: event.position, stuckFor: 0, asked: false };
        case 'ended':
            return { ...state, status: 'ended', stuckFor: 0, unlocked: true };
        case 'refused':
            return sound === 'on' ? { ...state, sound: 'refused' } : offerPlay(state);
        case 'interrupted':
            return offerPlay(state);
        case 'play':
            return {
                ...state,
                status: 'playing',
                // A press is what a browser waits for before it allows sound.
                sound: sound === 'refused' && state.position === 0 ? 'on' : sound,
                position: isOver(state) ? 0 : state.position,
                asked: true,
            };
        case 'pause':
            return status === 'playing' ? { ...state, status: 'paused' } : state;
        case 'toggleSound':
            return { ...state, sound: sound === 'on' ? 'off' : 'on' };
        case 'seek':
            if (!maySeek(state, event.position)) return state;
            return {
                ...state,
                status: status === 'ended' ? 'playing' : status,
                position: event.position,
            };
    }
};
