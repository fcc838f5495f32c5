import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Signpost from 'lucide-react-native/icons/signpost';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Place } from '../../domain/places';
import { search } from '../../domain/search';
import { closing } from '../../store/overlay.store';
import { placeStrings } from '../../strings/place.strings';
import { space } from '../../theme/spacing';
import { AppText } from './AppText';
import { LongList } from './LongList';
import { MenuRow } from './MenuRow';
import { SearchBox } from './SearchBox';
import { Sheet } from './Sheet';

const ICONS = {
    start: ArrowUpToLine,
    end: ArrowDownToLine,
    inAisle: Signpost,
    afterAisle: Signpost,
    afterItem: CornerDownRight,
    beforeItem: CornerDownRight,
};

interface PlaceSheetProps {
    title: string;
    places: Place[];
    onChoose: (place: Place) => void;
}

/** Asks for a place in the walking order. */
export const PlaceSheet = ({ title, places, onChoose }: PlaceSheetProps) => {
    const [query, setQuery] = useState('');
    const { matches } = search(places, query);
    return (
        <Sheet title={title} tall>
            <SearchBox
                label={placeStrings.search}
                placeholder={placeStrings.search}
                value={query}
                onChangeText={setQuery}
            />
            <View style={styles.list}>
                <LongList
                    query={query}
                    data={matches}
                    renderItem={({ item: place }) => (
                        <MenuRow
                            icon={ICONS[place.kind]}
                            label={placeStrings.label(place)}
                            detail={place.aisle}
                            color={place.kind.endsWith('Item') ? 'text' : 'accent'}
                            onPress={closing(() => onChoose(place))}
                            trailing={false}
                        />
                    )}
                    ListHeaderComponent={
                        matches.length > 0 ? null : (
                            <AppText size="label" color="muted" style={styles.empty}>
                                {placeStrings.nothingFound}
                            </AppText>
                        )
                    }
                />
            </View>
        </Sheet>
    );
};

const styles = StyleSheet.create({
    list: { flex: 1, marginHorizontal: -space.md },
    empty: { padding: space.md },
});
