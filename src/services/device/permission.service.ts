import { Linking, Platform } from 'react-native';
import { PERMISSIONS, request } from 'react-native-permissions';
import type { PermissionService } from '../../types/speech';

export const permissionService: PermissionService = {
    request: async () => {
        const needed =
            Platform.OS === 'ios'
                ? [PERMISSIONS.IOS.MICROPHONE, PERMISSIONS.IOS.SPEECH_RECOGNITION]
                : [PERMISSIONS.ANDROID.RECORD_AUDIO];
        // One at a time, so that a refusal is not followed by a second prompt.
        for (const permission of needed) {
            const status = await request(permission);
            if (status !== 'granted') {
                return status === 'unavailable' ? status : 'denied';
            }
        }
        return 'granted';
    },
    openSettings: async () => {
        try {
            await Linking.openSettings();
            return true;
        } catch {
            return false;
        }
    },
};
