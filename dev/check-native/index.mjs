import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
    checkAndroidProject,
    checkAndroidResources,
    checkAndroidSigning,
} from './android-project.mjs';
import { checkBundle } from './bundle.mjs';
import { checkFonts } from './fonts.mjs';
import { checkIdentity } from './identity.mjs';
import { checkIosImages, checkIosProject, checkIosScene } from './ios-project.mjs';
import { checkAutolinking, checkCodegen } from './linking.mjs';
import { checkAndroidPermissions, checkIosPermissions, checkIosPrivacy } from './permissions.mjs';
import { ensure } from './project.mjs';
import { checkVoicePatch } from './voice-patch.mjs';

// A check gets a scratch folder. It returns what it found, or throws what is wrong.
const checks = new Map([
    ['identity', checkIdentity],
    ['fonts', checkFonts],
    ['voice-patch', checkVoicePatch],
    ['android-project', checkAndroidProject],
    ['android-resources', checkAndroidResources],
    ['android-permissions', checkAndroidPermissions],
    ['android-signing', checkAndroidSigning],
    ['ios-project', checkIosProject],
    ['ios-scene', checkIosScene],
    ['ios-images', checkIosImages],
    ['ios-permissions', checkIosPermissions],
    ['ios-privacy', checkIosPrivacy],
    ['autolinking', checkAutolinking],
    ['codegen', checkCodegen],
    ['android-bundle', scratch => checkBundle('android', scratch)],
    ['ios-bundle', scratch => checkBundle('ios', scratch)],
]);

const known = [...checks.keys()];
const asked = process.argv.slice(2);
const scratch = mkdtempSync(path.join(tmpdir(), 'aislewalk-native-'));

for (const name of asked.length > 0 ? asked : known) {
    const label = name.padEnd(20);
    try {
        ensure(checks.has(name), `no such check; choose from ${known.join(', ')}`);
        console.log(`ok    ${label} ${await checks.get(name)(scratch)}`);
    } catch (error) {
        console.log(`FAIL  ${label} ${error.message}`);
        process.exitCode = 1;
    }
}

rmSync(scratch, { recursive: true, force: true });
