import { Platform } from 'react-native';
import { network } from './nativeNetInfo';
import { permissions } from './nativePermissions';
import { voice } from './nativeVoice';
import { connectivityService } from '../../src/services/device/connectivity.service';
import { permissionService } from '../../src/services/device/permission.service';
import { speechService } from '../../src/services/device/speech.service';
import { openDictationScreen, pass } from './dictationScreen';

/** The real services and libraries over the native stand-ins, online and with permission. */
export const openOnPhone = (os, outcomeOf) => {
    Platform.OS = os;
    voice.reset();
    network.setOnline(true);
    permissions.grant();
    return openDictationScreen(
        { speech: speechService, connectivity: connectivityService, permission: permissionService },
        outcomeOf,
    );
};

export const expectNothingRunning = async screen => {
    await pass();
    expect(screen.view.phase).toBe('idle');
    expect(voice.isListening()).toBe(false);
    expect(jest.getTimerCount()).toBe(0);
    expect(screen.backgroundListeners.size).toBe(0);
};
