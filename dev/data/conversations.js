import { randomUUID } from 'node:crypto';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { buildConversation } from '../../functions/firestore/buildConversation.js';
import { getConversationRef } from '../../functions/firestore/references.js';
import { getPairId } from '../../functions/shared/ids.js';

// Members see only messages sent after they joined, and arranged messages may be in the past.
const CONVERSATION_AGE_MS = 30 * 24 * 60 * 60 * 1000;

const writeConversation = async (conversationId, { members, ...fields }) => {
  const createdAt = Timestamp.fromMillis(Date.now() - CONVERSATION_AGE_MS);
  const memberIds = members.map(member => member.uid);
  await getConversationRef(conversationId).set(
    buildConversation({ ...fields, memberIds, createdAt }),
  );
  return conversationId;
};

const writeFriendship = (requester, addressee, state) =>
  getFirestore()
    .doc(`friendships/${getPairId(requester.uid, addressee.uid)}`)
    .set({
      userIds: [requester.uid, addressee.uid].sort(),
      requesterId: requester.uid,
      addresseeId: addressee.uid,
      state,
      createdAt: Timestamp.now(),
      respondedAt: state === 'pending' ? null : Timestamp.now(),
    });

export const arrangeFriendRequest = (requester, addressee) =>
  writeFriendship(requester, addressee, 'pending');

/** Returns the id of the two users' direct conversation. */
export const arrangeFriendship = async (requester, addressee) => {
  await writeFriendship(requester, addressee, 'accepted');
  return writeConversation(getPairId(requester.uid, addressee.uid), {
    type: 'direct',
    members: [requester, addressee],
  });
};

/** Returns the conversation id. `members` does not include `admin`. */
export const arrangeGroup = ({ admin, members, name = 'Book club' }) =>
  writeConversation(randomUUID(), {
    type: 'group',
    name,
    adminId: admin.uid,
    members: [admin, ...members],
  });
