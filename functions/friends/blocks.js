import { getFirestore, Timestamp } from 'firebase-admin/firestore';

import { assertActiveUser } from '../accounts/userChecks.js';
import { deleteMatches } from '../firestore/pages.js';
import { getBlockRef, getUserRef } from '../firestore/references.js';
import { endFriendship, runFriendshipTransaction } from './friendships.js';

/** Ends the friendship, and removes the receipts that would badge or alert the blocker. */
export const blockUser = async ({ clock }, context) => {
  const blockerId = context.userId;
  const blockedId = context.input.userId;

  await runFriendshipTransaction(context, async (transaction, friendship) => {
    assertActiveUser(await transaction.get(getUserRef(blockedId)));
    transaction.set(getBlockRef(blockerId, blockedId), {
      blockerId,
      blockedId,
      createdAt: Timestamp.fromMillis(clock.now()),
    });
    // A declined request stays, or blocking and unblocking would reset its cooldown.
    if (friendship.get('state') !== 'declined') {
      endFriendship(transaction, friendship);
    }
  });

  await deleteMatches(
    getFirestore()
      .collectionGroup('receipts')
      .where('userId', '==', blockerId)
      .where('senderId', '==', blockedId)
      .where('revealedAt', '==', null),
  );
};

export const unblockUser = async ({ userId, input }) => {
  await getBlockRef(userId, input.userId).delete();
};
