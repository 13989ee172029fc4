import { act, fireEvent, screen } from '@testing-library/react-native';

import { selectTimeline } from '../../../src/redux/messages/messageSelectors';
import { messageCacheLoaded } from '../../../src/redux/messages/messagesSlice';
import { NEWER_ROW_STEP } from '../../../src/views/conversation/list/useRowWindow';
import { createNotes, createUnlockedMessage } from './support/exampleMessages';
import { advanceTime, renderConversation } from './support/renderConversation';

const openAtOldestOf500Notes = () =>
  renderConversation({ messages: createNotes(500), messageId: 'note1' });

test('opening at a distant message starts the list near it', async () => {
  await openAtOldestOf500Notes();

  expect(screen.getByText(`Note ${1 + NEWER_ROW_STEP}`)).toBeOnTheScreen();
  expect(screen.queryByText('Note 500')).toBeNull();
});

test('"Go to latest message" returns from a distant message', async () => {
  await openAtOldestOf500Notes();

  fireEvent.press(screen.getByRole('button', { name: 'Go to latest message' }));

  expect(screen.getByText('Note 500')).toBeOnTheScreen();
});

test('a quote that is pressed before the server answers loads its original afterwards', async () => {
  const [original, ...notes] = createNotes(40);
  const reply = createUnlockedMessage('Reply', { createdAt: Date.now() - 1, replyToId: 'note1' });
  const { conversationId } = reply;
  const { dispatch, firestore, store } = await renderConversation({
    messages: [original, ...notes, reply],
    isServerReachable: false,
  });
  const cacheEntry = { conversationId, messages: [original, reply], startCursor: reply };
  dispatch(messageCacheLoaded([{ ...cacheEntry, deliveryStatusById: {}, reactions: [] }]));
  fireEvent.press(screen.getByRole('button', { name: /Note 1/ }));

  act(() => firestore.reconnect());
  await advanceTime(100);

  expect(selectTimeline(store.getState(), conversationId)[0]).toEqual(original);
});

test('opening at a message that does not exist says so', async () => {
  await renderConversation({ messages: [createUnlockedMessage('Hi')], messageId: 'missing' });

  expect(screen.getByText('That message isn’t available.')).toBeOnTheScreen();
});
