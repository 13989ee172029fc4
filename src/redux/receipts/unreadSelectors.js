import { selectConversationSettingsById } from '../conversations/conversationSettingsSlice';
import { selectUserId } from '../session/sessionSlice';
import { selectPendingReceipts } from './pendingReceiptsSlice';

/** The receipts of the messages in a conversation that the user has not seen, oldest first. */
export const selectUnseenReceipts = (state, conversationId) => {
  const markedReadAt = selectConversationSettingsById(state)[conversationId]?.markedReadAt ?? 0;
  return selectPendingReceipts(state)
    .filter(
      receipt =>
        receipt.conversationId === conversationId &&
        receipt.senderId !== selectUserId(state) &&
        receipt.seenAt === null &&
        receipt.messageCreatedAt > markedReadAt,
    )
    .sort((first, second) => first.messageCreatedAt - second.messageCreatedAt);
};
