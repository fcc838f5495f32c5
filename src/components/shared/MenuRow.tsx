import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../../theme/spacing';
import { usePalette } from '../../theme/themed';
import { AppText } from './AppText';
import { Tappable, type TappableProps } from './Tappable';

export interface MenuRowProps extends Pick<TappableProps, 'label' | 'onPress' | 'role' | 'on'> {
    icon?: LucideIcon;
    detail?: string;
    color?: 'text' | 'error' | 'accent';
    /** In place of the chevron. */
    trailing?: ReactNode;
}

export const MenuRow = ({
    icon: Icon,
    label,
    detail,
    color = 'text',
    trailing,
    ...rest
}: MenuRowProps) => {
    const colors = usePalette();
    return (
        <Tappable {...rest} label={detail ? `${label}, ${detail}` : label} style={styles.row}>
            {Icon && <Icon size={22} color={colors[color]} />}
            <View style={styles.words}>
                <AppText size="label" color={color} bold={color === 'accent'}>
                    {label}
                </AppText>
                {Boolean(detail) && (
                    <AppText size="caption" color="muted">
                        {detail}
                    </AppText>
                )}
            </View>
            {trailing ?? <ChevronRight size={20} color={colors.muted} />}
        </Tappable>
    );
};

const styles = StyleSheet.create({
    row: {
        minHeight: size.bar,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingHorizontal: space.md,
    },
    words: { flex: 1, paddingVertical: space.xs },
});
