import Route from 'lucide-react-native/icons/route';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { aisleOf } from '../../domain/aisles';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { acceptOffer, declineOffer } from '../../store/offers.store';
import { useRecords } from '../../store/records.store';
import type { Undo } from '../../store/undo.store';
import { learningStrings } from '../../strings/learning.strings';
import { tripStrings } from '../../strings/trips.strings';
import { space } from '../../theme/spacing';
import { usePalette } from '../../theme/themed';
import type { MoveOffer } from '../../types/learning';
import type { StoreId } from '../../types/records';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { Pill } from '../shared/Pill';
import { PillRow } from '../shared/PillRow';

const REPLIES = [
    { look: 'quiet', label: tripStrings.decline, result: tripStrings.declined, act: declineOffer },
    { look: 'soft', label: tripStrings.accept, result: tripStrings.accepted, act: acceptOffer },
] as const;

interface Answer {
    offer: MoveOffer;
    result: string;
    undo: Undo;
}

/** The moves that a trip suggests. Each answer builds on the last, so the latest is undone first. */
export const OfferCards = ({ storeId, offers }: { storeId: StoreId; offers: MoveOffer[] }) => {
    const colors = usePalette();
    const store = useRecords(state => state[`store:${storeId}`]);
    const [answers, setAnswers] = useState<Answer[]>([]);
    const latest = answers.at(-1);
    useAnnouncement(latest?.result);

    const takeBack = () => {
        latest?.undo();
        setAnswers(answers.slice(0, -1));
    };

    return offers.map(offer => {
        const answer = answers.find(given => given.offer === offer);
        return (
            <Card key={offer.itemNames[0]} padded>
                <View style={styles.question}>
                    <View>
                        <Route size={22} color={colors.brand} />
                    </View>
                    <AppText bold>{learningStrings.question(offer)}</AppText>
                </View>
                <AppText role="status" size="label" color="muted">
                    {answer?.result ?? learningStrings.reason(offer)}
                </AppText>
                {!answer && (
                    <AppText size="label">
                        {learningStrings.destination(offer, aisleOf(store, offer.place.itemName))}
                    </AppText>
                )}
                {!answer && (
                    <PillRow>
                        {REPLIES.map(({ look, label, result, act }) => (
                            <Pill
                                key={label}
                                small
                                look={look}
                                label={label}
                                onPress={() =>
                                    setAnswers([
                                        ...answers,
                                        { offer, result, undo: act(storeId, offer) },
                                    ])
                                }
                            />
                        ))}
                    </PillRow>
                )}
                {latest?.offer === offer && (
                    <Pill small look="quiet" label={tripStrings.undoAnswer} onPress={takeBack} />
                )}
            </Card>
        );
    });
};

const styles = StyleSheet.create({
    question: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
