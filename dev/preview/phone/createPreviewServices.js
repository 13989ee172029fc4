import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, initializeAuth, inMemoryPersistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { connectToEmulators, EMULATOR_FIREBASE_OPTIONS } from '../../connectToEmulators.js';
import { createPushStream } from '../../createPushStream.js';
import { createFakeAudioRecorder } from '../../fakes/createFakeAudioRecorder.js';
import { createFakeFiles } from '../../fakes/createFakeFiles.js';
import { createFakeImagePicker } from '../../fakes/createFakeImagePicker.js';
import { createFakePermissions } from '../../fakes/createFakePermissions.js';
import { createFakePushService } from '../../fakes/createFakePushService.js';
import { createFakeQrScanner } from '../../fakes/createFakeQrScanner.js';
import { createFakeServices } from '../../fakes/createFakeServices.js';
import { createFakeStorage } from '../../fakes/createFakeStorage.js';
import {
  createFakeDevice,
  createFakeLayoutDirection,
  createFakeLinks,
  createFakeNetwork,
} from '../../fakes/systemFakes.js';
import { getLoopbackUrl, getPorts } from '../../ports.js';
import { blockRequestsWhileOffline } from './blockRequestsWhileOffline.js';
import {
  createBrowserAudioPlayer,
  createLandscapeImage,
  httpTransport,
  VOICE_NOTE_FILE,
} from './browserMedia.js';
import { createStoredMap } from './createStoredMap.js';
import { readOtherPhoneQrCode } from './readOtherPhoneQrCode.js';

const ports = getPorts();

const createFirebase = namespace => {
  const app = initializeApp(EMULATOR_FIREBASE_OPTIONS, namespace);
  const verificationApp = initializeApp(EMULATOR_FIREBASE_OPTIONS, `${namespace}-verification`);
  const firebase = {
    auth: initializeAuth(app, { persistence: browserLocalPersistence }),
    verificationAuth: initializeAuth(verificationApp, { persistence: inMemoryPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
  connectToEmulators(firebase, { ports });
  return firebase;
};

const createNetwork = deviceState => {
  const network = createFakeNetwork(deviceState.get('isOnline'));
  network.subscribe(isOnline => deviceState.set('isOnline', isOnline));
  blockRequestsWhileOffline(network);
  return network;
};

const createLayoutDirection = (deviceState, language) =>
  createFakeLayoutDirection({
    direction: deviceState.get('direction') ?? (language.startsWith('ar') ? 'rtl' : 'ltr'),
    onRestart: direction => {
      deviceState.set('direction', direction);
      window.location.reload();
    },
  });

const createPushService = ({ deviceState, launchData }) => {
  const token = deviceState.get('pushToken') ?? `preview-${crypto.randomUUID()}`;
  deviceState.set('pushToken', token);
  const pushService = createFakePushService({ token, launchData });
  createPushStream({ url: getLoopbackUrl(ports.fakes), token }).subscribe(pushService.receivePush);
  return pushService;
};

/** The fakes, with their state kept across reloads and with real requests, images and audio. */
export const createPreviewServices = ({
  namespace,
  deviceState,
  language = 'en-GB',
  platform,
  launchUrl,
  launchData = 'null',
}) =>
  createFakeServices({
    // The network comes first: it replaces `fetch`, which the Firebase SDK reads when it starts.
    network: createNetwork(deviceState),
    firebase: createFirebase(namespace),
    storage: createFakeStorage(createStoredMap(namespace, 'storage')),
    device: createFakeDevice({ platform, languageTags: [language] }),
    layoutDirection: createLayoutDirection(deviceState, language),
    links: createFakeLinks(launchUrl),
    permissions: createFakePermissions(createStoredMap(namespace, 'permissions')),
    imagePicker: createFakeImagePicker(createLandscapeImage),
    audioRecorder: createFakeAudioRecorder({ file: VOICE_NOTE_FILE, progressIntervalMs: 100 }),
    audioPlayer: createBrowserAudioPlayer(),
    files: createFakeFiles({
      entries: createStoredMap(namespace, 'files'),
      transport: httpTransport,
    }),
    QrScanner: createFakeQrScanner(readOtherPhoneQrCode),
    pushService: createPushService({ deviceState, launchData: JSON.parse(launchData) }),
  });
