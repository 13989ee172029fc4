import { OPERATOR_EMAIL, OPERATOR_NAME } from '../settings.js';
import { createFakeAudioPlayer } from './createFakeAudioPlayer.js';
import { createFakeAudioRecorder } from './createFakeAudioRecorder.js';
import { createFakeFiles } from './createFakeFiles.js';
import { createFakeImagePicker } from './createFakeImagePicker.js';
import { createFakePermissions } from './createFakePermissions.js';
import { createFakePushService } from './createFakePushService.js';
import { createFakeQrScanner } from './createFakeQrScanner.js';
import { createFakeStorage } from './createFakeStorage.js';
import {
  createFakeAppState,
  createFakeClipboard,
  createFakeDevice,
  createFakeHaptics,
  createFakeLayoutDirection,
  createFakeLinks,
  createFakeNetwork,
  createFakeSharing,
} from './systemFakes.js';

/**
 * Every service of the app except `firebase`, in memory and without DOM, timers or requests. Each
 * fake adds controls and records of its calls to the real service's interface.
 */
export const createFakeServices = overrides => ({
  config: { operatorName: OPERATOR_NAME, operatorEmail: OPERATOR_EMAIL },
  storage: createFakeStorage(),
  network: createFakeNetwork(),
  appState: createFakeAppState(),
  device: createFakeDevice(),
  layoutDirection: createFakeLayoutDirection(),
  clipboard: createFakeClipboard(),
  haptics: createFakeHaptics(),
  sharing: createFakeSharing(),
  links: createFakeLinks(),
  permissions: createFakePermissions(),
  imagePicker: createFakeImagePicker(),
  audioRecorder: createFakeAudioRecorder(),
  audioPlayer: createFakeAudioPlayer(),
  files: createFakeFiles(),
  QrScanner: createFakeQrScanner(),
  pushService: createFakePushService(),
  ...overrides,
});
