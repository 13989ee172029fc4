import { getFirestore, Timestamp } from 'firebase-admin/firestore';

import { createRefusal } from '../callables/createRefusal.js';
import { enqueueDeletionJob } from '../deletions/enqueueDeletionJob.js';
import { getSessionRevocationRef, getUsernameRef, getUserRef } from '../firestore/references.js';
import { ERROR_REASONS } from '../shared/errorReasons.js';

/**
 * Atomically blanks the profile, frees the username, ends every session and enqueues the job that
 * erases the rest. A retry after a lost response succeeds without a second job.
 */
export const deleteMyData = ({ clock }, { userId, input }) =>
  getFirestore().runTransaction(async transaction => {
    const user = await transaction.get(getUserRef(userId));
    if (user.get('deletedAt')) {
      return;
    }
    if (user.exists && input.username !== user.get('username')) {
      throw createRefusal(
        'failed-precondition',
        ERROR_REASONS.usernameMismatch,
        "username must equal the caller's username",
      );
    }

    const deletedAt = Timestamp.fromMillis(clock.now());
    if (user.exists) {
      transaction.delete(getUsernameRef(user.get('username')));
    }
    transaction.set(user.ref, {
      authSubject: null,
      username: null,
      displayName: null,
      emoji: null,
      isGuest: null,
      createdAt: null,
      deletedAt,
    });
    transaction.set(getSessionRevocationRef(userId), { isAccountDeleted: true }, { merge: true });
    enqueueDeletionJob(transaction, { type: 'account', targetId: userId, createdAt: deletedAt });
  });
