import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const root = join(__dirname, '../..');
const folder = mkdtempSync(join(tmpdir(), 'read-list-'));

afterAll(() => rmSync(folder, { recursive: true }));

const run = (name, content) => {
    if (content !== null) writeFileSync(join(folder, name), content);
    const args = ['--prefix', root, 'run', '-s', 'read-list', '--', name];
    return spawnSync('npm', args, { cwd: folder, encoding: 'utf8' });
};

test('read-list prints the items of a file in the caller’s folder, and its notes apart', () => {
    expect(run('мой список.TXT', '\uFEFF# weekly\r\nDairy:\r\n- milk\r\n- brie')).toMatchObject({
        status: 0,
        stdout: 'milk\nbrie\n',
        stderr: expect.stringContaining('1 comment line was ignored'),
    });
});

test.each([
    ['blank.txt', '', 'File contains no items'],
    ['latin.txt', Buffer.from('pâté', 'latin1'), 'not UTF-8'],
    ['missing.txt', null, 'could not be read'],
])('read-list refuses %s', (name, content, cause) => {
    expect(run(name, content)).toMatchObject({
        status: 1,
        stdout: '',
        stderr: expect.stringContaining(cause),
    });
});
