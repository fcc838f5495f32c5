import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { themed } from '../../theme/themed';
import { Card } from './Card';
import { SectionTitle } from './SectionTitle';

/** A card of rows with lines between them. */
export const Menu = ({ title, children }: { title?: string; children: ReactNode }) => {
    const styles = useStyles();
    return (
        <View>
            {title !== undefined && <SectionTitle text={title} spaced />}
            <Card>
                {Children.map(Children.toArray(children), (row, index) => (
                    <View style={index > 0 && styles.divided}>{row}</View>
                ))}
            </Card>
        </View>
    );
};

const useStyles = themed(colors => ({
    divided: { borderTopWidth: 1, borderColor: colors.line },
}));
