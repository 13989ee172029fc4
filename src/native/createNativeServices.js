import { createAppState } from './appState';
import { createAudioPlayer } from './audioPlayer';
import { createAudioRecorder } from './audioRecorder';
import { clipboard } from './clipboard';
import { createFirebase } from './createFirebase';
import { createDevice } from './device';
import { files } from './files';
import { haptics } from './haptics';
import { imagePicker } from './imagePicker';
import { layoutDirection } from './layoutDirection';
import { links } from './links';
import { createNetwork } from './network';
import { permissions } from './permissions';
import { createPushService } from './push/createPushService';
import QrScanner from './QrScanner';
import { sharing } from './sharing';
import { storage } from './storage';

/** The `services` prop of App on a phone. `pushTransport` is optional. */
export const createNativeServices = ({ firebaseOptions, config, pushTransport }) => ({
  firebase: createFirebase(firebaseOptions),
  config,
  storage,
  network: createNetwork(),
  appState: createAppState(),
  device: createDevice(),
  layoutDirection,
  clipboard,
  haptics,
  sharing,
  links,
  permissions,
  imagePicker,
  audioRecorder: createAudioRecorder(),
  audioPlayer: createAudioPlayer(),
  files,
  QrScanner,
  pushService: createPushService(pushTransport),
});
