import { subscribeToAuthUser } from '../../firebase/auth';
import { appStateChanged } from '../connection/connectionSlice';
import { reconnect } from '../connection/connectionThunks';
import { selectLanguagePreference } from '../preferences/preferencesSlice';
import { markPendingReceiptsDelivered } from '../receipts/markReceiptsDelivered';
import { authUserChanged, selectUserId } from '../session/sessionSlice';
import { combineStopFunctions } from '../startTasks';
import { loadDeviceState } from '../storage/deviceState';
import { SYNCED_SLICES } from '../sync/syncedSlices';
import { syncUserCollections } from '../sync/syncUserCollections';
import { loadUserCache } from '../sync/userCache';
import { waitForState } from '../waitForState';
import { announceEvents, loadAnnouncedKeys } from './announcements';
import { loadSenderProfiles } from './loadSenderProfiles';
import { selectEvents, selectHasSenderProfile } from './notificationEvents';
import { scheduleUnlockAlerts } from './unlockAlerts';

// Both platforms end a background task after 30 s.
const SYNC_TIMEOUT_MS = 20000;

const selectIsUpToDate = state =>
  SYNCED_SLICES.every(({ name }) => state[name].isSynced) &&
  selectEvents(state).every(event => selectHasSenderProfile(state, event));

const syncOnce =
  () =>
  async (dispatch, _getState, { firebase, callFunction }) => {
    await dispatch(reconnect());
    const stopSync = combineStopFunctions([
      subscribeToAuthUser(firebase, user => dispatch(authUserChanged(user))),
      dispatch(syncUserCollections()),
      dispatch(loadSenderProfiles()),
    ]);
    const [isUpToDate] = await Promise.all([
      dispatch(waitForState(selectIsUpToDate, SYNC_TIMEOUT_MS)),
      // Without an answer, the stored clock offset stays in use.
      callFunction('serverTime').catch(() => {}),
    ]);
    stopSync();
    return isUpToDate;
  };

/** Reads what has changed on the server once, alerts the user of it and schedules the unlocks. */
export const refreshAlerts =
  () =>
  async (dispatch, getState, { i18n }) => {
    dispatch(appStateChanged(false));
    await dispatch(loadDeviceState());
    const userId = selectUserId(getState());
    if (!userId) {
      return;
    }
    i18n.changeLanguage(selectLanguagePreference(getState()) ?? i18n.language);
    await dispatch(loadUserCache());

    if ((await dispatch(syncOnce())) && selectUserId(getState()) === userId) {
      await dispatch(announceEvents(await dispatch(loadAnnouncedKeys())));
      await dispatch(scheduleUnlockAlerts());
      await dispatch(markPendingReceiptsDelivered());
    }
  };
