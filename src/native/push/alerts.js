import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidVisibility,
  TriggerType,
} from 'react-native-notify-kit';

import { createSerialQueue } from '../createSerialQueue';

const CHANNEL_ID = 'messages';
const ICON_COLOR = '#C5432A';

// iOS keeps at most 64 pending notifications for an app.
const MAX_SCHEDULED_ALERT_COUNT = 64;

// createTriggerNotification throws for a timestamp that has passed by the time it is called.
const MIN_LEAD_TIME_MS = 1000;

// The library parses title and body as HTML on Android.
const escapeText = text =>
  Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;')
    : text;

const createNotification = ({ id, title, body, data }) => ({
  id,
  title: escapeText(title),
  body: escapeText(body),
  data,
  android: {
    channelId: CHANNEL_ID,
    smallIcon: 'ic_notification',
    color: ICON_COLOR,
    importance: AndroidImportance.HIGH,
    visibility: AndroidVisibility.PRIVATE,
    onlyAlertOnce: true,
    pressAction: { id: 'default' },
  },
  ios: { sound: 'default' },
});

// Creating the channel again renames it, so its name follows the app's language.
const ensureChannel = name =>
  notifee.createChannel({
    id: CHANNEL_ID,
    name,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });

// iOS truncates a timestamp to seconds, which would fire the alert before the unlock.
const roundUpToSecond = timeMs => Math.ceil(timeMs / 1000) * 1000;

// Without the exact-alarm permission, the library falls back to an inexact alarm.
const scheduleAlert = alert =>
  notifee.createTriggerNotification(createNotification(alert), {
    type: TriggerType.TIMESTAMP,
    timestamp: roundUpToSecond(Math.max(alert.fireAt, Date.now() + MIN_LEAD_TIME_MS)),
    alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
  });

const replaceScheduledAlerts = async (alerts, { channelName }) => {
  const now = Date.now();
  const nearestAlerts = alerts
    .filter(alert => alert.fireAt > now)
    .sort((first, second) => first.fireAt - second.fireAt)
    .slice(0, MAX_SCHEDULED_ALERT_COUNT);
  // An inexact alarm can still be pending after its fireAt.
  const overdueAlerts = alerts.filter(alert => alert.fireAt <= now);
  const retainedIds = new Set([...nearestAlerts, ...overdueAlerts].map(alert => alert.id));

  const scheduledIds = await notifee.getTriggerNotificationIds();
  const obsoleteIds = scheduledIds.filter(id => !retainedIds.has(id));
  await Promise.all(obsoleteIds.map(id => notifee.cancelTriggerNotification(id)));

  await ensureChannel(channelName);
  await Promise.all(nearestAlerts.map(scheduleAlert));
};

const showAlert = async (alert, { channelName }) => {
  await ensureChannel(channelName);
  // A push and a scheduled alert for the same unlock share an id; only one of them shows.
  await notifee.cancelTriggerNotification(alert.id);
  await notifee.displayNotification(createNotification(alert));
};

/** Local OS notifications. Calls run in order, so a sign-out cancels an earlier replacement. */
export const createAlerts = () => {
  const enqueue = createSerialQueue();

  return {
    replaceScheduledAlerts: (alerts, options) =>
      enqueue(() => replaceScheduledAlerts(alerts, options)),
    showAlert: (alert, options) => enqueue(() => showAlert(alert, options)),
    cancelAllAlerts: () => enqueue(() => notifee.cancelAllNotifications()),
  };
};
