import Check from 'lucide-react-native/icons/check';
import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { closing } from '../../store/overlay.store';
import type { Undo } from '../../store/undo.store';
import { commonStrings } from '../../strings/common.strings';
import { tripStrings } from '../../strings/trips.strings';
import { motion } from '../../theme/motion';
import type { MoveOffer } from '../../types/learning';
import type { StoreId } from '../../types/records';
import { Emblem } from '../shared/Emblem';
import { Pill } from '../shared/Pill';
import { Sheet } from '../shared/Sheet';
import { OfferCards } from './OfferCards';

interface FinishedSheetProps {
    storeId: StoreId;
    picked: number;
    left: string[];
    offers: MoveOffer[];
    undo: Undo;
    onDone: () => void;
}

const SpringingTick = () => {
    const scale = useSharedValue(0.3);
    useEffect(() => scale.set(withSpring(1, motion.bounce)), [scale]);
    return (
        <Animated.View style={useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))}>
            <Emblem icon={Check} strokeWidth={3} />
        </Animated.View>
    );
};

export const FinishedSheet = ({
    storeId,
    picked,
    left,
    offers,
    undo,
    onDone,
}: FinishedSheetProps) => (
    <Sheet
        emblem={<SpringingTick />}
        title={tripStrings.finished(picked, picked + left.length)}
        detail={tripStrings.left(left)}
        dismiss={<Pill look="soft" label={commonStrings.undo} onPress={closing(undo)} />}
        confirm={<Pill label={tripStrings.done} onPress={closing(onDone)} />}
    >
        <OfferCards storeId={storeId} offers={offers} />
    </Sheet>
);
