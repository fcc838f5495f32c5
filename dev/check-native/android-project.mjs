import { existsSync } from 'node:fs';
import path from 'node:path';
import {
    absentFrom,
    ANDROID_MAIN,
    APP_GRADLE,
    ensure,
    ensureNone,
    filesUnder,
    readCode,
    readManifest,
    readXml,
    xmlValues,
} from './project.mjs';

export const checkAndroidProject = () => {
    const [application] = readManifest(ANDROID_MAIN).application;
    const sources = `${ANDROID_MAIN}/java/app/aislewalk`;
    const classFiles = [application, ...application.activity].map(
        element => `${sources}/${element['android:name'].slice(1)}.kt`,
    );
    ensureNone(
        classFiles.filter(file => !existsSync(file)),
        'the manifest names missing classes',
    );
    ensure(
        application['android:allowBackup'] === 'false' &&
            application['android:dataExtractionRules'],
        'the manifest must keep the lists out of cloud backups',
    );
    ensure(
        /RNScreensFragmentFactory\(\)[^]*super\.onCreate\(/.test(
            readCode(`${sources}/MainActivity.kt`),
        ),
        'MainActivity must set RNScreensFragmentFactory before super.onCreate',
    );
    ensureNone(
        absentFrom(readCode('android/gradle.properties').split('\n'), [
            'hermesEnabled=true',
            'newArchEnabled=true',
            'edgeToEdgeEnabled=true',
        ]),
        'gradle.properties lacks',
    );
    return 'the manifest parses and its classes exist';
};

const resourcesDefinedBy = file => {
    const [type] = path.basename(path.dirname(file)).split('-');
    if (type !== 'values') return [`@${type}/${path.parse(file).name}`];
    return Object.entries(readXml(file).resources[0])
        .filter(([, elements]) => Array.isArray(elements))
        .flatMap(([tag, elements]) => elements.map(({ name }) => `@${tag}/${name}`));
};

// Names that start with "abc_" are AppCompat's.
const OWN_RESOURCE = /^@\w+\/(?!abc_)/;

export const checkAndroidResources = () => {
    const defined = filesUnder(`${ANDROID_MAIN}/res`).flatMap(resourcesDefinedBy);
    const named = filesUnder('android/app/src')
        .filter(file => file.endsWith('.xml'))
        .flatMap(file => xmlValues(readXml(file)))
        .map(([, value]) => value)
        .filter(value => OWN_RESOURCE.test(value));
    ensureNone(absentFrom(defined, [...new Set(named)]), 'missing resources');
    return `${named.length} references resolve`;
};

const SIGNING_VARIABLES = [
    'AISLEWALK_KEYSTORE',
    'AISLEWALK_KEYSTORE_PASSWORD',
    'AISLEWALK_KEY_ALIAS',
    'AISLEWALK_KEY_PASSWORD',
];

export const checkAndroidSigning = () => {
    // A block ends at the first closing brace that is indented like its opening line.
    const release = (readCode(APP_GRADLE).match(/^( +)release \{$[^]*?^\1\}/gm) ?? []).join('\n');
    ensure(
        !/signingConfigs\.debug|debug\.keystore/.test(release),
        'the release uses the debug key',
    );
    ensure(release.includes('signingConfigs.release'), 'the release has no signing configuration');
    ensureNone(
        SIGNING_VARIABLES.filter(
            name => !readCode(APP_GRADLE).includes(`System.getenv("${name}")`),
        ),
        'release signing does not read',
    );
    return 'the release key comes from the environment';
};
