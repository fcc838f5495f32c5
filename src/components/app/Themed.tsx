import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { systemService } from '../../services/device/system.service';
import { useSetting } from '../../store/settings.store';
import { SchemeContext } from '../../theme/themed';

export const Themed = ({ children }: { children: ReactNode }) => {
    const appearance = useSetting('appearance');
    const system = useColorScheme() === 'dark' ? 'dark' : 'light';
    useEffect(() => systemService.setAppearance(appearance), [appearance]);
    return (
        <SchemeContext value={appearance === 'system' ? system : appearance}>
            {children}
        </SchemeContext>
    );
};
