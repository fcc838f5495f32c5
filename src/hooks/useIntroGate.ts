import { createContext, useCallback, useState } from 'react';
import { records } from '../store/records.store';

export const LeaveIntroContext = createContext(() => {});

/** Decided once, at launch: `introWatched` is saved when the video ends, but Continue leaves it. */
export const useIntroGate = () => {
    const [isGated, setGated] = useState(() => !records().app.introWatched);
    return { isGated, leave: useCallback(() => setGated(false), []) };
};
