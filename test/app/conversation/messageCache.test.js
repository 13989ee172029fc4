import { createFakeServices } from '../../../dev/fakes/createFakeServices.js';
import { MAX_MESSAGE_TEXT_LENGTH } from '../../../functions/shared/limits.js';
import { conversationsSlice } from '../../../src/redux/conversations/conversationsSlice';
import { selectTimeline } from '../../../src/redux/messages/messageSelectors';
import { messagesReceived } from '../../../src/redux/messages/messagesSlice';
import {
  MAX_CACHED_CONVERSATION_COUNT,
  persistMessages,
} from '../../../src/redux/messages/persistMessages';
import { PAGE_SIZE } from '../../../src/redux/messages/watchTimeline';
import { selectReactions } from '../../../src/redux/reactions/reactionSelectors';
import { reactionsReceived } from '../../../src/redux/reactions/reactionsSlice';
import { createTestContext } from '../support/createTestContext';
import { ANA, createGroupConversation } from '../support/exampleData';
import {
  createNotes,
  createReaction,
  createUnlockedMessage,
  withText,
} from './support/exampleMessages';

const getKey = conversationId => `users/mira/cache/messages/${conversationId}`;

let services;

const startApp = async (conversationIds = ['first', 'second']) => {
  const conversations = conversationIds.map((id, index) =>
    createGroupConversation({ id, lastMessageAt: index }),
  );
  const { store } = createTestContext({ services, conversations });
  const stop = store.dispatch(persistMessages());
  await jest.runAllTimersAsync();

  const dispatchAndSave = async action => {
    store.dispatch(action);
    await jest.runAllTimersAsync();
  };
  return {
    store,
    stop,
    dispatchAndSave,
    receiveMessages: (conversationId, messages) =>
      dispatchAndSave(messagesReceived({ conversationId, messages })),
    getMessages: conversationId => selectTimeline(store.getState(), conversationId),
  };
};

beforeEach(() => {
  services = createFakeServices();
});

test('restores the latest page after a restart', async () => {
  const messages = createNotes(100);
  await (await startApp()).receiveMessages('first', messages);

  const { getMessages } = await startApp();

  expect(getMessages('first')).toEqual(messages.slice(-PAGE_SIZE));
});

test('restores reactions after a restart', async () => {
  const message = createUnlockedMessage('Hi', { conversationId: 'first' });
  const reaction = createReaction(message, ANA, '👍');
  const app = await startApp();
  await app.receiveMessages('first', [message]);
  await app.dispatchAndSave(
    reactionsReceived({ conversationId: 'first', range: { startAt: 0 }, reactions: [reaction] }),
  );

  const { store } = await startApp();

  expect(selectReactions(store.getState(), message)).toEqual([reaction]);
});

test('keeps a key under 1 MB with the longest messages', async () => {
  const text = '\u0001'.repeat(MAX_MESSAGE_TEXT_LENGTH);
  const messages = createNotes(100).map(note => withText(note, text));
  const app = await startApp();

  await app.receiveMessages('first', messages);

  expect(Buffer.byteLength(services.storage.entries.get(getKey('first')))).toBeLessThan(1e6);
});

test.each(['{"messages":[', '42', '{"messages":{}}'])(
  'discards only the key that holds %s',
  async text => {
    await (await startApp()).receiveMessages('second', createNotes(2));
    services.storage.entries.set(getKey('first'), text);

    const { getMessages } = await startApp();

    expect([getMessages('first').length, getMessages('second').length]).toEqual([0, 2]);
  },
);

test('erases the text of a deleted message', async () => {
  const message = createUnlockedMessage('Regret');
  const app = await startApp();
  await app.receiveMessages('first', [message]);

  await app.receiveMessages('first', [{ ...message, state: 'deleted', content: null }]);

  expect(services.storage.entries.get(getKey('first'))).not.toContain('Regret');
});

test('erases a conversation when the user leaves it', async () => {
  const app = await startApp();
  await app.receiveMessages('first', createNotes(1));

  await app.dispatchAndSave(conversationsSlice.actions.documentsReceived([]));

  expect(services.storage.entries.has(getKey('first'))).toBe(false);
});

test('evicts the least recent conversation past the limit', async () => {
  const ids = Array.from(
    { length: MAX_CACHED_CONVERSATION_COUNT + 1 },
    (_value, index) => `group${index}`,
  );
  const app = await startApp(ids);

  for (const id of ids) {
    await app.receiveMessages(id, createNotes(1));
  }

  expect(ids.filter(id => !services.storage.entries.has(getKey(id)))).toEqual(['group0']);
});

test('writes nothing after it is stopped', async () => {
  const app = await startApp();

  app.stop();
  await app.receiveMessages('first', createNotes(1));

  expect(services.storage.entries.size).toBe(0);
});
