import { selectConversationSettingsById } from '../conversations/conversationSettingsSlice';
import { selectIncomingReceipts } from './selectIncomingReceipts';

/** The receipts of the messages in a conversation that the user has not seen, oldest first. */
export const selectUnseenReceipts = (state, conversationId) => {
  const markedReadAt = selectConversationSettingsById(state)[conversationId]?.markedReadAt ?? 0;
  return selectIncomingReceipts(state)
    .filter(
      receipt =>
        receipt.conversationId === conversationId &&
        receipt.seenAt === null &&
        receipt.messageCreatedAt > markedReadAt,
    )
    .sort((first, second) => first.messageCreatedAt - second.messageCreatedAt);
};
