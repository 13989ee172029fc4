import { getFirestore } from 'firebase-admin/firestore';

import { getDocuments } from '../firestore/getDocuments.js';
import { getBlockRef } from '../firestore/references.js';

const MAX_RESULT_COUNT = 20;

// Sorts after every character that a username can contain.
const PREFIX_RANGE_END = '~';

/** Returns the ids among `otherIds` that `userId` blocks or is blocked by. */
const findHiddenUserIds = async (userId, otherIds) => {
  const blocks = await getDocuments(
    otherIds.flatMap(otherId => [getBlockRef(userId, otherId), getBlockRef(otherId, userId)]),
  );
  return blocks
    .filter(block => block.exists)
    .map(block => block.data())
    .map(({ blockerId, blockedId }) => (blockerId === userId ? blockedId : blockerId));
};

/** Lists other users in username order, so an exact match comes first. */
export const searchUsers = async ({ userId, input: { usernamePrefix } }) => {
  const matches = await getFirestore()
    .collection('users')
    .where('username', '>=', usernamePrefix)
    .where('username', '<', usernamePrefix + PREFIX_RANGE_END)
    .orderBy('username')
    .select('username', 'displayName', 'emoji')
    .limit(MAX_RESULT_COUNT)
    .get();
  const users = matches.docs
    .filter(user => user.id !== userId)
    .map(user => ({ id: user.id, ...user.data() }));

  const hiddenUserIds = await findHiddenUserIds(
    userId,
    users.map(user => user.id),
  );
  return { users: users.filter(user => !hiddenUserIds.includes(user.id)) };
};
