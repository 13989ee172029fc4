import { waitFor } from '@testing-library/react-native';
import notifee, { EventType } from 'react-native-notify-kit';

import { createPushService } from '../../src/native/push/createPushService';

jest.mock('react-native-background-fetch', () => ({}));
jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));

const notification = { id: 'chat_1', data: { conversationId: 'chat', messageId: 'message' } };

const emitEvent = (registration, type = EventType.PRESS) =>
  registration.mock.lastCall[0]({ type, detail: { notification } });

const waitForInitialNotification = () => notifee.getInitialNotification.mock.results[0].value;

let pushService;
let listener;

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
  listener = jest.fn();
  pushService = createPushService();
});

test('register resolves to null without a transport', async () => {
  expect(await pushService.register()).toBeNull();
});

test('a transport supplies the token and the remote messages', async () => {
  const transport = { register: async () => 'token', onMessage: jest.fn() };
  const service = createPushService(transport);

  service.onMessage(listener);

  expect(await service.register()).toBe('token');
  expect(transport.onMessage).toHaveBeenCalledWith(listener);
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'a tap through %s is reported',
  async name => {
    pushService.onOpen(listener);

    await emitEvent(notifee[name]);

    expect(listener.mock.calls).toEqual([[notification.data]]);
  },
);

test('a dismissal is not a tap', async () => {
  pushService.onOpen(listener);

  await emitEvent(notifee.onBackgroundEvent, EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

test('a tap before the first subscription reaches only the first listener', async () => {
  const laterListener = jest.fn();
  await emitEvent(notifee.onBackgroundEvent);

  pushService.onOpen(listener);
  pushService.onOpen(laterListener);

  expect(listener.mock.calls).toEqual([[notification.data]]);
  expect(laterListener).not.toHaveBeenCalled();
});

test('the notification that started the app is reported', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification });

  pushService.onOpen(listener);

  await waitFor(() => expect(listener).toHaveBeenCalledWith(notification.data));
});

test('a cold-start tap that is both an event and the initial notification is reported once', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification });
  await emitEvent(notifee.onBackgroundEvent);

  pushService.onOpen(listener);
  await waitForInitialNotification();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('an unsubscribed listener receives no tap', async () => {
  const unsubscribe = pushService.onOpen(listener);
  unsubscribe();

  await emitEvent(notifee.onForegroundEvent);

  expect(listener).not.toHaveBeenCalled();
});
