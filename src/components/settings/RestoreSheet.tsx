import { View } from 'react-native';
import type { Backup } from '../../domain/backup';
import { STORE_IDS } from '../../domain/limits';
import { closing } from '../../store/overlay.store';
import { settingsStrings } from '../../strings/settings.strings';
import { dateAndTime } from '../../strings/time.strings';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { Pill } from '../shared/Pill';
import { Sheet } from '../shared/Sheet';

interface RestoreSheetProps {
    backup: Backup;
    onRestore: () => void;
}

export const RestoreSheet = ({ backup: { createdAt, records }, onRestore }: RestoreSheetProps) => (
    <Sheet
        title={settingsStrings.restoreTitle}
        detail={settingsStrings.restoreDetail(dateAndTime(createdAt))}
        confirm={<Pill label={settingsStrings.restoreConfirm} onPress={closing(onRestore)} />}
    >
        <Card padded>
            {STORE_IDS.map(id => (
                <View key={id}>
                    <AppText size="label" bold>
                        {records[`store:${id}`].name}
                    </AppText>
                    <AppText size="caption" color="muted">
                        {settingsStrings.storeSummary(
                            records[`store:${id}`].itemOrder.length,
                            records[`selections:${id}`].length,
                            records[`trips:${id}`].trips.length,
                        )}
                    </AppText>
                </View>
            ))}
        </Card>
    </Sheet>
);
