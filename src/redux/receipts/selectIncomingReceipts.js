import { createSelector } from '@reduxjs/toolkit';

import { selectConversationsById } from '../conversations/conversationsSlice';
import { selectUserId } from '../session/sessionSlice';
import { selectPendingReceipts } from './pendingReceiptsSlice';

/** The receipts of unopened messages from other users, soonest unlock first. */
export const selectIncomingReceipts = createSelector(
  [selectPendingReceipts, selectUserId, selectConversationsById],
  (receipts, userId, conversationsById) =>
    receipts
      .filter(
        ({ senderId, conversationId }) => senderId !== userId && conversationsById[conversationId],
      )
      .sort(
        (first, second) =>
          first.unlockAt - second.unlockAt || first.messageCreatedAt - second.messageCreatedAt,
      ),
);
