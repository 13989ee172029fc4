import { doc } from 'firebase/firestore';

import { subscribeToDocument } from './subscriptions';

const toProfile = (id, user) => {
  if (!user || user.deletedAt) {
    return { id, isDeleted: true, deletedAt: user?.deletedAt ?? null };
  }
  const { username, displayName, emoji, isGuest } = user;
  return { id, username, displayName, emoji, isGuest };
};

/** A missing profile is `{ id, isDeleted: true, deletedAt }`, with a null time if it never existed. */
export const subscribeToProfile = ({ firestore }, userId, { onData, onError }) =>
  subscribeToDocument(doc(firestore, 'users', userId), {
    onData: user => onData(toProfile(userId, user)),
    onError,
  });
