import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { radius, shadow } from '../../theme/spacing';
import { themed } from '../../theme/themed';
import { Glyph } from './Glyph';
import { Tappable, type TappableProps } from './Tappable';

interface IconButtonProps extends Omit<TappableProps, 'children' | 'style'> {
    icon: LucideIcon;
    color?: ColorName;
    /** On a raised disc, as in headers. */
    round?: boolean;
}

export const IconButton = ({ icon, color, round, ...rest }: IconButtonProps) => {
    const styles = useStyles();
    const ink = rest.on ? 'accent' : (color ?? (round ? 'text' : 'muted'));
    const glyph = <Glyph icon={icon} size={22} color={ink} />;
    return (
        <Tappable {...rest} style={styles.target}>
            {round ? <View style={[styles.disc, rest.on && styles.on]}>{glyph}</View> : glyph}
        </Tappable>
    );
};

const useStyles = themed(colors => ({
    target: { alignItems: 'center' },
    disc: {
        padding: 10,
        borderRadius: radius.full,
        borderWidth: 1,
        borderColor: colors.line,
        backgroundColor: colors.surface,
        boxShadow: shadow.soft,
    },
    on: { backgroundColor: colors.tint, borderColor: colors.tintLine },
}));
