import { createRefusal } from '../callables/createRefusal.js';
import { ERROR_REASONS } from '../shared/errorReasons.js';
import { eraseMessages } from './eraseMessages.js';

/** Deleting a deleted message succeeds, so that a retry is safe. */
export const deleteMessage = async ({ objectStore }, { userId }, { message, messageSnapshot }) => {
  if (message.senderId !== userId) {
    throw createRefusal(
      'permission-denied',
      ERROR_REASONS.notSender,
      `user ${userId} is not the sender of message ${messageSnapshot.id}`,
    );
  }
  await eraseMessages(objectStore, [messageSnapshot]);
};
