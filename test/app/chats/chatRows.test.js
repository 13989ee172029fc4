import { selectChatRows } from '../../../src/redux/chatList/chatListSelectors';
import { createTestContext } from '../support/createTestContext';
import {
  ANA,
  createDirectConversation,
  createMessage,
  createReceipt,
  MIRA,
  YUSUF,
} from '../support/exampleData';

const conversation = createDirectConversation(ANA, { lastMessageAt: 100 });
const message = createMessage({ createdAt: 100, unlockAt: 500 });
const BEFORE_UNLOCK = 499;
const AT_UNLOCK = 500;

const getRows = (nowMs, collections) =>
  selectChatRows(
    createTestContext({ conversations: [conversation], ...collections }).store.getState(),
    nowMs,
  );

describe('unread count', () => {
  test('includes a message that has not been seen', () => {
    const [row] = getRows(BEFORE_UNLOCK, { pendingReceipts: [createReceipt(message)] });

    expect(row.unreadCount).toBe(1);
  });

  test('excludes a locked message that has been seen', () => {
    const pendingReceipts = [createReceipt(message, { seenAt: 200 })];

    expect(getRows(BEFORE_UNLOCK, { pendingReceipts })[0].unreadCount).toBe(0);
  });

  test('includes a seen message again from its unlock', () => {
    const pendingReceipts = [createReceipt(message, { seenAt: 200 })];

    expect(getRows(AT_UNLOCK, { pendingReceipts })[0].unreadCount).toBe(1);
  });

  test('excludes own messages', () => {
    const pendingReceipts = [createReceipt({ ...message, senderId: MIRA.id })];

    expect(getRows(AT_UNLOCK, { pendingReceipts })[0].unreadCount).toBe(0);
  });

  test('excludes the messages of a blocked user', () => {
    const collections = { pendingReceipts: [createReceipt(message)], blocks: [{ id: ANA.id }] };

    expect(getRows(AT_UNLOCK, collections)[0].unreadCount).toBe(0);
  });

  test('excludes a message from before the user rejoined', () => {
    const collections = {
      conversations: [{ ...conversation, joinedAtByUserId: { [MIRA.id]: 200, [ANA.id]: 0 } }],
      pendingReceipts: [createReceipt(message)],
    };

    expect(getRows(AT_UNLOCK, collections)[0].unreadCount).toBe(0);
  });

  test('is cleared by "Mark as read" until the next unlock', () => {
    const collections = {
      pendingReceipts: [createReceipt(message)],
      conversationSettings: [{ id: conversation.id, markedReadAt: 200 }],
    };

    expect(getRows(BEFORE_UNLOCK, collections)[0].unreadCount).toBe(0);
    expect(getRows(AT_UNLOCK, collections)[0].unreadCount).toBe(1);
  });
});

test('a chat moves to the top when its message unlocks', () => {
  const newerConversation = createDirectConversation(YUSUF, { lastMessageAt: 300 });
  const collections = {
    conversations: [conversation, newerConversation],
    pendingReceipts: [createReceipt(message)],
  };

  expect(getRows(BEFORE_UNLOCK, collections)[0].conversationId).toBe(newerConversation.id);
  expect(getRows(AT_UNLOCK, collections)[0].conversationId).toBe(conversation.id);
});

test('an empty chat with a former friend is not listed', () => {
  expect(getRows(0, { conversations: [{ ...conversation, isReadOnly: true }] })).toEqual([]);
});
