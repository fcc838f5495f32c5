import { suggestMoves } from '../../src/domain/learning/suggestMoves';
import { learningStrings } from '../../src/strings/learning.strings';
import { linesAfter, logOf, storeOf, words } from './learning.fixtures';

const USUAL = 'apples bread cheese eggs juice rice tea';
const EARLY = 'apples juice bread cheese eggs rice tea';
const LATE = 'apples bread cheese eggs rice tea juice';
const AISLES =
    '##Fruit apples pears ##Dairy milk cream eggs ##Dry rice oats flour ##Home soap foil';
const DAIRY_LAST = 'apples pears rice oats flour soap foil milk eggs';

/** The cards that a shopper sees after these trips, and the list once all are accepted. */
const learn = (list, trips, { unplaced, ...timing } = {}) => {
    const store = storeOf(words(list), unplaced);
    const offers = suggestMoves(store, logOf(trips.map(words), timing));
    return {
        cards: offers.map(
            offer => `${learningStrings.question(offer)} ${learningStrings.reason(offer)}`,
        ),
        list: linesAfter(store, offers).join(' '),
    };
};

const times = (count, trip) => new Array(count).fill(trip);

describe('an item that moved', () => {
    const JUICE_CARD = 'Has juice moved? On your last two trips you picked it right after apples.';

    it.each([5, 6, 7, 8])('is offered after two trips, not one, anywhere among %i items', size => {
        const places = [...new Array(size).keys()];
        for (const [from, to] of places.flatMap(one => places.map(other => [one, other]))) {
            if (to === 0 || Math.abs(from - to) < 2) continue;
            const others = places.slice(1).map(place => (place === to ? 'apples' : `no${place}`));
            const stored = others.toSpliced(from, 0, 'juice');
            const trip = others.toSpliced(to, 0, 'juice').join(' ');
            const inAislesOf = length =>
                stored.map((name, at) => (at % length ? name : `##A${at} ${name}`));
            for (const lines of [stored, ...[1, 2, 3].map(inAislesOf)]) {
                expect(learn(lines.join(' '), [trip]).cards).toEqual([]);
                const { cards, list } = learn(lines.join(' '), [trip, trip]);
                expect(cards).toEqual([JUICE_CARD]);
                expect(list).toContain('apples juice');
            }
        }
    });

    it('is not outvoted by trips from before it moved', () => {
        const trips = [...times(48, USUAL), EARLY, EARLY];
        expect(learn(USUAL, trips)).toEqual({ cards: [JUICE_CARD], list: EARLY });
    });

    it('is not offered again, or offered back, once accepted', () => {
        expect(learn(EARLY, [...times(9, USUAL), EARLY, EARLY]).cards).toEqual([]);
    });

    it('is known by its key, and takes its duplicates along', () => {
        const trips = ['a __PROTO__ b gone c d', 'a __proto__ b c d'];
        expect(learn('a b c __proto__ d __Proto__', trips).list).toBe(
            'a __proto__ __Proto__ b c d',
        );
    });

    it('joins the aisle of the item that it always came before', () => {
        expect(learn(AISLES, times(2, 'foil milk eggs rice soap')).list).toContain(
            '##Dairy foil milk',
        );
    });
});

describe('a reason', () => {
    it.each([
        ['On your last three trips you picked it right after apples.', times(3, EARLY)],
        [
            'On two of your last three trips you picked it right after apples.',
            [EARLY, 'tea', EARLY],
        ],
        ['On your last two trips you picked it right before bread.', [EARLY, 'juice bread eggs']],
        ['On your last two trips you picked it before cheese.', [EARLY, 'juice cheese eggs']],
    ])('says "%s"', (reason, trips) => {
        expect(learn(USUAL, trips).cards).toEqual([`Has juice moved? ${reason}`]);
    });

    it('names no item when the trips have none in common', () => {
        expect(learn('juice a b c d', ['a b juice', 'c d juice']).cards).toEqual([
            'Has juice moved? On your last two trips you picked it later than your list has it.',
        ]);
    });

    it('does not say "right after" across an item that has left the list', () => {
        expect(learn('juice a b c', times(2, 'a b c gone juice')).cards).toEqual([
            'Has juice moved? On your last two trips you picked it after c.',
        ]);
    });
});

