import { isLocked, loadAccessibleMessage } from './loadAccessibleMessage.js';

export const getContent = async ({ clock }, { userId, input }) => {
  const { message, content } = await loadAccessibleMessage({ userId, ...input });
  const publicFields = {
    id: input.messageId,
    senderId: message.senderId,
    kind: message.kind,
    unlockAt: message.unlockAt.toMillis(),
    replyToId: message.replyToId,
  };
  if (isLocked(message, clock.now())) {
    return { message: publicFields };
  }
  return { message: { ...publicFields, state: 'unlocked', ...content } };
};
