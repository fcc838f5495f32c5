import { View } from 'react-native';
import { radius, space } from '../../theme/spacing';
import { themed } from '../../theme/themed';
import { AppText } from './AppText';
import type { Action } from './Pill';
import { Tappable } from './Tappable';

interface ChipProps extends Action {
    /** Given for a chip that is one of a set of choices. Any other chip is a small action. */
    on?: boolean;
    /** Shown in place of a label that is too long for a chip. */
    text?: string;
    bare?: boolean;
}

export const Chip = ({ label, onPress, on, text = label, bare }: ChipProps) => {
    const styles = useStyles();
    return (
        <Tappable label={label} onPress={onPress} on={on} style={styles.target}>
            <View style={bare ? styles.bare : [styles.chip, on && styles.on]}>
                <AppText
                    size="caption"
                    bold
                    centered
                    inBar
                    color={on === false ? 'text' : 'accent'}
                >
                    {text}
                </AppText>
            </View>
        </Tappable>
    );
};

const useStyles = themed(colors => ({
    target: { maxWidth: '100%' },
    bare: { paddingHorizontal: space.xxs },
    chip: {
        paddingHorizontal: 11,
        paddingVertical: 7,
        borderRadius: radius.chip,
        borderWidth: 1,
        borderColor: colors.line,
        backgroundColor: colors.surface,
    },
    on: { backgroundColor: colors.tint, borderColor: colors.tintLine },
}));
