import { conversationsSlice } from '../../../src/redux/conversations/conversationsSlice';
import { messagesReceived, selectMessageById } from '../../../src/redux/messages/messagesSlice';
import { persistMessages } from '../../../src/redux/messages/persistMessages';
import { watchTimeline } from '../../../src/redux/messages/watchTimeline';
import { pendingReceiptsSlice } from '../../../src/redux/receipts/pendingReceiptsSlice';
import { markMessageRevealed } from '../../../src/redux/receipts/receiptThunks';
import { createTestContext } from '../support/createTestContext';
import { ANA, createDirectConversation, createReceipt } from '../support/exampleData';
import { createUnlockedMessage } from './support/exampleMessages';
import { installFakeFirestore } from './support/fakeFirestore';

const message = createUnlockedMessage('Regret');
const { conversationId } = message;
const conversationAfterDeletion = createDirectConversation(ANA, {
  lastMessage: { id: message.id, isDeleted: true },
});

const startApp = async options => {
  installFakeFirestore({ messages: [message] });
  const { store, services } = createTestContext({
    conversations: [createDirectConversation()],
    ...options,
  });
  store.dispatch(persistMessages());
  await jest.runAllTimersAsync();

  return {
    services,
    dispatchAndSave: async action => {
      store.dispatch(action);
      await jest.runAllTimersAsync();
    },
    getMessage: () => selectMessageById(store.getState(), conversationId, message.id),
    getStoredText: () => [...services.storage.entries.values()].join(),
  };
};

const startWithCachedMessage = async options => {
  const app = await startApp(options);
  await app.dispatchAndSave(messagesReceived({ conversationId, messages: [message] }));
  return app;
};

describe('the last message of a closed chat', () => {
  test('is erased from the device when it is deleted', async () => {
    const app = await startWithCachedMessage();

    await app.dispatchAndSave(
      conversationsSlice.actions.documentsReceived([conversationAfterDeletion]),
    );

    expect(app.getMessage().state).toBe('deleted');
    expect(app.getStoredText()).not.toContain('Regret');
  });

  test('is erased at the next start if it was deleted while the app was closed', async () => {
    const { services } = await startWithCachedMessage();

    const app = await startApp({ services, conversations: [conversationAfterDeletion] });

    expect(app.getStoredText()).not.toContain('Regret');
  });
});

describe('a message whose receipt disappears', () => {
  const pendingReceipts = [createReceipt(message)];
  const removeReceipt = pendingReceiptsSlice.actions.documentsReceived([]);

  test('is erased from the device if it was not opened there', async () => {
    const app = await startWithCachedMessage({ pendingReceipts });

    await app.dispatchAndSave(removeReceipt);

    expect(app.getStoredText()).not.toContain('Regret');
  });

  test('regains its content when the chat opens, if it still exists', async () => {
    const app = await startWithCachedMessage({ pendingReceipts });
    await app.dispatchAndSave(removeReceipt);

    await app.dispatchAndSave(watchTimeline(conversationId));

    expect(app.getMessage()).toEqual(message);
  });

  test('keeps its content if it was opened on this device', async () => {
    const app = await startWithCachedMessage({ pendingReceipts });
    await app.dispatchAndSave(markMessageRevealed(message.id));

    await app.dispatchAndSave(removeReceipt);

    expect(app.getMessage()).toEqual(message);
  });

  test('keeps its content while its chat is open', async () => {
    const app = await startWithCachedMessage({ pendingReceipts });
    await app.dispatchAndSave(watchTimeline(conversationId));

    await app.dispatchAndSave(removeReceipt);

    expect(app.getMessage()).toEqual(message);
  });
});
