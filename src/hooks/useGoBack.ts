import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { systemService } from '../services/device/system.service';

/** Gives a screen its way back, which the system's Back also takes while the screen is in front. */
export const useGoBack = () => {
    const navigation = useNavigation();
    const leave = useCallback(() => navigation.goBack(), [navigation]);
    useFocusEffect(useCallback(() => systemService.onBack(leave), [leave]));
    return leave;
};
