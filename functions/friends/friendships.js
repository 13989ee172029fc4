import { getFirestore } from 'firebase-admin/firestore';

import { assertOtherUser } from '../accounts/userChecks.js';
import { createRefusal } from '../callables/createRefusal.js';
import { buildConversation } from '../firestore/buildConversation.js';
import { getConversationRef, getFriendshipRef } from '../firestore/references.js';
import { ERROR_REASONS } from '../shared/errorReasons.js';

export const isAccepted = friendship => friendship.get('state') === 'accepted';

export const isPendingFrom = (friendship, requesterId) =>
  friendship.get('state') === 'pending' && friendship.get('requesterId') === requesterId;

export const assertFriends = (friendship, otherId) => {
  if (!isAccepted(friendship)) {
    throw createRefusal(
      'failed-precondition',
      ERROR_REASONS.notFriends,
      `user ${otherId} is not a friend of the caller`,
    );
  }
};

/** Runs `update(transaction, friendshipSnapshot)` for the caller and `input.userId`. */
export const runFriendshipTransaction = ({ userId, input }, update) => {
  assertOtherUser(userId, input.userId);
  return getFirestore().runTransaction(async transaction =>
    update(transaction, await transaction.get(getFriendshipRef(userId, input.userId))),
  );
};

/** Accepts a pending request, and creates or reopens the direct conversation. */
export const startFriendship = async (transaction, friendship, respondedAt) => {
  const conversation = await transaction.get(getConversationRef(friendship.id));

  transaction.update(friendship.ref, { state: 'accepted', respondedAt });
  if (conversation.exists) {
    transaction.update(conversation.ref, { isReadOnly: false });
  } else {
    const memberIds = friendship.get('userIds');
    transaction.create(
      conversation.ref,
      buildConversation({ type: 'direct', memberIds, createdAt: respondedAt }),
    );
  }
};

/** Deletes a friendship or request, and makes the direct conversation of friends read-only. */
export const endFriendship = (transaction, friendship) => {
  transaction.delete(friendship.ref);
  if (isAccepted(friendship)) {
    transaction.update(getConversationRef(friendship.id), { isReadOnly: true });
  }
};

export const removeFriend = context =>
  runFriendshipTransaction(context, (transaction, friendship) => {
    assertFriends(friendship, context.input.userId);
    endFriendship(transaction, friendship);
  });
