import type { Store, StoreList, Version, VersionReason } from '../types/records';
import { parseText, toText } from './lines';
import { oncePer } from './memo';

// Each kind has its own allowance, so no amount of one pushes out another.
const MOST_VERSIONS = { replaced: 5, cut: 5, typed: 3 };
// For each kind. It keeps four full stores inside a browser's 5 MB of storage.
const MOST_CHARACTERS = 160_000;
const LINES_THAT_MATTER = 3;

export const listOf = oncePer((version: Version) => parseText(version.text).list);

type Text = Pick<Version, 'text'>;

const linesOf = oncePer(({ text }: Text) => new Set(text.split('\n')));

/** Whether `before` has more lines that none of the others has than ordinary typing would drop. */
const losesMuch = (before: Text, others: Text[]) => {
    const kept = others.map(linesOf);
    const lost = Array.from(linesOf(before)).filter(line => !kept.some(lines => lines.has(line)));
    return lost.length >= LINES_THAT_MATTER;
};

/** Whether an edit drops most of the list, or lines that the newest version does not hold. */
export const dropsUnkeptWork = (list: StoreList, next: StoreList, versions: Version[]) => {
    const dropsMost = next.itemOrder.length < list.itemOrder.length / 2;
    const newest = dropsMost ? [] : versions.slice(0, 1);
    return losesMuch({ text: toText(list) }, [{ text: toText(next) }, ...newest]);
};

const kindOf = (version: Version, next: Text) => {
    if (version.reason !== 'edit') return 'replaced';
    return losesMuch(version, [next]) ? 'cut' : 'typed';
};

const bounded = (versions: Version[], currentText: string) => {
    const counts = { replaced: 0, cut: 0, typed: 0 };
    const characters = { ...counts };
    return versions.filter((version, index) => {
        const kind = kindOf(version, versions[index - 1] ?? { text: currentText });
        counts[kind] += 1;
        characters[kind] += version.text.length;
        return counts[kind] <= MOST_VERSIONS[kind] && characters[kind] <= MOST_CHARACTERS;
    });
};

/** `versions` with the store's list on top, as it is about to become `nextText`. */
export const withVersion = (
    versions: Version[],
    store: Store,
    { reason, savedAt, nextText }: { reason: VersionReason; savedAt: string; nextText: string },
): Version[] => {
    const text = toText(store);
    if (text === '') return versions;
    const older = versions[0]?.text === text ? versions.slice(1) : versions;
    return bounded([{ savedAt, reason, storeName: store.name, text }, ...older], nextText);
};

/** The versions of two devices as one history. */
export const mergeVersions = (ours: Version[], theirs: Version[], currentText: string) => {
    const known = new Set(theirs.map(version => version.text));
    const all = [...ours.filter(version => !known.has(version.text)), ...theirs];
    all.sort((a, b) => Date.parse(b.savedAt) - Date.parse(a.savedAt));
    return bounded(all, currentText);
};
