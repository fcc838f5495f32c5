import fc from 'fast-check';
import { applyOffer } from '../../src/domain/learning/applyOffer';
import { fromLines, headingTitle, kindOf, toLines } from '../../src/domain/lines';

const DAY_MS = 24 * 60 * 60 * 1000;

export const words = text => text.split(' ');

export const storeOf = (lines, unplaced = []) => ({
    ...fromLines([...lines, ...unplaced]),
    unplaced,
});

/** One trip a day, oldest first. `gapBefore` gives the milliseconds before each tick. */
export const logOf = (walks, { gapBefore = () => 20_000, viewOf = () => 'store' } = {}) => ({
    settled: [],
    trips: walks.map((names, day) => {
        let time = day * DAY_MS;
        const ticks = names.map(itemName => ({
            itemName,
            comment: '',
            at: new Date((time += gapBefore(itemName))).toISOString(),
            view: viewOf(itemName),
        }));
        return { ticks, finishedAt: new Date(time).toISOString() };
    }),
});

export const linesAfter = (store, offers) => toLines(offers.reduce(applyOffer, store));

export const itemsOf = lines => fromLines(lines).itemOrder;

/** The title of the heading above each item; empty where there is none. */
export const titlesOf = lines => {
    const titles = new Map();
    let title = '';
    for (const line of lines) {
        if (kindOf(line) === 'heading') title = headingTitle(line);
        if (kindOf(line) === 'item') titles.set(line, title);
    }
    return titles;
};

/** Lists of distinct items among comments, headings and bare headings. */
export const anyLines = minLength =>
    fc
        .array(
            fc.oneof(
                { arbitrary: fc.constant('item'), weight: 3 },
                fc.constantFrom('## aisle', '## aisle', '# note', '##'),
            ),
            { minLength, maxLength: 30, size: 'max' },
        )
        .map(starts =>
            starts.map((start, index) => (start === '##' ? start : `${start} ${index}`)),
        );

export const checkProperty = (...parts) =>
    fc.assert(fc.property(...parts), { seed: 7, numRuns: 300 });
