import { act } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { numberedItems } from '../../dev/sampleData.mjs';
import { storage } from '../standins/memoryStorage';
import { display, haptics } from '../standins/nativeFeedback';
import { network } from '../standins/nativeNetInfo';
import { voice } from '../standins/nativeVoice';
import * as app from '../support/phoneApp';

const speakInto = async lines => {
    await app.openSetup(lines);
    await app.press('Speak');
    await app.wait(1000);
};

test('shows a partial without saving it, then saves the whole phrase and resets', async () => {
    await speakInto([]);
    expect(app.shows('Listening…')).toBe(true);
    act(() => voice.partial('half and'));
    expect(app.shows('half and')).toBe(true);
    expect(app.savedOrder()).toEqual([]);
    await app.say('half and half');
    expect(app.savedOrder()).toEqual(['half and half']);
    expect(app.shows('Ready in 2 s')).toBe(true);
    expect(app.shows('1 item · saved')).toBe(true);
});

test('an error is shown, and listening resumes', async () => {
    await speakInto([]);
    act(() => voice.fail('audio'));
    await app.wait(100);
    expect(app.shows("Didn't catch that – try again")).toBe(true);
    await app.say('eggs');
    expect(app.savedOrder()).toEqual(['eggs']);
});

test('a lost connection stops listening and shows the banner', async () => {
    await speakInto([]);
    act(() => network.setOnline(false));
    await app.wait(5000);
    expect(app.shows('Speech entry needs an Internet connection')).toBe(true);
    expect(voice.isListening()).toBe(false);
});

test('Stop keeps the phrase in progress, and lets the screen sleep', async () => {
    await speakInto([]);
    expect(display.keptAwake).toBe(true);
    act(() => voice.partial('eggs'));
    await app.press('Stop');
    await app.wait(5000);
    expect(app.savedOrder()).toEqual(['eggs']);
    expect([voice.isListening(), display.keptAwake]).toEqual([false, false]);
});

test.each([
    ['leaving Setup', () => app.press('Back')],
    ['switching store', () => app.press('Store 3')],
    ['going to the background', () => app.setAppState('background')],
])('%s stops listening, and a late result lands nowhere', async (_, leave) => {
    await speakInto([]);
    await leave();
    act(() => voice.say('eggs'));
    await app.wait(5000);
    expect(voice.isListening()).toBe(false);
    expect([app.savedOrder(), storage.read('store:3').itemOrder]).toEqual([[], []]);
});

test('New aisle makes one heading, and Undo takes back line after line', async () => {
    await speakInto(['milk']);
    await app.press('New aisle');
    for (const phrase of ['Dairy', 'milk', 'eggs']) await app.say(phrase);
    expect(app.editorText()).toBe('milk\n## Dairy\nmilk\neggs');
    await app.press('Undo “eggs”', 'Undo “milk”');
    expect(app.editorText()).toBe('milk\n## Dairy');
    expect(app.savedOrder()).toEqual(['milk']);
});

test('text typed just before and during speech is kept', async () => {
    await app.openSetup([]);
    app.type('Walking order', 'tea');
    await app.press('Speak');
    await app.say('bread');
    app.type('Walking order', 'tea\nbread\njam');
    await app.say('eggs');
    expect(app.savedOrder()).toEqual(['tea', 'bread', 'jam', 'eggs']);
});

test('a long phrase is cut, with a warning', async () => {
    await speakInto([]);
    await app.say('a'.repeat(70));
    expect(app.savedOrder()).toEqual(['a'.repeat(60)]);
    expect(app.shows('1 line was cut to 60 characters.')).toBe(true);
});

test('stops when the store is full', async () => {
    await speakInto(numberedItems(999));
    await app.say('eggs');
    await app.press('Speak');
    await app.wait(5000);
    expect(app.savedOrder()).toEqual([...numberedItems(999), 'eggs']);
    expect(app.shows(/This store is full/)).toBe(true);
    expect(voice.isListening()).toBe(false);
});

test('each step has its own haptic, and nothing is read out into an open microphone', async () => {
    const spoken = [];
    AccessibilityInfo.announceForAccessibility.mockImplementation(words => {
        setTimeout(() => spoken.push([words, voice.isListening()]), 50);
    });
    await speakInto([]);
    await app.say('eggs');
    await app.press('Stop');
    await app.wait(100);
    expect(haptics).toEqual(['impactHeavy', 'notificationSuccess', 'notificationError']);
    expect(spoken).toEqual([
        ['Added', false],
        ['Microphone off', false],
    ]);
});
