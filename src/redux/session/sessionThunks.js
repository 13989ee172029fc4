import { ERROR_REASONS } from '../../../functions/shared/errorReasons.js';
import { signOutOfAuth } from '../../firebase/auth';
import { selectIsOnline } from '../connection/connectionSlice';
import { reconnect } from '../connection/connectionThunks';
import { unregisterDevice } from '../notifications/deviceRegistration';
import { deleteGuest } from './deleteGuest';
import { ownProfileRetried, selectIsGuest, selectUserId, sessionEnded } from './sessionSlice';

const EMPTY_GUEST_DELETION_TIMEOUT_MS = 3000;

export const retryOwnProfile = () => dispatch => {
  dispatch(ownProfileRetried());
  return dispatch(reconnect());
};

/**
 * Also works offline. Online, a guest, who could never sign in again, is deleted first, and stays
 * signed in if that fails. `runSessions` then erases the user's data on the device.
 */
export const signOut =
  () =>
  async (dispatch, getState, { firebase }) => {
    if (selectIsGuest(getState()) && selectIsOnline(getState())) {
      await dispatch(deleteGuest(() => signOutOfAuth(firebase)));
    } else {
      await dispatch(unregisterDevice());
      await signOutOfAuth(firebase);
    }
  };

/** Signs out of a session that the server no longer accepts. Onboarding shows `reason`. */
export const endSession =
  reason =>
  async (dispatch, _getState, { firebase }) => {
    await signOutOfAuth(firebase);
    dispatch(sessionEnded(reason));
  };

export const deleteMyData =
  username =>
  async (dispatch, getState, { callFunction }) => {
    const userId = selectUserId(getState());
    await callFunction('deleteMyData', { username });
    // `watchAccount` can end the session first, and another may have begun since.
    if (selectUserId(getState()) === userId) {
      await dispatch(endSession(ERROR_REASONS.accountDeleted));
    }
  };

/** Signs out a user who has no profile yet. Such a guest is deleted if the server is reachable. */
export const cancelProfileSetup =
  () =>
  async (dispatch, getState, { firebase }) => {
    const leaveSession = () => signOutOfAuth(firebase);
    if (selectIsGuest(getState())) {
      const options = { timeoutMs: EMPTY_GUEST_DELETION_TIMEOUT_MS };
      await dispatch(deleteGuest(leaveSession, options)).catch(leaveSession);
    } else {
      await leaveSession();
    }
  };