describe('no offer comes of', () => {
    it.each([
        ['an item forgotten once', [USUAL, USUAL, LATE]],
        ['an item found in its place in between', [LATE, USUAL, LATE]],
        [
            'an item forgotten at two different points',
            ['bread cheese apples eggs rice tea', 'bread cheese eggs rice tea apples'],
        ],
        ['swapped neighbours', times(8, 'apples cheese bread eggs juice rice tea')],
        ['swaps and one forgetting', [...times(5, 'eggs rice juice'), LATE]],
        ['walking backwards', times(3, words(USUAL).reverse().join(' '))],
        ['an empty log', []],
    ])('%s', (_, trips) => {
        expect(learn(USUAL, trips).cards).toEqual([]);
    });

    it('ticks in the A–Z view', () => {
        const viewOf = name => (name === 'juice' ? 'alpha' : 'store');
        expect(learn(USUAL, [EARLY, EARLY], { viewOf }).cards).toEqual([]);
    });

    it('a burst, which takes five ticks under two seconds apart', () => {
        const offersWith = (hurried, gap) => {
            const gapBefore = name => (words(hurried).includes(name) ? gap : 20_000);
            return learn(USUAL, [EARLY, EARLY], { gapBefore }).cards.length;
        };
        expect(offersWith('juice bread cheese eggs', 1999)).toBe(0);
        expect(offersWith('juice bread cheese eggs', 2000)).toBe(1);
        expect(offersWith('juice bread cheese', 500)).toBe(1);
    });
});

describe('a declined move', () => {
    it.each([
        ['item', USUAL, EARLY],
        ['aisle', AISLES, DAIRY_LAST],
    ])('of an %s returns only after two new trips', (_, list, trip) => {
        const store = storeOf(words(list));
        const { trips } = logOf(times(4, words(trip)));
        const offersAfter = (count, settled) =>
            suggestMoves(store, { trips: trips.slice(0, count), settled });
        const [offer] = offersAfter(2, []);
        const settled = offer.itemNames.map(name => ({
            itemName: name.toUpperCase(),
            at: trips[1].finishedAt,
        }));
        expect([2, 3, 4].map(count => offersAfter(count, settled))).toEqual([[], [], [offer]]);
    });
});

describe('items that moved together', () => {
    it('are offered as their aisle, with its heading and what was not bought', () => {
        expect(learn(AISLES, [DAIRY_LAST]).cards).toEqual([]);
        expect(learn(AISLES, times(2, DAIRY_LAST))).toEqual({
            cards: [
                'Has the whole of Dairy moved? On your last two trips you picked from it right after foil.',
            ],
            list: '##Fruit apples pears ##Dry rice oats flour ##Home soap foil ##Dairy milk cream eggs',
        });
    });

    it('are offered as a run where there are no headings', () => {
        expect(learn(AISLES.replace(/##\w+ /g, ''), times(2, DAIRY_LAST))).toEqual({
            cards: [
                'Have the 3 items from milk to eggs moved? On your last two trips you picked from this group right after foil.',
            ],
            list: 'apples pears rice oats flour soap foil milk cream eggs',
        });
    });

    it('take few of the unbought items beyond them along', () => {
        const unbought = Array.from({ length: 100 }, (_, index) => `no${index}`).join(' ');
        const { list } = learn(`a b c d e ${unbought}`, times(2, 'd e a b c'));
        expect(list).toContain('no9 a b c no10');
    });

    it('leave their aisle behind when the rest of it stayed', () => {
        const { list } = learn('##One a b c d e ##Two f g h', times(2, 'c d e f g h a b'));
        expect(list).toBe('##One c d e ##Two f g h a b');
    });

    it.each([
        ['to the end', DAIRY_LAST, /eggs kale$/],
        ['from the end', 'soap foil apples pears milk rice', /^##Home soap foil ##Fruit.* kale$/],
    ])('leave unplaced items last when they move %s', (_, trip, expected) => {
        expect(learn(AISLES, times(2, trip), { unplaced: ['kale'] }).list).toMatch(expected);
    });
});

describe('an unplaced item', () => {
    it.each([
        ['apples kale milk', 'right after apples', 'apples kale pears'],
        ['kale milk rice', 'right before milk', '##Dairy kale milk'],
        ['milk eggs rice apples kale soap', 'after rice', 'rice kale oats'],
        ['rice oats flour milk kale eggs', 'right after milk', 'milk kale cream'],
    ])('is offered a place after the one trip "%s"', (trip, where, neighbours) => {
        const { cards, list } = learn(AISLES, [trip], { unplaced: ['kale'] });
        expect(cards).toEqual([`Give kale its place? On this trip you picked it ${where}.`]);
        expect(list).toContain(neighbours);
    });

    it.each(['kale', 'apples milk'])('keeps waiting after the trip "%s"', trip => {
        expect(learn(AISLES, [trip], { unplaced: ['kale'] }).cards).toEqual([]);
    });
});

it('an offer changes nothing once its anchor has left the list', () => {
    const offers = suggestMoves(storeOf(words(USUAL)), logOf(times(2, words(EARLY))));
    const lines = words(USUAL).slice(1);
    expect(linesAfter(storeOf(lines), offers)).toEqual(lines);
});
