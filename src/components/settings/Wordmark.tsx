import { StyleSheet, View } from 'react-native';
import { commonStrings } from '../../strings/common.strings';
import { space } from '../../theme/spacing';
import { AppText } from '../shared/AppText';
import { Gradient } from '../shared/Gradient';

export const Wordmark = ({ caption }: { caption: string }) => (
    <View style={styles.wordmark}>
        <AppText size="display" bold inBar style={styles.name}>
            {commonStrings.appName}
        </AppText>
        <Gradient style={styles.stroke} />
        <AppText size="caption" color="muted" centered>
            {caption}
        </AppText>
    </View>
);

const styles = StyleSheet.create({
    wordmark: { alignItems: 'center', paddingTop: space.xxl, paddingBottom: space.xl },
    name: { letterSpacing: -1 },
    stroke: { width: 60, height: 6, borderRadius: 3, marginTop: space.xs, marginBottom: space.sm },
});
