import { createRefusal } from '../callables/createRefusal.js';
import { ERROR_REASONS } from '../shared/errorReasons.js';

/** True when `userId` is a current member who joined before `message` was sent. */
export const canSeeMessage = (conversation, userId, message) =>
  conversation.memberIds.includes(userId) &&
  message.createdAt.toMillis() >= conversation.joinedAtByUserId[userId];

/** Returns the conversation's data. A missing conversation is refused like a foreign one. */
export const requireMembership = (conversationSnapshot, userId) => {
  const conversation = conversationSnapshot.data();
  if (!conversation?.memberIds.includes(userId)) {
    throw createRefusal(
      'permission-denied',
      ERROR_REASONS.notMember,
      `user ${userId} is not a member of conversation ${conversationSnapshot.id}`,
    );
  }
  return conversation;
};
