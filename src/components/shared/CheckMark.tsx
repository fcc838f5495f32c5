import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { View } from 'react-native';
import { radius } from '../../theme/spacing';
import { themed, usePalette } from '../../theme/themed';

interface CheckMarkProps {
    on: boolean;
    /** The green circle of something picked up, in place of the orange box of something chosen. */
    round?: boolean;
}

export const CheckMark = memo(({ on, round }: CheckMarkProps) => {
    const styles = useStyles();
    const colors = usePalette();
    const filled = round ? styles.picked : styles.chosen;
    return (
        <View style={[styles.box, round && styles.circle, on && filled]}>
            {on && <Check size={16} strokeWidth={3} color={colors.white} />}
        </View>
    );
});

const useStyles = themed(colors => ({
    box: {
        width: 24,
        height: 24,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 8,
        borderWidth: 2,
        borderColor: colors.outline,
    },
    circle: { width: 28, height: 28, borderRadius: radius.full },
    chosen: { backgroundColor: colors.brand, borderColor: colors.brand },
    picked: { backgroundColor: colors.goMark, borderColor: colors.goMark },
}));
