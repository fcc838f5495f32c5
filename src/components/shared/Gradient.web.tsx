import { View, type ViewStyle } from 'react-native';
import { themed } from '../../theme/themed';
import type { GradientProps } from '../../types/platform';

export const Gradient = ({ style }: GradientProps) => <View style={[useStyles().fill, style]} />;

const useStyles = themed(({ brand, brandSoft }) => ({
    fill: { backgroundImage: `linear-gradient(135deg, ${brand}, ${brandSoft})` } as ViewStyle,
}));
