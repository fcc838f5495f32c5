import { StyleSheet, View } from 'react-native';
import { radius } from '../../theme/spacing';
import { themed } from '../../theme/themed';
import { Gradient } from './Gradient';

/** Only the picture. Its owner gives it a role and a value. */
export const ProgressBar = ({ share }: { share: number }) => {
    const styles = useStyles();
    return (
        <View style={styles.track}>
            <View style={[styles.done, { width: `${share * 100}%` }]}>
                <Gradient style={StyleSheet.absoluteFill} />
            </View>
        </View>
    );
};

const useStyles = themed(colors => ({
    track: { flex: 1, height: 6, borderRadius: radius.full, backgroundColor: colors.line },
    done: { height: 6, borderRadius: radius.full, overflow: 'hidden' },
}));
