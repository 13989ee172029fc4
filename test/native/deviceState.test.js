import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { AppState, I18nManager } from 'react-native';
import { getLocales, uses24HourClock } from 'react-native-localize';
import RNRestart from 'react-native-restart';

import { appState } from '../../src/native/appState';
import { createDevice } from '../../src/native/device';
import { layoutDirection } from '../../src/native/layoutDirection';
import { createNetwork } from '../../src/native/network';
import { storage } from '../../src/native/storage';
import { mockAppStateEvents } from './support/platform';

jest.mock('@react-native-async-storage/async-storage', () => require('./support/asyncStorageMock'));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('react-native-localize', () => ({ getLocales: jest.fn(), uses24HourClock: jest.fn() }));
jest.mock('react-native-restart', () => ({ restart: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

describe('network', () => {
  test.each([
    [true, true],
    [false, false],
    [null, true],
  ])('isConnected %s is isOnline %s', (isConnected, expectedIsOnline) => {
    const listener = jest.fn();
    createNetwork().subscribe(listener);

    NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });

    expect(listener).toHaveBeenCalledWith(expectedIsOnline);
  });

  test('the third-party reachability probe is disabled', () => {
    createNetwork();

    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });
});

describe('appState', () => {
  test('it reports the current state, then each change until unsubscribed', () => {
    const emitAppState = mockAppStateEvents();
    const listener = jest.fn();
    AppState.currentState = 'active';

    const unsubscribe = appState.subscribe(listener);
    emitAppState('background');
    unsubscribe();
    emitAppState('active');

    expect(listener.mock.calls).toEqual([[true], [false]]);
  });
});

describe('device', () => {
  test('language tags keep the order of preference', () => {
    getLocales.mockReturnValue([{ languageTag: 'ar-MA' }, { languageTag: 'fr-FR' }]);

    expect(createDevice().getLanguageTags()).toEqual(['ar-MA', 'fr-FR']);
  });

  test('the clock format is not read natively on each call', () => {
    const device = createDevice();

    device.uses24HourClock();
    device.uses24HourClock();

    expect(uses24HourClock).toHaveBeenCalledTimes(1);
  });

  test('the clock format is read again when the app returns from Settings', () => {
    const emitAppState = mockAppStateEvents();
    uses24HourClock.mockReturnValue(false);
    const device = createDevice();

    uses24HourClock.mockReturnValue(true);
    emitAppState('active');

    expect(device.uses24HourClock()).toBe(true);
  });
});

describe('layoutDirection', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test.each([
    ['rtl', true],
    ['ltr', false],
  ])('%s sets allowRTL and forceRTL to %s', (direction, expectedFlag) => {
    const allowRTL = jest.spyOn(I18nManager, 'allowRTL');
    const forceRTL = jest.spyOn(I18nManager, 'forceRTL');

    layoutDirection.restartWithDirection(direction);

    expect(allowRTL).toHaveBeenCalledWith(expectedFlag);
    expect(forceRTL).toHaveBeenCalledWith(expectedFlag);
  });

  test('the restart leaves time for the direction to be stored', () => {
    layoutDirection.restartWithDirection('rtl');
    expect(RNRestart.restart).not.toHaveBeenCalled();

    jest.runOnlyPendingTimers();

    expect(RNRestart.restart).toHaveBeenCalledTimes(1);
  });
});

describe('storage', () => {
  test('a slow write does not overwrite a later one', async () => {
    const { setItem } = AsyncStorage;
    jest.spyOn(AsyncStorage, 'setItem').mockImplementationOnce(async (key, value) => {
      await new Promise(setImmediate);
      await setItem(key, value);
    });

    await Promise.all([storage.setItem('draft', 'Hel'), storage.setItem('draft', 'Hello')]);

    expect(await storage.getItem('draft')).toBe('Hello');
  });

  test('getMany returns null for a removed key', async () => {
    await storage.setItem('draft', 'Hello');
    await storage.setItem('outbox', '[]');

    await storage.removeMany(['outbox']);

    expect(await storage.getMany(['draft', 'outbox'])).toEqual({ draft: 'Hello', outbox: null });
  });
});
