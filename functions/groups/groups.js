import { getFirestore, Timestamp } from 'firebase-admin/firestore';

import { assertHasProfile } from '../accounts/userChecks.js';
import { createRefusal } from '../callables/createRefusal.js';
import { buildConversation } from '../firestore/buildConversation.js';
import { getConversationRef, getFriendshipRef } from '../firestore/references.js';
import { assertFriends } from '../friends/friendships.js';
import { ERROR_REASONS } from '../shared/errorReasons.js';
import { assertGroupAdmin } from './groupChecks.js';

export const createGroup = async ({ clock }, { userId, account, input: { name, memberIds } }) => {
  assertHasProfile(account);
  if (memberIds.includes(userId)) {
    throw createRefusal(
      'invalid-argument',
      ERROR_REASONS.duplicateMember,
      'memberIds must not contain the caller',
    );
  }
  const friendships = await getFirestore().getAll(
    ...memberIds.map(memberId => getFriendshipRef(userId, memberId)),
  );
  friendships.forEach((friendship, index) => assertFriends(friendship, memberIds[index]));

  const groupRef = await getFirestore()
    .collection('conversations')
    .add(
      buildConversation({
        type: 'group',
        name,
        adminId: userId,
        memberIds: [userId, ...memberIds],
        createdAt: Timestamp.fromMillis(clock.now()),
      }),
    );
  return { conversationId: groupRef.id };
};

export const renameGroup = ({ userId, input: { conversationId, name } }) =>
  getFirestore().runTransaction(async transaction => {
    const group = await transaction.get(getConversationRef(conversationId));
    assertGroupAdmin(group, userId);
    transaction.update(group.ref, { name });
  });
