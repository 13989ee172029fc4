import { saveReceiptTime } from '../../firebase/receipts';
import { watchState } from '../watchState';
import { selectIncomingReceipts } from './selectIncomingReceipts';

/** Sets `deliveredAt` on the incoming receipts that lack it, except those in `writtenIds`. */
export const markPendingReceiptsDelivered =
  (writtenIds = new Set()) =>
  (_dispatch, getState, { firebase }) => {
    const receipts = selectIncomingReceipts(getState()).filter(
      ({ id, deliveredAt }) => deliveredAt === null && !writtenIds.has(id),
    );
    receipts.forEach(({ id }) => writtenIds.add(id));
    // One write each: a batch would fail whole if another device had set one of the times.
    return Promise.all(receipts.map(receipt => saveReceiptTime(firebase, receipt, 'deliveredAt')));
  };

export const markReceiptsDelivered = () => dispatch => {
  const writtenIds = new Set();
  return dispatch(
    watchState(selectIncomingReceipts, () => dispatch(markPendingReceiptsDelivered(writtenIds))),
  );
};
