import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useGoBack } from '../../hooks/useGoBack';
import { commonStrings } from '../../strings/common.strings';
import { size, space } from '../../theme/spacing';
import { themed } from '../../theme/themed';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface TopBarProps {
    title: string;
    buttons?: ReactNode;
    /** Controls beneath the title row. */
    children?: ReactNode;
}

/** The header of every screen but Main. */
export const TopBar = ({ title, buttons, children }: TopBarProps) => {
    const styles = useStyles();
    const leave = useGoBack();
    return (
        <View style={styles.bar}>
            <View style={styles.row}>
                <IconButton round icon={ArrowLeft} label={commonStrings.back} onPress={leave} />
                <AppText role="heading" aria-level={1} bold inBar style={styles.title}>
                    {title}
                </AppText>
                {buttons}
            </View>
            {children}
        </View>
    );
};

const useStyles = themed(colors => ({
    bar: {
        paddingVertical: space.xxs,
        borderBottomWidth: 1,
        borderColor: colors.line,
        backgroundColor: colors.surface,
    },
    row: {
        minHeight: size.bar,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.xs,
        paddingHorizontal: 14,
    },
    title: { flex: 1, paddingLeft: space.xxs },
}));
