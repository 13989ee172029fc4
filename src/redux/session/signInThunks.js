import {
  activateAccount,
  createPasswordAccount,
  linkPassword,
  sendPasswordReset,
  signInAsGuest,
  verifyCustomToken,
  verifyPassword,
} from '../../firebase/auth';
import { deleteGuest } from './deleteGuest';
import { selectIsGuest, selectUserId } from './sessionSlice';

/**
 * Signs in to a verified account and resolves to null. If that would replace a guest, it changes
 * nothing and resolves to the account, which `replaceGuest` takes once the user has confirmed.
 */
const activateUnlessGuestConflicts =
  account =>
  async (_dispatch, getState, { firebase }) => {
    if (selectIsGuest(getState()) && account.id !== selectUserId(getState())) {
      return account;
    }
    await activateAccount(firebase, account);
    return null;
  };

export const continueAsGuest =
  () =>
  (_dispatch, _getState, { firebase }) =>
    signInAsGuest(firebase);

/** Resolves to null once signed in, or to the account that conflicts with the current guest. */
export const signInWithPassword =
  (email, password) =>
  async (dispatch, _getState, { firebase }) =>
    dispatch(activateUnlessGuestConflicts(await verifyPassword(firebase, email, password)));

export const requestSignInCode =
  email =>
  (_dispatch, _getState, { callFunction, i18n }) =>
    callFunction('requestSignInCode', { email, locale: i18n.language });

/** Resolves to null once signed in, or to the account that conflicts with the current guest. */
export const signInWithCode =
  (email, code) =>
  async (dispatch, _getState, { firebase, callFunction }) => {
    const { customToken } = await callFunction('verifySignInCode', { email, code });
    return dispatch(activateUnlessGuestConflicts(await verifyCustomToken(firebase, customToken)));
  };

/** Deletes the current guest and signs in to `account`, whose credentials are already verified. */
export const replaceGuest =
  account =>
  (dispatch, _getState, { firebase }) =>
    dispatch(deleteGuest(() => activateAccount(firebase, account)));

export const signUp =
  (email, password) =>
  (_dispatch, getState, { firebase }) =>
    selectIsGuest(getState())
      ? linkPassword(firebase, email, password)
      : createPasswordAccount(firebase, email, password);

export const requestPasswordReset =
  email =>
  (_dispatch, _getState, { firebase, i18n }) =>
    sendPasswordReset(firebase, email, i18n.language);
