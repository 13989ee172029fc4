import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes/createFakeServices.js';
import { createAppContext } from '../../../src/createAppContext';
import * as settingsApi from '../../../src/firebase/conversationSettings';
import { conversationsSlice } from '../../../src/redux/conversations/conversationsSlice';
import { draftChanged } from '../../../src/redux/drafts/draftsSlice';
import { pageReceived } from '../../../src/redux/messages/messagesSlice';
import { outboxItemsAdded } from '../../../src/redux/outbox/outboxSlice';
import { HOUR_MS, MINUTE_MS } from '../../../src/time/durations';
import ChatsScreen from '../../../src/views/chats/ChatsScreen';
import { installFakeFirestore } from '../conversation/support/fakeFirestore';
import { createTestContext } from '../support/createTestContext';
import {
  ANA,
  createDirectConversation,
  createMessage,
  createReceipt,
  MIRA,
} from '../support/exampleData';
import { pressButton } from '../support/interactions';
import { renderScreen } from '../support/renderInApp';

jest.mock('../../../src/firebase/profiles', () => ({ subscribeToProfile: () => () => {} }));

const renderWithMessage = (message, collections) =>
  renderScreen(
    ChatsScreen,
    createTestContext({
      conversations: [createDirectConversation(ANA, { lastMessage: message })],
      pendingReceipts: [createReceipt(message, { seenAt: Date.now() })],
      ...collections,
    }),
  );

test('shows skeleton rows until the chats are known', () => {
  renderScreen(ChatsScreen, createAppContext(createFakeServices()));

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('shows the cause and a retry button when the chats cannot load', () => {
  const { store } = renderScreen(ChatsScreen, createAppContext(createFakeServices()));

  act(() => store.dispatch(conversationsSlice.actions.listenerFailed({ reason: 'unreachable' })));

  expect(screen.getByText(/Can’t reach Tillthen/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('previews a locked message by its remaining time', () => {
  renderWithMessage(createMessage({ unlockAt: Date.now() + 3 * HOUR_MS + 12 * MINUTE_MS }));

  expect(screen.getByText('🔒 unlocks in 3h 12m')).toBeOnTheScreen();
});

test('changes the preview and restores the badge at the millisecond of the unlock', () => {
  renderWithMessage(createMessage({ unlockAt: Date.now() + 2500 }));
  act(() => jest.advanceTimersByTime(2499));
  expect(screen.queryByLabelText('1 unread message')).not.toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(1));

  expect(screen.getByText('✨ Unlocked — tap to open')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 unread message')).toBeOnTheScreen();
});

test('lists a locked message under "Unlocking next"', () => {
  renderWithMessage(createMessage({ kind: 'image' }));

  expect(screen.getByRole('button', { name: /^Locked photo, Ana\. Unlocks/ })).toBeOnTheScreen();
});

test('shows neither a countdown nor a card for a blocked sender', () => {
  renderWithMessage(createMessage(), { blocks: [{ id: ANA.id }] });

  expect(screen.queryByText(/unlocks in|Unlocking next/)).not.toBeOnTheScreen();
});

test('previews a draft', () => {
  const message = createMessage();
  const { store } = renderWithMessage(message);

  act(() =>
    store.dispatch(draftChanged({ conversationId: message.conversationId, text: 'See\nyou' })),
  );

  expect(screen.getByText('Draft: See you')).toBeOnTheScreen();
});

test('the menu of a row mutes its chat', async () => {
  const saveIsMuted = jest.spyOn(settingsApi, 'saveIsMuted').mockResolvedValue();
  const conversation = createDirectConversation();
  const { firebase } = renderScreen(
    ChatsScreen,
    createTestContext({ conversations: [conversation] }),
  ).services;

  fireEvent(screen.getByText('Ana'), 'longPress');
  await pressButton('Mute');

  expect(saveIsMuted).toHaveBeenCalledWith(firebase, MIRA.id, conversation.id, true);
});

test('marks the row of a muted chat', () => {
  const message = createMessage();

  renderWithMessage(message, {
    conversationSettings: [{ id: message.conversationId, isMuted: true }],
  });

  expect(screen.getByLabelText('Muted')).toBeOnTheScreen();
});

test('a press on a row requests its messages before the conversation renders', () => {
  const firestore = installFakeFirestore();
  renderScreen(ChatsScreen, createTestContext({ conversations: [createDirectConversation()] }));

  fireEvent.press(screen.getByText('Ana'));

  expect(firestore.getListenerCount()).toBe(1);
});

test('a touch on a row requests its messages if the device has none', () => {
  const firestore = installFakeFirestore();
  renderScreen(ChatsScreen, createTestContext({ conversations: [createDirectConversation()] }));

  fireEvent(screen.getByText('Ana'), 'touchStart');

  expect(firestore.getListenerCount()).toBe(1);
});

test('a touch on a row requests nothing if the device has its messages', () => {
  const firestore = installFakeFirestore();
  const conversation = createDirectConversation();
  const context = createTestContext({ conversations: [conversation] });
  const page = { messages: [], startCursor: { createdAt: 0, id: '' }, hasOlderMessages: false };
  context.store.dispatch(pageReceived({ conversationId: conversation.id, ...page }));
  renderScreen(ChatsScreen, context);

  fireEvent(screen.getByText('Ana'), 'touchStart');

  expect(firestore.getListenerCount()).toBe(0);
});

test('keeps a refused send reachable after its conversation is gone', () => {
  const { store } = renderScreen(ChatsScreen);
  const item = {
    id: 'refused',
    conversationId: 'formerGroup',
    kind: 'text',
    text: 'My prediction',
    lock: { lockDurationSec: 3600 },
    status: 'failed',
    reason: 'notMember',
  };
  act(() => store.dispatch(outboxItemsAdded([item])));

  fireEvent.press(screen.getByRole('button', { name: 'Review' }));

  expect(screen.getByText('My prediction')).toBeOnTheScreen();
});
