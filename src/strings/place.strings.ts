import type { Place } from '../domain/places';

export const placeStrings = {
    moveAfter: 'Move after…',
    moveTitle: (what: string) => `Move ${what} after…`,
    moved: (what: string) => `Moved ${what}`,
    search: 'Find a place',
    nothingFound: 'No item or aisle matches.',
    label: ({ kind, name }: Place) =>
        ({
            start: 'At the start',
            end: 'At the end',
            inAisle: `In ${name}`,
            afterAisle: `After ${name}`,
            afterItem: `After ${name}`,
            beforeItem: `At ${name}`,
        })[kind],
};
