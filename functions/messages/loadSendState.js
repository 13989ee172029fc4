import { getFirestore } from 'firebase-admin/firestore';

import { getDocuments } from '../firestore/getDocuments.js';
import { getConversationRef, getMessageRef } from '../firestore/references.js';
import { getUploadClaimRef } from '../media/mediaKeys.js';

// The limit bounds the cost of a send. announceMessage removes the receipts of further blockers.
export const MAX_BLOCKER_COUNT = 50;

const loadBlockerIds = async userId => {
  const { docs } = await getFirestore()
    .collectionGroup('blocks')
    .where('blockedId', '==', userId)
    .limit(MAX_BLOCKER_COUNT)
    .get();
  return docs.map(block => block.get('blockerId'));
};

/**
 * Reads everything that `sendMessage` decides on, in one round trip. It uses no transaction,
 * because a transaction's lock on the conversation would serialize all of its senders.
 */
export const loadSendState = async ({ userId, input }) => {
  const { conversationId, messageId, replyToId, mediaKey } = input;
  const [[conversationSnapshot, messageSnapshot], blockerIds, replyTargetSnapshot, claimSnapshot] =
    await Promise.all([
      getDocuments([getConversationRef(conversationId), getMessageRef(conversationId, messageId)]),
      loadBlockerIds(userId),
      replyToId && getMessageRef(conversationId, replyToId).get(),
      mediaKey && getUploadClaimRef(mediaKey).get(),
    ]);
  return { conversationSnapshot, messageSnapshot, blockerIds, replyTargetSnapshot, claimSnapshot };
};
