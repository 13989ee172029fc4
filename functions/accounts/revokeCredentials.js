import { randomBytes } from 'node:crypto';

import { getAuth } from 'firebase-admin/auth';

import { deleteMatches } from '../firestore/pages.js';
import { getSessionRevocationRef, getUserRef } from '../firestore/references.js';
import { rebuildDeviceList } from '../notifications/deviceLists.js';

const PASSWORD_SIZE_BYTES = 32;

/** Invalidates the user's password, sessions and push tokens. */
export const revokeCredentials = async (clock, userId) => {
  // Unlinking the password provider would also remove the address, so the password is replaced.
  await getAuth().updateUser(userId, {
    password: randomBytes(PASSWORD_SIZE_BYTES).toString('base64'),
  });

  // A token's auth_time is in whole seconds. Waiting for the next one separates every earlier
  // session from every later one.
  const validAfterSec = Math.floor(clock.now() / 1000) + 1;
  await clock.sleep(validAfterSec * 1000 - clock.now());

  await getAuth().revokeRefreshTokens(userId);
  await getSessionRevocationRef(userId).set({ validAfterSec }, { merge: true });
  await deleteMatches(getUserRef(userId).collection('devices'));
  await rebuildDeviceList(userId);
};
