import { spawn } from 'node:child_process';

/** Starts the `aislewalk` command on a free port. It serves what `npm run build:web` last wrote. */
export const serveBuiltApp = () =>
    new Promise((resolve, reject) => {
        const server = spawn(process.execPath, ['bin/aislewalk.mjs', '--port', '0'], {
            stdio: ['ignore', 'pipe', 'inherit'],
        });
        server.on('exit', () => reject(new Error('The server did not start.')));
        server.stdout.once('data', line =>
            resolve({ url: String(line).match(/http\S+/)[0], stop: () => server.kill() }),
        );
    });
