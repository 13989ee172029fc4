import { selectIsForeground } from '../connection/connectionSlice';
import { selectConversations } from '../conversations/conversationsSlice';
import { selectOutgoingRequestUserIds } from '../friends/friendshipsSlice';
import { selectAreNotificationsEnabled } from '../preferences/preferencesSlice';
import { combineStopFunctions } from '../startTasks';
import { watchState } from '../watchState';
import { permissionsChecked, selectPermissionStatus } from './notificationsSlice';

const checkPermissions =
  () =>
  async (dispatch, _getState, { services: { permissions } }) => {
    const [permissionStatus, exactAlarmStatus] = await Promise.all([
      permissions.check('notifications'),
      permissions.check('exactAlarms'),
    ]);
    dispatch(permissionsChecked({ permissionStatus, exactAlarmStatus }));
  };

/** Shows the OS prompt, or opens the OS settings once the prompt is no longer available. */
export const requestNotificationPermission =
  () =>
  async (dispatch, getState, { services: { permissions } }) => {
    if (selectPermissionStatus(getState()) === 'blocked') {
      await permissions.openSettings();
    } else {
      dispatch(
        permissionsChecked({ permissionStatus: await permissions.request('notifications') }),
      );
    }
  };

// The prompt waits until a message could arrive, so that the user sees what it is for.
const selectShouldPrompt = state =>
  selectPermissionStatus(state) === 'notAsked' &&
  selectAreNotificationsEnabled(state) &&
  selectConversations(state).length + selectOutgoingRequestUserIds(state).length > 0;

export const watchNotificationPermission = () => dispatch => {
  dispatch(checkPermissions());
  return combineStopFunctions([
    dispatch(
      watchState(selectIsForeground, isForeground => isForeground && dispatch(checkPermissions())),
    ),
    dispatch(
      watchState(
        selectShouldPrompt,
        shouldPrompt => shouldPrompt && dispatch(requestNotificationPermission()),
      ),
    ),
  ]);
};
