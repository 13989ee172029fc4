import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  linkWithCredential,
  onIdTokenChanged,
  sendPasswordResetEmail,
  signInAnonymously,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updateCurrentUser,
} from 'firebase/auth';

import { toAuthError } from './authErrors';
import { withTimeout } from './errors';

const awaitAuthRequest = request =>
  withTimeout(request).catch(error => Promise.reject(toAuthError(error)));

/**
 * Signing in replaces an Auth instance's user, and a replaced guest is unrecoverable. Credentials
 * are therefore checked on `verificationAuth`. The result is an account for `activateAccount`.
 */
const verifyAccount = async (verificationAuth, signInRequest) => {
  const { user } = await awaitAuthRequest(signInRequest);
  await signOut(verificationAuth);
  return { id: user.uid, authUser: user };
};

/** Calls `listener` with `{ id, email, isAnonymous }`, or with null while signed out. */
export const subscribeToAuthUser = ({ auth }, listener) =>
  onIdTokenChanged(auth, user =>
    listener(user && { id: user.uid, email: user.email, isAnonymous: user.isAnonymous }),
  );

export const signInAsGuest = ({ auth }) => awaitAuthRequest(signInAnonymously(auth));

export const verifyPassword = ({ verificationAuth }, email, password) =>
  verifyAccount(verificationAuth, signInWithEmailAndPassword(verificationAuth, email, password));

export const verifyCustomToken = ({ verificationAuth }, customToken) =>
  verifyAccount(verificationAuth, signInWithCustomToken(verificationAuth, customToken));

/** Makes a verified account the signed-in user. It needs no network. */
export const activateAccount = ({ auth }, account) => updateCurrentUser(auth, account.authUser);

export const createPasswordAccount = ({ auth }, email, password) =>
  awaitAuthRequest(createUserWithEmailAndPassword(auth, email, password));

/** Adds the credentials to the signed-in guest, whose uid is unchanged. */
export const linkPassword = async ({ auth }, email, password) => {
  await awaitAuthRequest(auth.authStateReady());
  await awaitAuthRequest(
    linkWithCredential(auth.currentUser, EmailAuthProvider.credential(email, password)),
  );
};

/** Resolves for an unknown address too, so that it does not disclose which have an account. */
export const sendPasswordReset = ({ auth }, email, language) => {
  auth.languageCode = language;
  return awaitAuthRequest(
    sendPasswordResetEmail(auth, email).catch(error => {
      if (error.code !== 'auth/user-not-found') {
        throw error;
      }
    }),
  );
};

export const signOutOfAuth = ({ auth }) => signOut(auth);
