import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';
import type { NetInfoState } from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import type { ConnectivityService } from '../../types/speech';

// Left alone, the library polls a Google address on iOS for as long as the app runs.
NetInfo.configure({ reachabilityShouldRun: () => false });

// Only Android knows reachability without that probe. A link of unknown type is reported as
// disconnected although it may work, so the recogniser gets to try it.
const isOffline = ({ type, isConnected, isInternetReachable }: NetInfoState) =>
    (isConnected === false && type !== NetInfoStateType.unknown) ||
    (Platform.OS === 'android' && isInternetReachable === false);

export const connectivityService: ConnectivityService = {
    // The library's cached state can date from before the app was last in the background.
    isOnline: async () => !isOffline(await NetInfo.refresh()),
    onOffline: listener =>
        NetInfo.addEventListener(state => {
            if (isOffline(state)) {
                listener();
            }
        }),
};
