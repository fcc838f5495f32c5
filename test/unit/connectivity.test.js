jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const load = os => {
    jest.resetModules();
    require('react-native').Platform.OS = os;
    return require('../standins/nativeNetInfo').network;
};

const service = () => require('../../src/services/device/connectivity.service').connectivityService;

test('the library, left unconfigured, calls fetch on iOS', async () => {
    load('ios');
    await require('@react-native-community/netinfo').refresh();
    await jest.advanceTimersByTimeAsync(120_000);
    expect(fetch).toHaveBeenCalled();
});

describe.each(['android', 'ios'])('on %s', os => {
    test('follows the connection without ever calling fetch', async () => {
        const network = load(os);
        const listener = jest.fn();
        expect(await service().isOnline()).toBe(true);
        const unsubscribe = service().onOffline(listener);
        await jest.advanceTimersByTimeAsync(120_000);
        expect(listener).not.toHaveBeenCalled();

        network.setOnline(false);
        expect(listener).toHaveBeenCalled();
        unsubscribe();
        listener.mockClear();
        expect(await service().isOnline()).toBe(false);
        expect(listener).not.toHaveBeenCalled();
        expect(fetch).not.toHaveBeenCalled();
    });

    test('tells a new listener that the connection has already gone', async () => {
        const network = load(os);
        const listener = jest.fn();
        await service().isOnline();
        network.setOnline(false);
        service().onOffline(listener);
        expect(listener).toHaveBeenCalled();
    });

    test('captive Wi-Fi is offline only where the system validates it', async () => {
        load(os).joinCaptiveWifi();
        expect(await service().isOnline()).toBe(os === 'ios');
    });

    test('a link of unknown type is worth a try', async () => {
        load(os).joinUnknownLink();
        expect(await service().isOnline()).toBe(true);
    });
});
