import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { themed } from '../../theme/themed';
import {
    BAR_TEXT_SCALE,
    fonts,
    TEXT_SIZES,
    textMetrics,
    type TextSize,
} from '../../theme/typography';

interface AppTextProps extends TextProps {
    size?: TextSize;
    color?: ColorName;
    bold?: boolean;
    centered?: boolean;
    /** The text sits in a fixed bar, so it grows only so far with the system's text size. */
    inBar?: boolean;
}

export const AppText = ({
    size = 'body',
    color = 'text',
    bold,
    centered,
    inBar,
    style,
    ...rest
}: AppTextProps) => (
    <Text
        {...rest}
        maxFontSizeMultiplier={inBar ? BAR_TEXT_SCALE : undefined}
        style={[
            bold ? styles.bold : styles.regular,
            (inBar ? barSizes : sizes)[size],
            useColors()[color],
            centered && styles.centered,
            style,
        ]}
    />
);

const sizesUpTo = (maxScale?: number) =>
    StyleSheet.create(
        Object.fromEntries(TEXT_SIZES.map(size => [size, textMetrics(size, maxScale)])),
    );

const sizes = sizesUpTo();
const barSizes = sizesUpTo(BAR_TEXT_SCALE);

const useColors = themed(colors =>
    Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

const styles = StyleSheet.create({
    regular: { fontFamily: fonts.regular, flexShrink: 1, minWidth: 0, maxWidth: '100%' },
    bold: { fontFamily: fonts.bold, flexShrink: 1, minWidth: 0, maxWidth: '100%' },
    centered: { textAlign: 'center' },
});
