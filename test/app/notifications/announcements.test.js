import { appStateChanged } from '../../../src/redux/connection/connectionSlice';
import { announceEvents, loadAnnouncedKeys } from '../../../src/redux/notifications/announcements';
import { selectBanner } from '../../../src/redux/notifications/notificationsSlice';
import { HOUR_MS } from '../../../src/time/durations';
import { createTestContext } from '../support/createTestContext';
import {
  ANA,
  createDirectConversation,
  createFriendship,
  createMessage,
  createReceipt,
  MIRA,
} from '../support/exampleData';

const NOW_MS = 10 * HOUR_MS;

beforeEach(() => jest.setSystemTime(NOW_MS));

const createContext = ({ isForeground, message, ...collections }) => {
  const context = createTestContext({
    conversations: [createDirectConversation()],
    pendingReceipts: message ? [createReceipt(message)] : [],
    ...collections,
  });
  context.store.dispatch(appStateChanged(isForeground));
  return { ...context, pushService: context.services.pushService };
};

const announce = async ({ dispatch }) =>
  dispatch(announceEvents(await dispatch(loadAnnouncedKeys())));

test('a new message is a banner in the foreground', async () => {
  const message = createMessage({ unlockAt: NOW_MS + 2 * HOUR_MS });
  const { store, pushService } = createContext({ isForeground: true, message });

  await announce(store);

  expect(selectBanner(store.getState()).body).toBe(
    'New locked message from \u2068Ana\u2069 — unlocks in 2h',
  );
  expect(pushService.shownAlerts).toEqual([]);
});

test('a message that arrived while the app was closed has no banner', async () => {
  const message = createMessage({ createdAt: NOW_MS - HOUR_MS });
  const { store } = createContext({ isForeground: true, message });

  await announce(store);

  expect(selectBanner(store.getState())).toBeNull();
});

test('a friend request is an alert in the background', async () => {
  const friendships = [{ ...createFriendship(ANA, MIRA, 'pending'), createdAt: NOW_MS }];
  const { store, pushService } = createContext({ isForeground: false, friendships });

  await announce(store);

  expect(pushService.shownAlerts).toMatchObject([{ title: 'Friend request' }]);
});

test('a later refresh does not repeat an alert', async () => {
  const { store, pushService } = createContext({ isForeground: false, message: createMessage() });
  await announce(store);
  await pushService.cancelAllAlerts();

  await announce(store);

  expect(pushService.shownAlerts).toEqual([]);
});

test('a message first found after its unlock has one alert, for the unlock', async () => {
  const message = createMessage({ createdAt: NOW_MS - HOUR_MS, unlockAt: NOW_MS - 1 });
  const { store, pushService } = createContext({ isForeground: false, message });

  await announce(store);

  expect(pushService.shownAlerts).toMatchObject([{ data: { type: 'unlock' } }]);
});

test('an unlock that had a scheduled alert has no second one', async () => {
  const { store, pushService } = createContext({ isForeground: false, message: createMessage() });
  await announce(store);
  await pushService.cancelAllAlerts();
  jest.advanceTimersByTime(2 * HOUR_MS);

  await announce(store);

  expect(pushService.shownAlerts).toEqual([]);
});
