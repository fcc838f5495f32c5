import type { LucideIcon } from 'lucide-react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { commonStrings } from '../../strings/common.strings';
import { themed } from '../../theme/themed';
import { EmptyState } from '../shared/EmptyState';
import { ReadableStatusBar } from '../shared/ReadableStatusBar';

interface HaltProps {
    icon: LucideIcon;
    title: string;
    detail: string;
    onRetry: () => void;
}

/** Stands in for the whole app when it cannot go on. */
export const Halt = ({ onRetry, ...words }: HaltProps) => (
    <SafeAreaView role="main" style={useStyles().screen}>
        <ReadableStatusBar />
        <EmptyState {...words} action={{ label: commonStrings.tryAgain, onPress: onRetry }} />
    </SafeAreaView>
);

const useStyles = themed(colors => ({
    screen: { flex: 1, backgroundColor: colors.page },
}));
