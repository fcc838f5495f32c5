import { mkdir, writeFile } from 'node:fs/promises';
import { androidFiles } from './android.mjs';
import { iosFiles } from './ios.mjs';
import { webFiles } from './web.mjs';

const filesByFolder = {
    'android/app/src/main/res': androidFiles(),
    'ios/Aislewalk/Images.xcassets': iosFiles(),
    'web/public': webFiles(),
};

for (const [folder, files] of Object.entries(filesByFolder)) {
    for (const [name, content] of Object.entries(files)) {
        const file = new URL(`../../${folder}/${name}`, import.meta.url);
        await mkdir(new URL('.', file), { recursive: true });
        await writeFile(file, await content);
    }
    console.log(`${folder}: ${Object.keys(files).length} files`);
}
