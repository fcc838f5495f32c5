import { holds, type Block } from './layout';
import { isStray, pointsFor, sight } from './points';
import { countBelow, routeThrough, type Stop } from './route';
import type { Walk } from './walks';

/** A trip that supports a move, and the stray ticks by which it does. */
export interface Witness {
    walk: Walk;
    stops: Stop[];
    /** The turn of the first of those ticks. */
    turn: number;
}

interface Score {
    points: number;
    /** Newest first. */
    witnesses: Witness[];
}

/** The gaps, `first` to `last`, where a block explains the recent trips equally well. */
export interface Fit extends Score {
    first: number;
    last: number;
}

/** A block cannot be its own landmark. */
const routeWithout = ({ stops, route }: Walk, block: Block) =>
    countBelow(route, 'position', block.start) === countBelow(route, 'position', block.end)
        ? route
        : routeThrough(stops.filter(stop => !holds(block, stop.position)));

/** Scores each gap on the trips, newest first, back to one that favours the stored place. */
const scoreGaps = (walks: readonly Walk[], block: Block, gaps: readonly number[]) => {
    const scores = gaps.map((gap): Score & { gap: number } => ({ gap, points: 0, witnesses: [] }));
    let open = scores;
    for (const walk of walks) {
        if (open.length === 0) break;
        const route = routeWithout(walk, block);
        const sightings = walk.stops
            .filter(stop => holds(block, stop.position))
            .map(stop => sight(route, stop));
        if (sightings.length === 0) continue;
        open = open.filter(score => {
            const expected = countBelow(route, 'position', score.gap);
            const points = sightings.reduce((sum, each) => sum + pointsFor(each, expected), 0);
            // An older trip may be silent about a gap, but the latest must speak for it.
            if (points <= 0) return points === 0 && walk.tripsBack > 1;
            const stops = sightings
                .filter(each => isStray(each) && pointsFor(each, expected) > 0)
                .map(({ stop }) => stop);
            score.points += points;
            if (stops[0]) score.witnesses.push({ walk, stops, turn: stops[0].turn });
            return true;
        });
    }
    return scores;
};

/** The best of `gaps`, which rise, for a block. Nothing when none beats its stored place. */
export const fitBlock = (walks: readonly Walk[], block: Block, gaps: readonly number[]) => {
    let best: Fit | undefined;
    let isLevel = false;
    for (const { gap, points, witnesses } of scoreGaps(walks, block, gaps)) {
        if (points > (best?.points ?? 0)) best = { first: gap, last: gap, points, witnesses };
        else if (isLevel && points === best?.points) best.last = gap;
        isLevel = best?.last === gap;
    }
    return best;
};
