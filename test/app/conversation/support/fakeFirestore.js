import * as messagesApi from '../../../../src/firebase/messages';
import * as reactionsApi from '../../../../src/firebase/reactions';
import * as receiptsApi from '../../../../src/firebase/receipts';
import * as typingApi from '../../../../src/firebase/typingIndicators';
import { compareMessages } from '../../../../src/redux/messages/compareMessages';

const queryMessages = (messages, { startAt, endBefore = Infinity, olderThan, maxCount }) =>
  messages
    .filter(({ createdAt }) => createdAt >= startAt && createdAt < endBefore)
    .filter(message => !olderThan || compareMessages(message, olderThan) < 0)
    .sort((first, second) => compareMessages(second, first))
    .slice(0, maxCount);

const queryReactions = (reactions, { startAt, endBefore = Infinity }) =>
  reactions.filter(
    ({ messageCreatedAt }) => messageCreatedAt >= startAt && messageCreatedAt < endBefore,
  );

/**
 * Replaces the listeners and writes of one conversation with lists in memory. `update` replaces
 * lists and notifies the listeners. Writes are mocks that change nothing. If `options.isOnline` is
 * false, writes stay pending, and listeners get no answer until `reconnect`.
 */
export const installFakeFirestore = (initialData, options) => {
  const data = { messages: [], reactions: [], receipts: [], typingIndicators: [], ...initialData };
  const listeners = new Set();
  let isOnline = options?.isOnline ?? true;

  const notifyListeners = () => [...listeners].forEach(listener => listener());

  const addListener = (runQuery, { onData }) => {
    const listener = () => isOnline && listeners.has(listener) && onData(runQuery());
    listeners.add(listener);
    Promise.resolve().then(listener);
    return () => listeners.delete(listener);
  };
  const answerWrite = () => (isOnline ? Promise.resolve() : new Promise(() => {}));
  const mockFunction = (api, name, implementation = answerWrite) =>
    jest.spyOn(api, name).mockReset().mockImplementation(implementation);

  mockFunction(messagesApi, 'subscribeToMessages', (_firebase, _id, range, handlers) =>
    addListener(() => queryMessages(data.messages, range), handlers),
  );
  mockFunction(messagesApi, 'subscribeToMessage', (_firebase, _id, messageId, handlers) =>
    addListener(() => data.messages.find(({ id }) => id === messageId) ?? null, handlers),
  );
  mockFunction(reactionsApi, 'subscribeToReactions', (_firebase, _id, range, handlers) =>
    addListener(() => queryReactions(data.reactions, range), handlers),
  );
  mockFunction(receiptsApi, 'subscribeToMessageReceipts', (_firebase, message, handlers) =>
    addListener(() => data.receipts.filter(({ messageId }) => messageId === message.id), handlers),
  );
  mockFunction(typingApi, 'subscribeToTypingIndicators', (_firebase, _id, handlers) =>
    addListener(() => data.typingIndicators, handlers),
  );
  const saveReceiptTime = mockFunction(receiptsApi, 'saveReceiptTime');

  return {
    saveReaction: mockFunction(reactionsApi, 'saveReaction'),
    deleteReaction: mockFunction(reactionsApi, 'deleteReaction'),
    saveTypingIndicator: mockFunction(typingApi, 'saveTypingIndicator'),
    deleteTypingIndicator: mockFunction(typingApi, 'deleteTypingIndicator'),
    getWrittenReceiptFields: () => saveReceiptTime.mock.calls.map(([, , fieldName]) => fieldName),
    getListenerCount: () => listeners.size,
    update: changes => {
      Object.assign(data, changes);
      notifyListeners();
    },
    reconnect: () => {
      isOnline = true;
      notifyListeners();
    },
  };
};
