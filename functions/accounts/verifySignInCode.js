import { getAuth } from 'firebase-admin/auth';

import { assertActiveSession } from './assertActiveSession.js';
import { findAuthUserByEmail, findAuthUserById, isGuestAuthUser } from './authUsers.js';
import { syncAccountStatus } from './profiles.js';
import { revokeCredentials } from './revokeCredentials.js';
import { consumeSignInCode } from './signInCodes.js';

/** Gives a new address to the calling guest, or to a new account. Returns that account's id. */
const registerEmail = async (email, callerId) => {
  const caller = callerId && (await findAuthUserById(callerId));
  if (!caller || !isGuestAuthUser(caller)) {
    const { uid } = await getAuth().createUser({ email, emailVerified: true });
    return uid;
  }
  await getAuth().updateUser(callerId, { email, emailVerified: true });
  await syncAccountStatus({ userId: callerId });
  return callerId;
};

const markEmailVerified = async (clock, authUser, callerId) => {
  // Anyone can register a password for an address that they do not own.
  if (authUser.uid !== callerId) {
    await revokeCredentials(clock, authUser.uid);
  }
  await getAuth().updateUser(authUser.uid, { emailVerified: true });
};

/**
 * Exchanges a mailed code for a custom token. `isExistingAccount` tells a signed-in caller that
 * the token is for another account, and that their own data will not move to it.
 */
export const verifySignInCode = async ({ clock }, { userId: callerId, auth, input }) => {
  if (auth) {
    await assertActiveSession(auth);
  }
  await consumeSignInCode(input.email, input.code, clock.now());

  const authUser = await findAuthUserByEmail(input.email);
  if (authUser && !authUser.emailVerified) {
    await markEmailVerified(clock, authUser, callerId);
  }
  const userId = authUser?.uid ?? (await registerEmail(input.email, callerId));

  return {
    customToken: await getAuth().createCustomToken(userId),
    isExistingAccount: callerId !== null && callerId !== userId,
  };
};
