import { existsSync } from 'node:fs';
import {
    absentFrom,
    ANDROID_MAIN,
    ensure,
    ensureNone,
    IOS_APP,
    nativeDependencies,
    readCode,
    readInfoPlist,
    readManifest,
    readPlist,
    xmlValues,
} from './project.mjs';

const RELEASE_PERMISSIONS = ['RECORD_AUDIO', 'ACCESS_NETWORK_STATE', 'VIBRATE'];

/** Follows Android's manifest merger: a later manifest adds to, or removes from, the earlier. */
const mergePermissions = folders => {
    const merged = new Set();
    const entries = folders
        .filter(folder => existsSync(`${folder}/AndroidManifest.xml`))
        .flatMap(folder => readManifest(folder)['uses-permission'] ?? []);
    for (const entry of entries) {
        const name = entry['android:name'].replace('android.permission.', '');
        if (entry['tools:node'] === 'remove') {
            merged.delete(name);
        } else {
            merged.add(name);
            if (name === 'WRITE_EXTERNAL_STORAGE') merged.add('READ_EXTERNAL_STORAGE');
        }
    }
    return [...merged];
};

export const checkAndroidPermissions = () => {
    ensureNone(
        absentFrom(mergePermissions([ANDROID_MAIN]), RELEASE_PERMISSIONS),
        'the manifest lacks',
    );

    const libraries = nativeDependencies().map(name => `node_modules/${name}/android/src/main`);
    const release = mergePermissions([...libraries, ANDROID_MAIN, 'android/app/src/release']);
    ensureNone(absentFrom(release, RELEASE_PERMISSIONS), 'the release lacks');
    ensureNone(absentFrom(RELEASE_PERMISSIONS, release), 'the release asks for more than it uses');

    const queries = xmlValues(readManifest(ANDROID_MAIN).queries ?? []);
    ensure(
        queries.some(([, action]) => action === 'android.speech.RecognitionService'),
        'the manifest lacks <queries> for the speech recogniser',
    );
    return `the release asks for ${RELEASE_PERMISSIONS.join(', ')}`;
};

const IOS_PERMISSIONS = ['Microphone', 'SpeechRecognition'];

export const checkIosPermissions = () => {
    const handlers = readCode('ios/Podfile').match(/^setup_permissions\(\[([^\]]*)\]\)/m)?.[1];
    ensureNone(
        absentFrom(handlers?.match(/\w+/g) ?? [], IOS_PERMISSIONS),
        'the Podfile does not set up',
    );

    // Linked libraries name the Photos API, and the App Store then wants a sentence for it too.
    const keys = [...IOS_PERMISSIONS, 'PhotoLibrary'].map(name => `NS${name}UsageDescription`);
    const info = readInfoPlist();
    ensureNone(
        keys.filter(key => !info[key]?.trim()),
        'Info.plist has no sentence for',
    );
    const declared = Object.keys(info).filter(key => key.endsWith('UsageDescription'));
    ensureNone(absentFrom(keys, declared), 'Info.plist asks for more than the app uses');
    return `the Podfile and Info.plist have ${IOS_PERMISSIONS.join(' and ')}`;
};

const REASON_CATEGORIES = ['FileTimestamp', 'UserDefaults', 'SystemBootTime', 'DiskSpace'];

export const checkIosPrivacy = () => {
    const privacy = readPlist(`${IOS_APP}/PrivacyInfo.xcprivacy`);
    const explained = privacy.NSPrivacyAccessedAPITypes.filter(
        api => api.NSPrivacyAccessedAPITypeReasons?.length,
    ).map(api => api.NSPrivacyAccessedAPIType.replace('NSPrivacyAccessedAPICategory', ''));
    ensureNone(absentFrom(explained, REASON_CATEGORIES), 'the privacy manifest has no reason for');
    ensure(
        privacy.NSPrivacyTracking === false && privacy.NSPrivacyCollectedDataTypes?.length === 0,
        'the privacy manifest must declare no tracking and no collected data',
    );
    return `${explained.length} API reasons, no tracking, no collected data`;
};
