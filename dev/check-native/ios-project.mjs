import { existsSync } from 'node:fs';
import sharp from 'sharp';
import {
    absentFrom,
    ensure,
    ensureNone,
    IOS_APP,
    readCode,
    readInfoPlist,
    readJson,
    readXml,
    xmlValues,
} from './project.mjs';
import { readXcodeProject, XCODE_PROJECT } from './xcode.mjs';

const attributesNamed = (wanted, file) =>
    xmlValues(readXml(file)).flatMap(([name, value]) => (name === wanted ? [value] : []));

const launchStoryboard = () => `${IOS_APP}/${readInfoPlist().UILaunchStoryboardName}.storyboard`;

export const checkIosProject = () => {
    const { files, resources, settings, targets } = readXcodeProject();
    const named = [...files, ...settings.map(({ INFOPLIST_FILE }) => `ios/${INFOPLIST_FILE}`)];
    ensureNone(
        named.filter(file => !existsSync(file)),
        'the Xcode project names missing files',
    );
    ensureNone(
        absentFrom(resources, [
            launchStoryboard(),
            `${IOS_APP}/Images.xcassets`,
            `${IOS_APP}/PrivacyInfo.xcprivacy`,
        ]),
        'the Xcode project does not pack',
    );
    const scheme = `${XCODE_PROJECT}/xcshareddata/xcschemes/Aislewalk.xcscheme`;
    ensureNone(
        absentFrom(targets, attributesNamed('BlueprintIdentifier', scheme)),
        'the scheme names missing targets',
    );
    ensure(
        /post_install do[^]*raise_deployment_targets\(/.test(readCode('ios/Podfile')),
        "the Podfile must raise the pods' deployment targets",
    );
    const info = readInfoPlist();
    ensure(!info.UIUserInterfaceStyle, 'UIUserInterfaceStyle stops the app following dark mode');
    ensure(
        info.UIViewControllerBasedStatusBarAppearance === false,
        'StatusBar needs UIViewControllerBasedStatusBarAppearance to be false',
    );
    return `the Xcode project parses and its ${files.length} files exist`;
};

export const checkIosScene = () => {
    const scenes = readInfoPlist().UIApplicationSceneManifest?.UISceneConfigurations;
    const className = scenes?.UIWindowSceneSessionRoleApplication?.[0]?.UISceneDelegateClassName;
    ensure(className, 'Info.plist has no scene manifest');
    const name = className.replace('$(PRODUCT_MODULE_NAME).', '');
    const swift = readXcodeProject().sources.map(readCode).join('\n');
    const body = swift.split(/^class /m).find(part => part.startsWith(`${name}:`));
    ensure(body?.includes('startReactNative('), `no class ${name} starts React Native`);
    return `${name} starts React Native`;
};

const picturesOf = set => {
    const folder = `${IOS_APP}/Images.xcassets/${set}`;
    return readJson(`${folder}/Contents.json`).images.map(
        ({ filename }) => `${folder}/${filename}`,
    );
};

export const checkIosImages = async () => {
    const icons = picturesOf('AppIcon.appiconset');
    const launch = attributesNamed('image', launchStoryboard()).flatMap(name =>
        picturesOf(`${name}.imageset`),
    );
    ensureNone(
        [...icons, ...launch].filter(file => !existsSync(file)),
        'missing pictures',
    );
    for (const icon of icons) {
        const { hasAlpha } = await sharp(icon).metadata();
        ensure(!hasAlpha, `${icon} has an alpha channel, which the App Store refuses`);
    }
    return "the icon is opaque and the launch screen's pictures exist";
};
