import { getFirestore, Timestamp } from 'firebase-admin/firestore';

import { assertOtherUser } from '../accounts/userChecks.js';
import { createRefusal } from '../callables/createRefusal.js';
import {
  enqueueConversationDeletion,
  enqueueDeletionJob,
} from '../deletions/enqueueDeletionJob.js';
import {
  getConversationRef,
  getConversationSettingsRef,
  getFriendshipRef,
} from '../firestore/references.js';
import { assertFriends } from '../friends/friendships.js';
import { ERROR_REASONS } from '../shared/errorReasons.js';
import { MAX_GROUP_MEMBER_COUNT } from '../shared/limits.js';
import { assertGroup, assertGroupAdmin } from './groupChecks.js';

export const addMember = ({ clock }, { userId: adminId, input: { conversationId, userId } }) =>
  getFirestore().runTransaction(async transaction => {
    const [group, friendship] = await transaction.getAll(
      getConversationRef(conversationId),
      getFriendshipRef(adminId, userId),
    );
    assertGroupAdmin(group, adminId);
    const { memberIds, joinedAtByUserId } = group.data();
    if (memberIds.includes(userId)) {
      throw createRefusal(
        'already-exists',
        ERROR_REASONS.alreadyMember,
        `user ${userId} is already a member`,
      );
    }
    if (memberIds.length >= MAX_GROUP_MEMBER_COUNT) {
      throw createRefusal(
        'failed-precondition',
        ERROR_REASONS.groupFull,
        `a group has at most ${MAX_GROUP_MEMBER_COUNT} members`,
      );
    }
    assertFriends(friendship, userId);

    transaction.update(group.ref, {
      memberIds: [...memberIds, userId],
      joinedAtByUserId: { ...joinedAtByUserId, [userId]: clock.now() },
    });
  });

const findLongestStandingId = (memberIds, joinedAtByUserId) =>
  memberIds.toSorted((first, second) => joinedAtByUserId[first] - joinedAtByUserId[second])[0];

/** Passes on the admin role if `userId` has it, and deletes the group if nobody remains. */
const writeMemberRemoval = (transaction, group, userId, now) => {
  const { adminId, memberIds, joinedAtByUserId } = group.data();
  const remainingIds = memberIds.filter(memberId => memberId !== userId);

  transaction.delete(getConversationSettingsRef(userId, group.id));
  if (remainingIds.length === 0) {
    enqueueConversationDeletion(transaction, group.ref, now);
    return;
  }
  transaction.update(group.ref, {
    adminId: adminId === userId ? findLongestStandingId(remainingIds, joinedAtByUserId) : adminId,
    memberIds: remainingIds,
    joinedAtByUserId: Object.fromEntries(remainingIds.map(id => [id, joinedAtByUserId[id]])),
  });
  enqueueDeletionJob(transaction, {
    type: 'memberReceipts',
    targetId: group.id,
    userId,
    createdAt: now,
  });
};

/**
 * Ends the membership of `userId` once `authorize(groupSnapshot)` has passed. It succeeds for a
 * former member too, so that a retry is safe.
 */
const endMembership = (clock, { conversationId, userId }, authorize) =>
  getFirestore().runTransaction(async transaction => {
    const group = await transaction.get(getConversationRef(conversationId));
    authorize?.(group);
    if (group.get('memberIds')?.includes(userId)) {
      assertGroup(group);
      writeMemberRemoval(transaction, group, userId, Timestamp.fromMillis(clock.now()));
    }
  });

export const removeMember = ({ clock }, { userId: adminId, input }) => {
  assertOtherUser(adminId, input.userId);
  return endMembership(clock, input, group => assertGroupAdmin(group, adminId));
};

export const leaveGroup = ({ clock }, { userId, input: { conversationId } }) =>
  endMembership(clock, { conversationId, userId });
