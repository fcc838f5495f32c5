import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useContext } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { MainScreen } from '../screens/Main/MainScreen';
import { dismissOldToast } from '../store/toast.store';
import { SchemeContext } from '../theme/themed';
import type { LaterRoute, Routes } from '../types/navigation';
import { stackSetup } from './stackSetup';

const Stack = createNativeStackNavigator<Routes>();

const { screens, presentation, screenLayout } = stackSetup;

export const AppStack = () => (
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
                animation: useReducedMotion() ? 'none' : 'slide_from_right',
            }}
        >
            <Stack.Screen name="Main" component={MainScreen} />
            {(Object.keys(screens) as LaterRoute[]).map(name => (
                <Stack.Screen key={name} name={name} getComponent={screens[name]} />
            ))}
        </Stack.Navigator>
    </NavigationContainer>
);
