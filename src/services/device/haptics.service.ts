import { trigger } from 'react-native-haptic-feedback';

const EFFECTS = {
    press: 'impactLight',
    tick: 'selection',
    ready: 'impactHeavy',
    saved: 'notificationSuccess',
    missed: 'notificationWarning',
    stopped: 'notificationError',
} as const;

export const hapticsService = {
    play: (feel: keyof typeof EFFECTS) => trigger(EFFECTS[feel]),
};
