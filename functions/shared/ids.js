/** The id of two users' friendship, which is also the id of their direct conversation. */
export const getPairId = (firstUserId, secondUserId) =>
  [firstUserId, secondUserId].sort().join('_');

export const getReceiptId = (messageId, userId) => `${messageId}_${userId}`;

/** `emoji` must be the result of `normalizeEmoji`. */
export const getReactionId = (messageId, userId, emoji) => `${messageId}_${userId}_${emoji}`;

/** Shared by the local alert and the push for one unlock, so that one replaces the other. */
export const getUnlockNotificationId = (conversationId, unlockAtMs) =>
  `${conversationId}_${unlockAtMs}`;
