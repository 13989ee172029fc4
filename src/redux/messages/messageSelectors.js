import { createSelector } from '@reduxjs/toolkit';

import { selectAreReceiptsLoaded, selectPendingReceipt } from '../receipts/pendingReceiptsSlice';
import { compareMessages } from './compareMessages';
import { selectHistory } from './messagesSlice';

const isInTimeline = (message, startCursor) =>
  !startCursor || compareMessages(message, startCursor) >= 0;

/** The messages of the loaded pages, oldest first. */
export const selectTimeline = createSelector(
  [
    (state, conversationId) => selectHistory(state, conversationId).byId,
    (state, conversationId) => selectHistory(state, conversationId).startCursor,
  ],
  (messagesById, startCursor) =>
    Object.values(messagesById)
      .filter(message => isInTimeline(message, startCursor))
      .sort(compareMessages),
);

/** True while the listeners of an open conversation keep this message up to date. */
export const selectIsMessageLive = (state, conversationId, messageId) => {
  const { byId, isLive, startCursor } = selectHistory(state, conversationId);
  return isLive && messageId in byId && isInTimeline(byId[messageId], startCursor);
};

/** True if the message does not exist, or was sent before the user joined. */
export const selectIsMessageUnavailable = (state, conversationId, messageId) =>
  messageId in selectHistory(state, conversationId).unavailableById;

/** Content may be shown only if this is true: it has arrived, and its reveal has played. */
export const selectIsMessageOpened = (state, message) =>
  message.content !== null &&
  selectAreReceiptsLoaded(state) &&
  !selectPendingReceipt(state, message.id);

/** Returns 'sent', 'delivered', 'seen' or 'opened' for one of the user's own messages. */
export const selectDeliveryStatus = (state, { conversationId, id }) =>
  selectHistory(state, conversationId).deliveryStatusById[id] ?? 'sent';
