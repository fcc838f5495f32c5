import { Appearance, AppState, BackHandler } from 'react-native';
import type { SystemService } from '../../types/platform';

export const systemService: SystemService = {
    onBack: handler => {
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            handler();
            return true;
        });
        return () => subscription.remove();
    },
    onBackground: listener => {
        const subscription = AppState.addEventListener('change', state => {
            if (state === 'background') listener();
        });
        return () => subscription.remove();
    },
    holdOpen: () => () => {},
    setAppearance: appearance =>
        Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
};
