import { spawnSync } from 'node:child_process';

const INSTALL = 'On Debian or Ubuntu: apt-get install ffmpeg festival festvox-us-slt-hts';

export const missing = what => new Error(`${what} is not installed. ${INSTALL}`);

/** Runs a program to its end and returns what it printed. */
export const run = (program, args, input) => {
    const { error, status, stdout, stderr } = spawnSync(program, args, { input, encoding: 'utf8' });
    if (error) throw error.code === 'ENOENT' ? missing(program) : error;
    if (status !== 0) throw new Error(`${program} failed:\n${stderr}`);
    return stdout;
};

export const probe = file =>
    JSON.parse(run('ffprobe', ['-v', 'error', '-of', 'json', '-show_format', file])).format;

/** Splits options that hold no spaces of their own. */
export const options = text => text.trim().split(/\s+/);
