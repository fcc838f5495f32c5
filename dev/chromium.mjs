import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const INSTALLED = [
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
    'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

const find = () => {
    const folders = process.env.PATH.split(delimiter);
    const onPath = NAMES.flatMap(name => folders.map(folder => join(folder, name)));
    return [...onPath, ...INSTALLED, chromium.executablePath()].find(path => existsSync(path));
};

const install = () => {
    const toStderr = { stdio: ['ignore', 2, 2] };
    const env = { ...process.env, DEBIAN_FRONTEND: 'noninteractive' };
    const apt = (...args) => spawnSync('apt-get', args, { ...toStderr, env }).status === 0;
    if (process.getuid?.() === 0 && apt('update') && apt('install', '-y', 'chromium')) return;
    execFileSync('npx', ['playwright', 'install', 'chromium'], toStderr);
};

/** Playwright's options for the machine's Chromium, which is installed first if there is none. */
export const launchOptions = () => {
    if (!process.env.CHROMIUM && !find()) install();
    const executablePath = process.env.CHROMIUM ?? find();
    if (!executablePath) throw new Error('No Chromium was found. Set CHROMIUM to its path.');
    return { executablePath };
};
