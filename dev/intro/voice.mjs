import { statSync } from 'node:fs';
import { missing, probe, run } from './tools.mjs';

const VOICE = 'cmu_us_slt_arctic_hts';

// What Festival gets wrong as written. Captions keep the real spelling.
const RESPELLINGS = {
    Aislewalk: 'Aisle walk',
    'A to Z': 'ay to zee',
    offline: 'off line',
    Reselect: 'ree select',
};

const respell = text =>
    Object.entries(RESPELLINGS).reduce((said, pair) => said.replaceAll(...pair), text);

/** Speaks the text into a WAV file, and returns its length in seconds. */
export const speak = (text, file) => {
    run('text2wave', ['-eval', `(voice_${VOICE})`, '-o', file], respell(text));
    // Without the voice, text2wave writes nothing and still reports success.
    if (!statSync(file, { throwIfNoEntry: false })?.size) throw missing(`The voice ${VOICE}`);
    return Number(probe(file).duration);
};
