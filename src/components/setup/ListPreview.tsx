import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { outlineOf } from '../../domain/outline';
import { commonStrings } from '../../strings/common.strings';
import { space } from '../../theme/spacing';
import type { StoreList } from '../../types/records';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { SectionTitle } from '../shared/SectionTitle';
import { Tappable } from '../shared/Tappable';

const FIRST_ROWS = 5;
const MORE_ROWS = 100;

export const ListPreview = ({ list }: { list: StoreList }) => {
    const [count, setCount] = useState(FIRST_ROWS);
    const rows = outlineOf(list);
    const more = rows.slice(count).filter(row => row.kind === 'item').length;
    return (
        <Card padded>
            {rows.slice(0, count).map(row =>
                row.kind === 'heading' ? (
                    <SectionTitle key={row.key} text={commonStrings.aisle(row.name)} />
                ) : (
                    <AppText key={row.key} size="label">
                        {row.name}
                    </AppText>
                ),
            )}
            {more > 0 && (
                <Tappable
                    label={commonStrings.andMore(more)}
                    onPress={() => setCount(count + MORE_ROWS)}
                    style={styles.more}
                >
                    <AppText size="label" color="accent">
                        {commonStrings.andMore(more)}
                    </AppText>
                </Tappable>
            )}
        </Card>
    );
};

const styles = StyleSheet.create({
    more: { marginVertical: -space.sm },
});
