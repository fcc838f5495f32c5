import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useContext } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { LeaveIntroContext, useIntroGate } from '../hooks/useIntroGate';
import { MainScreen } from '../screens/Main/MainScreen';
import { dismissOldToast } from '../store/toast.store';
import { SchemeContext } from '../theme/themed';
import type { LaterRoute, Routes } from '../types/navigation';
import { stackSetup } from './stackSetup';

const Stack = createNativeStackNavigator<Routes>();

const { screens, presentation, screenLayout } = stackSetup;

const BEYOND_MAIN = (Object.keys(screens) as LaterRoute[]).filter(name => name !== 'Intro');

export const AppStack = () => {
    const { isGated, leave } = useIntroGate();
    return (
        <LeaveIntroContext value={leave}>
            <NavigationContainer
                theme={useContext(SchemeContext) === 'dark' ? DarkTheme : DefaultTheme}
                onStateChange={dismissOldToast}
                documentTitle={{ enabled: false }}
            >
                <Stack.Navigator
                    screenLayout={screenLayout}
                    screenOptions={{
                        headerShown: false,
                        presentation,
                        // From iOS 26 a swipe anywhere would go back, even one along the seek bar.
                        fullScreenGestureEnabled: false,
                        animation: useReducedMotion() ? 'none' : 'slide_from_right',
                    }}
                >
                    {/* One side exists at a time: Back cannot cross, and no player stays mounted. */}
                    {isGated ? (
                        <Stack.Screen name="Intro" getComponent={screens.Intro} />
                    ) : (
                        <>
                            <Stack.Screen name="Main" component={MainScreen} />
                            {BEYOND_MAIN.map(name => (
                                <Stack.Screen key={name} name={name} getComponent={screens[name]} />
                            ))}
                        </>
                    )}
                </Stack.Navigator>
            </NavigationContainer>
        </LeaveIntroContext>
    );
};
