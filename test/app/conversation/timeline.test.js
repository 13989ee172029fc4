import { selectTimeline } from '../../../src/redux/messages/messageSelectors';
import {
  messageAccepted,
  messagesReceived,
  olderMessagesRequested,
  selectHistory,
} from '../../../src/redux/messages/messagesSlice';
import {
  PAGE_SIZE,
  preloadTimeline,
  watchTimeline,
} from '../../../src/redux/messages/watchTimeline';
import { selectReactions } from '../../../src/redux/reactions/reactionSelectors';
import { authUserChanged } from '../../../src/redux/session/sessionSlice';
import { createTestContext } from '../support/createTestContext';
import { ANA, createDirectConversation, createMessage, MIRA } from '../support/exampleData';
import {
  createLockedMessage,
  createNotes,
  createReaction,
  withText,
} from './support/exampleMessages';
import { installFakeFirestore } from './support/fakeFirestore';

const { id: conversationId } = createDirectConversation();

const openTimeline = async (data, conversation = createDirectConversation()) => {
  const firestore = installFakeFirestore(data);
  const { store } = createTestContext({ conversations: [conversation] });
  const stop = store.dispatch(watchTimeline(conversationId));
  await jest.runAllTimersAsync();

  return {
    firestore,
    store,
    stop,
    getMessages: () => selectTimeline(store.getState(), conversationId),
    loadOlderMessages: async startAt => {
      store.dispatch(olderMessagesRequested({ conversationId, startAt }));
      await jest.runAllTimersAsync();
    },
  };
};

test('opens with the latest page only', async () => {
  const messages = createNotes(100);

  const { getMessages } = await openTimeline({ messages });

  expect(getMessages()).toEqual(messages.slice(-PAGE_SIZE));
});

test('reports the start of the history after its last page', async () => {
  const { store, loadOlderMessages } = await openTimeline({ messages: createNotes(PAGE_SIZE + 5) });

  await loadOlderMessages();

  expect(selectHistory(store.getState(), conversationId).hasOlderMessages).toBe(false);
});

test('skips no message where a page ends inside one millisecond', async () => {
  const messages = createNotes(PAGE_SIZE + 5).map(message => ({ ...message, createdAt: 1000 }));
  const { getMessages, loadOlderMessages } = await openTimeline({ messages });

  await loadOlderMessages();

  expect(getMessages()).toHaveLength(messages.length);
});

test('loads everything from a requested time in one step', async () => {
  const messages = createNotes(200);
  const { getMessages, loadOlderMessages } = await openTimeline({ messages });

  await loadOlderMessages(messages[10].createdAt);

  expect(getMessages()).toEqual(messages.slice(10));
});

test('leaves out the messages from before the user joined', async () => {
  const messages = createNotes(5);
  const joinedAtByUserId = { [MIRA.id]: messages[3].createdAt };

  const { getMessages } = await openTimeline(
    { messages },
    createDirectConversation(ANA, { joinedAtByUserId }),
  );

  expect(getMessages()).toEqual(messages.slice(3));
});

test('unlocks a message on an older page', async () => {
  const locked = createLockedMessage({ createdAt: 1000 });
  const notes = createNotes(PAGE_SIZE);
  const { firestore, getMessages, loadOlderMessages } = await openTimeline({
    messages: [locked, ...notes],
  });
  await loadOlderMessages();

  firestore.update({ messages: [withText(locked, 'Surprise'), ...notes] });

  expect(getMessages()[0].content).toEqual({ text: 'Surprise' });
});

test('keeps the oldest message of a page live after new ones arrive', async () => {
  const [oldest, ...others] = createNotes(PAGE_SIZE);
  const { firestore, getMessages } = await openTimeline({ messages: [oldest, ...others] });
  const arrival = createMessage({ createdAt: Date.now() + 1 });

  firestore.update({
    messages: [{ ...oldest, state: 'deleted', content: null }, ...others, arrival],
  });

  expect(getMessages()[0]).toMatchObject({ id: oldest.id, state: 'deleted' });
});

test('keeps the reactions of an older page when those of the latest change', async () => {
  const messages = createNotes(PAGE_SIZE + 1);
  const reaction = createReaction(messages[0], ANA, '👍');
  const { firestore, store, loadOlderMessages } = await openTimeline({
    messages,
    reactions: [reaction],
  });
  await loadOlderMessages();

  firestore.update({ reactions: [reaction, createReaction(messages.at(-1), ANA, '😂')] });

  expect(selectReactions(store.getState(), messages[0])).toEqual([reaction]);
});

test('keeps fetched content when the listener still reports the message as locked', async () => {
  const locked = createLockedMessage();
  const { firestore, store, getMessages } = await openTimeline({ messages: [locked] });
  store.dispatch(messagesReceived({ conversationId, messages: [withText(locked, 'Surprise')] }));

  firestore.update({ messages: [locked] });

  expect(getMessages()[0].content).toEqual({ text: 'Surprise' });
});

test('adds an accepted send as a locked message', async () => {
  const { store, getMessages } = await openTimeline();
  const { state, content, ...response } = createLockedMessage();

  store.dispatch(messageAccepted({ conversationId, message: response }));

  expect(getMessages()).toEqual([{ ...response, state: 'locked', content: null }]);
});

test('stops the listeners of every page', async () => {
  const { firestore, loadOlderMessages, stop } = await openTimeline({ messages: createNotes(100) });
  await loadOlderMessages();

  stop();

  expect(firestore.getListenerCount()).toBe(0);
});

test('a second watcher adds no listener', async () => {
  const { firestore, store } = await openTimeline();
  const expectedListenerCount = firestore.getListenerCount();

  store.dispatch(watchTimeline(conversationId));
  await jest.runAllTimersAsync();

  expect(firestore.getListenerCount()).toBe(expectedListenerCount);
});

test('stays live until its last watcher stops', async () => {
  const { firestore, store, stop, getMessages } = await openTimeline();
  const arrival = createMessage({ createdAt: Date.now() + 1 });
  store.dispatch(watchTimeline(conversationId));

  stop();
  firestore.update({ messages: [arrival] });

  expect(getMessages()).toEqual([arrival]);
});

test('stops its listeners at sign-out', async () => {
  const { firestore, store } = await openTimeline();

  store.dispatch(authUserChanged(null));

  expect(firestore.getListenerCount()).toBe(0);
});

test('a preload that no screen takes over stops by itself', async () => {
  const firestore = installFakeFirestore({ messages: createNotes(1) });
  const { store } = createTestContext({ conversations: [createDirectConversation()] });

  store.dispatch(preloadTimeline(conversationId));
  await jest.runAllTimersAsync();

  expect(selectTimeline(store.getState(), conversationId)).toHaveLength(1);
  expect(firestore.getListenerCount()).toBe(0);
});
