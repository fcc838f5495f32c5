export type Side = 'after' | 'before';

/** A place given by name, so that it holds whichever other offers are accepted. */
export interface OfferPlace {
    side: Side;
    /** An item that no offer of the same trip moves. An aisle goes beside this item's aisle. */
    itemName: string;
    /** Items that other offers bring to the same place, nearer to `itemName` than these. */
    nearer: string[];
}

/** What was true of the item, or of one in the group, on every trip that supports a move. */
export type Observation =
    | { relation: 'rightAfter' | 'rightBefore' | Side; itemName: string }
    | { relation: 'earlier' | 'later' };

export interface Evidence {
    /** How many trips support the move. */
    trips: number;
    /** How many trips back the oldest of them lies. Equal to `trips` when they are the last. */
    outOf: number;
    observation: Observation;
}

export type OfferSubject =
    | { kind: 'item' | 'run' | 'unplaced' }
    | {
          kind: 'aisle';
          title: string;
          /** The store's unplaced items, which stay at the end when the last aisle changes. */
          waiting: string[];
      };

export type MoveOffer = OfferSubject & {
    /** Every item that would move. The first is different in each offer of a trip. */
    itemNames: string[];
    place: OfferPlace;
    evidence: Evidence;
};
