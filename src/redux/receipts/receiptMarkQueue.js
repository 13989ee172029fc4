import { saveReceiptTime } from '../../firebase/receipts';
import { createWriteQueue } from '../storage/createWriteQueue';

/** A mark is `{ conversationId, receiptId, fieldName, markedAt }`. */
export const receiptMarkQueue = createWriteQueue(
  'receiptMarks',
  (firebase, { conversationId, receiptId, fieldName }) =>
    saveReceiptTime(firebase, { conversationId, id: receiptId }, fieldName),
);
