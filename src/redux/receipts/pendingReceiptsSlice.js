import { getReceiptId } from '../../../functions/shared/ids.js';
import { selectUserId } from '../session/sessionSlice';
import { createSyncedSlice } from '../sync/createSyncedSlice';

/** The user's own receipts for the messages that they have not opened yet. */
export const pendingReceiptsSlice = createSyncedSlice('pendingReceipts');

export const selectPendingReceipts = state => state.pendingReceipts.list;

export const selectPendingReceipt = (state, messageId) =>
  state.pendingReceipts.byId[getReceiptId(messageId, selectUserId(state))];

export const selectAreReceiptsLoaded = state => state.pendingReceipts.isLoaded;

export const selectAreReceiptsSynced = state => state.pendingReceipts.isSynced;

export const selectReceiptsError = state => state.pendingReceipts.error;
