import type { LucideIcon } from 'lucide-react-native';
import type { ColorName } from '../../theme/colors';
import { shadow, size, space } from '../../theme/spacing';
import { themed, usePalette } from '../../theme/themed';
import { AppText } from './AppText';
import { Springy } from './Springy';

const INK = {
    main: 'white',
    danger: 'white',
    soft: 'accent',
    quiet: 'text',
    disabled: 'muted',
} satisfies Record<string, ColorName>;

export interface Action {
    label: string;
    onPress: () => void;
}

export interface PillProps extends Action {
    look?: Exclude<keyof typeof INK, 'disabled'>;
    icon?: LucideIcon;
    disabled?: boolean;
    small?: boolean;
}

export const Pill = ({ label, onPress, look = 'main', icon: Icon, disabled, small }: PillProps) => {
    const styles = useStyles();
    const colors = usePalette();
    const shown = disabled ? 'disabled' : look;
    return (
        <Springy
            label={label}
            onPress={onPress}
            disabled={disabled}
            style={[styles.pill, !small && styles.tall, styles[shown]]}
        >
            {Icon && <Icon size={20} color={colors[INK[shown]]} />}
            <AppText bold centered inBar size={small ? 'label' : 'body'} color={INK[shown]}>
                {label}
            </AppText>
        </Springy>
    );
};

const useStyles = themed(colors => ({
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.xs,
        paddingHorizontal: space.md,
        paddingVertical: space.xxs,
        borderRadius: size.bar / 2,
    },
    tall: { minHeight: size.bar },
    main: { backgroundColor: colors.fill, boxShadow: shadow.cast(colors.fill) },
    danger: { backgroundColor: colors.danger, boxShadow: shadow.cast(colors.danger) },
    soft: { backgroundColor: colors.tint, borderWidth: 1, borderColor: colors.tintLine },
    quiet: { backgroundColor: colors.quiet },
    disabled: { backgroundColor: colors.disabled },
}));
