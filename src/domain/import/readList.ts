import type { ImportChoices, ImportNote, ImportPreview } from '../../types/files';
import { fromLines, splitLines } from '../lines';
import { offerFirstColumn, offerSplit } from './cells';
import { fitToStore } from './fit';
import { offerTidy } from './tidy';
import { offerUnwrap, wholeRows } from './wrapping';

/** Part of the file format: in a file with this comment, every choice starts off. */
export const AS_WRITTEN = '# Aislewalk: keep every line as written';

/** What importing `text` would save, and everything that the user should know first. */
export const readList = (text: string, chosen: Partial<ImportChoices> = {}): ImportPreview => {
    const all = splitLines(text);
    const written = all.filter(line => line !== AS_WRITTEN);
    const mayGuess = written.length === all.length;
    const rows = wholeRows(written);
    const unwrap = offerUnwrap(written, rows);
    // In the order that they apply.
    const offers = [
        ['unwrap', () => unwrap],
        ['firstColumn', offerFirstColumn],
        ['tidy', offerTidy],
        ['split', offerSplit],
    ] as const;

    const choices: ImportChoices = { unwrap: false, tidy: false, split: false, firstColumn: false };
    const offered: ImportPreview['offered'] = [];
    const notes: ImportNote[] = [];
    let lines = written;
    for (const [choice, offerFor] of offers) {
        // Judged on the file alone, so that one switch never hides or flips another.
        const forFile = offerFor(rows);
        choices[choice] = chosen[choice] ?? (mayGuess && forFile?.startsOn === true);
        if (!forFile) continue;
        offered.push(choice);
        const offer = lines === rows ? forFile : offerFor(lines);
        if (!offer) continue;
        const accepted = choices[choice] ? offer.accept() : null;
        // What is left of a line may be blank, or start with a character that no line may.
        if (accepted) lines = splitLines(accepted.lines.join('\n'));
        notes.push(...(accepted?.notes ?? offer.notesIfDeclined));
    }

    const fitted = fitToStore(lines);
    notes.push(...fitted.notes);
    return {
        list: fromLines(fitted.lines),
        choices,
        offered,
        notes: ['warning', 'info'].flatMap(level => notes.filter(note => note.level === level)),
    };
};
