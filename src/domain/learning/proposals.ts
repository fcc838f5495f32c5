import type { Evidence, MoveOffer, OfferSubject, Side } from '../../types/learning';
import { evidenceFor } from './evidence';
import type { Layout } from './layout';
import type { Move } from './moves';
import { isStray, sight } from './points';
import { countBelow, type Stop } from './route';
import type { Walk } from './walks';

/** An offer that does not yet know of the others that lead to the same place. */
interface Proposal {
    subject: OfferSubject;
    itemNames: string[];
    evidence: Evidence;
    side: Side;
    anchor: string;
    /** When it was reached on the latest trip. */
    turn: number;
}

/** Whether an offer would move the item at this position, which makes it no anchor. */
type IsMoving = (position: number) => boolean;

const gapFor = ({ kind, first, last }: Move, { observation }: Evidence) => {
    if (observation.relation === 'rightAfter') return first;
    if (observation.relation === 'rightBefore') return last;
    return kind === 'aisle' ? first : (first + last) >> 1;
};

export const proposeMove = (layout: Layout, move: Move, isMoving: IsMoving): Proposal[] => {
    const evidence = evidenceFor(layout, move);
    const gap = gapFor(move, evidence);
    const nearest = (side: Side) => {
        let position = side === 'after' ? gap - 1 : gap;
        while (isMoving(position)) position += side === 'after' ? -1 : 1;
        const anchor = layout.names[position];
        return anchor === undefined ? undefined : { side, anchor };
    };
    // Where a heading falls in the gap, the side decides which aisle the item joins.
    const likelier = evidence.observation.relation === 'rightBefore' ? 'before' : 'after';
    const place = nearest(likelier) ?? nearest('after') ?? nearest('before');
    if (!place) return [];
    const { kind, aisle } = move;
    const names = layout.names.slice(move.start, move.end);
    const waiting = [...layout.unplaced.values()];
    return [
        {
            subject: kind === 'aisle' ? { kind, title: aisle.title, waiting } : { kind },
            itemNames: kind === 'aisle' ? [...names, ...new Set(aisle.repeats)] : names,
            evidence,
            turn: move.witnesses[0]?.turn ?? 0,
            ...place,
        },
    ];
};

/** A lone stray may have been forgotten. Strays from one stretch of the list were a detour. */
const isLandmark = ({ stops, route }: Walk, stop: Stop, index: number) => {
    const stretch = ({ position }: Stop) => countBelow(route, 'position', position);
    return (
        !isStray(sight(route, stop)) ||
        [stops[index - 1], stops[index + 1]].some(
            other => other && isStray(sight(route, other)) && stretch(other) === stretch(stop),
        )
    );
};

/** Each unplaced item of a trip goes after the last landmark before it, or before the first. */
export const proposePlaces = (layout: Layout, walk: Walk, isMoving: IsMoving): Proposal[] => {
    const landmarks = walk.stops.filter(
        (stop, index) => !isMoving(stop.position) && isLandmark(walk, stop, index),
    );
    return walk.unplaced.flatMap(({ itemName, turn }): Proposal[] => {
        const landmark = landmarks[Math.max(0, countBelow(landmarks, 'turn', turn) - 1)];
        const anchor = landmark && layout.names[landmark.position];
        if (!landmark || anchor === undefined) return [];
        const side = landmark.turn < turn ? 'after' : 'before';
        const exactly = side === 'after' ? 'rightAfter' : 'rightBefore';
        const relation = Math.abs(landmark.turn - turn) === 1 ? exactly : side;
        return [
            {
                subject: { kind: 'unplaced' },
                itemNames: [itemName],
                evidence: { trips: 1, outOf: 1, observation: { relation, itemName: anchor } },
                side,
                anchor,
                turn,
            },
        ];
    });
};

/** Items stay in their anchor's aisle, so they come nearer to it than another aisle can. */
const isNearer = (one: Proposal, than: Proposal) => {
    if (one.anchor !== than.anchor || one.side !== than.side) return false;
    const isAisle = than.subject.kind === 'aisle';
    if (isAisle !== (one.subject.kind === 'aisle')) return isAisle;
    return one.side === 'after' ? one.turn < than.turn : one.turn > than.turn;
};

export const toOffers = (proposals: readonly Proposal[]): MoveOffer[] =>
    proposals.map(proposal => {
        const { subject, itemNames, evidence, side, anchor } = proposal;
        const nearer = proposals
            .filter(other => isNearer(other, proposal))
            .flatMap(other => other.itemNames);
        return { ...subject, itemNames, evidence, place: { side, itemName: anchor, nearer } };
    });
