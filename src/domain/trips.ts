import type { Selection, Trip, TripLog } from '../types/records';
import { keyOf, withItemRenamed } from './catalog';
import { MAX_TRIPS } from './limits';
import { oncePer } from './memo';
import { itemKey } from './text';

const RECENT_TRIPS = 8;

/** The log with a trip made of the picked selections. */
export const withTrip = (log: TripLog, picked: Selection[], finishedAt: string): TripLog => {
    // A tick with no time says nothing about the route, just like one made in the A–Z view.
    const ticks = picked
        .map(({ itemName, comment, pickedAt = finishedAt, pickedIn = 'alpha' }) => ({
            itemName,
            comment,
            at: pickedAt,
            view: pickedIn,
        }))
        .sort((a, b) => Number(a.at > b.at) - Number(a.at < b.at));
    const trips = [...log.trips, { finishedAt, ticks }].slice(-MAX_TRIPS);
    const oldest = trips[0]?.finishedAt ?? finishedAt;
    return { trips, settled: log.settled.filter(place => place.at >= oldest) };
};

/** Notes that the shopper has decided where these items are, whatever earlier trips say. */
export const withSettled = (log: TripLog, names: readonly string[], at: string): TripLog => {
    if (log.trips.length === 0) return log;
    const places = new Map(names.map(itemName => [itemKey(itemName), { itemName, at }]));
    const others = log.settled.filter(place => !places.has(keyOf(place)));
    return { ...log, settled: [...others, ...places.values()] };
};

export const withHistoryRenamed = (log: TripLog, from: string, to: string): TripLog => ({
    trips: log.trips.map(trip => ({ ...trip, ticks: withItemRenamed(trip.ticks, from, to) })),
    settled: withItemRenamed(log.settled, from, to),
});

/** The keys of what at least a third of the recent trips bought, and more than one if it could. */
export const usualsOf = oncePer((trips: readonly Trip[]): ReadonlySet<string> => {
    const recent = trips.slice(-RECENT_TRIPS);
    const needed = Math.max(Math.min(recent.length, 2), recent.length / 3);
    const counts = new Map<string, number>();
    for (const key of recent.flatMap(trip => trip.ticks.map(keyOf))) {
        counts.set(key, (counts.get(key) ?? 0) + 1);
    }
    return new Set(Array.from(counts).flatMap(([key, count]) => (count >= needed ? [key] : [])));
});
