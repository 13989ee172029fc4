import { getFirestore } from 'firebase-admin/firestore';

/** `job` is `{ type: 'account' | 'conversation', targetId, createdAt }`. */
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
