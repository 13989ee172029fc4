import { Timestamp } from 'firebase-admin/firestore';

import { assertActiveUser } from '../accounts/userChecks.js';
import { enqueueDeletionJob } from '../deletions/enqueueDeletionJob.js';
import { getBlockRef, getUserRef } from '../firestore/references.js';
import { endFriendship, runFriendshipTransaction } from './friendships.js';

/** Ends the friendship, and enqueues the removal of the receipts that would alert the blocker. */
export const blockUser = ({ clock }, context) =>
  runFriendshipTransaction(context, async (transaction, friendship) => {
    const blockerId = context.userId;
    const blockedId = context.input.userId;
    assertActiveUser(await transaction.get(getUserRef(blockedId)));

    const createdAt = Timestamp.fromMillis(clock.now());
    transaction.set(getBlockRef(blockerId, blockedId), { blockerId, blockedId, createdAt });
    // A declined request stays, or blocking and unblocking would reset its cooldown.
    if (friendship.get('state') !== 'declined') {
      endFriendship(transaction, friendship);
    }
    enqueueDeletionJob(transaction, {
      type: 'blockReceipts',
      targetId: blockedId,
      userId: blockerId,
      createdAt,
    });
  });

export const unblockUser = async ({ userId, input }) => {
  await getBlockRef(userId, input.userId).delete();
};
