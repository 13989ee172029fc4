import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import { initializeAuth, signInAnonymously, signInWithCustomToken } from 'firebase/auth';
import { getFirestore, setLogLevel } from 'firebase/firestore';
import { getFunctions, httpsCallable } from 'firebase/functions';
import { connectToEmulators, EMULATOR_FIREBASE_OPTIONS } from '../../dev/connectToEmulators.js';
import { adminAuth } from './admin.js';
import { arrangeProfile } from './arrange.js';
import { ports } from './environment.js';

const apps = [];

// The SDK logs every denied write, which tests provoke on purpose.
setLogLevel('silent');

// The emulators close an idle connection after 5 s. A test that has kept the event loop busy for
// that long would reuse the closed connection, so connections are not kept.
const systemFetch = globalThis.fetch;
globalThis.fetch = (resource, options) => {
  const headers = new Headers(options?.headers);
  headers.set('Connection', 'close');
  return systemFetch(resource, { ...options, headers });
};

globalThis.afterAll?.(() => Promise.all(apps.map(deleteApp)));

/** A signed-out instance of the client SDK, subject to the security rules. */
export const createClient = () => {
  const app = initializeApp(EMULATOR_FIREBASE_OPTIONS, randomUUID());
  apps.push(app);
  const auth = initializeAuth(app);
  const firestore = getFirestore(app);
  const functions = getFunctions(app);
  connectToEmulators({ auth, firestore, functions }, { ports });
  const callFunction = async (name, data) => (await httpsCallable(functions, name)(data)).data;
  return { auth, firestore, callFunction };
};

/** An anonymous user without a profile. */
export const createGuest = async () => {
  const client = createClient();
  const { user } = await signInAnonymously(client.auth);
  return { ...client, uid: user.uid };
};

/** An anonymous user with a profile. */
export const createUser = async profileOverrides => {
  const guest = await createGuest();
  return { ...guest, ...(await arrangeProfile({ ...profileOverrides, uid: guest.uid })) };
};

export const signInAs = async uid => {
  const client = createClient();
  await signInWithCustomToken(client.auth, await adminAuth.createCustomToken(uid));
  return { ...client, uid };
};
