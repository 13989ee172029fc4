import { onIdTokenChanged, signInAnonymously } from 'firebase/auth';

import { toAppError, withTimeout } from './errors';

/** Calls `listener` with `{ id, email, isAnonymous }`, or with null while signed out. */
export const subscribeToAuthUser = ({ auth }, listener) =>
  onIdTokenChanged(auth, user =>
    listener(user && { id: user.uid, email: user.email, isAnonymous: user.isAnonymous }),
  );

export const signInAsGuest = ({ auth }) =>
  withTimeout(signInAnonymously(auth)).catch(error => Promise.reject(toAppError(error)));
