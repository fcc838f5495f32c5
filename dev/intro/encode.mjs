import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { FPS } from './frame.mjs';
import { options, run } from './tools.mjs';

// Main profile at level 3.1 is within what Android 7 and iOS 15, the oldest systems, must decode.
// The frames are full-range JPEGs, and a player shifts the orange unless told the exact colours.
const PICTURE = options(`
    -vf scale=in_color_matrix=bt601:out_color_matrix=bt709:out_range=tv:flags=accurate_rnd+full_chroma_int,format=yuv420p
    -colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1 -color_range tv
    -c:v libx264 -profile:v main -level 3.1 -preset medium -tune animation -refs 4 -crf 23
    -g ${FPS * 10}`);

const SOUND = options('-c:a aac -b:a 48k -ac 1 -ar 44100');

/** Encodes JPEG frames, as they come, into a silent video. */
export const openEncoder = file => {
    const input = options(`-v error -f image2pipe -c:v mjpeg -framerate ${FPS} -i -`);
    const ffmpeg = spawn('ffmpeg', [...input, ...PICTURE, file], {
        stdio: ['pipe', 'ignore', 'inherit'],
    });
    const exit = once(ffmpeg, 'close');
    // A broken pipe is reported by the write that meets it.
    ffmpeg.stdin.on('error', () => {});
    return {
        add: frame =>
            new Promise((resolve, reject) =>
                ffmpeg.stdin.write(frame, error => (error ? reject(error) : resolve())),
            ),
        finish: async () => {
            ffmpeg.stdin.end();
            const [status] = await exit;
            if (status !== 0) throw new Error('ffmpeg could not encode the picture.');
        },
        abandon: () => ffmpeg.kill('SIGKILL'),
    };
};

/** Lays each spoken line under the picture, at the second at which its caption appears. */
export const addNarration = ({ picture, lines, seconds, file }) => {
    const delays = lines.map(
        ({ from }, index) => `[${index + 1}]adelay=${Math.round(from * 1000)}[line${index}];`,
    );
    const names = lines.map((_, index) => `[line${index}]`);
    const mix = `amix=inputs=${lines.length}:normalize=0,highpass=80,loudnorm=I=-17:TP=-2,apad`;
    run('ffmpeg', [
        ...[picture, ...lines.map(line => line.file)].flatMap(input => ['-i', input]),
        ...['-filter_complex', `${delays.join('')}${names.join('')}${mix}[sound]`],
        ...options(`-v error -map 0:v -map [sound] -c:v copy -t ${seconds} -movflags +faststart`),
        ...SOUND,
        file,
    ]);
};
