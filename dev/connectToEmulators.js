import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { HOST, PROJECT_ID } from './ports.js';

export const EMULATOR_FIREBASE_OPTIONS = { projectId: PROJECT_ID, apiKey: 'demo-api-key' };

export const connectToEmulators = (
  { auth, verificationAuth, firestore, functions },
  { host = HOST, ports },
) => {
  for (const authInstance of [auth, verificationAuth].filter(Boolean)) {
    connectAuthEmulator(authInstance, `http://${host}:${ports.auth}`, { disableWarnings: true });
  }
  connectFirestoreEmulator(firestore, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);
};
