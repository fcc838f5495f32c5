import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashGuard } from './src/components/app/CrashGuard';
import { OverlayHost } from './src/components/app/OverlayHost';
import { SavedData } from './src/components/app/SavedData';
import { Themed } from './src/components/app/Themed';
import { AppStack } from './src/navigation/AppStack';

export const App = () => (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Themed>
            <CrashGuard>
                <SavedData>
                    <OverlayHost>
                        <AppStack />
                    </OverlayHost>
                </SavedData>
            </CrashGuard>
        </Themed>
    </SafeAreaProvider>
);
