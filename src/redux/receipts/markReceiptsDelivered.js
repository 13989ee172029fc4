import { saveReceiptTime } from '../../firebase/receipts';
import { selectUserId } from '../session/sessionSlice';
import { watchState } from '../watchState';
import { selectPendingReceipts } from './pendingReceiptsSlice';

/** Sets `deliveredAt` on the pending receipts that lack it, except those in `writtenIds`. */
export const markPendingReceiptsDelivered =
  (writtenIds = new Set()) =>
  (_dispatch, getState, { firebase }) => {
    const userId = selectUserId(getState());
    const receipts = selectPendingReceipts(getState()).filter(
      ({ id, senderId, deliveredAt }) =>
        deliveredAt === null && senderId !== userId && !writtenIds.has(id),
    );
    receipts.forEach(({ id }) => writtenIds.add(id));
    // One write each: a batch would fail whole if another device had set one of the times.
    return Promise.all(receipts.map(receipt => saveReceiptTime(firebase, receipt, 'deliveredAt')));
  };

export const markReceiptsDelivered = () => dispatch => {
  const writtenIds = new Set();
  return dispatch(
    watchState(selectPendingReceipts, () => dispatch(markPendingReceiptsDelivered(writtenIds))),
  );
};
