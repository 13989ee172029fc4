import { Timestamp } from 'firebase-admin/firestore';

import {
  assertActiveUser,
  assertHasProfile,
  createUserNotFoundRefusal,
} from '../accounts/userChecks.js';
import { createRefusal } from '../callables/createRefusal.js';
import { getBlockRef, getUserRef } from '../firestore/references.js';
import { ERROR_REASONS } from '../shared/errorReasons.js';
import { FRIEND_REQUEST_COOLDOWN_MS } from '../shared/limits.js';
import {
  isAccepted,
  isPendingFrom,
  runFriendshipTransaction,
  startFriendship,
} from './friendships.js';

const assertReachable = async (transaction, callerId, otherId) => {
  const [otherUser, blockByCaller, blockByOther] = await transaction.getAll(
    getUserRef(otherId),
    getBlockRef(callerId, otherId),
    getBlockRef(otherId, callerId),
  );
  assertActiveUser(otherUser);
  if (blockByCaller.exists) {
    throw createRefusal(
      'failed-precondition',
      ERROR_REASONS.userBlocked,
      `the caller blocks user ${otherId}`,
    );
  }
  // A blocked caller must not be able to tell a block from a deleted account.
  if (blockByOther.exists) {
    throw createUserNotFoundRefusal(otherId);
  }
};

const assertCooldownElapsed = (friendship, requesterId, now) => {
  if (friendship.get('state') !== 'declined' || friendship.get('requesterId') !== requesterId) {
    return;
  }
  const retryAfterMs =
    friendship.get('respondedAt').toMillis() + FRIEND_REQUEST_COOLDOWN_MS - now.toMillis();
  if (retryAfterMs > 0) {
    throw createRefusal(
      'failed-precondition',
      ERROR_REASONS.friendRequestCooldown,
      `a declined request can be repeated in ${retryAfterMs} ms`,
      { retryAfterMs },
    );
  }
};

const assertPendingFrom = (friendship, requesterId) => {
  if (!isPendingFrom(friendship, requesterId)) {
    throw createRefusal(
      'not-found',
      ERROR_REASONS.friendRequestNotFound,
      `user ${requesterId} has no pending request in friendship ${friendship.id}`,
    );
  }
};

/** A request that crosses the other user's pending request accepts it. A repeat changes nothing. */
export const sendFriendRequest = ({ clock }, context) => {
  const { userId: requesterId, input, account } = context;
  const addresseeId = input.userId;
  assertHasProfile(account);

  return runFriendshipTransaction(context, async (transaction, friendship) => {
    const now = Timestamp.fromMillis(clock.now());
    await assertReachable(transaction, requesterId, addresseeId);
    assertCooldownElapsed(friendship, requesterId, now);
    if (isAccepted(friendship)) {
      throw createRefusal(
        'already-exists',
        ERROR_REASONS.alreadyFriends,
        `user ${addresseeId} is already a friend of the caller`,
      );
    }

    if (isPendingFrom(friendship, addresseeId)) {
      await startFriendship(transaction, friendship, now);
      return { state: 'accepted', conversationId: friendship.id };
    }
    if (!isPendingFrom(friendship, requesterId)) {
      transaction.set(friendship.ref, {
        userIds: [requesterId, addresseeId].sort(),
        requesterId,
        addresseeId,
        state: 'pending',
        createdAt: now,
        respondedAt: null,
      });
    }
    return { state: 'pending', conversationId: null };
  });
};

/** Succeeds again for users who are already friends, as after a lost response. */
export const acceptFriendRequest = ({ clock }, context) =>
  runFriendshipTransaction(context, async (transaction, friendship) => {
    if (!isAccepted(friendship)) {
      assertPendingFrom(friendship, context.input.userId);
      await assertReachable(transaction, context.userId, context.input.userId);
      await startFriendship(transaction, friendship, Timestamp.fromMillis(clock.now()));
    }
    return { conversationId: friendship.id };
  });

const closeFriendRequest = (clock, context, { requesterId, state }) =>
  runFriendshipTransaction(context, (transaction, friendship) => {
    assertPendingFrom(friendship, requesterId);
    transaction.update(friendship.ref, { state, respondedAt: Timestamp.fromMillis(clock.now()) });
  });

export const declineFriendRequest = ({ clock }, context) =>
  closeFriendRequest(clock, context, { requesterId: context.input.userId, state: 'declined' });

export const cancelFriendRequest = ({ clock }, context) =>
  closeFriendRequest(clock, context, { requesterId: context.userId, state: 'cancelled' });
