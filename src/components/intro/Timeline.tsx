import { StyleSheet } from 'react-native';
import film from '../../assets/intro/intro.json';
import type { PlaybackControl } from '../../hooks/usePlayback';
import { introStrings } from '../../strings/intro.strings';
import { space } from '../../theme/spacing';
import { Adjustable } from '../shared/Adjustable';
import { AppText } from '../shared/AppText';
import { Progress } from '../shared/Progress';
import { ProgressBar } from '../shared/ProgressBar';

const STEP_SECONDS = 5;

// A player that has ended, and is sent to its very end again, neither plays nor ends anew.
const LAST_STOP = film.seconds - 0.5;

/** The bar and the time left. The bar becomes a slider once seeking is free. */
export const Timeline = ({ playback: { state, seek } }: { playback: PlaybackControl }) => {
    const position =
        state.status === 'ended' ? film.seconds : Math.min(state.position, film.seconds);
    const second = Math.floor(position);
    const timeLeft = introStrings.timeLeft(film.seconds - second);
    return (
        <>
            {state.unlocked ? (
                <Adjustable
                    label={introStrings.position}
                    value={second}
                    max={film.seconds}
                    step={STEP_SECONDS}
                    valueText={timeLeft}
                    onChange={to => seek(Math.min(to, LAST_STOP))}
                    style={styles.bar}
                >
                    <ProgressBar share={position / film.seconds} />
                </Adjustable>
            ) : (
                <Progress
                    label={introStrings.position}
                    value={position}
                    max={film.seconds}
                    valueText={timeLeft}
                />
            )}
            <AppText size="caption" color="muted" inBar style={styles.time}>
                {timeLeft}
            </AppText>
        </>
    );
};

const styles = StyleSheet.create({
    bar: { flex: 1, flexDirection: 'row', alignItems: 'center' },
    time: { flexShrink: 0, paddingLeft: space.sm },
});
