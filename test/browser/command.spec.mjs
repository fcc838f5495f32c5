import { spawnSync } from 'node:child_process';
import { expect, test } from '../support/browserApp.mjs';

const run = (...args) =>
    spawnSync(process.execPath, ['bin/aislewalk.mjs', ...args], { encoding: 'utf8' });

test('the aislewalk command serves on loopback, and names what stops it', ({ server }) => {
    const { hostname, port } = new URL(server.url);
    expect(hostname).toBe('127.0.0.1');
    for (const [args, cause] of [
        [['--port', port], `port ${port} is in use`],
        [['--port', 'eighty'], '--port takes a number'],
        [['--host'], 'Usage: aislewalk'],
    ]) {
        expect(run(...args)).toMatchObject({ status: 1, stderr: expect.stringContaining(cause) });
    }
});
