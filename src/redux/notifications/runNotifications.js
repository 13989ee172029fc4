import { combineStopFunctions, startTasksAfter } from '../startTasks';
import { loadAnnouncedKeys, watchEvents } from './announcements';
import { watchDeviceRegistration } from './deviceRegistration';
import { loadSenderProfiles } from './loadSenderProfiles';
import { watchNotificationPermission } from './notificationPermission';
import { watchUnlockAlerts } from './unlockAlerts';
import { watchPushes } from './watchPushes';

export const runNotifications = () => dispatch =>
  combineStopFunctions([
    dispatch(watchDeviceRegistration()),
    dispatch(watchNotificationPermission()),
    dispatch(loadSenderProfiles()),
    dispatch(watchUnlockAlerts()),
    dispatch(watchPushes()),
    dispatch(startTasksAfter(dispatch(loadAnnouncedKeys()), [watchEvents])),
  ]);
