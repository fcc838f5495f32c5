import { useState, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { radius, size, space } from '../../theme/spacing';
import { themed, usePalette } from '../../theme/themed';
import { fieldText } from '../../theme/typography';

interface InputProps extends TextInputProps {
    label: string;
    ref?: Ref<TextInput>;
}

/** Every text field: a name, the app's type, and an outline that lights up with focus. */
export const Input = ({ label, style, onFocus, onBlur, ...rest }: InputProps) => {
    const styles = useStyles();
    const colors = usePalette();
    const [focused, setFocused] = useState(false);
    return (
        <TextInput
            autoComplete="off"
            placeholderTextColor={colors.muted}
            cursorColor={colors.brand}
            disableFullscreenUI
            {...rest}
            aria-label={label}
            style={[styles.input, focused && styles.focused, style]}
            onFocus={event => {
                setFocused(true);
                onFocus?.(event);
            }}
            onBlur={event => {
                setFocused(false);
                onBlur?.(event);
            }}
        />
    );
};

const useStyles = themed(colors => ({
    input: {
        ...fieldText,
        minHeight: size.touch,
        paddingHorizontal: space.md,
        paddingVertical: space.xs,
        borderRadius: radius.input,
        borderWidth: 1,
        borderColor: colors.outline,
        outlineStyle: 'solid',
        outlineWidth: 0,
        backgroundColor: colors.surface,
        color: colors.text,
    },
    focused: { borderColor: colors.brand, outlineColor: colors.brand, outlineWidth: 1 },
}));
