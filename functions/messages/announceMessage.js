import { getDocuments } from '../firestore/getDocuments.js';
import { deleteDocuments } from '../firestore/pages.js';
import { getConversationRef, getMessageRef } from '../firestore/references.js';
import { listRecipients, loadAudience } from '../notifications/loadAudience.js';
import { notifyNewMessage } from '../notifications/notifyNewMessage.js';
import { advanceLastMessage } from './lastMessage.js';

/** Removes the receipts of users who left or blocked the sender while the send was in flight. */
const removeObsoleteReceipts = async (conversationRef, message, audience) => {
  const currentUserIds = [message.senderId, ...audience.map(member => member.userId)];
  const { docs } = await conversationRef
    .collection('receipts')
    .where('messageId', '==', message.id)
    .select('userId')
    .get();
  await deleteDocuments(docs.filter(receipt => !currentUserIds.includes(receipt.get('userId'))));
};

/** The part of a send that runs after the sender has its response. */
export const announceMessage = async (services, { conversationId, messageId }) => {
  const [conversationSnapshot, messageSnapshot] = await getDocuments([
    getConversationRef(conversationId),
    getMessageRef(conversationId, messageId),
  ]);
  if (!conversationSnapshot.exists || messageSnapshot.get('state') !== 'locked') {
    return;
  }
  const conversation = { id: conversationId, ...conversationSnapshot.data() };
  const message = { id: messageId, ...messageSnapshot.data() };
  const audience = await loadAudience(listRecipients(conversation, [message]));
  await Promise.all([
    notifyNewMessage(services, { conversation, message, audience }),
    removeObsoleteReceipts(conversationSnapshot.ref, message, audience),
    advanceLastMessage(conversationSnapshot, messageId, message),
  ]);
};
