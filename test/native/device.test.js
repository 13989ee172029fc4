import { getLocales, uses24HourClock } from 'react-native-localize';

import { createDevice } from '../../src/native/device';
import { mockAppStateEvents } from './support/platform';

jest.mock('react-native-localize', () => ({ getLocales: jest.fn(), uses24HourClock: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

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
