import type {
    NativeStackNavigationOptions,
    NativeStackNavigationProp,
} from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

/** The screens that load on demand. */
export type LaterRoute = 'Intro' | 'Replay' | 'List' | 'Trips' | 'Setup' | 'Settings' | 'About';

export type Routes = Record<'Main' | LaterRoute, undefined>;

export type Navigation = NativeStackNavigationProp<Routes>;

/** How the stack differs between the phones and the browser. */
export interface StackSetup {
    presentation: NativeStackNavigationOptions['presentation'];
    screenLayout?: (props: { children: ReactElement }) => ReactElement;
    screens: Record<LaterRoute, () => ComponentType>;
}
