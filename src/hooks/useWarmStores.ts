import { useEffect } from 'react';
import { alphabetical, initialsOf } from '../domain/alphabet';
import { STORE_IDS } from '../domain/limits';
import { searchKeysOf } from '../domain/search';
import { records } from '../store/records.store';
import type { StoreId } from '../types/records';

const PAUSE_MS = 50;

const warm = (id: StoreId) => {
    const items = alphabetical(records()[`store:${id}`].itemOrder);
    initialsOf(items);
    searchKeysOf(items);
};

/** Sorts and indexes one store at a time after launch, so that no switch or keystroke has to. */
export const useWarmStores = () =>
    useEffect(() => {
        let timer: ReturnType<typeof setTimeout> | undefined;
        const warmInTurn = ([id, ...others]: readonly StoreId[]) => {
            if (id === undefined) return;
            timer = setTimeout(() => {
                warm(id);
                warmInTurn(others);
            }, PAUSE_MS);
        };
        const frame = requestAnimationFrame(() => warmInTurn(STORE_IDS));
        return () => {
            cancelAnimationFrame(frame);
            clearTimeout(timer);
        };
    }, []);
