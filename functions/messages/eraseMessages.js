import { FieldValue, getFirestore } from 'firebase-admin/firestore';

import { getDocuments } from '../firestore/getDocuments.js';
import { deleteMatches } from '../firestore/pages.js';
import { getContentRef, getConversationRef } from '../firestore/references.js';
import { completeMediaRemovals, queueMediaRemoval } from '../media/removeMedia.js';
import { groupBy } from '../utilities/groupBy.js';
import { splitIntoChunks } from '../utilities/splitIntoChunks.js';
import { markLastMessageDeleted } from './lastMessage.js';
import { CONTENT_FIELDS, getMessageContent } from './messageContent.js';

const MAX_IN_FILTER_VALUE_COUNT = 30;

const DELETED_MESSAGE_FIELDS = {
  state: 'deleted',
  ...Object.fromEntries(CONTENT_FIELDS.map(field => [field, FieldValue.delete()])),
};

const eraseContent = async (objectStore, messageRefs, batch) => {
  // Both documents are read at one time, since a concurrent release moves the mediaKey.
  const snapshots = await getDocuments(messageRefs.flatMap(ref => [ref, getContentRef(ref)]));
  const removals = [];
  for (const [messageSnapshot, contentSnapshot] of splitIntoChunks(snapshots, 2)) {
    const { mediaKey } = getMessageContent(messageSnapshot, contentSnapshot);
    if (mediaKey) {
      removals.push(queueMediaRemoval(batch, mediaKey));
    }
    if (contentSnapshot.exists) {
      batch.delete(contentSnapshot.ref);
    }
    if (messageSnapshot.exists) {
      batch.update(messageSnapshot.ref, DELETED_MESSAGE_FIELDS);
    }
  }
  await batch.commit();
  await completeMediaRemovals(objectStore, removals);
};

/** Calls `handleConversation(conversationRef, messageIds)` for each conversation of `messageRefs`. */
const forEachConversation = (messageRefs, handleConversation) =>
  Promise.all(
    [...groupBy(messageRefs, ref => ref.parent.parent.id)].map(([conversationId, refs]) =>
      handleConversation(
        getConversationRef(conversationId),
        refs.map(ref => ref.id),
      ),
    ),
  );

const deleteByMessageId = (collectionRef, messageIds) =>
  Promise.all(
    splitIntoChunks(messageIds, MAX_IN_FILTER_VALUE_COUNT).map(ids =>
      deleteMatches(collectionRef.where('messageId', 'in', ids)),
    ),
  );

export const eraseReactions = messageRefs =>
  forEachConversation(messageRefs, (conversationRef, messageIds) =>
    deleteByMessageId(conversationRef.collection('reactions'), messageIds),
  );

/**
 * Turns up to 100 messages, of any conversations, into "deleted" markers, and removes their
 * content, media and receipts. The markers are committed last, in `batch`, so after an
 * interruption only the messages that are not marked need another call.
 */
export const eraseMessages = async (
  objectStore,
  messageSnapshots,
  batch = getFirestore().batch(),
) => {
  const messageRefs = messageSnapshots.map(snapshot => snapshot.ref);
  await forEachConversation(messageRefs, (conversationRef, messageIds) =>
    Promise.all([
      deleteByMessageId(conversationRef.collection('receipts'), messageIds),
      conversationRef.get().then(snapshot => markLastMessageDeleted(snapshot, messageIds)),
    ]),
  );
  await eraseContent(objectStore, messageRefs, batch);
};
