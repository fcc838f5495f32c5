import { readdirSync, readFileSync } from 'node:fs';
import { absentFrom, APP_GRADLE, ensureNone, readCode, readInfoPlist } from './project.mjs';
import { readXcodeProject } from './xcode.mjs';

const FONTS = 'src/assets/fonts';
const POSTSCRIPT_NAME_ID = 6;

const offsets = (count, first, size) =>
    Array.from({ length: count }, (_, index) => first + index * size);

/** Reads the OpenType `name` table. The name is ASCII, so UTF-16 only adds zero bytes to it. */
const postScriptName = font => {
    const entry = offsets(font.readUInt16BE(4), 12, 16).find(
        at => font.toString('latin1', at, at + 4) === 'name',
    );
    const table = font.subarray(font.readUInt32BE(entry + 8));
    const record = offsets(table.readUInt16BE(2), 6, 12).find(
        at => table.readUInt16BE(at + 6) === POSTSCRIPT_NAME_ID,
    );
    const start = table.readUInt16BE(4) + table.readUInt16BE(record + 10);
    return table
        .toString('latin1', start, start + table.readUInt16BE(record + 8))
        .replaceAll('\0', '');
};

export const checkFonts = () => {
    const fonts = readdirSync(FONTS).filter(name => name.endsWith('.ttf'));
    // Android finds a fontFamily by its file's name, and iOS by its PostScript name.
    ensureNone(
        fonts.filter(name => name !== `${postScriptName(readFileSync(`${FONTS}/${name}`))}.ttf`),
        'not named after their PostScript names',
    );

    const listed = readInfoPlist().UIAppFonts ?? [];
    ensureNone(absentFrom(listed, fonts), 'UIAppFonts lacks');
    ensureNone(absentFrom(fonts, listed), 'UIAppFonts names missing fonts');
    ensureNone(
        absentFrom(
            readXcodeProject().resources,
            fonts.map(name => `${FONTS}/${name}`),
        ),
        'the Xcode project does not pack',
    );
    ensureNone(
        absentFrom(readCode(APP_GRADLE), [
            `"../../${FONTS}"`,
            'dependsOn(copyFonts)',
            'assets.srcDir(fontAssets)',
        ]),
        'Gradle does not pack the fonts without',
    );
    return `${fonts.join(' and ')} are linked on both phones`;
};
