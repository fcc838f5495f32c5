import { mkdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { ensure, ensureNone, readJson, run, runReactNative } from './project.mjs';

const MAX_BYTECODE_BYTES = 3_500_000;

const NOT_FOR_PHONES = /^(dev|test|bench|web)[\\/]/;

const HERMESC = {
    'darwin-arm64': 'osx-bin/hermesc',
    'darwin-x64': 'osx-bin/hermesc',
    'linux-x64': 'linux64-bin/hermesc',
    'win32-x64': 'win64-bin/hermesc.exe',
};

// The flags of BundleHermesCTask.kt on Android and react-native-xcode.sh on iOS.
const METRO_FLAGS = ['--entry-file', 'index.js', '--dev', 'false', '--minify', 'false'];
const HERMES_FLAGS = ['-w', '-emit-binary', '-max-diagnostic-width=80', '-O', '-output-source-map'];

const inBytes = count => `${count.toLocaleString('en')} bytes`;

export const checkBundle = (platform, scratch) => {
    const folder = path.join(scratch, platform);
    const [script, sourceMap, bytecode] = ['main.js', 'main.map', 'main.hbc'].map(name =>
        path.join(folder, name),
    );
    mkdirSync(folder);
    runReactNative([
        'bundle',
        ...METRO_FLAGS,
        ...['--platform', platform, '--assets-dest', folder],
        ...['--bundle-output', script, '--sourcemap-output', sourceMap],
    ]);

    const modules = readJson(sourceMap).sources.map(source => path.relative('.', source));
    ensureNone(
        modules.filter(name => NOT_FOR_PHONES.test(name)),
        'the bundle must not hold',
    );

    const machine = `${process.platform}-${process.arch}`;
    if (!HERMESC[machine]) {
        return `${modules.length} modules; BYTECODE NOT CHECKED, as hermesc has no ${machine} build`;
    }
    run(`node_modules/hermes-compiler/hermesc/${HERMESC[machine]}`, [
        ...HERMES_FLAGS,
        '-out',
        bytecode,
        script,
    ]);
    const { size } = statSync(bytecode);
    const measure = `${inBytes(size)} of bytecode`;
    ensure(
        size <= MAX_BYTECODE_BYTES,
        `${measure} is over the limit of ${inBytes(MAX_BYTECODE_BYTES)}`,
    );
    return `${measure} from ${modules.length} modules`;
};
