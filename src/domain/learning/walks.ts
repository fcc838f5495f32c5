import type { Tick, Trip } from '../../types/records';
import { keyOf } from '../catalog';
import type { Layout } from './layout';
import { routeThrough, type Stop } from './route';

const BURST_TICKS = 5;
const BURST_GAP_MS = 2000;
const TRIPS_READ = 20;
/** Bounds the work when trips are huge. Those repeat their items, so a few say enough. */
const TICKS_READ = 4000;

/** What a trip says about where things are. */
export interface Walk {
    trip: Trip;
    /** 1 for the latest trip, 2 for the one before. */
    tripsBack: number;
    stops: Stop[];
    route: Stop[];
    unplaced: { itemName: string; turn: number }[];
}

const turnsInBursts = (ticks: readonly Tick[]): Set<number> => {
    const times = ticks.map(tick => Date.parse(tick.at));
    const turns = new Set<number>();
    let first = 0;
    times.forEach((time, last) => {
        if (Math.abs((times[last + 1] ?? Infinity) - time) < BURST_GAP_MS) return;
        if (last - first + 1 >= BURST_TICKS) {
            for (let turn = first; turn <= last; turn++) turns.add(turn);
        }
        first = last + 1;
    });
    return turns;
};

/** A trip walked backwards or at random tells of the shopper's day, not of the shelves. */
const isWandering = (stops: readonly Stop[], route: readonly Stop[]) => {
    const stepsBack = stops.filter(
        (stop, index) => stop.position < (stops[index - 1]?.position ?? 0),
    );
    return route.length * 2 < stops.length || stepsBack.length > Math.max(1, stops.length / 3);
};

const readWalk = (layout: Layout, trip: Trip, tripsBack: number): Walk => {
    const bursts = turnsInBursts(trip.ticks);
    const seen = new Set<string>();
    const stops: Stop[] = [];
    const unplaced: Walk['unplaced'] = [];
    trip.ticks.forEach((tick, turn) => {
        const key = keyOf(tick);
        if (tick.view === 'alpha' || bursts.has(turn) || seen.has(key)) return;
        seen.add(key);
        const position = layout.positions.get(key);
        const itemName = layout.unplaced.get(key);
        if (position !== undefined) stops.push({ position, turn });
        if (itemName !== undefined) unplaced.push({ itemName, turn });
    });
    const route = routeThrough(stops);
    return isWandering(stops, route)
        ? { trip, tripsBack, stops: [], route: [], unplaced: [] }
        : { trip, tripsBack, stops, route, unplaced };
};

/** The recent trips, newest first. */
export const readWalks = (layout: Layout, trips: readonly Trip[]): Walk[] => {
    const walks: Walk[] = [];
    let ticks = 0;
    for (const trip of trips.slice(-TRIPS_READ).reverse()) {
        if (ticks >= TICKS_READ) break;
        ticks += trip.ticks.length;
        walks.push(readWalk(layout, trip, walks.length + 1));
    }
    return walks;
};
