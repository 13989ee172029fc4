import { appStateChanged } from '../../../src/redux/connection/connectionSlice';
import { watchUnlockAlerts } from '../../../src/redux/notifications/unlockAlerts';
import { preferencesChanged } from '../../../src/redux/preferences/preferencesSlice';
import { pendingReceiptsSlice } from '../../../src/redux/receipts/pendingReceiptsSlice';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/time/durations';
import { createTestContext } from '../support/createTestContext';
import {
  createDirectConversation,
  createMessage,
  createReceipt,
  MIRA,
} from '../support/exampleData';

const conversation = createDirectConversation();

beforeEach(() => jest.setSystemTime(0));

const startWithMessages = (messages, collections) => {
  const context = createTestContext({ conversations: [conversation], ...collections });
  context.store.dispatch(watchUnlockAlerts());
  context.store.dispatch(
    pendingReceiptsSlice.actions.documentsReceived(messages.map(message => createReceipt(message))),
  );
  return { ...context, pushService: context.services.pushService };
};

test('schedules an alert that shares its id with the unlock push', () => {
  const { pushService } = startWithMessages([createMessage({ unlockAt: HOUR_MS })]);

  expect(pushService.scheduledAlerts).toMatchObject([
    {
      id: `${conversation.id}_${HOUR_MS}`,
      fireAt: HOUR_MS,
      body: 'A message from \u2068Ana\u2069 just unlocked',
      data: { conversationId: conversation.id, messageId: 'message', recipientId: MIRA.id },
    },
  ]);
});

test('schedules one alert for messages that unlock together', () => {
  const { pushService } = startWithMessages([
    createMessage({ id: 'a' }),
    createMessage({ id: 'b' }),
  ]);

  expect(pushService.scheduledAlerts).toMatchObject([{ body: '2 messages just unlocked' }]);
});

test('converts the unlock time to a device clock that is wrong', () => {
  const { pushService, serverClock } = startWithMessages([createMessage({ unlockAt: HOUR_MS })]);

  serverClock.addSample(10 * MINUTE_MS, 0);

  expect(pushService.scheduledAlerts[0].fireAt).toBe(50 * MINUTE_MS);
});

test('schedules nothing for an own message', () => {
  const { pushService } = startWithMessages([createMessage({ senderId: MIRA.id })]);

  expect(pushService.scheduledAlerts).toEqual([]);
});

test('schedules nothing for a muted chat', () => {
  const conversationSettings = [{ id: conversation.id, isMuted: true }];

  const { pushService } = startWithMessages([createMessage()], { conversationSettings });

  expect(pushService.scheduledAlerts).toEqual([]);
});

test('cancels the alerts when notifications are turned off', () => {
  const { pushService, store } = startWithMessages([createMessage()]);

  store.dispatch(preferencesChanged({ areNotificationsEnabled: false }));

  expect(pushService.scheduledAlerts).toEqual([]);
});

test('cancels the alert of a deleted message', () => {
  const { pushService, store } = startWithMessages([createMessage()]);

  store.dispatch(pendingReceiptsSlice.actions.documentsReceived([]));

  expect(pushService.scheduledAlerts).toEqual([]);
});

test('cancels an alert just before it would fire over the open app', () => {
  const { pushService } = startWithMessages([createMessage({ unlockAt: 10 * SECOND_MS })]);

  jest.advanceTimersByTime(8 * SECOND_MS);

  expect(pushService.scheduledAlerts).toEqual([]);
});

test('restores that alert if the app goes to the background first', () => {
  const { pushService, store } = startWithMessages([createMessage({ unlockAt: 10 * SECOND_MS })]);
  jest.advanceTimersByTime(8 * SECOND_MS);

  store.dispatch(appStateChanged(false));

  expect(pushService.scheduledAlerts).toHaveLength(1);
});
