import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space } from '../../theme/spacing';
import { themed } from '../../theme/themed';

export const Card = ({ children, padded }: { children: ReactNode; padded?: boolean }) => {
    const styles = useStyles();
    return <View style={[styles.card, padded && styles.padded]}>{children}</View>;
};

const useStyles = themed(colors => ({
    card: {
        borderRadius: radius.card,
        borderWidth: 1,
        borderColor: colors.line,
        backgroundColor: colors.surface,
    },
    padded: { gap: space.xs, padding: space.md },
}));
