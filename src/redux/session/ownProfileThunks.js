import { storeProfiles } from '../profiles/profileThunks';
import { selectIsGuest, selectUserId } from './sessionSlice';

export const checkUsernameAvailability =
  username =>
  async (_dispatch, _getState, { callFunction }) => {
    const { isAvailable } = await callFunction('checkUsername', { username });
    return isAvailable;
  };

/** Saves `{ username, displayName, emoji }`, and shows it without waiting for the listener. */
export const saveOwnProfile =
  profile =>
  async (dispatch, getState, { callFunction }) => {
    const userId = selectUserId(getState());
    await callFunction('saveProfile', profile);
    if (selectUserId(getState()) === userId) {
      dispatch(storeProfiles([{ ...profile, id: userId, isGuest: selectIsGuest(getState()) }]));
    }
  };
