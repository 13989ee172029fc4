import { createSelector } from '@reduxjs/toolkit';

import { selectConversationsById } from '../conversations/conversationsSlice';
import { selectUserId } from '../session/sessionSlice';
import { selectPendingReceipts } from './pendingReceiptsSlice';

/**
 * The receipts of unopened messages from other users, soonest unlock first. Excludes those of an
 * earlier membership, which the server deletes only after that has ended.
 */
export const selectIncomingReceipts = createSelector(
  [selectPendingReceipts, selectUserId, selectConversationsById],
  (receipts, userId, conversationsById) =>
    receipts
      .filter(({ senderId, conversationId, messageCreatedAt }) => {
        const conversation = conversationsById[conversationId];
        return (
          senderId !== userId &&
          conversation &&
          messageCreatedAt >= conversation.joinedAtByUserId[userId]
        );
      })
      .sort(
        (first, second) =>
          first.unlockAt - second.unlockAt || first.messageCreatedAt - second.messageCreatedAt,
      ),
);
