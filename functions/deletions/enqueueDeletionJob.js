import { getFirestore } from 'firebase-admin/firestore';

/**
 * Adds `job` to `writer`, a transaction or a batch. `job` is `{ type, targetId, createdAt }`, and
 * any other field that its type reads in deletionJobs.js.
 */
export const enqueueDeletionJob = (writer, job) =>
  writer.create(getFirestore().collection('deletionJobs').doc(), { ...job, erasedAt: null });

/** Deletes a conversation, and enqueues the job that erases its messages and media. */
export const enqueueConversationDeletion = (transaction, conversationRef, createdAt) => {
  transaction.delete(conversationRef);
  enqueueDeletionJob(transaction, {
    type: 'conversation',
    targetId: conversationRef.id,
    createdAt,
  });
};
