import { catalogOf, type Item } from './catalog';
import { oncePer } from './memo';
import { searchKey } from './search';

const collator = new Intl.Collator(undefined, { sensitivity: 'accent' });

export const sortedByName = <Entry extends { name: string }>(entries: Iterable<Entry>) =>
    Array.from(entries).sort((a, b) => collator.compare(a.name, b.name));

/** A store's items A–Z, each once. */
export const alphabetical = oncePer((itemOrder: readonly string[]): readonly Item[] =>
    sortedByName(catalogOf(itemOrder).values()),
);

export interface Initial {
    letter: string;
    /** The index of the first item under this letter. */
    index: number;
}

const NOT_A_LETTER = /^[ -@[-`{-\u00BF\u2000-\u303F\u{1F000}-\u{1FFFF}]/u;

const firstOf = (text: string) => String.fromCodePoint(text.codePointAt(0) ?? 0x23);

/** The letters that sorted items start with. Digits and signs share "#". */
export const initialsOf = oncePer((items: readonly Item[]): Initial[] => {
    const starts = new Map<string, number>();
    let lastWritten = '';
    let lastPlain = '';
    items.forEach(({ name }, index) => {
        const written = firstOf(firstOf(name).toUpperCase());
        if (written === lastWritten) return;
        lastWritten = written;
        const plain = NOT_A_LETTER.test(name) ? '#' : firstOf(searchKey(written)).toUpperCase();
        if (plain === lastPlain) return;
        lastPlain = plain;
        // Where the language sorts an accented letter apart, as Swedish does Ä, it keeps its accent.
        const letter = starts.has(plain) && plain !== '#' ? written : plain;
        if (!starts.has(letter)) starts.set(letter, index);
    });
    return Array.from(starts, ([letter, index]) => ({ letter, index }));
});
