import fc from 'fast-check';
import { randomStream } from '../../bench/order/random';
import { suggestMoves } from '../../src/domain/learning/suggestMoves';
import {
    anyLines,
    checkProperty,
    itemsOf,
    linesAfter,
    logOf,
    storeOf,
    titlesOf,
} from './learning.fixtures';

const NEW_ITEMS = ['new 1', 'new 2', 'new 3'];

/** Three trips through a shop that moved a few stretches of the list and took in new items. */
const shopThrough = (lines, seed) => {
    const random = randomStream(seed);
    const shelves = [...new Set(itemsOf(lines))];
    const shelve = names => shelves.splice(random.below(shelves.length + 1), 0, ...names);
    for (const length of [1, 3, 4]) shelve(shelves.splice(random.below(shelves.length), length));
    for (const name of NEW_ITEMS) shelve([name]);
    const walks = [0.7, 0.8, 0.9].map(share => shelves.filter(() => random.chance(share)));
    const store = storeOf(lines, NEW_ITEMS);
    return { store, walks, random, offers: suggestMoves(store, logOf(walks)) };
};

const shopsOf = lists => fc.tuple(lists, fc.nat()).map(parts => shopThrough(...parts));
const anyShop = shopsOf(anyLines(12));

describe('offers', () => {
    it('of every kind arise in these shops', () => {
        const offers = fc.sample(anyShop, { seed: 7, numRuns: 100 }).flatMap(shop => shop.offers);
        expect(new Set(offers.map(offer => offer.kind)).size).toBe(4);
    });

    it('lose and duplicate nothing, and leave the others in order, in any subset', () => {
        checkProperty(anyShop, ({ store, offers, random }) => {
            const accepted = random.shuffled(offers).filter(() => random.chance(0.6));
            const stays = name => accepted.every(offer => !offer.itemNames.includes(name));
            const items = itemsOf(linesAfter(store, accepted));
            expect(items.filter(stays)).toEqual(store.itemOrder.filter(stays));
            expect(items.toSorted()).toEqual(store.itemOrder.toSorted());
        });
    });

    it('keep every duplicate line', () => {
        const repeating = anyLines(12).map(lines => lines.map(line => line.replace('m 2', 'm 1')));
        checkProperty(shopsOf(repeating), ({ store, offers }) => {
            expect(itemsOf(linesAfter(store, offers)).sort()).toEqual(store.itemOrder.toSorted());
        });
    });

    it('give the same list in whatever order they are accepted', () => {
        checkProperty(anyShop, ({ store, offers, random }) => {
            const [one, other] = [offers, random.shuffled(offers)].map(order =>
                linesAfter(store, order),
            );
            expect(itemsOf(other)).toEqual(itemsOf(one));
            const placed = lines =>
                new Map([...titlesOf(lines)].filter(([name]) => !NEW_ITEMS.includes(name)));
            expect(placed(other)).toEqual(placed(one));
        });
    });

    it('share no item, and are anchored to none that moves', () => {
        checkProperty(anyShop, ({ offers }) => {
            const moving = offers.flatMap(offer => offer.itemNames);
            expect(new Set(moving).size).toBe(moving.length);
            for (const { place } of offers) expect(moving).not.toContain(place.itemName);
        });
    });

    it('give reasons that are true of the trips', () => {
        const relations = {
            rightAfter: turns => turns === 1,
            rightBefore: turns => turns === -1,
            after: turns => turns > 0,
            before: turns => turns < 0,
        };
        checkProperty(anyShop, ({ store, offers, walks }) => {
            const isTrue = ({ relation, itemName }, walk, name) =>
                walk.some((other, turn) => {
                    const turns = walk.indexOf(name) - turn;
                    if (itemName) return other === itemName && relations[relation](turns);
                    const places = store.itemOrder.indexOf(name) - store.itemOrder.indexOf(other);
                    return turns * places < 0 && relation === (turns > 0 ? 'later' : 'earlier');
                });
            for (const { itemNames, evidence } of offers) {
                const agreeing = walks
                    .slice(-evidence.outOf)
                    .filter(walk =>
                        walk.some(
                            name =>
                                itemNames.includes(name) &&
                                isTrue(evidence.observation, walk, name),
                        ),
                    );
                expect(agreeing.length).toBeGreaterThanOrEqual(evidence.trips);
            }
        });
    });

    it.each([
        [8, 2],
        [40, 0],
    ])('from trips through %i items at random number %i at most', (length, most) => {
        const random = randomStream('wandering');
        const names = Array.from({ length }, (_, index) => `item ${index}`);
        for (let round = 0; round < 100; round++) {
            const log = logOf([names, names, names].map(random.shuffled));
            expect(suggestMoves(storeOf(names), log).length).toBeLessThanOrEqual(most);
        }
    });
});
