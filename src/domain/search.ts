import { oncePer } from './memo';
import { isAscii, itemKey } from './text';

interface Searchable {
    name: string;
}

// Latin, Greek and Cyrillic accents, then Hebrew and Arabic vowel marks.
const ACCENTS = /[\u0300-\u036F]|[\u0591-\u05C7]|[\u064B-\u065F]/g;

// Letters whose stroke or join is no separate accent, and the apostrophes of phone keyboards.
const PLAIN = new Map(
    Object.entries({
        ø: 'o',
        ł: 'l',
        đ: 'd',
        ı: 'i',
        æ: 'ae',
        œ: 'oe',
        ς: 'σ',
        '’': "'",
        '‘': "'",
    }),
);

const SHORTEST_WORD_WITH_A_SLIP = 4;

// One or two letters of a script that puts spaces between words, which Thai is the first not to.
const INITIALS = /^[ -\u0DFF]{1,2}$/;

export const searchKey = (text: string): string =>
    isAscii(text)
        ? text.toLowerCase()
        : itemKey(text)
              .normalize('NFKD')
              .replace(ACCENTS, '')
              .replace(/[^ -~]/g, character => PLAIN.get(character) ?? character);

interface Key {
    text: string;
    words: string[];
}

export const searchKeysOf = oncePer((entries: readonly Searchable[]) =>
    entries.map(({ name }): Key => {
        const text = searchKey(name);
        return { text, words: text.split(/[\s("/-]+/) };
    }),
);

/** Whether `text` starts with `typed`, give or take one wrong, missing, extra or swapped letter. */
const startsNearly = (text: string, typed: string) => {
    let at = 0;
    while (at < typed.length && typed[at] === text[at]) at += 1;
    const rest = typed.slice(at + 1);
    return (
        text.startsWith(rest, at + 1) ||
        text.startsWith(typed.slice(at), at + 1) ||
        text.startsWith(rest, at) ||
        text.startsWith(rest.charAt(0) + typed.charAt(at) + rest.slice(1), at)
    );
};

const holds = (key: Key, word: string) => key.text.includes(word);

// "mo" is on its way to mozzarella, not to almonds or salmon.
const holdsPlainly = (key: Key, word: string) =>
    holds(key, word) && (!INITIALS.test(word) || key.words.some(part => part.startsWith(word)));

const holdsNearly = (key: Key, word: string) =>
    holds(key, word) ||
    (word.length >= SHORTEST_WORD_WITH_A_SLIP && key.words.some(part => startsNearly(part, word)));

export interface Found<Entry> {
    matches: readonly Entry[];
    /** Nothing matched as typed, so `matches` are one slip away. */
    near: boolean;
}

/** The entries that hold every typed word, in any order. They keep their own order. */
export const search = <Entry extends Searchable>(
    entries: readonly Entry[],
    query: string,
): Found<Entry> => {
    const words = searchKey(query).match(/\S+/g);
    if (!words) return { matches: entries, near: false };
    const keys = searchKeysOf(entries);
    for (const test of [holdsPlainly, holds, holdsNearly]) {
        const passes = keys.map(key => words.every(word => test(key, word)));
        const matches = entries.filter((_, at) => passes[at]);
        if (matches.length > 0) return { matches, near: test === holdsNearly };
    }
    return { matches: [], near: false };
};
