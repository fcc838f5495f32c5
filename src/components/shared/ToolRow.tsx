import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/spacing';
import { ToolButton, type Tool } from './ToolButton';

export const ToolRow = ({ tools }: { tools: (Tool | false)[] }) => (
    <View style={styles.row}>
        {tools.map((tool, slot) => tool && <ToolButton key={slot} {...tool} />)}
    </View>
);

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around', gap: space.xs },
});
