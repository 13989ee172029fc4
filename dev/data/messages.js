import { randomUUID } from 'node:crypto';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { getContentRef, getConversationRef } from '../../functions/firestore/references.js';
import { buildLastMessageFields } from '../../functions/messages/lastMessage.js';
import { getReactionId, getReceiptId } from '../../functions/shared/ids.js';
import { normalizeEmoji } from '../../functions/shared/normalize.js';
import { arrangeMediaContent } from './media.js';

const DEFAULT_LOCK_DURATION_MS = 60 * 60 * 1000;

/**
 * Writes a message as `sendMessage` does, without its checks, and returns the message id. A
 * message whose `unlockAt` (ms) has passed is written as released. `isOpened` sets the receipts'
 * `deliveredAt` and `seenAt`, and `revealedAt` too if it is released. A locked message is pushed.
 */
export const arrangeMessage = async (
  objectStore,
  {
    conversationId,
    sender,
    kind = 'text',
    text = 'Hello from the past',
    sceneIndex,
    replyToId = null,
    unlockAt: unlockAtMs = Date.now() + DEFAULT_LOCK_DURATION_MS,
    createdAt: createdAtMs = Math.min(Date.now(), unlockAtMs),
    isOpened = false,
  },
) => {
  const messageId = randomUUID();
  const isReleased = unlockAtMs <= Date.now();
  const createdAt = Timestamp.fromMillis(createdAtMs);
  const unlockAt = Timestamp.fromMillis(unlockAtMs);
  const summary = { senderId: sender.uid, kind, createdAt, unlockAt };
  const content =
    kind === 'text' ? { text } : await arrangeMediaContent(objectStore, { ...summary, sceneIndex });

  const conversationRef = getConversationRef(conversationId);
  const messageRef = conversationRef.collection('messages').doc(messageId);
  const conversation = (await conversationRef.get()).data();
  const batch = getFirestore().batch();

  batch.create(messageRef, {
    ...summary,
    replyToId,
    ...(isReleased
      ? { ...content, state: 'unlocked', releasedAt: unlockAt, unlockNotifiedAt: unlockAt }
      : { state: 'locked', unlockNotifiedAt: null }),
  });
  if (!isReleased) {
    batch.create(getContentRef(messageRef), content);
  }
  for (const userId of conversation.memberIds) {
    batch.create(conversationRef.collection('receipts').doc(getReceiptId(messageId, userId)), {
      userId,
      conversationId,
      messageId,
      senderId: sender.uid,
      kind,
      messageCreatedAt: createdAt,
      unlockAt,
      deliveredAt: isOpened ? createdAt : null,
      seenAt: isOpened ? createdAt : null,
      revealedAt: isOpened && isReleased ? unlockAt : null,
    });
  }
  if (createdAtMs >= conversation.lastMessageAt.toMillis()) {
    batch.update(conversationRef, buildLastMessageFields(messageId, summary));
  }
  await batch.commit();
  return messageId;
};

/** Sets a locked message's `unlockAt` (ms) in the message, its receipts and its conversation. */
export const arrangeUnlockAt = async ({ conversationId, messageId, unlockAt: unlockAtMs }) => {
  const unlockAt = Timestamp.fromMillis(unlockAtMs);
  const conversationRef = getConversationRef(conversationId);
  const [conversation, receipts] = await Promise.all([
    conversationRef.get(),
    conversationRef.collection('receipts').where('messageId', '==', messageId).get(),
  ]);

  const batch = getFirestore().batch();
  batch.update(conversationRef.collection('messages').doc(messageId), { unlockAt });
  receipts.forEach(receipt => batch.update(receipt.ref, { unlockAt }));
  if (conversation.get('lastMessage.id') === messageId) {
    batch.update(conversationRef, { 'lastMessage.unlockAt': unlockAt });
  }
  await batch.commit();
};

export const arrangeReaction = async ({ conversationId, messageId, user, emoji }) => {
  const conversationRef = getConversationRef(conversationId);
  const message = await conversationRef.collection('messages').doc(messageId).get();
  const normalizedEmoji = normalizeEmoji(emoji);
  await conversationRef
    .collection('reactions')
    .doc(getReactionId(messageId, user.uid, normalizedEmoji))
    .set({
      messageId,
      userId: user.uid,
      emoji: normalizedEmoji,
      messageCreatedAt: message.get('createdAt'),
      createdAt: Timestamp.now(),
    });
};
