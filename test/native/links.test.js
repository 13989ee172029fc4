import { Linking, Settings } from 'react-native';

import { links } from '../../src/native/links';
import { setPlatform } from './support/platform';

jest.mock('react-native/Libraries/Settings/NativeSettingsManager', () =>
  require('./support/settingsManagerMock'),
);

const PROFILE_URL = 'tillthen://user/ana';

afterEach(() => jest.restoreAllMocks());

describe('on iOS', () => {
  beforeEach(() => Settings.set({ launchUrl: PROFILE_URL }));

  test('the initial URL is the one that the scene has stored', async () => {
    expect(await links.getInitialUrl()).toBe(PROFILE_URL);
  });

  test('the initial URL is not reported again after a restart', async () => {
    await links.getInitialUrl();

    expect(await links.getInitialUrl()).toBeNull();
  });
});

test.each([
  [PROFILE_URL, PROFILE_URL],
  [undefined, null],
])('on Android, the intent URL %s is the initial URL %s', async (intentUrl, expectedUrl) => {
  setPlatform('android');
  Linking.getInitialURL.mockResolvedValue(intentUrl);

  expect(await links.getInitialUrl()).toBe(expectedUrl);
});

test('a link opened while the app runs reaches the listener', () => {
  const listener = jest.fn();
  links.subscribe(listener);

  Linking.addEventListener.mock.lastCall[1]({ url: PROFILE_URL });

  expect(listener).toHaveBeenCalledWith(PROFILE_URL);
});

test('openUrl rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValue(new Error('Could not open URL'));

  await expect(links.openUrl('mailto:help@example.com')).rejects.toThrow('Could not open URL');
});
