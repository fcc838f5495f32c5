import type { Evidence, MoveOffer, Observation } from '../types/learning';
import { counted, figure } from './count.strings';

const SMALL_NUMBERS = ['one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine'];

const RELATIONS = {
    rightAfter: 'right after',
    rightBefore: 'right before',
    after: 'after',
    before: 'before',
    earlier: 'earlier than your list has it',
    later: 'later than your list has it',
};

// Few trips buy a whole aisle or run, so "picked them" would seldom be true.
const PICKED = { item: 'it', unplaced: 'it', aisle: 'from it', run: 'from this group' };

const spelled = (count: number) => SMALL_NUMBERS[count - 1] ?? figure(count);

const when = ({ trips, outOf }: Evidence) => {
    if (trips < outOf) return `On ${spelled(trips)} of your last ${spelled(outOf)} trips`;
    return trips === 1 ? 'On this trip' : `On your last ${spelled(trips)} trips`;
};

const where = (seen: Observation) =>
    'itemName' in seen ? `${RELATIONS[seen.relation]} ${seen.itemName}` : RELATIONS[seen.relation];

export const learningStrings = {
    question: (offer: MoveOffer): string => {
        const { itemNames } = offer;
        const [first = ''] = itemNames;
        const last = itemNames.at(-1) ?? '';
        switch (offer.kind) {
            case 'item':
                return `Has ${first} moved?`;
            case 'unplaced':
                return `Give ${first} its place?`;
            case 'aisle':
                return `Has the whole of ${offer.title} moved?`;
            case 'run':
                return itemNames.length === 2
                    ? `Have ${first} and ${last} moved?`
                    : `Have the ${counted(itemNames.length, 'item')} from ${first} to ${last} moved?`;
        }
    },
    /** `aisle` holds the item that the offer's place names, and is empty if none does. */
    destination: ({ kind, place }: MoveOffer, aisle: string) =>
        `New place: ${place.side} ${kind === 'aisle' ? aisle || `the items with ${place.itemName}` : place.itemName}`,
    reason: ({ kind, evidence }: MoveOffer) =>
        `${when(evidence)} you picked ${PICKED[kind]} ${where(evidence.observation)}.`,
};
