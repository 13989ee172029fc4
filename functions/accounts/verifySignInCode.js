import { randomUUID } from 'node:crypto';

import { getAuth } from 'firebase-admin/auth';

import { assertActiveSession } from './assertActiveSession.js';
import { findAuthUserByEmail, findAuthUserById, isGuestAuthUser } from './authUsers.js';
import { syncAccountStatus } from './profiles.js';
import { revokeCredentials } from './revokeCredentials.js';
import { consumeSignInCode, hashEmail } from './signInCodes.js';

// The address is written with the flag, because a client can change it after it was looked up.
const setVerifiedEmail = (userId, email) =>
  getAuth().updateUser(userId, { email, emailVerified: true });

/** Gives a new address to the calling guest, or to a new account. Returns that account's id. */
const registerEmail = async (email, callerId) => {
  const caller = callerId && (await findAuthUserById(callerId));
  if (!caller || !isGuestAuthUser(caller)) {
    const { uid } = await getAuth().createUser({ email, emailVerified: true });
    return uid;
  }
  await setVerifiedEmail(callerId, email);
  await syncAccountStatus({ userId: callerId });
  return callerId;
};

const hasTokenForOtherEmail = ({ customClaims }, email) =>
  customClaims?.tokenEmailHash !== undefined && customClaims.tokenEmailHash !== hashEmail(email);

/** Returns the id of the account that the proven `email` signs in to. */
const resolveUserId = async (clock, email, callerId) => {
  const authUser = await findAuthUserByEmail(email);
  if (!authUser) {
    return registerEmail(email, callerId);
  }
  if (authUser.emailVerified) {
    return authUser.uid;
  }

  // Anyone can register a password for an address that they do not own.
  if (authUser.uid !== callerId) {
    // A custom token cannot be revoked, so its holder keeps the account and loses the address.
    if (hasTokenForOtherEmail(authUser, email)) {
      await getAuth().updateUser(authUser.uid, { email: `${randomUUID()}@detached.invalid` });
      return registerEmail(email, callerId);
    }
    await revokeCredentials(clock, authUser.uid);
  }
  await setVerifiedEmail(authUser.uid, email);
  return authUser.uid;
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

  const userId = await resolveUserId(clock, input.email, callerId);
  await getAuth().setCustomUserClaims(userId, { tokenEmailHash: hashEmail(input.email) });

  return {
    customToken: await getAuth().createCustomToken(userId),
    isExistingAccount: callerId !== null && callerId !== userId,
  };
};
