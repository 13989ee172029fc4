import { ERROR_REASONS } from '../../../functions/shared/errorReasons.js';
import { isSessionEndError } from '../../firebase/errors';
import { getBackoffDelayMs } from '../../time/getBackoffDelayMs';
import { selectIsActive } from '../connection/connectionSlice';
import { selectOwnProfile } from '../profiles/profilesSlice';
import { combineStopFunctions } from '../startTasks';
import { watchState } from '../watchState';
import { selectIsGuest, selectIsDeletingGuest, selectSessionRefusalCount } from './sessionSlice';
import { endSession } from './sessionThunks';

// `deleteGuest` deletes the account on purpose, and replaces the session by itself.
const selectIsDeletedUnexpectedly = state =>
  Boolean(selectOwnProfile(state)?.deletedAt) && !selectIsDeletingGuest(state);

const selectNeedsGuestStatusSync = state =>
  selectIsActive(state) && Boolean(selectOwnProfile(state)?.isGuest) && !selectIsGuest(state);

/**
 * Signs out when the account is deleted or the session is revoked, and updates the profile's
 * `isGuest` after a guest has added an email address.
 */
export const watchAccount =
  () =>
  (dispatch, getState, { callFunction }) => {
    let isStopped = false;
    let isSyncing = false;
    let retryCount = 0;
    let retryTimer = null;

    const signOutIfDeleted = () => {
      if (selectIsDeletedUnexpectedly(getState())) {
        dispatch(endSession(ERROR_REASONS.accountDeleted));
      }
    };

    const handleSyncError = error => {
      if (isStopped || selectIsDeletingGuest(getState())) {
        return;
      }
      if (isSessionEndError(error)) {
        dispatch(endSession(error.reason));
      } else {
        retryTimer = setTimeout(syncGuestStatus, getBackoffDelayMs(retryCount++));
      }
    };

    // A refusal may belong to the previous user's request, so this call decides on signing out.
    const syncAccountStatus = async () => {
      if (isSyncing) {
        return;
      }
      isSyncing = true;
      clearTimeout(retryTimer);
      await callFunction('syncAccountStatus').catch(handleSyncError);
      isSyncing = false;
    };

    const syncGuestStatus = () => {
      if (selectNeedsGuestStatusSync(getState())) {
        syncAccountStatus();
      }
    };

    signOutIfDeleted();
    syncGuestStatus();
    return combineStopFunctions([
      dispatch(watchState(selectIsDeletedUnexpectedly, signOutIfDeleted)),
      dispatch(watchState(selectNeedsGuestStatusSync, syncGuestStatus)),
      dispatch(watchState(selectSessionRefusalCount, count => count > 0 && syncAccountStatus())),
      () => {
        isStopped = true;
        clearTimeout(retryTimer);
      },
    ]);
  };
