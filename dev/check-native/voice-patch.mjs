import { existsSync } from 'node:fs';
import { ensure, ensureNone, readJson, readText } from './project.mjs';

const VOICE = 'node_modules/@react-native-voice/voice';

/** The text that a hunk leaves behind: its context and its added lines. */
const resultOf = hunk =>
    hunk
        .split('\n')
        .filter(line => /^[ +]/.test(line))
        .map(line => line.slice(1))
        .join('\n');

const unpatchedFiles = patch =>
    patch
        .split(/^diff --git /m)
        .slice(1)
        .flatMap(section => {
            const [header, ...hunks] = section.split(/^@@.*\n/m);
            const file = header.match(/^\+\+\+ b\/(.*)$/m)[1];
            const text = readText(file);
            return hunks.every(hunk => text.includes(resultOf(hunk))) ? [] : [file];
        });

export const checkVoicePatch = () => {
    const { version } = readJson(`${VOICE}/package.json`);
    const patch = `patches/@react-native-voice+voice+${version}.patch`;
    ensure(existsSync(patch), `${patch} is missing`);
    ensureNone(unpatchedFiles(readText(patch)), 'not patched (run "npm run prepare")');

    // A patch that was made again can apply cleanly and still have lost a fix.
    const gradle = readText(`${VOICE}/android/build.gradle`);
    const java = readText(`${VOICE}/android/src/main/java/com/wenkesj/voice/VoiceModule.java`);
    ensure(
        !/jcenter\(|com\.android\.support/.test(gradle),
        'the library does not build on Gradle 9',
    );
    ensure(java.includes('return "Voice";'), 'the Android module is not named Voice');
    ensure(java.includes('matches != null'), 'a null result crashes the Android module');
    return `applied to @react-native-voice/voice ${version}`;
};
