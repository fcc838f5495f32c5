import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { radius } from '../../theme/spacing';
import { themed, usePalette } from '../../theme/themed';

interface EmblemProps {
    icon: LucideIcon;
    danger?: boolean;
    strokeWidth?: number;
}

/** An icon in a tinted circle, heading a dialog or an empty state. */
export const Emblem = ({ icon: Icon, danger, strokeWidth = 1.5 }: EmblemProps) => {
    const styles = useStyles();
    const colors = usePalette();
    return (
        <View style={[styles.circle, danger && styles.danger]}>
            <Icon
                size={36}
                strokeWidth={strokeWidth}
                color={danger ? colors.error : colors.brand}
            />
        </View>
    );
};

const useStyles = themed(colors => ({
    circle: {
        alignSelf: 'center',
        padding: 22,
        borderRadius: radius.full,
        backgroundColor: colors.tint,
    },
    danger: { backgroundColor: colors.errorFill },
}));
