import { getFirestore, Timestamp } from 'firebase-admin/firestore';

import { assertActiveUser, assertHasProfile, assertOtherUser } from '../accounts/userChecks.js';
import { createRefusal } from '../callables/createRefusal.js';
import { getUserRef } from '../firestore/references.js';
import { isLocked, loadAccessibleMessage } from '../messages/loadAccessibleMessage.js';
import { ERROR_REASONS } from '../shared/errorReasons.js';

/** Copies what the reporter can see of the message, so that deleting it does not void the report. */
const copyReportedMessage = async (clock, reporterId, { userId, conversationId, messageId }) => {
  const { message, content } = await loadAccessibleMessage({
    userId: reporterId,
    conversationId,
    messageId,
  });
  if (message.senderId !== userId) {
    throw createRefusal(
      'not-found',
      ERROR_REASONS.messageNotFound,
      `user ${userId} did not send message ${messageId}`,
    );
  }

  const wasLocked = isLocked(message, clock.now());
  const { text = null, mediaKey = null } = wasLocked ? {} : content;
  return { kind: message.kind, unlockAt: message.unlockAt, wasLocked, text, mediaKey };
};

export const createReport = async ({ clock }, { userId: reporterId, account, input }) => {
  assertHasProfile(account);
  assertOtherUser(reporterId, input.userId);
  const reportedUser = await getUserRef(input.userId).get();
  assertActiveUser(reportedUser);
  const { username, displayName } = reportedUser.data();

  await getFirestore()
    .collection('reports')
    .add({
      reporterId,
      reportedUserId: input.userId,
      reportedProfile: { username, displayName },
      conversationId: input.conversationId ?? null,
      messageId: input.messageId ?? null,
      reportedMessage: input.messageId ? await copyReportedMessage(clock, reporterId, input) : null,
      category: input.category,
      comment: input.comment || null,
      createdAt: Timestamp.fromMillis(clock.now()),
      mailedAt: null,
    });
};
