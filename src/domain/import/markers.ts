// Every repeat that could meet another is bounded, so no line makes these patterns backtrack far.

const oneOf = (...patterns: RegExp[]) => `(?:${patterns.map(({ source }) => source).join('|')})`;

// U+F0A7 and U+F0B7 are Word's bullets, and `o` before a tab is its second level.
const BULLET = oneOf(
    /[-*+>·•‣⁃∙⋅・･ー－＊＋※−‐-―→⇒■-◿★☆☐-☒⚪⚫✅✓-✘❌❍-❒❖➔-➤⬛⬜⭐\uF0A7\uF0B7]\uFE0F?/,
    /\uD83D[\uDD18\uDD32-\uDD39\uDDF9\uDFE0-\uDFEB]/, // 🔘, 🔲 to 🔹, 🗹, 🟠 to 🟫
    /o(?=\t)/,
);

const CHECKBOX = oneOf(/[[(［（【]\s?[-xXхХｘ×*✓✔]?\s?[\])］）】]/);

// Western, Arabic, Persian, Indic, Thai, Lao, Tibetan, Burmese, Khmer and full-width digits.
const DIGIT = '[0-9٠-٩۰-۹०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯๐-๙໐-໙༠-༩၀-၉០-៩０-９]';
const NUMERAL = `(?:${DIGIT}{1,4}|[一二三四五六七八九十]{1,3})`;

const NUMBERING = [
    `[(（[]?${NUMERAL}\\.?[)）\\]]`,
    // A digit after the stop or the dash makes a quantity: `1.5% milk`, `2 - 3 lemons`.
    `${NUMERAL}(?:\\.-|[.．、।။])(?!${DIGIT})`,
    `${NUMERAL}\\s?[-–](?=\\s(?!${DIGIT}))`,
    // A capital with a stop is an initial: `S. Pellegrino`.
    oneOf(/\(?[a-zA-Zа-яα-ω]\)/, /(?:[ivx]{2,4}|[a-zа-яα-ωא-ת가나다라마바사])[.)](?=\s)/),
    oneOf(/[①-⒛❶-➓㉑-㉟]/, /\d\uFE0F?\u20E3/, /🔟/),
].join('|');

const MARKER = new RegExp(
    `^(?:(?:${BULLET}{1,3}\\s+){1,3}|${BULLET})?` +
        `(?:${CHECKBOX}\\s*)?(?:(?:${NUMBERING})\\s*(?:${CHECKBOX}\\s*)?)?`,
);

/** A line without its leading bullet, checkbox and number. */
export const withoutMarker = (line: string) => line.replace(MARKER, '');
