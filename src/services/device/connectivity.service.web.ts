import type { ConnectivityService } from '../../types/speech';

// NetInfo does not listen for `offline` in browsers that have `navigator.connection`.
export const connectivityService: ConnectivityService = {
    isOnline: () => Promise.resolve(navigator.onLine),
    onOffline: listener => {
        if (!navigator.onLine) {
            listener();
        }
        window.addEventListener('offline', listener);
        return () => window.removeEventListener('offline', listener);
    },
};
