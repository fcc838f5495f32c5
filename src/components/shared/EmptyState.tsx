import type { LucideIcon } from 'lucide-react-native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../theme/spacing';
import { AppText } from './AppText';
import { Emblem } from './Emblem';
import { Pill, type PillProps } from './Pill';

interface EmptyStateProps {
    icon: LucideIcon;
    title: string;
    detail?: string;
    action: PillProps;
}

export const EmptyState = ({ icon, title, detail, action }: EmptyStateProps) => (
    <ScrollView contentContainerStyle={styles.content}>
        <Emblem icon={icon} />
        <AppText role="heading" aria-level={1} bold centered>
            {title}
        </AppText>
        {detail !== undefined && (
            <AppText size="label" color="muted" centered>
                {detail}
            </AppText>
        )}
        <View style={styles.action}>
            <Pill {...action} small />
        </View>
    </ScrollView>
);

const styles = StyleSheet.create({
    content: { flexGrow: 1, justifyContent: 'center', gap: space.md, padding: space.lg },
    action: { alignSelf: 'center', minWidth: 180, maxWidth: '100%' },
});
