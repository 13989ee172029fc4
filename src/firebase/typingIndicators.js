import { collection, deleteDoc, doc, serverTimestamp, setDoc } from 'firebase/firestore';

import { subscribeToQuery } from './subscriptions';

const getIndicatorsRef = (firestore, conversationId) =>
  collection(firestore, 'conversations', conversationId, 'typingIndicators');

// An indicator expires within seconds, so a failed write needs no retry and no message.
const ignoreFailure = () => {};

export const subscribeToTypingIndicators = ({ firestore }, conversationId, handlers) =>
  subscribeToQuery(getIndicatorsRef(firestore, conversationId), handlers);

export const saveTypingIndicator = ({ firestore }, conversationId, userId) =>
  setDoc(doc(getIndicatorsRef(firestore, conversationId), userId), {
    updatedAt: serverTimestamp(),
  }).catch(ignoreFailure);

export const deleteTypingIndicator = ({ firestore }, conversationId, userId) =>
  deleteDoc(doc(getIndicatorsRef(firestore, conversationId), userId)).catch(ignoreFailure);
