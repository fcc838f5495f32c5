// The native side of NetInfo. Importing this file installs it, so import it before the library.
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

// Should the library's probe ever be switched back on, it must not reach a real host from a test.
global.fetch = jest.fn(async () => ({ status: 204 }));

let link = { type: 'wifi', isValidated: true };

const currentState = () => ({
    type: link.type,
    isConnected: link.type === 'wifi',
    details: {},
    ...(Platform.OS === 'android' && { isInternetReachable: link.isValidated }),
});

const setLink = (type, isValidated) => {
    link = { type, isValidated };
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', currentState());
};

NativeModules.RNCNetInfo = {
    configure: () => {},
    addListener: () => {},
    removeListeners: () => {},
    getCurrentState: async () => currentState(),
};

export const network = {
    setOnline: isOnline => setLink(isOnline ? 'wifi' : 'none', isOnline),
    joinCaptiveWifi: () => setLink('wifi', false),
    joinUnknownLink: () => setLink('unknown', true),
};
