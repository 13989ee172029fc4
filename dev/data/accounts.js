import { randomBytes, randomUUID } from 'node:crypto';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { rebuildDeviceList } from '../../functions/notifications/deviceLists.js';

const createRandomHex = byteCount => randomBytes(byteCount).toString('hex');

export const createUsername = () => `u${createRandomHex(6)}`;

/** Writes a profile. Its Auth account is created by the first sign-in with a custom token. */
export const arrangeProfile = async ({
  uid = createRandomHex(14),
  username = createUsername(),
  displayName = `User ${username}`,
  emoji = '🦊',
  isGuest = true,
} = {}) => {
  const firestore = getFirestore();
  await firestore
    .batch()
    .set(firestore.doc(`users/${uid}`), {
      authSubject: uid,
      username,
      displayName,
      emoji,
      isGuest,
      createdAt: Timestamp.now(),
      deletedAt: null,
    })
    .set(firestore.doc(`usernames/${username}`), { userId: uid })
    .commit();
  return { uid, username, displayName, emoji };
};

/** Writes a profile and an Auth account with a verified address. The result has both credentials. */
export const arrangeAccount = async ({
  email = `${createUsername()}@example.com`,
  password = createRandomHex(8),
  ...profile
} = {}) => {
  const { uid } = await getAuth().createUser({ email, password, emailVerified: true });
  return {
    ...(await arrangeProfile({ ...profile, uid, isGuest: false })),
    email,
    password,
  };
};

/** Registers a device without waiting for its trigger, and returns its push token. */
export const arrangeDevice = async user => {
  const pushToken = `token-${randomUUID()}`;
  await getFirestore()
    .doc(`users/${user.uid}/devices/${randomUUID()}`)
    .set({ pushToken, platform: 'ios', lastSeenAt: Timestamp.now() });
  await rebuildDeviceList(user.uid);
  return pushToken;
};

export const arrangePreferences = (user, preferences) =>
  getFirestore()
    .doc(`users/${user.uid}/settings/preferences`)
    .set({ ...preferences, updatedAt: Timestamp.now() }, { merge: true });

/** Writes only the block document: an existing friendship and its conversation stay unchanged. */
export const arrangeBlock = (blocker, blocked) =>
  getFirestore()
    .doc(`users/${blocker.uid}/blocks/${blocked.uid}`)
    .set({ blockerId: blocker.uid, blockedId: blocked.uid, createdAt: Timestamp.now() });
