// Records the intro video from the browser build. docs/intro-video.md describes how.
import { copyFileSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { launchOptions } from '../chromium.mjs';
import { serveBuiltApp } from '../serve.mjs';
import { openApp } from './app.mjs';
import { addNarration, openEncoder } from './encode.mjs';
import { startFilm } from './film.mjs';
import { FLOOR, HEIGHT, WIDTH } from './frame.mjs';
import { openPainter } from './painter.mjs';
import { SAVED } from './props.mjs';
import { perform } from './script.mjs';
import { missing, probe, run } from './tools.mjs';
import { speak } from './voice.mjs';

const OUTPUT = 'src/assets/intro/intro';
const SECONDS = { min: 110, max: 125 };
const MAX_MEGABYTES = 6;

const folder = mkdtempSync(join(tmpdir(), 'aislewalk-intro-'));
const cleanUps = [() => rmSync(folder, { recursive: true })];

const checkTools = () => {
    if (!run('ffmpeg', ['-encoders']).includes('libx264')) throw missing('An ffmpeg with libx264');
    speak('Ready.', join(folder, 'check.wav'));
};

const shoot = async picture => {
    const server = await serveBuiltApp();
    cleanUps.push(server.stop);
    const browser = await chromium.launch(launchOptions());
    cleanUps.push(() => browser.close());
    const app = await openApp(browser, server.url, SAVED);
    const paint = await openPainter(browser, server.url);
    const encoder = openEncoder(picture);
    cleanUps.push(encoder.abandon);
    const film = startFilm({ app, paint, encoder, folder });
    await perform(film, app);
    return film.finish();
};

const publish = (file, { lines, seconds }) => {
    const megabytes = probe(file).size / 1e6;
    if (seconds < SECONDS.min || seconds > SECONDS.max) {
        throw new Error(
            `The video lasts ${seconds} s, and must last ${SECONDS.min}–${SECONDS.max}.`,
        );
    }
    if (megabytes > MAX_MEGABYTES) {
        throw new Error(`The video takes ${megabytes} MB, and may take ${MAX_MEGABYTES}.`);
    }
    const facts = {
        seconds,
        width: WIDTH,
        height: HEIGHT,
        captionStrip: HEIGHT - FLOOR,
        captions: lines.map(({ from, to, text }) => ({ from, to, text })),
    };
    copyFileSync(file, `${OUTPUT}.mp4`);
    writeFileSync(`${OUTPUT}.json`, `${JSON.stringify(facts, null, 4)}\n`);
    console.log(`${OUTPUT}.mp4: ${seconds} s, ${megabytes.toFixed(2)} MB`);
};

try {
    checkTools();
    run('npm', ['run', 'build:web']);
    const [picture, file] = [join(folder, 'picture.mp4'), join(folder, 'intro.mp4')];
    const take = await shoot(picture);
    addNarration({ ...take, picture, file });
    publish(file, take);
} catch (error) {
    console.error(`record-intro: ${error.message}\nThe bundled video is unchanged.`);
    process.exitCode = 1;
} finally {
    for (const cleanUp of cleanUps.reverse()) await cleanUp();
}
