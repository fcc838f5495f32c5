import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { StackSetup } from '../types/navigation';
import { onDemand, useLoadTheRest } from './onDemand.web';

const Layer = ({ children }: { children: ReactNode }) => {
    useLoadTheRest();
    return <View style={[styles.layer, !useIsFocused() && styles.covered]}>{children}</View>;
};

export const stackSetup: StackSetup = {
    // An opaque screen would take those below out of the layout, where a list measures no height
    // and loses its place. So they stay laid out, and are only made invisible.
    presentation: 'transparentModal',
    screenLayout: ({ children }) => <Layer>{children}</Layer>,
    screens: {
        Intro: onDemand(async () => (await import('../screens/Intro/IntroScreen')).IntroScreen),
        Replay: onDemand(async () => (await import('../screens/Intro/ReplayScreen')).ReplayScreen),
        List: onDemand(async () => (await import('../screens/List/ListScreen')).ListScreen),
        Trips: onDemand(async () => (await import('../screens/Trips/TripsScreen')).TripsScreen),
        Setup: onDemand(async () => (await import('../screens/Setup/SetupScreen')).SetupScreen),
        Settings: onDemand(
            async () => (await import('../screens/Settings/SettingsScreen')).SettingsScreen,
        ),
        About: onDemand(async () => (await import('../screens/Settings/AboutScreen')).AboutScreen),
    },
};

const styles = StyleSheet.create({
    layer: { flex: 1 },
    covered: { visibility: 'hidden' } as ViewStyle,
});
