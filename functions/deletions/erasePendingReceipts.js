// Membership and blocks are read after each page of receipts. A user who has since rejoined or
// unblocked therefore keeps the receipts of newer messages.
import { getFirestore } from 'firebase-admin/firestore';

import { deleteDocuments, forEachPage } from '../firestore/pages.js';
import { getBlockRef, getConversationRef } from '../firestore/references.js';
import { canSeeMessage } from '../messages/messageAccess.js';

const filterPending = (receipts, userId) =>
  receipts.where('userId', '==', userId).where('revealedAt', '==', null);

/** Deletes the pending receipts of `userId` for the group's messages that they can no longer see. */
export const eraseFormerMemberReceipts = (conversationId, userId) => {
  const groupRef = getConversationRef(conversationId);

  return forEachPage(filterPending(groupRef.collection('receipts'), userId), async receipts => {
    const group = (await groupRef.get()).data();
    const isVisible = receipt =>
      group && canSeeMessage(group, userId, { createdAt: receipt.get('messageCreatedAt') });
    await deleteDocuments(receipts.filter(receipt => !isVisible(receipt)));
  });
};

/** Deletes the pending receipts of `blockerId` for the messages of `blockedId`, in all chats. */
export const eraseBlockedSenderReceipts = (blockedId, blockerId) => {
  const sentReceipts = getFirestore()
    .collectionGroup('receipts')
    .where('senderId', '==', blockedId);

  return forEachPage(filterPending(sentReceipts, blockerId), async receipts => {
    if ((await getBlockRef(blockerId, blockedId).get()).exists) {
      await deleteDocuments(receipts);
    }
  });
};
