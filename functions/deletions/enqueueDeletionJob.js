import { getFirestore } from 'firebase-admin/firestore';

/**
 * `job` is `{ type, targetId, createdAt }`, with a type that deletionJobs.js lists. A job for
 * pending receipts also has the `userId` whose receipts it deletes.
 */
export const enqueueDeletionJob = (transaction, job) =>
  transaction.create(getFirestore().collection('deletionJobs').doc(), { ...job, erasedAt: null });

/** Deletes a conversation, and enqueues the job that erases its messages and media. */
export const enqueueConversationDeletion = (transaction, conversationRef, createdAt) => {
  transaction.delete(conversationRef);
  enqueueDeletionJob(transaction, {
    type: 'conversation',
    targetId: conversationRef.id,
    createdAt,
  });
};
