import { collection, collectionGroup, limit, orderBy, query, where } from 'firebase/firestore';

import { subscribeToQuery } from './subscriptions';

const MAX_PENDING_RECEIPT_COUNT = 500;

const QUERY_BUILDERS = {
  blocks: (firestore, userId) => collection(firestore, 'users', userId, 'blocks'),

  conversations: (firestore, userId) =>
    query(collection(firestore, 'conversations'), where('memberIds', 'array-contains', userId)),

  conversationSettings: (firestore, userId) =>
    collection(firestore, 'users', userId, 'conversationSettings'),

  friendships: (firestore, userId) =>
    query(
      collection(firestore, 'friendships'),
      where('userIds', 'array-contains', userId),
      where('state', 'in', ['pending', 'accepted']),
    ),

  pendingReceipts: (firestore, userId) =>
    query(
      collectionGroup(firestore, 'receipts'),
      where('userId', '==', userId),
      where('revealedAt', '==', null),
      orderBy('unlockAt', 'desc'),
      limit(MAX_PENDING_RECEIPT_COUNT),
    ),
};

/** Listens to one of the collections that the app mirrors for the whole session. */
export const subscribeToUserCollection = ({ firestore }, collectionName, userId, handlers) =>
  subscribeToQuery(QUERY_BUILDERS[collectionName](firestore, userId), handlers);
