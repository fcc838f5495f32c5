import { useEffect } from 'react';
import { listenTo } from '../core/windowEvents.web';

export const useKeepAwake = () =>
    useEffect(() => {
        if (!('wakeLock' in navigator)) return;
        // A browser may refuse, on low battery for one, and drops the lock when the page is hidden.
        const request = () => navigator.wakeLock.request('screen').catch(() => null);
        let lock = request();
        const release = () => void lock.then(held => held?.release());
        const stopListening = listenTo(['visibilitychange'], () => {
            release();
            if (!document.hidden) lock = request();
        });
        return () => {
            stopListening();
            release();
        };
    }, []);
