import { subscribeToProfile } from '../../firebase/profiles';
import { MINUTE_MS } from '../../time/durations';
import { ownProfileFailed, selectUserId } from '../session/sessionSlice';
import { profilesReceived, selectProfileById } from './profilesSlice';

export const storeProfiles =
  profiles =>
  (dispatch, _getState, { serverClock }) =>
    dispatch(
      profilesReceived(profiles.map(profile => ({ ...profile, fetchedAt: serverClock.getNow() }))),
    );

export const watchOwnProfile =
  () =>
  (dispatch, getState, { firebase }) =>
    subscribeToProfile(firebase, selectUserId(getState()), {
      onData: profile => dispatch(storeProfiles([profile])),
      onError: ({ reason }) => dispatch(ownProfileFailed({ reason })),
    });

/**
 * Fetches a profile unless the stored one is younger than `maxAgeMs`, as soon as the server is
 * reachable. Returns a function that cancels the fetch.
 */
export const loadProfile =
  (userId, { maxAgeMs = MINUTE_MS } = {}) =>
  (dispatch, getState, { firebase, serverClock }) => {
    const isFresh = () =>
      Math.abs(serverClock.getNow() - selectProfileById(getState(), userId)?.fetchedAt) < maxAgeMs;

    if (isFresh() || userId === selectUserId(getState())) {
      return () => {};
    }
    const unsubscribe = subscribeToProfile(firebase, userId, {
      onData: profile => {
        unsubscribe();
        if (!isFresh()) {
          dispatch(storeProfiles([profile]));
        }
      },
    });
    return unsubscribe;
  };
