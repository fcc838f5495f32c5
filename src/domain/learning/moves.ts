import { fitBlock, type Fit } from './fit';
import { holds, type Aisle, type Block, type Layout } from './layout';
import { isStray, sight, type Sighting } from './points';
import { runAround } from './runs';
import type { Walk } from './walks';

const MIN_TRIPS = 2;
const MAX_MOVES = 5;
/** Bounds the work on a huge trip. The furthest strays, which cost most walking, go first. */
const MAX_STRAYS = 30;

// Forgetting makes ticks late and never early, so a move towards the till needs more.
const POINTS_NEEDED = {
    item: { earlier: 4, later: 6 },
    aisle: { earlier: 6, later: 8 },
    run: { earlier: 6, later: 8 },
};

// A run is cut to fit the ticks, so it must clearly beat the simpler accounts of them.
const HEAD_START = { item: 2, aisle: 4, run: 0 };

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
    const moved = witnesses.flatMap(({ stops }) => stops.map(stop => stop.position));
    return kind === 'item' || new Set(moved).size > 1;
};

/** The best account of a stray tick: its item moved, or a run around it, or its whole aisle. */
const explain = (layout: Layout, latest: Walk, stray: Sighting, walksFor: WalksFor) => {
    const { position } = stray.stop;
    const aisle = layout.aisles.find(each => holds(each, position));
    if (!aisle) return [];
    const attempt = (kind: Move['kind'], block: Block, gaps: number[]): Move[] => {
        const fit = fitBlock(walksFor(block), block, gaps);
        return fit ? [{ kind, aisle, start: block.start, end: block.end, ...fit }] : [];
    };
    const gapsWithin = (stops: number) => {
        const first = (latest.route[stray.passed - 1 - stops]?.position ?? -1) + 1;
        const last = latest.route[stray.passed + stops]?.position ?? layout.names.length;
        return Array.from({ length: last - first + 1 }, (_, index) => first + index);
    };
    const [exact, near] = [gapsWithin(0), gapsWithin(1)];
    const item = { start: position, end: position + 1 };
    const run = runAround(walksFor(item), aisle, position, exact[exact.length >> 1] ?? 0);
    const ends = new Set([0, ...layout.aisles.map(each => each.end)]);
    return [
        ...attempt('item', item, near),
        ...attempt('aisle', aisle, aisle.title ? near.filter(gap => ends.has(gap)) : []),
        ...attempt('run', run, near),
    ].filter(isSupported);
};

/** The best supported moves that the latest trip points to. No two share an item. */
export const findMoves = (layout: Layout, latest: Walk, walksFor: WalksFor): Move[] => {
    const strays = latest.stops
        .map(stop => sight(latest.route, stop))
        .filter(isStray)
        .sort((a, b) => b.distance - a.distance)
        .slice(0, MAX_STRAYS);
    const found: Move[] = [];
    for (const stray of strays) {
        if (found.some(move => holds(move, stray.stop.position))) continue;
        found.push(...explain(layout, latest, stray, walksFor));
    }
    const chosen: Move[] = [];
    for (const move of found.sort(byStrength)) {
        if (chosen.every(({ start, end }) => end <= move.start || move.end <= start)) {
            chosen.push(move);
        }
    }
    return chosen.slice(0, MAX_MOVES);
};
