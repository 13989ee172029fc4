import { createSelector } from '@reduxjs/toolkit';

import { selectConversationsById } from '../conversations/conversationsSlice';
import { selectBlocksByUserId } from '../friends/blocksSlice';
import { selectUserId } from '../session/sessionSlice';
import { selectPendingReceipts } from './pendingReceiptsSlice';

/** The receipts of unopened messages from other users who are not blocked, soonest unlock first. */
export const selectIncomingReceipts = createSelector(
  [selectPendingReceipts, selectUserId, selectBlocksByUserId, selectConversationsById],
  (receipts, userId, blocksByUserId, conversationsById) =>
    receipts
      .filter(
        ({ senderId, conversationId }) =>
          senderId !== userId && !blocksByUserId[senderId] && conversationsById[conversationId],
      )
      .sort(
        (first, second) =>
          first.unlockAt - second.unlockAt || first.messageCreatedAt - second.messageCreatedAt,
      ),
);
