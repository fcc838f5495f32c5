import type { Evidence, Observation } from '../../types/learning';
import type { Witness } from './fit';
import { holds, type Layout } from './layout';
import type { Move } from './moves';

/** The positions whose tick, on every trip, came so many turns after the witness that `fits`. */
const always = (witnesses: readonly Witness[], fits: (turns: number) => boolean): number[] =>
    witnesses
        .map(({ walk, turn }) =>
            walk.stops.filter(stop => fits(stop.turn - turn)).map(stop => stop.position),
        )
        .reduce((shared, positions) => {
            const here = new Set(positions);
            return shared.filter(position => here.has(position));
        });

/** The most exact thing that can be said of every supporting trip. */
const observe = ({ names }: Layout, move: Move): Observation => {
    const others = (fits: (turns: number) => boolean) =>
        always(move.witnesses, fits).filter(position => !holds(move, position));
    const naming = (relation: Exclude<Observation['relation'], 'earlier' | 'later'>, at = -1) => {
        const itemName = names[at];
        return itemName === undefined ? undefined : { relation, itemName };
    };
    const isEarlier = move.first < move.start;
    // Only an item that the move passes tells the shopper something that the list doesn't.
    const passed = isEarlier
        ? { start: move.last, end: move.start }
        : { start: move.end, end: move.first };
    const isPassed = (position: number) => holds(passed, position);
    return (
        naming('rightAfter', others(turns => turns === -1)[0]) ??
        naming('rightBefore', others(turns => turns === 1)[0]) ??
        (isEarlier
            ? naming('before', others(turns => turns > 0).find(isPassed))
            : naming(
                  'after',
                  others(turns => turns < 0)
                      .filter(isPassed)
                      .at(-1),
              )) ?? {
            relation: isEarlier ? 'earlier' : 'later',
        }
    );
};

export const evidenceFor = (layout: Layout, move: Move): Evidence => ({
    trips: move.witnesses.length,
    outOf: Math.max(...move.witnesses.map(({ walk }) => walk.tripsBack)),
    observation: observe(layout, move),
});
