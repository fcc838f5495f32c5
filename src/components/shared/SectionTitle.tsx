import { StyleSheet } from 'react-native';
import { space } from '../../theme/spacing';
import { AppText } from './AppText';

export const SectionTitle = ({ text, spaced }: { text: string; spaced?: boolean }) => (
    <AppText
        role="heading"
        aria-level={2}
        size="caption"
        color="muted"
        bold
        style={[styles.title, spaced && styles.spaced]}
    >
        {text}
    </AppText>
);

const styles = StyleSheet.create({
    title: { textTransform: 'uppercase', letterSpacing: 0.5 },
    spaced: { paddingTop: space.md, paddingBottom: space.xs, paddingHorizontal: space.xxs },
});
