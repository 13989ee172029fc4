import { createRefusal } from '../callables/createRefusal.js';
import { getDocuments } from '../firestore/getDocuments.js';
import { getContentRef, getConversationRef, getMessageRef } from '../firestore/references.js';
import { ERROR_REASONS } from '../shared/errorReasons.js';
import { canSeeMessage, requireMembership } from './messageAccess.js';
import { getMessageContent } from './messageContent.js';

/** Compares with `unlockAt` and not `state`, so a reveal never waits for the unlock job. */
export const isLocked = (message, nowMs) => nowMs < message.unlockAt.toMillis();

/** Like `loadAccessibleMessage`, but also returns a deleted message. */
export const loadVisibleMessage = async ({ userId, conversationId, messageId }) => {
  const messageRef = getMessageRef(conversationId, messageId);
  const [conversationSnapshot, messageSnapshot, contentSnapshot] = await getDocuments([
    getConversationRef(conversationId),
    messageRef,
    getContentRef(messageRef),
  ]);
  const conversation = requireMembership(conversationSnapshot, userId);
  const message = messageSnapshot.data();
  if (!message || !canSeeMessage(conversation, userId, message)) {
    throw createRefusal(
      'not-found',
      ERROR_REASONS.messageNotFound,
      `message ${messageId} does not exist or predates the caller's membership`,
    );
  }
  const content = getMessageContent(messageSnapshot, contentSnapshot);
  return { conversation, message, messageSnapshot, content };
};

/**
 * The access check of every callable that reads a message, since callables bypass the rules.
 * `content` is returned even while the message is locked: check `isLocked` before using it.
 */
export const loadAccessibleMessage = async ({ userId, conversationId, messageId }) => {
  const result = await loadVisibleMessage({ userId, conversationId, messageId });
  if (result.message.state === 'deleted') {
    throw createRefusal(
      'not-found',
      ERROR_REASONS.messageDeleted,
      `message ${messageId} is deleted`,
    );
  }
  return result;
};
