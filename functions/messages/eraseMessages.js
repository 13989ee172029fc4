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

const eraseContent = async (objectStore, messageRefs) => {
  // Both documents are read at one time, since a concurrent release moves the mediaKey.
  const snapshots = await getDocuments(messageRefs.flatMap(ref => [ref, getContentRef(ref)]));
  const batch = getFirestore().batch();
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

const eraseReferences = async (conversationId, messageIds) => {
  const conversationRef = getConversationRef(conversationId);
  const queries = splitIntoChunks(messageIds, MAX_IN_FILTER_VALUE_COUNT).flatMap(ids =>
    ['receipts', 'reactions'].map(name =>
      conversationRef.collection(name).where('messageId', 'in', ids),
    ),
  );
  await Promise.all([
    ...queries.map(deleteMatches),
    conversationRef.get().then(snapshot => markLastMessageDeleted(snapshot, messageIds)),
  ]);
};

/**
 * Turns up to 100 messages, of any conversations, into "deleted" markers, and removes their
 * content, media, receipts and reactions. The marker is written last, so after an
 * interruption only the messages that are not marked need another call.
 */
export const eraseMessages = async (objectStore, messageSnapshots) => {
  const messageRefs = messageSnapshots.map(snapshot => snapshot.ref);
  const refsByConversationId = groupBy(messageRefs, ref => ref.parent.parent.id);
  await Promise.all(
    [...refsByConversationId].map(([conversationId, refs]) =>
      eraseReferences(
        conversationId,
        refs.map(ref => ref.id),
      ),
    ),
  );
  await eraseContent(objectStore, messageRefs);
};
