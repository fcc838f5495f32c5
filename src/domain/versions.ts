import type { Store, Version, VersionReason } from '../types/records';
import { parseText, toText } from './lines';
import { oncePer } from './memo';

const MAX_MAJOR_VERSIONS = 10;
const MAX_MINOR_VERSIONS = 3;
// Keeps four full stores inside a browser's 5 MB of storage.
const MAX_MAJOR_CHARACTERS = 300_000;
const LINES_THAT_MATTER = 3;

export const listOf = oncePer((version: Version) => parseText(version.text).list);

/** Whether going from one list text to the next drops more than ordinary typing does. */
export const losesMuch = (before: string, after: string) => {
    const kept = new Set(after.split('\n'));
    return before.split('\n').filter(line => !kept.has(line)).length >= LINES_THAT_MATTER;
};

/** Versions left by ordinary typing have their own allowance, so they push out no others. */
const bounded = (versions: Version[], currentText: string) => {
    let [major, minor, characters] = [0, 0, 0];
    return versions.filter(({ reason, text }, index) => {
        if (reason === 'edit' && !losesMuch(text, versions[index - 1]?.text ?? currentText)) {
            minor += 1;
            return minor <= MAX_MINOR_VERSIONS;
        }
        major += 1;
        characters += text.length;
        return major <= MAX_MAJOR_VERSIONS && characters <= MAX_MAJOR_CHARACTERS;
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
