import { createRefusal } from '../callables/createRefusal.js';
import { getDocuments } from '../firestore/getDocuments.js';
import { getSessionRevocationRef, getUserRef } from '../firestore/references.js';
import { ERROR_REASONS } from '../shared/errorReasons.js';
import { createAccountDeletedRefusal } from './userChecks.js';

/**
 * Refuses an ID token whose session was revoked or whose account was deleted; such a token stays
 * valid for up to an hour. firestore.rules applies the same check.
 * Returns the caller's user document, or null before the first saveProfile.
 */
export const assertActiveSession = async (auth, { allowsDeletedAccount = false } = {}) => {
  const [user, revocation] = await getDocuments([
    getUserRef(auth.uid),
    getSessionRevocationRef(auth.uid),
  ]);

  if (revocation.get('isAccountDeleted') && !allowsDeletedAccount) {
    throw createAccountDeletedRefusal();
  }
  if (auth.token.auth_time < (revocation.get('validAfterSec') ?? 0)) {
    throw createRefusal('unauthenticated', ERROR_REASONS.sessionRevoked, 'session is revoked');
  }
  return user.data() ?? null;
};
