import {
  collection,
  doc,
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore';

import { subscribeToDocument, subscribeToQuery } from './subscriptions';

const CONTENT_FIELDS_BY_KIND = {
  text: ['text'],
  image: ['mediaKey', 'width', 'height'],
  voice: ['mediaKey', 'durationSec', 'waveform'],
};

/** Returns the content of a message document or a `getContent` response, or null if it has none. */
export const getMessageContent = fields =>
  fields.state === 'unlocked'
    ? Object.fromEntries(CONTENT_FIELDS_BY_KIND[fields.kind].map(name => [name, fields[name]]))
    : null;

export const toMessage = (conversationId, fields) => {
  const { id, senderId, kind, replyToId, createdAt, unlockAt, state = 'locked' } = fields;
  const content = getMessageContent(fields);
  return { id, conversationId, senderId, kind, replyToId, createdAt, unlockAt, state, content };
};

const getMessagesRef = (firestore, conversationId) =>
  collection(firestore, 'conversations', conversationId, 'messages');

export const subscribeToMessage = ({ firestore }, conversationId, messageId, { onData, onError }) =>
  subscribeToDocument(doc(getMessagesRef(firestore, conversationId), messageId), {
    onData: fields => onData(fields && toMessage(conversationId, fields)),
    onError,
  });

/** A cursor with an empty `id` is before every message of its millisecond. */
const startAfterCursor = ({ createdAt, id }) =>
  id === ''
    ? startAfter(Timestamp.fromMillis(createdAt))
    : startAfter(Timestamp.fromMillis(createdAt), id);

/**
 * Listens to the messages created from `startAt` (ms), newest first. The optional bounds are
 * `endBefore` (ms), `olderThan` (`{ createdAt, id }`) and `maxCount`.
 */
export const subscribeToMessages = ({ firestore }, conversationId, range, handlers) => {
  const { startAt, endBefore, olderThan, maxCount } = range;
  const constraints = [
    where('createdAt', '>=', Timestamp.fromMillis(startAt)),
    endBefore && where('createdAt', '<', Timestamp.fromMillis(endBefore)),
    orderBy('createdAt', 'desc'),
    orderBy(documentId(), 'desc'),
    olderThan && startAfterCursor(olderThan),
    maxCount && limit(maxCount),
  ];
  return subscribeToQuery(
    query(getMessagesRef(firestore, conversationId), ...constraints.filter(Boolean)),
    { ...handlers, convertDocument: fields => toMessage(conversationId, fields) },
  );
};
