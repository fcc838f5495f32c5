import { join } from 'node:path';
import { FPS } from './frame.mjs';
import { speak } from './voice.mjs';

const BREATH_SECONDS = 0.45;

// What the caption box holds on a screen 320 points wide.
const TWO_LINES = /^.{1,32}( .{1,32})?$/;

export const linear = share => share;
const smooth = share => (1 - Math.cos(Math.PI * share)) / 2;

/**
 * The timeline. Time is counted in frames, and passes only in `hold`: for the app, the animations
 * and the narration alike. `scene` is everything that stage/ draws from.
 */
export const startFilm = ({ app, paint, encoder, folder }) => {
    const scene = {};
    const lines = [];
    let moves = [];
    let frames = 0;
    let painting;
    const now = () => Number((frames / FPS).toFixed(2));
    const millisecondsAt = frame => Math.round((frame * 1000) / FPS);

    const hold = async seconds => {
        for (let left = Math.round(seconds * FPS); left > 0; left -= 1) {
            // One frame is painted while the app gets on with the next, where a failure surfaces.
            const [screen] = await Promise.all([app.picture(), painting]);
            painting = paint(structuredClone(scene), screen).then(encoder.add);
            painting.catch(() => {});
            frames += 1;
            await app.advance(millisecondsAt(frames) - millisecondsAt(frames - 1));
            moves = moves.filter(step => step());
        }
    };

    /** Starts moving the numbers of a part of the scene to new values, and does not wait. */
    const move = (part, values, seconds, ease = smooth) => {
        const [from, start] = [{ ...part }, frames];
        moves.push(() => {
            const share = Math.min(1, (frames - start) / Math.round(seconds * FPS));
            for (const [name, to] of Object.entries(values)) {
                part[name] = from[name] + (to - from[name]) * ease(share);
            }
            return share < 1;
        });
    };

    return {
        scene,
        hold,
        move,
        animate: (part, values, seconds, ease) => {
            move(part, values, seconds, ease);
            return hold(seconds);
        },
        /** Narrates and captions a line during `action`, and lasts as long as the longer of them. */
        say: async (text, action) => {
            if (!TWO_LINES.test(text)) throw new Error(`Too long for one caption: “${text}”`);
            const [from, file] = [now(), join(folder, `line${lines.length}.wav`)];
            console.log(`${from.toFixed(1).padStart(5)} s  ${text}`);
            const seconds = speak(text, file);
            await action?.();
            await hold(Math.max(0, from + seconds - now()) + BREATH_SECONDS);
            lines.push({ from, to: now(), text, file });
        },
        /** Ends on a whole second, which keeps the app's time left exact. */
        finish: async () => {
            await hold(Math.ceil(now()) - now());
            await painting;
            await encoder.finish();
            return { lines, seconds: now() };
        },
    };
};
