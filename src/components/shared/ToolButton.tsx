import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { space } from '../../theme/spacing';
import { usePalette } from '../../theme/themed';
import { AppText } from './AppText';
import type { Action } from './Pill';
import { Tappable } from './Tappable';

export interface Tool extends Action {
    icon: LucideIcon;
    color?: 'text' | 'error' | 'accent';
}

/** An icon over a caption that breaks after its first word. */
export const ToolButton = ({ label, onPress, icon: Icon, color = 'text' }: Tool) => (
    <Tappable label={label} onPress={onPress} style={styles.tool}>
        <Icon size={20} color={usePalette()[color]} />
        <AppText size="caption" color={color} centered inBar>
            {label.replace(' ', '\n')}
        </AppText>
    </Tappable>
);

const styles = StyleSheet.create({
    tool: { alignItems: 'center', justifyContent: 'flex-start', gap: space.xxs },
});
