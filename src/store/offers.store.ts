import { applyOffer } from '../domain/learning/applyOffer';
import { suggestMoves } from '../domain/learning/suggestMoves';
import type { MoveOffer } from '../types/learning';
import type { StoreId } from '../types/records';
import { markPlaced, settleItems } from './items.store';
import { editList } from './lists.store';
import { records } from './records.store';
import { undoable } from './undo.store';

export const currentOffers = (id: StoreId) =>
    suggestMoves(records()[`store:${id}`], records()[`trips:${id}`]);

export const acceptOffer = (id: StoreId, offer: MoveOffer) =>
    undoable(() => {
        editList(id, applyOffer(records()[`store:${id}`], offer));
        markPlaced(id, offer.itemNames);
    });

export const declineOffer = (id: StoreId, offer: MoveOffer) =>
    undoable(() => settleItems(id, offer.itemNames));
