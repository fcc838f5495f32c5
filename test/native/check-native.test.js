import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { dependencies } from '../../package.json';

const ROOT = path.resolve(__dirname, '../..');
const VOICE = 'node_modules/@react-native-voice/voice';
const MAIN = 'android/app/src/main';
const MANIFEST = `${MAIN}/AndroidManifest.xml`;
const GRADLE = 'android/app/build.gradle';
const INFO = 'ios/Aislewalk/Info.plist';
const IMAGES = 'ios/Aislewalk/Images.xcassets';
const PBXPROJ = 'ios/Aislewalk.xcodeproj/project.pbxproj';

const COPIED = [
    ...['package.json', 'app.json', 'patches', 'src/assets/fonts'],
    ...['android/app/src', GRADLE, 'android/gradle.properties'],
    ...['ios/Aislewalk', 'ios/Aislewalk.xcodeproj', 'ios/Podfile'],
    ...['package.json', 'android/build.gradle', 'android/src', 'ios/Voice'].map(
        name => `${VOICE}/${name}`,
    ),
];

let copy;
const inCopy = file => path.join(copy, file);

beforeEach(() => {
    copy = fs.mkdtempSync(path.join(tmpdir(), 'aislewalk-broken-'));
    COPIED.forEach(name => fs.cpSync(path.join(ROOT, name), inCopy(name), { recursive: true }));
    for (const folder of Object.keys(dependencies).map(name => `node_modules/${name}`)) {
        if (folder === VOICE) continue;
        fs.mkdirSync(path.dirname(inCopy(folder)), { recursive: true });
        fs.symlinkSync(path.join(ROOT, folder), inCopy(folder), 'junction');
    }
});

afterEach(() => fs.rmSync(copy, { recursive: true }));

const edit =
    (file, from, to = '') =>
    () =>
        fs.writeFileSync(inCopy(file), fs.readFileSync(inCopy(file), 'utf8').replace(from, to));
const dropLine = (file, text) => edit(file, new RegExp(`.*${text}.*`));
const remove = file => () => fs.rmSync(inCopy(file));
const useClearIcon = () =>
    fs.cpSync(
        inCopy(`${IMAGES}/LaunchMark.imageset/mark@2x.png`),
        inCopy(`${IMAGES}/AppIcon.appiconset/icon-1024.png`),
    );

test.each([
    ['identity', 'versionName', edit('package.json', /"version": ".*"/, '"version": "99.0.0"')],
    ['identity', 'MARKETING_VERSION', dropLine(PBXPROJ, 'MARKETING_VERSION')],
    ['fonts', 'UIAppFonts lacks', dropLine(INFO, 'Bold.ttf')],
    ['fonts', 'Xcode project does not pack', dropLine(PBXPROJ, 'Bold.ttf in Resources ..,')],
    ['fonts', 'Gradle does not pack', dropLine(GRADLE, 'dependsOn')],
    ['voice-patch', 'not patched', edit(`${VOICE}/android/build.gradle`, 'google()', 'jcenter()')],
    ['voice-patch', 'is missing', remove('patches/@react-native-voice+voice+3.2.4.patch')],
    ['android-project', 'does not parse', edit(MANIFEST, '</activity>')],
    ['android-project', 'cloud backups', dropLine(MANIFEST, 'allowBackup')],
    [
        'android-project',
        'FragmentFactory',
        dropLine(`${MAIN}/java/app/aislewalk/MainActivity.kt`, 'fragmentFactory'),
    ],
    ['android-project', 'edgeToEdge', dropLine('android/gradle.properties', 'edgeToEdge')],
    ['android-resources', '@drawable/brand_mark', remove(`${MAIN}/res/drawable/brand_mark.xml`)],
    ['android-permissions', 'RECORD_AUDIO', dropLine(MANIFEST, 'RECORD_AUDIO')],
    ['android-permissions', '<queries>', edit(MANIFEST, /<queries>[^]*<\/queries>/)],
    ['android-permissions', 'WRITE_EXTERNAL', dropLine(MANIFEST, 'WRITE_EXTERNAL')],
    ['android-permissions', 'INTERNET', remove('android/app/src/release/AndroidManifest.xml')],
    ['android-signing', 'debug key', edit(GRADLE, ': null', ': signingConfigs.debug')],
    ['android-signing', 'AISLEWALK_KEY_ALIAS', dropLine(GRADLE, 'KEY_ALIAS')],
    ['ios-project', 'missing files', remove('ios/Aislewalk/LaunchScreen.storyboard')],
    ['ios-project', 'deployment targets', dropLine('ios/Podfile', '  raise_deployment')],
    ['ios-scene', 'no scene manifest', edit(INFO, 'SceneManifest')],
    [
        'ios-scene',
        'no class SceneDelegate',
        edit('ios/Aislewalk/AppDelegate.swift', 'class Scene', 'class '),
    ],
    ['ios-images', 'missing pictures', remove(`${IMAGES}/LaunchMark.imageset/mark@3x.png`)],
    ['ios-images', 'alpha channel', useClearIcon],
    ['ios-permissions', 'SpeechRecognition', edit('ios/Podfile', ", 'SpeechRecognition'")],
    ['ios-permissions', 'does not set up', edit('ios/Podfile', 'setup_permissions', '# $&')],
    ['ios-permissions', 'NSMicrophoneUsage', edit(INFO, /Aislewalk listens[^<]*/)],
    ['ios-privacy', 'DiskSpace', dropLine('ios/Aislewalk/PrivacyInfo.xcprivacy', 'E174')],
])('the %s check fails a broken project, saying "%s"', (check, words, breakProject) => {
    breakProject();

    const script = path.join(ROOT, 'dev/check-native/index.mjs');
    const { status, stdout } = spawnSync(process.execPath, [script, check], {
        cwd: copy,
        encoding: 'utf8',
    });

    expect(stdout).toMatch(/^FAIL/);
    expect(stdout).toContain(words);
    expect(status).toBe(1);
});
