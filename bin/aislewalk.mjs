#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import sirv from 'sirv';

const USAGE = `Usage: aislewalk [--port N]

Serves the Aislewalk browser app to this computer alone. The default port is 4700.
A browser keeps separate lists for each port, so use the same one each time.`;

const APP = fileURLToPath(new URL('../dist/web', import.meta.url));

const fail = message => {
    console.error(`aislewalk: ${message}`);
    process.exit(1);
};

const readOptions = () => {
    const options = {
        port: { type: 'string', short: 'p', default: '4700' },
        help: { type: 'boolean', short: 'h' },
    };
    try {
        return parseArgs({ options }).values;
    } catch (error) {
        fail(`${error.message}\n\n${USAGE}`);
    }
};

const { port, help } = readOptions();
if (help) {
    console.log(USAGE);
    process.exit(0);
}
if (!/^\d+$/.test(port) || Number(port) > 65535) fail('--port takes a number from 0 to 65535');
if (!existsSync(APP)) fail('the app is not built. Run "npm run build:web" first.');

const server = createServer(sirv(APP, { etag: true, maxAge: 0 }));
server.on('error', error =>
    fail(
        error.code === 'EADDRINUSE'
            ? `port ${port} is in use. Choose another with --port.`
            : error.message,
    ),
);
server.listen(Number(port), '127.0.0.1', () =>
    console.log(`Aislewalk is at http://${server.address().address}:${server.address().port}/`),
);
