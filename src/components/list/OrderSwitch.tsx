import { View } from 'react-native';
import { hapticsService } from '../../services/device/haptics.service';
import { changeSettings, useSetting } from '../../store/settings.store';
import { listStrings } from '../../strings/list.strings';
import { radius, space } from '../../theme/spacing';
import { themed } from '../../theme/themed';
import type { ListView } from '../../types/records';
import { AppText } from '../shared/AppText';
import { Tappable } from '../shared/Tappable';

const VIEWS: ListView[] = ['store', 'alpha'];

export const OrderSwitch = () => {
    const styles = useStyles();
    const current = useSetting('listView');
    return (
        <View role="group" aria-label={listStrings.order} style={styles.track}>
            {VIEWS.map(listView => {
                const [label, on] = [listStrings.views[listView], listView === current];
                const choose = () => {
                    hapticsService.play('tick');
                    changeSettings({ listView });
                };
                return (
                    <Tappable
                        key={label}
                        label={label}
                        on={on}
                        onPress={choose}
                        style={styles.half}
                    >
                        <View style={[styles.thumb, on && styles.on]}>
                            <AppText size="label" color={on ? 'white' : 'text'} bold centered inBar>
                                {label}
                            </AppText>
                        </View>
                    </Tappable>
                );
            })}
        </View>
    );
};

const useStyles = themed(colors => ({
    track: {
        flexDirection: 'row',
        marginTop: space.xxs,
        marginHorizontal: space.md,
        marginBottom: space.xs,
        borderRadius: radius.full,
        backgroundColor: colors.quiet,
    },
    half: { flex: 1, padding: space.xxs },
    thumb: { flexGrow: 1, justifyContent: 'center', borderRadius: radius.full },
    on: { backgroundColor: colors.fill },
}));
