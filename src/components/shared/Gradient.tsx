import LinearGradient from 'react-native-linear-gradient';
import { usePalette } from '../../theme/themed';
import type { GradientProps } from '../../types/platform';

const CORNERS = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

/** The brand gradient. It takes no children: the library's legacy view does not lay them out. */
export const Gradient = ({ style }: GradientProps) => {
    const { brand, brandSoft } = usePalette();
    return <LinearGradient {...CORNERS} colors={[brand, brandSoft]} style={style} />;
};
