import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { parse as parsePlist } from 'plist';

// Paths are relative to the project's root, which is where npm runs its scripts.
export const ANDROID_MAIN = 'android/app/src/main';
export const APP_GRADLE = 'android/app/build.gradle';
export const IOS_APP = 'ios/Aislewalk';

export const ensure = (condition, problem) => {
    if (!condition) throw new Error(problem);
};

export const ensureNone = (offenders, problem) =>
    ensure(offenders.length === 0, `${problem}: ${offenders.join(', ')}`);

export const absentFrom = (found, wanted) => wanted.filter(item => !found.includes(item));

export const readText = file => readFileSync(file, 'utf8').replaceAll('\r\n', '\n');

export const readJson = file => JSON.parse(readText(file));

/** Source without its comment lines, so that a line which is commented out counts as missing. */
export const readCode = file => readText(file).replace(/^\s*(\/\/.*|#.*|\/\*[^]*?\*\/)/gm, '');

const readWellFormed = file => {
    const text = readText(file);
    const { err } = XMLValidator.validate(text);
    ensure(!err, `${file}:${err?.line} does not parse: ${err?.msg}`);
    return text;
};

const xmlParser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

/** An attribute is a string, and child elements are always an array. */
export const readXml = file => xmlParser.parse(readWellFormed(file));

/** Every `[name, text]` pair of a parsed document, at any depth. */
export const xmlValues = node =>
    Object.entries(node).flatMap(([name, value]) =>
        typeof value === 'object' ? xmlValues(value) : [[name, String(value)]],
    );

export const readPlist = file => parsePlist(readWellFormed(file));

export const readInfoPlist = () => readPlist(`${IOS_APP}/Info.plist`);

export const readManifest = folder => readXml(`${folder}/AndroidManifest.xml`).manifest[0];

export const filesUnder = folder =>
    readdirSync(folder, { recursive: true })
        .map(name => path.join(folder, name))
        .filter(file => statSync(file).isFile());

/** Found by looking in each package, so that autolinking is compared with something of its own. */
export const nativeDependencies = () =>
    Object.keys(readJson('package.json').dependencies).filter(
        name =>
            name !== 'react-native' &&
            ['android', 'ios'].some(folder => existsSync(`node_modules/${name}/${folder}`)),
    );

export const run = (command, args) => {
    const { status, stdout, stderr, error } = spawnSync(command, args, {
        encoding: 'utf8',
        maxBuffer: Infinity,
    });
    ensure(status === 0, `${path.basename(command)} failed\n${error?.message ?? stderr + stdout}`);
    return stdout;
};

export const runReactNative = args =>
    run(process.execPath, ['node_modules/react-native/cli.js', ...args]);
