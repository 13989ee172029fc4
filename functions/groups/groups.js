import { createHash, randomUUID } from 'node:crypto';

import { getFirestore, GrpcStatus, Timestamp } from 'firebase-admin/firestore';

import { assertHasProfile } from '../accounts/userChecks.js';
import { createRefusal } from '../callables/createRefusal.js';
import { buildConversation } from '../firestore/buildConversation.js';
import { getDocuments } from '../firestore/getDocuments.js';
import { getConversationRef, getFriendshipRef } from '../firestore/references.js';
import { assertFriends } from '../friends/friendships.js';
import { ERROR_REASONS } from '../shared/errorReasons.js';
import { assertGroupAdmin } from './groupChecks.js';

// The id is derived, so that a client cannot name another user's conversation.
const getGroupId = (userId, input) =>
  createHash('sha256')
    .update(JSON.stringify([userId, input]))
    .digest('hex')
    .slice(0, 32);

/** A retry with the same `requestId`, name and members returns the first call's group. */
export const createGroup = async ({ clock }, { userId, account, input }) => {
  const { name, memberIds, requestId = randomUUID() } = input;
  assertHasProfile(account);
  if (memberIds.includes(userId)) {
    throw createRefusal(
      'invalid-argument',
      ERROR_REASONS.duplicateMember,
      'memberIds must not contain the caller',
    );
  }
  const friendships = await getDocuments(
    memberIds.map(memberId => getFriendshipRef(userId, memberId)),
  );
  friendships.forEach((friendship, index) => assertFriends(friendship, memberIds[index]));

  const conversationId = getGroupId(userId, [requestId, name, memberIds]);
  const group = buildConversation({
    type: 'group',
    name,
    adminId: userId,
    memberIds: [userId, ...memberIds],
    createdAt: Timestamp.fromMillis(clock.now()),
  });
  try {
    await getConversationRef(conversationId).create(group);
  } catch (error) {
    if (error.code !== GrpcStatus.ALREADY_EXISTS) {
      throw error;
    }
  }
  return { conversationId };
};

export const renameGroup = ({ userId, input: { conversationId, name } }) =>
  getFirestore().runTransaction(async transaction => {
    const group = await transaction.get(getConversationRef(conversationId));
    assertGroupAdmin(group, userId);
    transaction.update(group.ref, { name });
  });
