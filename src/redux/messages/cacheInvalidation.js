// A closed chat has no listener. These thunks erase from its cached messages what the session's own
// listeners report as gone, and make no request.

import { selectConversationsCollection } from '../conversations/conversationsSlice';
import { selectMarkedTimesByReceiptId } from '../receipts/receiptMarksSlice';
import { selectIsMessageLive } from './messageSelectors';
import {
  contentDiscarded,
  historiesDiscarded,
  messageDeleted,
  selectHistories,
  selectMessageById,
} from './messagesSlice';

/** Discards the conversations that the user has left, and each `lastMessage` that is deleted. */
export const invalidateByConversations = () => (dispatch, getState) => {
  const { list, byId, isSynced } = selectConversationsCollection(getState());
  const leftIds = Object.keys(selectHistories(getState())).filter(id => !(id in byId));
  if (isSynced && leftIds.length > 0) {
    dispatch(historiesDiscarded(leftIds));
  }

  list
    .filter(({ lastMessage }) => lastMessage?.isDeleted)
    .map(({ id, lastMessage }) => selectMessageById(getState(), id, lastMessage.id))
    .filter(message => message && message.state !== 'deleted')
    .forEach(message => dispatch(messageDeleted(message)));
};

/**
 * A pending receipt that disappears without a reveal on this device means that its message was
 * deleted or opened on another device. In both cases this discards the content, which is fetched
 * again if it exists.
 */
export const invalidateByReceipts = (receiptsById, previousReceiptsById) => (dispatch, getState) =>
  Object.values(previousReceiptsById)
    .filter(({ id }) => !(id in receiptsById))
    .forEach(({ id, conversationId, messageId }) => {
      const state = getState();
      const isRevealed = Boolean(selectMarkedTimesByReceiptId(state)[id]?.revealedAt);
      const hasContent = Boolean(selectMessageById(state, conversationId, messageId)?.content);
      if (hasContent && !isRevealed && !selectIsMessageLive(state, conversationId, messageId)) {
        dispatch(contentDiscarded({ conversationId, messageId }));
      }
    });
