// The native sides of haptics and keep-awake. Importing this file installs them.
import { NativeModules } from 'react-native';

export const haptics = [];
export const display = { keptAwake: false };

NativeModules.RNHapticFeedback = { trigger: effect => haptics.push(effect) };
NativeModules.ReactNativeKCKeepAwake = {
    activate: () => (display.keptAwake = true),
    deactivate: () => (display.keptAwake = false),
};
