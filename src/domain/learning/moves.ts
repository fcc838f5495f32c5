import { fitBlock, gapsNear, type Fit } from './fit';
import { holds, type Aisle, type Block, type Layout } from './layout';
import { isStray, stopsBetween, type Stop } from './route';
import { runAround } from './runs';
import type { Walk } from './walks';

const MIN_TRIPS = 2;
const MAX_MOVES = 5;

// Forgetting makes ticks late and never early, so a move towards the till needs more.
const POINTS_NEEDED = {
    item: { earlier: 5, later: 6 },
    aisle: { earlier: 6, later: 8 },
    run: { earlier: 6, later: 8 },
};

// A run is cut to fit the ticks, so it must beat the whole aisle by more than one stray tick.
const HEAD_START = { item: 1, aisle: 4, run: 0 };

export interface Move extends Block, Fit {
    kind: keyof typeof POINTS_NEEDED;
    aisle: Aisle;
}

/** The trips that count as evidence for moving a block, newest first. */
type WalksFor = (block: Block) => Walk[];

const byStrength = (a: Move, b: Move) =>
    b.points + HEAD_START[b.kind] - a.points - HEAD_START[a.kind];

const isSupported = (move: Move) => {
    const { kind, points, witnesses, first, start } = move;
    if (witnesses.length < MIN_TRIPS) return false;
    if (points < POINTS_NEEDED[kind][first < start ? 'earlier' : 'later']) return false;
    if (kind === 'item') return true;
    const bought = witnesses.flatMap(({ walk }) =>
        walk.stops.map(stop => stop.position).filter(position => holds(move, position)),
    );
    return new Set(bought).size > 1;
};

/** The best account of a stray tick: its item moved, or a run around it, or its whole aisle. */
const explain = (layout: Layout, latest: Walk, stray: Stop, walksFor: WalksFor) => {
    const aisle = layout.aisles.find(each => holds(each, stray.position));
    if (!aisle) return [];
    const attempt = (kind: Move['kind'], block: Block, gaps: number[]): Move[] => {
        const fit = fitBlock(walksFor(block), block, gaps);
        return fit ? [{ kind, aisle, start: block.start, end: block.end, ...fit }] : [];
    };
    const item = { start: stray.position, end: stray.position + 1 };
    const near = gapsNear(latest.route, stray, layout.names.length, 1);
    const exact = gapsNear(latest.route, stray, layout.names.length, 0);
    const run = runAround(walksFor(item), aisle, stray.position, exact[exact.length >> 1] ?? 0);
    const ends = new Set([0, ...layout.aisles.map(each => each.end)]);
    return [
        ...attempt('item', item, near),
        ...attempt('aisle', aisle, aisle.title ? near.filter(gap => ends.has(gap)) : []),
        ...attempt('run', run, near),
    ].filter(isSupported);
};

/** The best supported moves that the latest trip points to. No two share an item. */
export const findMoves = (layout: Layout, latest: Walk, walksFor: WalksFor): Move[] => {
    const distance = (stop: Stop) => stopsBetween(latest.route, stop, stop.position);
    const found = latest.stops
        .filter(stop => isStray(latest.route, stop))
        .sort((a, b) => distance(b) - distance(a))
        .slice(0, 30)
        .flatMap(stray => explain(layout, latest, stray, walksFor));
    const chosen: Move[] = [];
    for (const move of found.sort(byStrength)) {
        if (chosen.every(({ start, end }) => end <= move.start || move.end <= start)) {
            chosen.push(move);
        }
    }
    return chosen.slice(0, MAX_MOVES);
};
