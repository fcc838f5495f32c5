import { memo, useImperativeHandle, useRef, useState, type Ref } from 'react';
import { Text, View } from 'react-native';
import { initialsOf } from '../../domain/alphabet';
import type { Item } from '../../domain/catalog';
import { hapticsService } from '../../services/device/haptics.service';
import { mainStrings } from '../../strings/main.strings';
import { space } from '../../theme/spacing';
import { themed } from '../../theme/themed';
import { fonts } from '../../theme/typography';
import { Adjustable } from '../shared/Adjustable';
import { FOLD } from './MainHeader';

const LETTER_HEIGHT = 14;

// The last letters cannot reach the top of the list, so a jump's own scroll must not move the rail.
const JUMP_SETTLES_MS = 500;

export interface LetterRailRef {
    follow: (topIndex: number) => void;
}

interface LetterRailProps {
    items: readonly Item[];
    onJump: (index: number) => void;
    ref?: Ref<LetterRailRef>;
}

const Letter = memo(({ letter }: { letter?: string }) => (
    <Text allowFontScaling={false} style={useStyles().letter}>
        {letter}
    </Text>
));

export const LetterRail = memo(({ items, onJump, ref }: LetterRailProps) => {
    const styles = useStyles();
    const initials = initialsOf(items);
    const [position, setPosition] = useState(0);
    const [height, setHeight] = useState(0);
    const jumpedAt = useRef(0);

    useImperativeHandle(ref, () => ({
        follow: topIndex => {
            if (Date.now() - jumpedAt.current < JUMP_SETTLES_MS) return;
            setPosition(initials.findLastIndex(({ index }) => index <= Math.max(0, topIndex)));
        },
    }));

    if (initials.length < 2) return null;
    const max = initials.length - 1;
    const value = Math.min(position, max);
    // Where the letters do not all fit, an even sample is drawn. A drag still passes through all.
    const count = Math.min(initials.length, Math.floor(height / LETTER_HEIGHT));
    const drawn = Array.from(
        { length: count },
        (_, slot) => initials[Math.floor(((slot + 0.5) * initials.length) / count)]?.letter,
    );

    return (
        <View style={styles.rail} onLayout={event => setHeight(event.nativeEvent.layout.height)}>
            <Adjustable
                vertical
                label={mainStrings.rail}
                value={value}
                max={max}
                valueText={initials[value]?.letter ?? ''}
                style={styles.track}
                onChange={next => {
                    jumpedAt.current = Date.now();
                    hapticsService.play('tick');
                    setPosition(next);
                    onJump(initials[next]?.index ?? 0);
                }}
            >
                <View style={styles.letters}>
                    {drawn.map(letter => (
                        <Letter key={letter} letter={letter} />
                    ))}
                </View>
            </Adjustable>
        </View>
    );
});

const useStyles = themed(colors => ({
    rail: { position: 'absolute', zIndex: 1, top: FOLD + space.xxs, right: 0, bottom: space.xxs },
    track: { flex: 1 },
    letters: {
        position: 'absolute',
        right: 0,
        width: space.xl,
        height: '100%',
        justifyContent: 'space-around',
    },
    letter: {
        lineHeight: LETTER_HEIGHT,
        textAlign: 'center',
        fontFamily: fonts.bold,
        fontSize: 12,
        color: colors.accent,
    },
}));
