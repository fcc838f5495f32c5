import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import type { ColorName } from '../../theme/colors';
import { usePalette } from '../../theme/themed';

interface GlyphProps {
    icon: LucideIcon;
    size: number;
    color: ColorName;
}

/** An icon that stays as it is when its owner renders again, since SVG is slow to render. */
export const Glyph = memo(({ icon: Icon, size, color }: GlyphProps) => (
    <Icon size={size} color={usePalette()[color]} />
));
