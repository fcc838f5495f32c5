import { countBelow, type Stop } from './route';

const SWAP_COST = 1;
const STRAY_COST = 3;

/** A tick measured against its trip's route. */
export interface Sighting {
    stop: Stop;
    /** How many stops of the route were ticked before it. */
    passed: number;
    /** How many stops of the route lie between it and its stored place. */
    distance: number;
}

export const sight = (route: readonly Stop[], stop: Stop): Sighting => {
    const passed = countBelow(route, 'turn', stop.turn);
    const expected = countBelow(route, 'position', stop.position);
    return { stop, passed, distance: Math.abs(passed - expected) };
};

/** One stop off is only a swap of neighbours. */
export const isStray = ({ distance }: Sighting) => distance > 1;

// The cost has a ceiling, so a forgotten item counts against no far place more than another.
const cost = (distance: number) => (distance > 1 ? STRAY_COST : distance * SWAP_COST);

/** How much better than the stored place a tick fits a place behind `expected` route stops. */
export const pointsFor = ({ passed, distance }: Sighting, expected: number) =>
    cost(distance) - cost(Math.abs(passed - expected));
