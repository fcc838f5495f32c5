import { holds, type Block } from './layout';
import { countBelow, routeThrough, stopsBetween, type Stop } from './route';
import type { Walk } from './walks';

const SWAP_COST = 1;
const STRAY_COST = 3;

/** The tick by which a trip supports a move. */
export interface Witness {
    walk: Walk;
    turn: number;
}

/** The gaps, `first` to `last`, where a block explains the recent trips best. */
export interface Fit {
    first: number;
    last: number;
    points: number;
    /** Newest first. */
    witnesses: Witness[];
}

// The cost has a ceiling, so a forgotten item counts against no place more than against another.
const cost = (route: readonly Stop[], stop: Stop, gap: number) => {
    const distance = stopsBetween(route, stop, gap);
    return distance > 1 ? STRAY_COST : distance * SWAP_COST;
};

/** How much better `gap` explains a tick than the item's stored place does. */
export const pointsFor = (route: readonly Stop[], stop: Stop, gap: number) =>
    cost(route, stop, stop.position) - cost(route, stop, gap);

/** The gaps of a list of `size` items that are at most `slack` stops from a tick. */
export const gapsNear = (route: readonly Stop[], stop: Stop, size: number, slack: number) => {
    const passed = countBelow(route, 'turn', stop.turn);
    const first = (route[passed - 1 - slack]?.position ?? -1) + 1;
    const last = route[passed + slack]?.position ?? size;
    return Array.from({ length: last - first + 1 }, (_, index) => first + index);
};

/** Scores each gap on the trips, newest first, back to one that favours the stored place. */
export const fitBlock = (walks: readonly Walk[], block: Block, gaps: readonly number[]) => {
    const tallies = gaps.map(gap => ({ gap, points: 0, witnesses: [] as Witness[] }));
    let open = tallies;
    for (const walk of walks) {
        if (open.length === 0) break;
        const own = walk.stops.filter(stop => holds(block, stop.position));
        if (own.length === 0) continue;
        // A block cannot be its own landmark.
        const route = own.some(stop => walk.route.includes(stop))
            ? routeThrough(walk.stops.filter(stop => !holds(block, stop.position)))
            : walk.route;
        open = open.filter(tally => {
            const each = own.map(stop => pointsFor(route, stop, tally.gap));
            const points = each.reduce((sum, one) => sum + one);
            const witness = own[each.findIndex(one => one > 0)];
            if (points <= 0 || !witness) return points === 0 && walk.tripsBack > 1;
            tally.points += points;
            tally.witnesses.push({ walk, turn: witness.turn });
            return true;
        });
    }
    let best: Fit | undefined;
    tallies.forEach(({ gap, points, witnesses }, index) => {
        if (points > (best?.points ?? 0)) best = { first: gap, last: gap, points, witnesses };
        else if (points === best?.points && tallies[index - 1]?.gap === best.last) best.last = gap;
    });
    return best;
};
