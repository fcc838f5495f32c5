import { pointsFor } from './fit';
import { holds, type Block } from './layout';
import type { Walk } from './walks';

/** How far from `seed` a run gains by reaching, one way along the list. */
const reach = (votes: readonly number[], seed: number, step: 1 | -1) => {
    let edge = seed;
    let points = 0;
    let sum = 0;
    for (let index = seed + step; index >= 0 && index < votes.length; index += step) {
        sum += votes[index] ?? 0;
        if (sum > points) [edge, points] = [index, sum];
    }
    // The run ends somewhere among the unbought items beyond. Halfway is wrong about the fewest.
    let unknown = 0;
    while (votes[edge + (unknown + 1) * step] === 0) unknown++;
    return { edge: edge + Math.floor(unknown / 2) * step, points };
};

/** The stretch of `aisle` around position `seed` that went with it to `gap`. */
export const runAround = (walks: readonly Walk[], aisle: Block, seed: number, gap: number) => {
    const votes = new Array<number>(aisle.end - aisle.start).fill(0);
    const centre = seed - aisle.start;
    let run: Block = { start: seed, end: seed + 1 };
    let most = 0;
    for (const { stops, route } of walks) {
        for (const stop of stops) {
            if (!holds(aisle, stop.position)) continue;
            const index = stop.position - aisle.start;
            votes[index] = (votes[index] ?? 0) + pointsFor(route, stop, gap);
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
