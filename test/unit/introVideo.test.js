import { readFileSync } from 'node:fs';
import film from '../../src/assets/intro/intro.json';

const file = readFileSync('src/assets/intro/intro.mp4');

/** What follows the name of an MP4 box, in the index. Reading it here spares the tests ffprobe. */
const box = name => file.subarray(file.indexOf(name, file.indexOf('moov')) + name.length);

test('the video lasts 110 to 125 s, as its captions say, in at most 6 MB', () => {
    const seconds = box('mvhd').readUInt32BE(16) / box('mvhd').readUInt32BE(12);
    expect(seconds).toBeCloseTo(film.seconds, 1);
    expect(film.seconds).toBeGreaterThanOrEqual(110);
    expect(film.seconds).toBeLessThanOrEqual(125);
    expect(file.length).toBeLessThanOrEqual(6_000_000);
});

test('its picture is H.264 Main, which is always 8-bit 4:2:0, at level 3.1', () => {
    const [, profile, , level] = box('avcC');
    expect({ profile, level }).toEqual({ profile: 77, level: 31 });
    const [width, height] = [24, 26].map(offset => box('avc1').readUInt16BE(offset));
    expect(width / height).toBe(film.width / film.height);
});

test('its sound is AAC', () => {
    const MPEG4_AUDIO = 0x40;
    expect(box('esds')[17]).toBe(MPEG4_AUDIO);
});

test('its index comes first, so that it plays while it downloads', () => {
    expect(file.indexOf('moov')).toBeGreaterThan(0);
    expect(file.indexOf('moov')).toBeLessThan(file.indexOf('mdat'));
});

test('its captions follow each other, slowly enough to read', () => {
    film.captions.forEach(({ from, to, text }, index) => {
        expect(to).toBeLessThanOrEqual(film.captions[index + 1]?.from ?? film.seconds);
        expect(text.length / (to - from)).toBeLessThan(20);
    });
});
