import './mockNativeModules';

import { render, screen } from '@testing-library/react-native';
import { AppRegistry, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

jest.mock('../../release.config.json', () => require('./releaseConfig.fixture.json'));

// With a cold cache, Jest transforms the whole app on this first import.
const IMPORT_TIMEOUT_MS = 300000;

const removeApisMissingInHermes = () => {
  delete global.crypto;
  delete global.TextDecoder;
  delete Intl.ListFormat;
  delete Intl.PluralRules;
  delete Intl.RelativeTimeFormat;
  delete Intl.Segmenter;
};

describe(`the release entry on ${Platform.OS}`, () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  beforeAll(() => {
    removeApisMissingInHermes();
    require('../../index');
  }, IMPORT_TIMEOUT_MS);

  test('registers the component that the native projects start', () => {
    expect(registerComponent).toHaveBeenCalledWith('Tillthen', expect.any(Function));
  });

  test('starts on Onboarding', async () => {
    const [, getRootComponent] = registerComponent.mock.lastCall;
    const Root = getRootComponent();

    render(<Root />);

    expect(await screen.findByRole('button', { name: 'Continue as guest' })).toBeOnTheScreen();
  });

  test('completes a headless refresh while signed out', async () => {
    const warn = jest.spyOn(console, 'warn');
    const [runHeadlessTask] = BackgroundFetch.registerHeadlessTask.mock.lastCall;

    await runHeadlessTask({ taskId: 'task-1', timeout: false });

    expect(warn).not.toHaveBeenCalledWith('Background refresh failed', expect.anything());
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
  });

  test('provides the six Arabic plural forms', () => {
    const rules = new Intl.PluralRules('ar');

    const forms = [0, 1, 2, 3, 11, 100].map(count => rules.select(count));

    expect(forms).toEqual(['zero', 'one', 'two', 'few', 'many', 'other']);
  });

  test('provides crypto.getRandomValues', () => {
    expect(global.crypto.getRandomValues(new Uint8Array(16))).toHaveLength(16);
  });
});
