import { REWIND_SECONDS } from '../domain/playback';

export const introStrings = {
    title: 'One lap. No doubling back.',
    hints: {
        locked: 'Watch this once, then start picking.',
        unlocked: 'You can replay this from Settings.',
        replay: 'Drag the bar to any part.',
    },
    continue: 'Continue',
    skip: 'Skip',
    replay: 'Replay the intro video',
    toggle: { playing: 'Pause', paused: 'Play', ended: 'Replay', unavailable: 'Play' },
    onPicture: (toggle: string) => `${toggle} video`,
    rewind: `Rewind ${REWIND_SECONDS} seconds`,
    mute: 'Mute',
    unmute: 'Unmute',
    soundRefused: 'Tap for sound',
    position: 'Video position',
    timeLeft: (seconds: number) =>
        `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')} left`,
    loading: 'Loading the video',
    unavailable: 'Video unavailable',
    inShort:
        'List your store’s items in Setup, in the order you pass them. Select what you need, then tap List.',
    ended: 'The video has ended',
};
