// The whole app on the phones' code path, over stand-ins for everything native.
import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, BackHandler, TextInput } from 'react-native';
import { savedData } from '../../dev/sampleData.mjs';
import { resetFiles } from '../standins/files';
import { storage } from '../standins/memoryStorage';
import { haptics } from '../standins/nativeFeedback';
import { network } from '../standins/nativeNetInfo';
import { permissions } from '../standins/nativePermissions';
import { voice } from '../standins/nativeVoice';
import { rowName } from './rowName.mjs';
import { App } from '../../App';
import { useRestores } from '../../src/store/backup.store';
import { useStorageHealth } from '../../src/store/records.store';

jest.mock('react-native-mmkv', () => {
    const { storage } = require('../standins/memoryStorage');
    return { createMMKV: () => ({ ...storage, remove: storage.delete }) };
});
jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);

const listeners = [];
const listen = (event, listener) => {
    const entry = { event, listener };
    listeners.push(entry);
    return { remove: () => listeners.splice(listeners.indexOf(entry), 1) };
};
const listenersOf = name => listeners.filter(({ event }) => event === name).map(e => e.listener);
AppState.addEventListener = listen;
BackHandler.addEventListener = listen;

// React Native's mock of TextInput leaves this method out.
TextInput.prototype.setSelection = jest.fn();

jest.useFakeTimers();

beforeEach(() => {
    resetFiles();
    network.setOnline(true);
    permissions.grant();
    haptics.length = 0;
});

export const wait = ms => act(() => jest.advanceTimersByTimeAsync(ms));

const start = async () => {
    // These two outlive the React tree, but not the process.
    useStorageHealth.setState({ unsaved: false });
    useRestores.setState({ undos: [] });
    render(<App />);
    await wait(50);
};

/** Starts the app on this text by storage key; `{}` is a fresh install. */
export const launchOn = data => {
    storage.reset(data);
    return start();
};

export const launch = options => launchOn(savedData(options));

/** Kills the app, giving it no chance to write, and starts it again. */
export const restart = () => {
    const data = Object.fromEntries(storage.disk);
    screen.unmount();
    return launchOn(data);
};

export const button = name => screen.getByRole('button', { name });
export const hasButton = name => screen.queryAllByRole('button', { name }).length > 0;
export const row = name => screen.getByRole('checkbox', { name: rowName(name) });
export const rows = () =>
    screen.queryAllByRole('checkbox').map(one => one.props.accessibilityLabel);
export const field = name => screen.getByLabelText(name);
export const shows = text => screen.queryAllByText(text).length > 0;

const pressEach = async (names, find) => {
    for (const name of names) {
        fireEvent.press(find(name));
        await wait(50);
    }
};

export const press = (...names) => pressEach(names, button);
export const tap = (...names) => pressEach(names, row);
export const flip = (...names) => pressEach(names, name => screen.getByRole('switch', { name }));
export const type = (name, text) => fireEvent.changeText(field(name), text);

export const search = async text => {
    type('Search', text);
    await wait(400);
};

export const comment = async (item, text) => {
    await press(new RegExp(`^(Add comment to|Edit comment on) ${item}$`));
    type(`Comment for ${item}`, text);
};

/** Opens Setup on store 2, which holds these lines. */
export const openSetup = async (lines, more) => {
    await launch({ stores: { 2: { lines, ...more } } });
    await press('Setup');
};

export const editorText = () => field('Walking order').props.value;
export const savedOrder = () => storage.read('store:2').itemOrder;

export const pressSystemBack = async () => {
    act(() => void listenersOf('hardwareBackPress').findLast(handler => handler()));
    await wait(50);
};

export const setAppState = state =>
    act(async () => listenersOf('change').forEach(listener => listener(state)));

/** Says a phrase once the microphone is open, and falls silent long enough for it to end. */
export const say = async phrase => {
    for (let tries = 0; !voice.isListening() && tries < 40; tries += 1) await wait(100);
    act(() => voice.say(phrase));
    await wait(1500);
};
