import { collection, doc, query, serverTimestamp, updateDoc, where } from 'firebase/firestore';

import { subscribeToQuery } from './subscriptions';

const getReceiptsRef = (firestore, conversationId) =>
  collection(firestore, 'conversations', conversationId, 'receipts');

/**
 * Sets `deliveredAt`, `seenAt` or `revealedAt` of the user's own receipt, and resolves once the
 * server has answered. A refusal resolves too: it means that another device has set the field, or
 * that the receipt was removed.
 */
export const saveReceiptTime = ({ firestore }, { conversationId, id }, fieldName) =>
  updateDoc(doc(getReceiptsRef(firestore, conversationId), id), {
    [fieldName]: serverTimestamp(),
  }).catch(() => {});

/** Listens to every member's receipt for a message that the user sent. */
export const subscribeToMessageReceipts = ({ firestore }, message, handlers) =>
  subscribeToQuery(
    query(
      getReceiptsRef(firestore, message.conversationId),
      where('senderId', '==', message.senderId),
      where('messageId', '==', message.id),
    ),
    handlers,
  );
