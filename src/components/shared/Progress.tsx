import { StyleSheet, View } from 'react-native';
import { ProgressBar } from './ProgressBar';

interface ProgressProps {
    label: string;
    value: number;
    max: number;
    valueText: string;
}

export const Progress = ({ label, value, max, valueText }: ProgressProps) => (
    <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={max}
        aria-valuenow={Math.floor(value)}
        aria-valuetext={valueText}
        style={styles.bar}
    >
        <ProgressBar share={value / max} />
    </View>
);

const styles = StyleSheet.create({
    bar: { flex: 1, flexDirection: 'row' },
});
