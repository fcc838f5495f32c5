import { useEffect } from 'react';
import { alphabetical, initialsOf } from '../domain/alphabet';
import { STORE_IDS } from '../domain/limits';
import { searchKeysOf } from '../domain/search';
import { afterPaint } from '../services/core/frame.service';
import { records } from '../store/records.store';
import type { StoreId } from '../types/records';

const warm = (id: StoreId) => {
    const items = alphabetical(records()[`store:${id}`].itemOrder);
    initialsOf(items);
    searchKeysOf(items);
};

/** Sorts and indexes one store at a time after launch, so that no switch or keystroke has to. */
export const useWarmStores = () =>
    useEffect(() => {
        let cancel: (() => void) | undefined;
        const warmInTurn = ([id, ...others]: readonly StoreId[]) => {
            if (id === undefined) return;
            cancel = afterPaint(() => {
                warm(id);
                warmInTurn(others);
            });
        };
        warmInTurn(STORE_IDS);
        return () => cancel?.();
    }, []);
