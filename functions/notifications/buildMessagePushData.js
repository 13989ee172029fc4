/** The `data` of a push about `message`. Push transports accept only string values. */
export const buildMessagePushData = ({
  type,
  notificationId,
  recipientId,
  conversation,
  message,
}) => ({
  type,
  notificationId,
  recipientId,
  conversationId: conversation.id,
  messageId: message.id,
  unlockAt: String(message.unlockAt.toMillis()),
});
