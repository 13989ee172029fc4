import { getFirestore } from 'firebase-admin/firestore';

import { getContentRef, getConversationRef, getMessageRef } from '../firestore/references.js';
import { getUploadClaimRef } from '../media/mediaKeys.js';
import { getReceiptId } from '../shared/ids.js';
import { buildLastMessageFields } from './lastMessage.js';

/**
 * Writes a message, its content, receipts, upload claim and conversation summary atomically,
 * and cancels the scheduled removal of its media.
 * Rejects with ALREADY_EXISTS when a concurrent call took `messageId` or `uploadKey`.
 */
export const commitMessage = ({
  conversationId,
  messageId,
  message,
  content,
  receiptUserIds,
  uploadKey,
  mediaRemovalRef,
}) => {
  const conversationRef = getConversationRef(conversationId);
  const messageRef = getMessageRef(conversationId, messageId);
  const { senderId, kind, createdAt, unlockAt } = message;

  const batch = getFirestore().batch();
  batch.create(messageRef, message);
  batch.create(getContentRef(messageRef), content);
  for (const userId of receiptUserIds) {
    batch.create(conversationRef.collection('receipts').doc(getReceiptId(messageId, userId)), {
      userId,
      conversationId,
      messageId,
      senderId,
      kind,
      messageCreatedAt: createdAt,
      unlockAt,
      deliveredAt: null,
      seenAt: null,
      revealedAt: null,
    });
  }
  if (uploadKey) {
    batch.create(getUploadClaimRef(uploadKey), {
      userId: senderId,
      conversationId,
      messageId,
      createdAt,
    });
    batch.delete(mediaRemovalRef);
  }
  batch.update(conversationRef, buildLastMessageFields(messageId, message));
  return batch.commit();
};
