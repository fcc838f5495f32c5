import fc from 'fast-check';
import { NativeModules, Platform } from 'react-native';
import * as device from '../standins/files';
import { types } from '@react-native-documents/picker';
import { MEGABYTE } from '../../src/domain/limits';
import { fileService } from '../../src/services/device/file.service';

const LIST = { extension: 'txt', maxBytes: MEGABYTE };
const EXPORT = { name: 'Corner shop', extension: 'txt', text: 'crème fraîche\n🥕\n' };

const open = (file, request = LIST) => {
    device.offerFile(file);
    return fileService.open(request);
};

const refusal = reason => ({ status: 'refused', reason });

describe.each(['android', 'ios'])('files on %s', os => {
    beforeEach(() => {
        jest.replaceProperty(Platform, 'OS', os);
        device.resetFiles();
    });
    afterEach(() => jest.restoreAllMocks());

    test.each(['My list.txt', 'LIST.TXT', '100% #1?.txt', 'a%20b.txt', 'список 食品.txt', null])(
        'opens a file named %s',
        async name => {
            const text = 'thé vert\r\n🥕';
            expect(await open({ name, text })).toEqual({ status: 'opened', name, text });
        },
    );

    test('drops a byte order mark, which JSON.parse would refuse', async () => {
        expect((await open({ text: '\uFEFF{}' })).text).toBe('{}');
    });

    test.each([0, null])('opens a zero-byte file whose size is given as %s', async size => {
        expect(await open({ size })).toMatchObject({ status: 'opened', text: '' });
    });

    test('leaves no copy behind after measuring a file of unknown size', async () => {
        expect((await open({ text: 'oats', size: null })).text).toBe('oats');
        expect(device.disk.size).toBe(1);
    });

    test('accepts a file of exactly the limit', async () => {
        expect((await open({ text: 'oats' }, { ...LIST, maxBytes: 4 })).status).toBe('opened');
    });

    test.each([
        ['tooLarge', {}],
        ['tooLarge', { size: null }],
        ['tooLarge', { size: 0 }],
        ['tooLarge', { size: -1 }],
        ['wrongType', { name: 'list.csv' }],
        ['wrongType', { name: 'list.txt.pdf' }],
        ['wrongType', { name: 'txt' }],
    ])('refuses as %s without reading %j', async (reason, file) => {
        const readFile = jest.spyOn(NativeModules.RNFSManager, 'readFile');
        const bytes = Buffer.alloc(MEGABYTE + 1, 'a');
        expect(await open({ bytes, ...file })).toEqual(refusal(reason));
        expect(readFile).not.toHaveBeenCalled();
    });

    test.each([
        ['Latin-1', Buffer.from('pâté\n', 'latin1')],
        ['UTF-16 with a byte order mark', Buffer.from('\uFEFFoats', 'utf16le')],
        ['UTF-16 without one', Buffer.from('oats', 'utf16le')],
        ['big-endian UTF-16', Buffer.from('oats', 'utf16le').swap16()],
        ['a file that ends inside a character', Buffer.from('🥕').subarray(0, 3)],
    ])('refuses %s', async (_, bytes) => {
        expect(await open({ bytes })).toEqual(refusal('notUtf8'));
    });

    test.each([4, null])('does not blame the encoding for a lost file of size %s', async size => {
        expect(await open({ size, missing: true })).toEqual(refusal('unreadable'));
    });

    test.each([
        ['OPERATION_CANCELED', { status: 'cancelled' }],
        ['ASYNC_OP_IN_PROGRESS', { status: 'cancelled' }],
        ['UNABLE_TO_OPEN_FILE_TYPE', refusal('unreadable')],
    ])('answers the picker’s %s', async (code, result) => {
        device.failPicker(code);
        expect(await fileService.open(LIST)).toEqual(result);
    });

    test('filters a backup by type only where types can be trusted', async () => {
        const result = await open({ name: 'backup.json' }, { ...LIST, extension: 'json' });
        expect(result.status).toBe('opened');
        expect(device.pickerFilters).toEqual([[os === 'android' ? types.allFiles : types.json]]);
    });

    test.each([
        ['Corner shop', 'Corner shop.txt'],
        ['Aldi/Lidl #2', 'Aldi Lidl 2.txt'],
        ['100% "Bio": why?', '100 Bio why.txt'],
        ['Joe’s & Co. 食品 🥕', 'Joe’s & Co. 食品 🥕.txt'],
        ['../up', 'up.txt'],
        ['...', 'Aislewalk.txt'],
    ])('exports %s as %s', async (name, fileName) => {
        expect(await fileService.save({ ...EXPORT, name })).toBe('done');
        expect(device.shared).toEqual([{ name: fileName, type: 'text/plain', text: EXPORT.text }]);
    });

    test('exports under any name', async () => {
        const names = fc.oneof(fc.string({ unit: 'binary-ascii' }), fc.string({ unit: 'binary' }));
        const arrives = fc.asyncProperty(names, async name => {
            expect(await fileService.save({ ...EXPORT, name })).toBe('done');
            expect(device.shared.at(-1).name).toMatch(/^[^.\s].*\.txt$/);
        });
        await fc.assert(arrives, { seed: 4, numRuns: 200 });
    });

    test('keeps the file when the share sheet says that it was dismissed', async () => {
        device.dismissNextShare();
        expect(await fileService.save(EXPORT)).toBe('done');
        expect(device.disk.size).toBe(1);
    });

    test.each(['failNextWrite', 'failNextShare'])('reports an export after %s', async fault => {
        device[fault]();
        expect(await fileService.save(EXPORT)).toBe('failed');
        expect(device.shared).toEqual([]);
    });

    test('shares text as it is, and never an empty one', async () => {
        expect(await fileService.shareText('50% cocoa & nuts')).toBe('done');
        expect(await fileService.shareText('')).toBe('failed');
        expect(device.shared).toEqual([{ text: '50% cocoa & nuts' }]);
    });
});
