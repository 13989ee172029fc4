import { createSelector } from '@reduxjs/toolkit';

import { getReceiptId } from '../../../functions/shared/ids.js';
import { selectBlocksByUserId } from '../friends/blocksSlice';
import { selectUserId } from '../session/sessionSlice';
import { createSyncedSlice } from '../sync/createSyncedSlice';
import { selectMarkedTimesByReceiptId } from './receiptMarksSlice';

/** The user's own receipts for the messages that they have not opened yet. */
export const pendingReceiptsSlice = createSyncedSlice('pendingReceipts');

export const selectServerReceiptsById = state => state.pendingReceipts.byId;

/**
 * Includes the timestamps that this device has set and the server may not have yet. Excludes the
 * receipts for a blocked user's messages, which the server deletes only after the block.
 */
export const selectPendingReceipts = createSelector(
  [state => state.pendingReceipts.list, selectMarkedTimesByReceiptId, selectBlocksByUserId],
  (receipts, timesByReceiptId, blocksByUserId) =>
    receipts
      .map(receipt =>
        receipt.id in timesByReceiptId ? { ...receipt, ...timesByReceiptId[receipt.id] } : receipt,
      )
      .filter(({ revealedAt, senderId }) => revealedAt === null && !blocksByUserId[senderId]),
);

const selectPendingReceiptsById = createSelector(
  [selectPendingReceipts],
  receipts => new Map(receipts.map(receipt => [receipt.id, receipt])),
);

export const selectPendingReceipt = (state, messageId) =>
  selectPendingReceiptsById(state).get(getReceiptId(messageId, selectUserId(state)));

export const selectAreReceiptsLoaded = state => state.pendingReceipts.isLoaded;

export const selectAreReceiptsSynced = state => state.pendingReceipts.isSynced;

export const selectReceiptsError = state => state.pendingReceipts.error;
