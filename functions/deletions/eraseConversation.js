import { getFirestore } from 'firebase-admin/firestore';

import { forEachPage } from '../firestore/pages.js';
import { getConversationRef } from '../firestore/references.js';
import { eraseMessages } from '../messages/eraseMessages.js';

/** Erases the media and every subcollection of a deleted conversation. Idempotent. */
export const eraseConversation = async ({ objectStore }, conversationId) => {
  const conversationRef = getConversationRef(conversationId);

  await forEachPage(
    conversationRef.collection('messages').where('kind', 'in', ['image', 'voice']),
    messages => eraseMessages(objectStore, messages),
  );
  await getFirestore().recursiveDelete(conversationRef);
};
