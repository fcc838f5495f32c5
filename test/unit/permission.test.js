import { Linking, Platform } from 'react-native';
import { permissions } from '../standins/nativePermissions';
import { permissionService } from '../../src/services/device/permission.service';

const MICROPHONE = 'ios.permission.MICROPHONE';
const SPEECH = 'ios.permission.SPEECH_RECOGNITION';
const AUDIO = 'android.permission.RECORD_AUDIO';

test.each([
    ['android', { [AUDIO]: 'granted' }, 'granted'],
    ['android', { [AUDIO]: 'denied' }, 'denied'],
    ['android', { [AUDIO]: 'blocked' }, 'denied'],
    ['ios', { [MICROPHONE]: 'granted', [SPEECH]: 'granted' }, 'granted'],
    ['ios', { [MICROPHONE]: 'blocked' }, 'denied'],
    ['ios', { [MICROPHONE]: 'granted', [SPEECH]: 'blocked' }, 'denied'],
    ['ios', { [MICROPHONE]: 'granted', [SPEECH]: 'unavailable' }, 'unavailable'],
])('%s asks for just %j, and answers %s', async (os, statuses, answer) => {
    Platform.OS = os;
    permissions.answerWith(permission => statuses[permission]);
    expect(await permissionService.request()).toBe(answer);
    expect(permissions.requested()).toEqual(Object.keys(statuses));
});

test('says whether the system settings opened', async () => {
    expect(await permissionService.openSettings()).toBe(true);
    Linking.openSettings.mockRejectedValueOnce(new Error('No settings app'));
    expect(await permissionService.openSettings()).toBe(false);
});
