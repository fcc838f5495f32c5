const NOT_ASCII = /[^ -~]/;

// What a reader sees as one character: a flag, or any base with its accents, Hangul vowels and
// finals, skin tones, tags and joined parts. Hermes has no Intl.Segmenter.
const VISIBLE_CHARACTER =
    /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\p{M}|[\u1160-\u11FF\uFF9E\uFF9F]|[\u{1F3FB}-\u{1F3FF}]|[\u{E0020}-\u{E007F}]|\u200D.?)*/gsu;

export const isAscii = (text: string) => !NOT_ASCII.test(text);

export const lengthOf = (text: string) => Array.from(text).length;

/** The longest start of `text` within `max` code points that splits no visible character. */
export const cutTo = (text: string, max: number): string => {
    if (text.length <= max) return text;
    const head = text.slice(0, 2 * (max + 1));
    let kept = '';
    let room = max;
    for (const character of head.match(VISIBLE_CHARACTER) ?? []) {
        room -= lengthOf(character);
        if (room < 0) break;
        kept += character;
    }
    return kept || Array.from(head).slice(0, max).join('');
};

// The trip through upper case folds ß to ss and ς to σ. Turkish ı would come back as i.
const foldCase = (text: string) =>
    text.toLowerCase().replace(/[^ı]+/g, run => run.toUpperCase().toLowerCase());

/** Two names are the same item when their keys are equal. */
export const itemKey = (name: string): string =>
    isAscii(name) ? name.trim().toLowerCase() : foldCase(name.trim()).normalize('NFC');
