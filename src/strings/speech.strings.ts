import type { DictationCue } from '../types/speech';

// A word or two each, so that a screen reader has finished before the microphone opens again.
const cues: Record<DictationCue, string> = {
    ready: '',
    saved: 'Added',
    missed: 'Say again',
    stopped: 'Microphone off',
};

export const speechStrings = {
    speak: 'Speak',
    stop: 'Stop',
    phases: {
        idle: 'Finished',
        starting: 'Starting…',
        listening: 'Listening…',
        resetting: 'Ready in 2 s',
        stopping: 'Finishing…',
    },
    lastOrPrompt: (last?: string) => (last === undefined ? 'Say one item' : `Last: ${last}`),
    sayAisle: 'Say the aisle’s name',
    missed: "Didn't catch that – try again",
    newAisle: 'New aisle',
    undo: (line: string) => `Undo “${line}”`,
    offline: 'Speech entry needs an Internet connection',
    unavailable: (inBrowser: boolean) =>
        inBrowser
            ? 'This browser has no speech recognition that works. Use Chrome, Edge or Safari, or type the list.'
            : 'Speech recognition is not available. Turn on dictation or voice typing for your language in the phone’s settings, or type the list.',
    deniedTitle: 'Microphone permission needed',
    denied: 'Allow Aislewalk to use the microphone and speech recognition, then try again.',
    openSettings: 'Open settings',
    notNow: 'Not now',
    stepsTitle: 'Allow the microphone',
    steps: (inBrowser: boolean) =>
        inBrowser
            ? 'A page can’t open the browser’s settings. Select the icon beside the address, set Microphone to Allow, then try again.'
            : 'Open the phone’s settings, find Aislewalk among the apps, and allow the microphone.',
    cues,
};
