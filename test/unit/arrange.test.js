import fc from 'fast-check';
import {
    aisleEnd,
    linesOfItems,
    moveAisle,
    moveLines,
    reverseRoute,
    START,
} from '../../src/domain/arrange';
import { kindOf } from '../../src/domain/lines';
import { anyLines, checkProperty, itemsOf, titlesOf, words } from './learning.fixtures';

const SHOP = words('#note bags ##Fruit apples pears ##Dairy milk eggs');

const anyMove = anyLines(1).chain(lines =>
    fc.record({
        lines: fc.constant(lines),
        chosen: fc.shuffledSubarray([...lines.keys()], { minLength: 1 }),
        after: fc.integer({ min: START, max: lines.length - 1 }),
    }),
);

/** Bare headings come and go as aisles move. Every other line must survive. */
const written = lines => lines.filter(line => line !== '##').sort();

describe('moveLines', () => {
    it('moves every line of an item, whatever its case', () => {
        const lines = words('tea milk jam Milk');
        const moved = moveLines(lines, linesOfItems(lines, ['MILK']), START);
        expect(moved).toEqual(words('milk Milk tea jam'));
    });

    it('gathers the chosen lines at the place and leaves the others in order', () => {
        checkProperty(anyMove, ({ lines, chosen, after }) => {
            const moving = lines.filter((_, index) => chosen.includes(index));
            const stays = (_, index) => !chosen.includes(index);
            const result = moveLines(lines, chosen, after);
            const place = lines.slice(0, after + 1).filter(stays).length;
            expect(result.splice(place, moving.length)).toEqual(moving);
            expect(result).toEqual(lines.filter(stays));
        });
    });
});

describe('moveAisle', () => {
    it.each([
        ['apples', 'milk', '#note bags ##Dairy milk eggs ##Fruit apples pears'],
        ['##Dairy', '#note', '#note ##Dairy milk eggs ## bags ##Fruit apples pears'],
        ['bags', '##Fruit', '#note ##Fruit apples pears ## bags ##Dairy milk eggs'],
    ])('moves the aisle of %s behind that of %s', (line, after, expected) => {
        expect(moveAisle(SHOP, SHOP.indexOf(line), SHOP.indexOf(after))).toEqual(words(expected));
    });

    it('does nothing when the place is inside the moving aisle', () => {
        const lines = words('## bags pens ##Fruit apples pears');
        expect(moveAisle(lines, 0, 2)).toEqual(lines);
        expect(moveAisle(lines, 3, 4)).toEqual(lines);
    });

    it('does nothing with a comment above every aisle', () => {
        expect(moveAisle(SHOP, 0, 1)).toEqual(SHOP);
    });

    it('keeps every line, each item under its heading, and the others in order', () => {
        checkProperty(anyMove, ({ lines, chosen: [index], after }) => {
            const result = moveAisle(lines, index, after);
            const moves = item => aisleEnd(lines, lines.indexOf(item)) === aisleEnd(lines, index);
            expect(written(result)).toEqual(written(lines));
            expect(titlesOf(result)).toEqual(titlesOf(lines));
            for (const group of [moves, item => !moves(item)]) {
                expect(itemsOf(result).filter(group)).toEqual(itemsOf(lines).filter(group));
            }
        });
    });
});

describe('reverseRoute', () => {
    it('leaves an opening comment on top, and undoes itself', () => {
        const reversed = reverseRoute(SHOP);
        expect(reversed).toEqual(words('#note ##Dairy eggs milk ##Fruit pears apples ## bags'));
        expect(reverseRoute(reversed)).toEqual(SHOP);
    });

    it('keeps every line, and each item under its heading', () => {
        checkProperty(anyLines(0), lines => {
            expect(written(reverseRoute(lines))).toEqual(written(lines));
            expect(titlesOf(reverseRoute(lines))).toEqual(titlesOf(lines));
        });
    });

    it('reverses the items exactly, duplicates included', () => {
        checkProperty(anyLines(0), distinct => {
            const lines = distinct.map(line => (kindOf(line) === 'item' ? line.at(-1) : line));
            expect(itemsOf(reverseRoute(lines))).toEqual(itemsOf(lines).reverse());
        });
    });
});
