import type { ConnectivityService } from '../../types/speech';
import { listenTo } from '../core/windowEvents.web';

// NetInfo does not listen for `offline` in browsers that have `navigator.connection`.
export const connectivityService: ConnectivityService = {
    isOnline: () => Promise.resolve(navigator.onLine),
    onOffline: listener => {
        if (!navigator.onLine) {
            listener();
        }
        return listenTo(['offline'], listener);
    },
};
