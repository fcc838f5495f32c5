import type { MoveOffer } from '../../types/learning';
import type { SettledPlace, TripLog } from '../../types/records';
import { itemKey } from '../text';
import { holds, readLayout, type Block, type LearningStore } from './layout';
import { findMoves } from './moves';
import { proposeMove, proposePlaces, toOffers } from './proposals';
import { readWalks } from './walks';

/** When the shopper last decided each item's place, by item key. */
const lastSettled = (settled: readonly SettledPlace[]) => {
    const times = new Map<string, number>();
    const timeOf = (key: string) => times.get(key) ?? -Infinity;
    for (const { itemName, at } of settled) {
        const key = itemKey(itemName);
        times.set(key, Math.max(timeOf(key), Date.parse(at)));
    }
    return timeOf;
};

/**
 * What to offer after the last trip of `log`: moves, the best supported first, then a place for
 * each unplaced item. Any of them can be applied, in any order. See docs/learning.md.
 */
export const suggestMoves = (store: LearningStore, log: TripLog): MoveOffer[] => {
    const layout = readLayout(store);
    const walks = readWalks(layout, log.trips);
    const [latest] = walks;
    if (!latest) return [];

    const settledAt = lastSettled(log.settled);
    const settledByPosition = [...layout.positions.keys()].map(settledAt);
    const walksSince = (time: number) =>
        walks.filter(({ trip }) => Date.parse(trip.finishedAt) > time);
    const walksFor = ({ start, end }: Block) =>
        walksSince(Math.max(...settledByPosition.slice(start, end)));

    const moves = findMoves(layout, latest, walksFor);
    const isMoving = (position: number) => moves.some(move => holds(move, position));
    const unplaced = latest.unplaced.filter(({ itemName }) =>
        walksSince(settledAt(itemKey(itemName))).includes(latest),
    );
    return toOffers([
        ...moves.flatMap(move => proposeMove(layout, move, isMoving)),
        ...proposePlaces(layout, { ...latest, unplaced }, isMoving),
    ]);
};
