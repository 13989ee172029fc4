import { getFirestore, Timestamp } from 'firebase-admin/firestore';

import { createRefusal } from '../callables/createRefusal.js';
import { enqueueDeletionJob } from '../deletions/enqueueDeletionJob.js';
import { ERROR_REASONS } from '../shared/errorReasons.js';
import { eraseMessages } from './eraseMessages.js';

/** Deleting a deleted message succeeds, so that a retry is safe. */
export const deleteMessage = async (
  { objectStore, clock },
  { userId, input },
  { message, messageSnapshot },
) => {
  if (message.senderId !== userId) {
    throw createRefusal(
      'permission-denied',
      ERROR_REASONS.notSender,
      `user ${userId} is not the sender of message ${messageSnapshot.id}`,
    );
  }

  // The job starts with the marker, after which the rules refuse new reactions.
  const batch = getFirestore().batch();
  enqueueDeletionJob(batch, {
    type: 'reactions',
    targetId: input.conversationId,
    messageId: input.messageId,
    createdAt: Timestamp.fromMillis(clock.now()),
  });
  await eraseMessages(objectStore, [messageSnapshot], batch);
};
