import fc from 'fast-check';
import { nextPlayback, startPlayback } from '../../src/domain/playback';

const after = (events, state = startPlayback(false)) =>
    events.reduce((now, event) => nextPlayback(now, event.type ? event : { type: event }), state);

const seconds = count => Array(count).fill('tick');
const at = position => ({ type: 'progress', position });

const HARMLESS = ['loaded', 'refused', 'interrupted', 'play', 'pause', 'toggleSound'];
const histories = (...types) =>
    fc.array(
        fc.oneof(
            fc.constantFrom(...types),
            fc.record({ type: fc.constantFrom('progress', 'seek'), position: fc.nat(120) }),
        ),
        { size: 'medium' },
    );

test('after any history, Play and ten seconds without progress open the gate', () => {
    const rebuffs = fc.array(fc.constantFrom('refused', 'interrupted', 'loaded'));
    fc.assert(
        fc.property(histories(...HARMLESS, 'tick'), rebuffs, (history, answer) => {
            expect(after([...history, 'play', ...answer, ...seconds(10)]).unlocked).toBe(true);
        }),
    );
});

test('no control opens the gate', () => {
    fc.assert(fc.property(histories(...HARMLESS), history => !after(history).unlocked));
});

test('nothing closes it again', () => {
    fc.assert(
        fc.property(
            histories(...HARMLESS, 'tick'),
            history => after(['ended', ...history]).unlocked,
        ),
    );
});

test('seeking forward waits for the gate', () => {
    const events = ['loaded', at(20), { type: 'seek', position: 90 }];
    expect(after(events).position).toBe(20);
    expect(after(events, startPlayback(true)).position).toBe(90);
});

test('short stalls do not add up', () => {
    expect(after(['loaded', ...seconds(9), at(1), ...seconds(9)]).status).toBe('playing');
});

test('a pause does not hide a video that never loaded', () => {
    expect(after(['pause', ...seconds(10)]).status).toBe('unavailable');
});

test('a refusal mutes, a second one waits for Play, and Play brings the sound back', () => {
    expect(after(['refused'])).toMatchObject({ status: 'playing', sound: 'refused' });
    const waiting = after(['loaded', 'refused', 'refused', ...seconds(60)]);
    expect(waiting).toMatchObject({ status: 'paused', unlocked: false });
    expect(after(['play'], waiting)).toMatchObject({ status: 'playing', sound: 'on' });
});
