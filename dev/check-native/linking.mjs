import path from 'node:path';
import {
    absentFrom,
    ensureNone,
    filesUnder,
    nativeDependencies,
    readJson,
    runReactNative,
} from './project.mjs';

const PLATFORMS = ['android', 'ios'];

export const checkAutolinking = () => {
    const { dependencies } = JSON.parse(runReactNative(['config']));
    const libraries = nativeDependencies();
    for (const platform of PLATFORMS) {
        ensureNone(
            libraries.filter(name => !dependencies[name]?.platforms[platform]),
            `not linked on ${platform}`,
        );
    }
    return `${libraries.length} libraries link on both phones`;
};

export const checkCodegen = scratch => {
    const specs = nativeDependencies().flatMap(
        name => readJson(`node_modules/${name}/package.json`).codegenConfig?.name ?? [],
    );
    for (const platform of PLATFORMS) {
        const output = path.join(scratch, `codegen-${platform}`);
        runReactNative(['codegen', '--platform', platform, '--outputPath', output]);
        // A module's spec becomes a header of its name, and a component's a folder.
        const generated = filesUnder(output).flatMap(file => [
            path.basename(file, '.h'),
            path.basename(path.dirname(file)),
        ]);
        ensureNone(absentFrom(generated, specs), `nothing generated on ${platform} for`);
    }
    return `${specs.length} specs generate for both phones`;
};
