import '../../src/native/polyfills';

import { createNativeServices } from '../../src/native/createNativeServices';
import { registerApp } from '../../src/native/registerApp';
import { storage } from '../../src/native/storage';
import { EMULATOR_FIREBASE_OPTIONS, connectToEmulators } from '../connectToEmulators.js';
import { getPorts } from '../ports.js';
import { OPERATOR_EMAIL, OPERATOR_NAME } from '../settings.js';
import { host, portOffset } from './backend.json';
import { createDevPushTransport } from './createDevPushTransport';

const ports = getPorts(portOffset);

const services = createNativeServices({
  firebaseOptions: EMULATOR_FIREBASE_OPTIONS,
  config: { operatorName: OPERATOR_NAME, operatorEmail: OPERATOR_EMAIL },
  pushTransport: createDevPushTransport({ url: `http://${host}:${ports.fakes}`, storage }),
});

connectToEmulators(services.firebase, { host, ports });
registerApp(services);
