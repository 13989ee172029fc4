import notifee, { AlarmType, TriggerType } from 'react-native-notify-kit';

import { createAlerts } from '../../src/native/push/alerts';
import { MINUTE_MS } from '../../src/time/durations';
import { setPlatform } from './support/platform';

jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));

const NOW_MS = Date.parse('2027-03-01T12:00:00Z');
const OPTIONS = { channelName: 'Mensajes' };

const { replaceScheduledAlerts, showAlert, cancelAllAlerts } = createAlerts();

const createAlert = overrides => ({
  id: 'chat_1',
  title: 'Ana',
  body: 'A message unlocked',
  data: { conversationId: 'chat' },
  fireAt: NOW_MS + MINUTE_MS,
  ...overrides,
});

const getScheduledIds = () => notifee.createTriggerNotification.mock.calls.map(([{ id }]) => id);

beforeEach(() => {
  jest.clearAllMocks();
  jest.setSystemTime(NOW_MS);
  notifee.getTriggerNotificationIds.mockResolvedValue([]);
});

test('an alert is an exact alarm that fires while the device is idle', async () => {
  await replaceScheduledAlerts([createAlert()], OPTIONS);

  expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
    expect.objectContaining({ id: 'chat_1', title: 'Ana', data: { conversationId: 'chat' } }),
    {
      type: TriggerType.TIMESTAMP,
      timestamp: NOW_MS + MINUTE_MS,
      alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    },
  );
});

test('a fireAt between seconds is rounded up', async () => {
  await replaceScheduledAlerts([createAlert({ fireAt: NOW_MS + 5001 })], OPTIONS);

  expect(notifee.createTriggerNotification.mock.lastCall[1].timestamp).toBe(NOW_MS + 6000);
});

test('only the nearest 64 alerts are scheduled', async () => {
  const alerts = Array.from({ length: 70 }, (_, index) =>
    createAlert({ id: `alert_${index}`, fireAt: NOW_MS + (index + 1) * MINUTE_MS }),
  );

  await replaceScheduledAlerts([...alerts].reverse(), OPTIONS);

  expect(getScheduledIds()).toEqual(alerts.slice(0, 64).map(alert => alert.id));
});

test('a scheduled alert that is no longer listed is cancelled', async () => {
  notifee.getTriggerNotificationIds.mockResolvedValue(['chat_1', 'deleted_1']);

  await replaceScheduledAlerts([createAlert()], OPTIONS);

  expect(notifee.cancelTriggerNotification.mock.calls).toEqual([['deleted_1']]);
});

test('an overdue alert is neither scheduled again nor cancelled', async () => {
  notifee.getTriggerNotificationIds.mockResolvedValue(['chat_1']);

  await replaceScheduledAlerts([createAlert({ fireAt: NOW_MS - 1 })], OPTIONS);

  expect(getScheduledIds()).toEqual([]);
  expect(notifee.cancelTriggerNotification).not.toHaveBeenCalled();
});

test('an alert uses a channel with the translated name', async () => {
  await showAlert(createAlert(), OPTIONS);

  const [channel] = notifee.createChannel.mock.lastCall;
  expect(channel.name).toBe('Mensajes');
  expect(notifee.displayNotification.mock.lastCall[0].android.channelId).toBe(channel.id);
});

test('showing a push cancels the scheduled alert with its id', async () => {
  await showAlert(createAlert(), OPTIONS);

  expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith('chat_1');
});

test('cancelAllAlerts runs after a replacement that is in progress', async () => {
  replaceScheduledAlerts([createAlert()], OPTIONS);

  await cancelAllAlerts();

  expect(notifee.cancelAllNotifications.mock.invocationCallOrder[0]).toBeGreaterThan(
    notifee.createTriggerNotification.mock.invocationCallOrder[0],
  );
});

test('a scheduling failure rejects and does not block later calls', async () => {
  notifee.createTriggerNotification.mockRejectedValueOnce(new Error('Not authorized'));

  await expect(replaceScheduledAlerts([createAlert()], OPTIONS)).rejects.toThrow('Not authorized');
  await expect(replaceScheduledAlerts([createAlert()], OPTIONS)).resolves.toBeUndefined();
});

test.each([
  ['ios', '<b>Ana & Bo'],
  ['android', '&lt;b&gt;Ana &amp; Bo'],
])('markup in a name shows as typed on %s', async (platform, expectedTitle) => {
  setPlatform(platform);

  await showAlert(createAlert({ title: '<b>Ana & Bo' }), OPTIONS);

  expect(notifee.displayNotification.mock.lastCall[0].title).toBe(expectedTitle);
});
