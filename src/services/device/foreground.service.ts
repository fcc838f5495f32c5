import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** False also while iOS only covers the app, as with Control Centre, since that stops a video too. */
export const useIsInFront = () => {
    const [isInFront, setInFront] = useState(AppState.currentState !== 'background');
    useEffect(() => {
        const subscription = AppState.addEventListener('change', state =>
            setInFront(state === 'active'),
        );
        return () => subscription.remove();
    }, []);
    return isInFront;
};
