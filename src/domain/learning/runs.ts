import { holds, type Block } from './layout';
import { pointsFor, sight } from './points';
import { countBelow } from './route';
import type { Walk } from './walks';

/** About half an aisle. A small basket must not drag much of the store along. */
const MAX_UNBOUGHT_BEYOND = 10;

/** How far from `seed` a run gains by reaching, one way along the list. */
const reach = (votes: readonly number[], seed: number, step: 1 | -1) => {
    let edge = seed;
    let points = 0;
    let sum = 0;
    for (let index = seed + step; index >= 0 && index < votes.length; index += step) {
        sum += votes[index] ?? 0;
        if (sum > points) [edge, points] = [index, sum];
    }
    let unknown = 0;
    while (votes[edge + (unknown + 1) * step] === 0) unknown++;
    // The run ends among the unbought items beyond: with their aisle, unless something there
    // stayed put. Then halfway to it is wrong about the fewest.
    const oneStayed = votes[edge + (unknown + 1) * step] !== undefined;
    const beyond = Math.min(MAX_UNBOUGHT_BEYOND, oneStayed ? Math.floor(unknown / 2) : unknown);
    return { edge: edge + beyond * step, points };
};

/** The stretch of `aisle` around position `seed` that went with it to `gap`. */
export const runAround = (walks: readonly Walk[], aisle: Block, seed: number, gap: number) => {
    const votes = new Array<number>(aisle.end - aisle.start).fill(0);
    const centre = seed - aisle.start;
    let run: Block = { start: seed, end: seed + 1 };
    let most = 0;
    for (const { stops, route } of walks) {
        const expected = countBelow(route, 'position', gap);
        for (const stop of stops) {
            if (!holds(aisle, stop.position)) continue;
            const index = stop.position - aisle.start;
            votes[index] = (votes[index] ?? 0) + pointsFor(sight(route, stop), expected);
        }
        const back = reach(votes, centre, -1);
        const ahead = reach(votes, centre, 1);
        const points = back.points + (votes[centre] ?? 0) + ahead.points;
        // This trip was made before the shelves moved, and so were all older ones.
        if (points < most) break;
        most = points;
        run = { start: aisle.start + back.edge, end: aisle.start + ahead.edge + 1 };
    }
    return run;
};
