import { View, type TextInputProps } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { space } from '../../theme/spacing';
import { themed } from '../../theme/themed';
import { AppText } from './AppText';
import { Input } from './Input';

interface FieldProps extends TextInputProps {
    label: string;
    error?: string;
}

/** A one-line field with its label notched into the outline and its error beneath. */
export const Field = ({ label, error, ...rest }: FieldProps) => {
    const styles = useStyles();
    useAnnouncement(error);
    return (
        <View style={styles.field}>
            <Input
                returnKeyType="done"
                {...rest}
                label={label}
                aria-invalid={Boolean(error)}
                style={Boolean(error) && styles.invalid}
            />
            <AppText
                aria-hidden
                size="caption"
                bold
                inBar
                color={error ? 'error' : 'accent'}
                style={styles.label}
            >
                {label}
            </AppText>
            {Boolean(error) && (
                <AppText role="alert" size="caption" color="error" style={styles.error}>
                    {error}
                </AppText>
            )}
        </View>
    );
};

const useStyles = themed(colors => ({
    field: { paddingTop: space.xs },
    invalid: { borderColor: colors.error },
    label: {
        position: 'absolute',
        top: 0,
        left: space.sm,
        paddingHorizontal: space.xxs,
        backgroundColor: colors.surface,
        pointerEvents: 'none',
    },
    error: { paddingTop: space.xxs, paddingHorizontal: space.md },
}));
