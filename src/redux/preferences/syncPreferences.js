import { savePreferences, subscribeToPreferences } from '../../firebase/preferences';
import { getDeviceLanguage } from '../../text/languages';
import { selectUserId, sessionRefused } from '../session/sessionSlice';
import { combineStopFunctions } from '../startTasks';
import { watchState } from '../watchState';
import {
  preferencesChanged,
  preferencesReceived,
  preferencesSynced,
  selectPreferences,
  selectUnsyncedPreferences,
} from './preferencesSlice';

/**
 * Keeps the preferences equal on all of the user's devices. A change stays in `unsyncedChanges`,
 * which is stored on the device and overrides the account's values, until the server has it.
 */
export const syncPreferences =
  () =>
  (dispatch, getState, { firebase, services }) => {
    const userId = selectUserId(getState());

    const uploadChanges = async changes => {
      if (!changes) {
        return;
      }
      try {
        await savePreferences(firebase, userId, changes);
      } catch {
        // The changes are uploaded again with the next change, or at the next start.
        return;
      }
      if (selectUnsyncedPreferences(getState()) === changes) {
        dispatch(preferencesSynced());
      }
    };

    const handleAccountPreferences = accountPreferences => {
      dispatch(preferencesReceived(accountPreferences));
      const { language, theme, unsyncedChanges } = selectPreferences(getState());
      // The server translates pushes into the account's language, so it must have one.
      if (!accountPreferences.language && !unsyncedChanges?.language) {
        dispatch(
          preferencesChanged({ language: language ?? getDeviceLanguage(services.device), theme }),
        );
      }
    };

    uploadChanges(selectUnsyncedPreferences(getState()));
    return combineStopFunctions([
      dispatch(watchState(selectUnsyncedPreferences, uploadChanges)),
      subscribeToPreferences(firebase, userId, {
        onData: handleAccountPreferences,
        // The rules deny users their own preferences only after their session has ended.
        onError: ({ reason }) => reason === 'permissionDenied' && dispatch(sessionRefused()),
      }),
    ]);
  };
