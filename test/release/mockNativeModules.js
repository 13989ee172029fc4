import { TurboModuleRegistry } from 'react-native';

jest.mock('@bam.tech/react-native-image-resizer', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('../native/support/asyncStorageMock'),
);
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@sayem314/react-native-keep-awake', () => require('../native/support/keepAwakeMock'));
jest.mock('react-native/Libraries/Settings/NativeSettingsManager', () =>
  require('../native/support/settingsManagerMock'),
);
jest.mock('react-native-background-fetch', () => ({
  STATUS_AVAILABLE: 2,
  status: async () => 2,
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));
jest.mock('react-native-file-access', () => require('../native/support/fileAccessMock'));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'en-US' }],
  getTimeZone: () => 'Europe/Paris',
  uses24HourClock: () => true,
}));
jest.mock('react-native-nitro-sound', () => require('../native/support/nitroSoundMock'));
jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-restart', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({}));

// react-native-get-random-values itself runs, on top of this native module.
const { Buffer: NodeBuffer } = require('node:buffer');
const { randomFillSync } = require('node:crypto');

const randomValuesModule = {
  getRandomBase64: byteCount => randomFillSync(NodeBuffer.alloc(byteCount)).toString('base64'),
};
const { getEnforcing } = TurboModuleRegistry;
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockImplementation(name =>
    name === 'RNGetRandomValues' ? randomValuesModule : getEnforcing(name),
  );

// Without this hook, the polyfill assumes a remote debugger and skips its native module.
global.nativeCallSyncHook = jest.fn();

// Networking is a native module too; the device is offline.
global.fetch = () => Promise.reject(new TypeError('Network request failed'));
