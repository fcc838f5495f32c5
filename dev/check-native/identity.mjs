import {
    ANDROID_MAIN,
    APP_GRADLE,
    ensure,
    IOS_APP,
    readCode,
    readInfoPlist,
    readJson,
    readXml,
} from './project.mjs';
import { readXcodeProject } from './xcode.mjs';

const APP_ID = 'app.aislewalk';

const ensureSame = (what, found, expected) =>
    ensure(String(found) === expected, `${what} is ${found}, not ${expected}`);

const valueIn = (file, pattern) => readCode(file).match(pattern)?.[1];

export const checkIdentity = () => {
    const { version } = readJson('package.json');
    const { name, displayName } = readJson('app.json');
    const build = valueIn(APP_GRADLE, /versionCode (\d+)/);

    const activity = `${ANDROID_MAIN}/java/app/aislewalk/MainActivity.kt`;
    const strings = readXml(`${ANDROID_MAIN}/res/values/strings.xml`).resources[0].string;
    ensureSame('applicationId', valueIn(APP_GRADLE, /applicationId "(.*)"/), APP_ID);
    ensureSame('versionName', valueIn(APP_GRADLE, /versionName "(.*)"/), version);
    ensureSame(
        'app_name',
        strings.find(string => string.name === 'app_name')?.['#text'],
        displayName,
    );
    ensureSame("Android's root component", valueIn(activity, /getMainComponentName.*"(.*)"/), name);

    for (const settings of readXcodeProject().settings) {
        ensureSame('PRODUCT_BUNDLE_IDENTIFIER', settings.PRODUCT_BUNDLE_IDENTIFIER, APP_ID);
        ensureSame('MARKETING_VERSION', settings.MARKETING_VERSION, version);
        ensureSame('CURRENT_PROJECT_VERSION', settings.CURRENT_PROJECT_VERSION, build);
    }
    ensureSame('CFBundleDisplayName', readInfoPlist().CFBundleDisplayName, displayName);
    ensureSame(
        "iOS's root component",
        valueIn(`${IOS_APP}/AppDelegate.swift`, /withModuleName: "(.*)"/),
        name,
    );
    return `${displayName} ${version} (${build}), ${APP_ID}`;
};
