import { selectOwnProfile } from '../redux/profiles/profilesSlice';
import { selectIsSessionRestored, selectUserId } from '../redux/session/sessionSlice';

/** Returns which set of screens is available: starting, signedOut, profileSetup or ready. */
export const selectAppPhase = state => {
  if (!selectUserId(state)) {
    return selectIsSessionRestored(state) ? 'signedOut' : 'starting';
  }
  const profile = selectOwnProfile(state);
  // The session of a deleted account is about to end.
  if (!profile || profile.deletedAt) {
    return 'starting';
  }
  return profile.isDeleted ? 'profileSetup' : 'ready';
};
