import { getDocuments } from '../firestore/getDocuments.js';
import { getUserRef } from '../firestore/references.js';

/** Returns a Map from user id to display name, which is null for a deleted user. */
export const loadDisplayNames = async userIds => {
  const users = await getDocuments([...new Set(userIds)].map(getUserRef));
  return new Map(
    users.map(user => [user.id, user.get('deletedAt') ? null : (user.get('displayName') ?? null)]),
  );
};
