import AsyncStorage from '@react-native-async-storage/async-storage';
import * as library from 'react-native-permissions';

import { permissions } from '../../src/native/permissions';
import { setPlatform } from './support/platform';

jest.mock('@react-native-async-storage/async-storage', () => require('./support/asyncStorageMock'));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

beforeEach(() => AsyncStorage.clear());
afterEach(() => jest.restoreAllMocks());

describe('on iOS', () => {
  beforeEach(() => setPlatform('ios'));

  test.each([
    ['denied', 'notAsked'],
    ['granted', 'granted'],
    ['blocked', 'blocked'],
    ['unavailable', 'unavailable'],
  ])('the result %s is reported as %s', async (result, expectedStatus) => {
    library.check.mockResolvedValue(result);

    expect(await permissions.check('microphone')).toBe(expectedStatus);
    expect(library.check).toHaveBeenLastCalledWith('ios.permission.MICROPHONE');
  });

  test('notifications are requested with alerts and sound', async () => {
    library.requestNotifications.mockResolvedValue({ status: 'granted', settings: {} });

    expect(await permissions.request('notifications')).toBe('granted');
    expect(library.requestNotifications).toHaveBeenLastCalledWith(['alert', 'sound']);
  });

  test('exact alarms need no permission', async () => {
    expect(await permissions.check('exactAlarms')).toBe('granted');
  });
});

describe('on Android', () => {
  const answerPrompt = result => {
    library.request.mockResolvedValue(result);
    return permissions.request('microphone');
  };

  beforeEach(() => {
    setPlatform('android');
    library.check.mockResolvedValue('denied');
  });

  test('a permission that was never requested is notAsked', async () => {
    expect(await permissions.check('microphone')).toBe('notAsked');
    expect(library.check).toHaveBeenLastCalledWith('android.permission.RECORD_AUDIO');
  });

  test('a permission refused once is denied', async () => {
    await answerPrompt('denied');

    expect(await permissions.check('microphone')).toBe('denied');
  });

  test('a permission refused twice is blocked', async () => {
    await answerPrompt('denied');
    await answerPrompt('blocked');

    expect(await permissions.check('microphone')).toBe('blocked');
  });

  test('dismissing the first prompt leaves the permission requestable', async () => {
    expect(await answerPrompt('blocked')).toBe('denied');
  });

  test('a refusal does not affect another permission', async () => {
    await answerPrompt('denied');

    expect(await permissions.check('camera')).toBe('notAsked');
  });

  test('an expired one-time grant is notAsked again', async () => {
    await answerPrompt('denied');
    await answerPrompt('granted');

    expect(await permissions.check('microphone')).toBe('notAsked');
  });

  test.each([
    [32, 'blocked'],
    [33, 'notAsked'],
  ])('disabled notifications at API level %i are %s', async (apiLevel, expectedStatus) => {
    setPlatform('android', apiLevel);
    library.checkNotifications.mockResolvedValue({ status: 'denied', settings: {} });

    expect(await permissions.check('notifications')).toBe(expectedStatus);
  });

  test('exact alarms are blocked until the user allows them', async () => {
    library.canScheduleExactAlarms.mockResolvedValue(false);

    expect(await permissions.check('exactAlarms')).toBe('blocked');
  });

  test.each([
    ['exactAlarms', 'alarms'],
    [undefined, 'application'],
  ])('openSettings(%s) opens the %s page', async (name, expectedPage) => {
    await permissions.openSettings(name);

    expect(library.openSettings).toHaveBeenLastCalledWith(expectedPage);
  });
});
