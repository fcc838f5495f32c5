import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { memo, type Ref } from 'react';
import { View, type TextInput } from 'react-native';
import { commonStrings } from '../../strings/common.strings';
import { radius, size, space } from '../../theme/spacing';
import { themed } from '../../theme/themed';
import { BAR_TEXT_SCALE, textMetrics } from '../../theme/typography';
import { Glyph } from './Glyph';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface SearchBoxProps {
    label: string;
    placeholder: string;
    value: string;
    onChangeText: (text: string) => void;
    onHeader?: boolean;
    ref?: Ref<TextInput>;
}

interface AdornmentsProps extends Pick<SearchBoxProps, 'onChangeText'> {
    isFilled: boolean;
}

const Adornments = memo(({ isFilled, onChangeText }: AdornmentsProps) => {
    const styles = useStyles();
    return (
        <>
            <View style={styles.lens}>
                <Glyph icon={Search} size={20} color="muted" />
            </View>
            {isFilled && (
                <View style={styles.clear}>
                    <IconButton
                        icon={X}
                        label={commonStrings.clearText}
                        onPress={() => onChangeText('')}
                    />
                </View>
            )}
        </>
    );
});

export const SearchBox = ({ onHeader, ...field }: SearchBoxProps) => {
    const styles = useStyles();
    const isFilled = field.value !== '';
    return (
        <View style={styles.box}>
            <Input
                {...field}
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="search"
                maxFontSizeMultiplier={BAR_TEXT_SCALE}
                style={[styles.input, isFilled && styles.filled, onHeader && styles.onHeader]}
            />
            <Adornments isFilled={isFilled} onChangeText={field.onChangeText} />
        </View>
    );
};

const useStyles = themed(colors => ({
    box: { justifyContent: 'center' },
    input: {
        paddingLeft: size.touch,
        borderRadius: radius.card,
        fontSize: textMetrics('body', BAR_TEXT_SCALE).fontSize,
    },
    filled: { paddingRight: size.touch },
    onHeader: { borderColor: colors.surface, outlineColor: colors.white },
    lens: { position: 'absolute', left: space.md, pointerEvents: 'none' },
    clear: { position: 'absolute', right: 0 },
}));
