import {
  collection,
  deleteDoc,
  doc,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  where,
} from 'firebase/firestore';

import { getReactionId } from '../../functions/shared/ids.js';
import { toAppError } from './errors';
import { subscribeToQuery } from './subscriptions';

const getReactionsRef = (firestore, conversationId) =>
  collection(firestore, 'conversations', conversationId, 'reactions');

const getReactionRef = (firestore, conversationId, { messageId, userId, emoji }) =>
  doc(getReactionsRef(firestore, conversationId), getReactionId(messageId, userId, emoji));

const rethrowAsAppError = error => Promise.reject(toAppError(error));

/** Listens to the reactions to messages created from `startAt` until the optional `endBefore`. */
export const subscribeToReactions = ({ firestore }, conversationId, range, handlers) => {
  const constraints = [
    where('messageCreatedAt', '>=', Timestamp.fromMillis(range.startAt)),
    range.endBefore && where('messageCreatedAt', '<', Timestamp.fromMillis(range.endBefore)),
  ];
  return subscribeToQuery(
    query(getReactionsRef(firestore, conversationId), ...constraints.filter(Boolean)),
    {
      ...handlers,
      convertDocument: ({ messageId, userId, emoji, messageCreatedAt }) => ({
        messageId,
        userId,
        emoji,
        messageCreatedAt,
      }),
    },
  );
};

export const saveReaction = ({ firestore }, conversationId, reaction) =>
  setDoc(getReactionRef(firestore, conversationId, reaction), {
    ...reaction,
    messageCreatedAt: Timestamp.fromMillis(reaction.messageCreatedAt),
    createdAt: serverTimestamp(),
  }).catch(rethrowAsAppError);

export const deleteReaction = ({ firestore }, conversationId, reaction) =>
  deleteDoc(getReactionRef(firestore, conversationId, reaction)).catch(rethrowAsAppError);
