import { Timestamp } from 'firebase/firestore';
import { createIds } from './rulesEnvironment.js';

const HOUR_MS = 3_600_000;

/** Writes a group with one message, its content and receipts, and a member who joined after it. */
export const arrangeConversation = async (
  writeAsServer,
  { state = 'locked', isReadOnly = false } = {},
) => {
  const [conversationId, messageId, senderId, recipientId, lateJoinerId, outsiderId] = createIds(6);
  const createdAtMs = Date.now() - HOUR_MS;
  const createdAt = Timestamp.fromMillis(createdAtMs);
  const unlockAt = Timestamp.fromMillis(
    state === 'locked' ? Date.now() + HOUR_MS : createdAtMs + 1,
  );
  const conversationPath = `conversations/${conversationId}`;
  const messagePath = `${conversationPath}/messages/${messageId}`;
  const getReceiptPath = userId => `${conversationPath}/receipts/${messageId}_${userId}`;
  const buildReceipt = userId => ({
    userId,
    conversationId,
    messageId,
    senderId,
    kind: 'text',
    messageCreatedAt: createdAt,
    unlockAt,
    deliveredAt: null,
    seenAt: null,
    revealedAt: null,
  });

  await writeAsServer({
    [conversationPath]: {
      type: 'group',
      adminId: senderId,
      memberIds: [senderId, recipientId, lateJoinerId],
      joinedAtByUserId: {
        [senderId]: createdAtMs - HOUR_MS,
        [recipientId]: createdAtMs,
        [lateJoinerId]: createdAtMs + 1,
      },
      isReadOnly,
    },
    [messagePath]: { senderId, kind: 'text', createdAt, unlockAt, state },
    [`${messagePath}/content/body`]: { text: 'Locked text' },
    [getReceiptPath(senderId)]: buildReceipt(senderId),
    [getReceiptPath(recipientId)]: buildReceipt(recipientId),
  });

  return {
    messageId,
    senderId,
    recipientId,
    lateJoinerId,
    outsiderId,
    createdAt,
    lateJoinedAt: Timestamp.fromMillis(createdAtMs + 1),
    conversationPath,
    messagePath,
    recipientReceiptPath: getReceiptPath(recipientId),
  };
};
