import { IntroScreen } from '../screens/Intro/IntroScreen';
import { ReplayScreen } from '../screens/Intro/ReplayScreen';
import { ListScreen } from '../screens/List/ListScreen';
import { AboutScreen } from '../screens/Settings/AboutScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { SetupScreen } from '../screens/Setup/SetupScreen';
import { TripsScreen } from '../screens/Trips/TripsScreen';
import type { StackSetup } from '../types/navigation';

export const stackSetup: StackSetup = {
    presentation: 'card',
    // Metro moves each import to its first use, so a screen's code runs only once it is opened.
    screens: {
        Intro: () => IntroScreen,
        Replay: () => ReplayScreen,
        List: () => ListScreen,
        Trips: () => TripsScreen,
        Setup: () => SetupScreen,
        Settings: () => SettingsScreen,
        About: () => AboutScreen,
    },
};
