import { selectOwnProfile } from '../profiles/profilesSlice';
import { guestDeletionFailed, guestDeletionStarted } from './sessionSlice';

/** Deletes the signed-in guest on the server, then calls `replaceSession` to leave its session. */
export const deleteGuest =
  (replaceSession, { timeoutMs } = {}) =>
  async (dispatch, getState, { callFunction }) => {
    // A guest who has not saved a profile has no username to confirm.
    const username = selectOwnProfile(getState())?.username;
    dispatch(guestDeletionStarted());
    try {
      await callFunction('deleteMyData', username ? { username } : {}, { timeoutMs });
      await replaceSession();
    } catch (error) {
      dispatch(guestDeletionFailed());
      throw error;
    }
  };
