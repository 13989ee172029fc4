import { GrpcStatus } from 'firebase-admin/firestore';

/** The conversation fields that summarize its newest message. They never include content. */
export const buildLastMessageFields = (messageId, message) => ({
  lastMessageAt: message.createdAt,
  lastMessage: {
    id: messageId,
    senderId: message.senderId,
    kind: message.kind,
    createdAt: message.createdAt,
    unlockAt: message.unlockAt,
    isDeleted: message.state === 'deleted',
  },
});

/** Applies `changes` for as long as `isApplicable(lastMessage)`, without locking out senders. */
const updateLastMessage = async (conversationSnapshot, isApplicable, changes) => {
  const lastMessage = conversationSnapshot.get('lastMessage');
  if (!lastMessage || !isApplicable(lastMessage)) {
    return;
  }
  const { ref, updateTime } = conversationSnapshot;
  try {
    await ref.update(changes, { lastUpdateTime: updateTime });
  } catch (error) {
    if (![GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND].includes(error.code)) {
      throw error;
    }
    await updateLastMessage(await ref.get(), isApplicable, changes);
  }
};

/** Concurrent sends can commit out of order and leave an older message as the summary. */
export const advanceLastMessage = (conversationSnapshot, messageId, message) =>
  updateLastMessage(
    conversationSnapshot,
    lastMessage => lastMessage.createdAt.toMillis() < message.createdAt.toMillis(),
    buildLastMessageFields(messageId, message),
  );

export const markLastMessageDeleted = (conversationSnapshot, deletedMessageIds) =>
  updateLastMessage(
    conversationSnapshot,
    lastMessage => deletedMessageIds.includes(lastMessage.id) && !lastMessage.isDeleted,
    { 'lastMessage.isDeleted': true },
  );
