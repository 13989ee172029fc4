import 'react-native-gesture-handler/jestSetup';

import { Platform, ReactNativeVersion } from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset reports version 1000, for which React Navigation uses the deprecated
// InteractionManager.
const { major, minor, patch } = ReactNativeVersion;
Object.assign(Platform.constants.reactNativeVersion, { major, minor, patch });

// Every test starts at the time in jest.config.js. Timeouts and animations then depend on neither
// the machine's speed nor the date, and no timer outlives its test.
beforeEach(() => jest.useFakeTimers());
