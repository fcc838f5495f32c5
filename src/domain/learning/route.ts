/** A tick of a placed item. `turn` is its index among all the ticks of its trip. */
export interface Stop {
    position: number;
    turn: number;
}

/** How many stops of a route, which rises in both fields, lie below `value`. */
export const countBelow = (route: readonly Stop[], field: keyof Stop, value: number): number => {
    let low = 0;
    let high = route.length;
    while (low < high) {
        const middle = (low + high) >> 1;
        if ((route[middle]?.[field] ?? value) < value) low = middle + 1;
        else high = middle;
    }
    return low;
};

/** The most stops that were made in the stored order: a longest increasing subsequence. */
export const routeThrough = (stops: readonly Stop[]): Stop[] => {
    const ends: Stop[] = [];
    const previous: (Stop | undefined)[] = [];
    for (const stop of stops) {
        // Most stops carry on from the one before, and need no search.
        const carriesOn = (ends[ends.length - 1]?.position ?? -1) < stop.position;
        const length = carriesOn ? ends.length : countBelow(ends, 'position', stop.position);
        previous[stop.turn] = ends[length - 1];
        ends[length] = stop;
    }
    const route: Stop[] = [];
    for (let stop = ends.at(-1); stop; stop = previous[stop.turn]) route.push(stop);
    return route.reverse();
};
