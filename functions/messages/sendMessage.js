import { GrpcStatus, Timestamp } from 'firebase-admin/firestore';

import { createRefusal } from '../callables/createRefusal.js';
import { parseInput } from '../callables/parseInput.js';
import { assertUploadIsClaimable, copyUpload } from '../media/copyUpload.js';
import { completeMediaRemovals, removeMedia } from '../media/removeMedia.js';
import { ERROR_REASONS } from '../shared/errorReasons.js';
import { lockDurationSchema } from '../shared/schemas/messages.js';
import { commitMessage } from './commitMessage.js';
import { loadSendState } from './loadSendState.js';
import { canSeeMessage, requireMembership } from './messageAccess.js';
import { pickContent } from './messageContent.js';

// After one of these, a commit can no longer take effect.
const CONFLICT_CODES = [GrpcStatus.ALREADY_EXISTS, GrpcStatus.NOT_FOUND];

const buildResponse = (messageId, { senderId, kind, replyToId, createdAt, unlockAt }) => ({
  message: {
    id: messageId,
    senderId,
    kind,
    replyToId,
    createdAt: createdAt.toMillis(),
    unlockAt: unlockAt.toMillis(),
  },
});

const isRetry = ({ userId }, { messageSnapshot }) => messageSnapshot.get('senderId') === userId;

const assertCanSend = ({ userId, input }, state) => {
  const conversation = requireMembership(state.conversationSnapshot, userId);
  if (conversation.isReadOnly) {
    throw createRefusal(
      'permission-denied',
      ERROR_REASONS.notFriends,
      `the members of conversation ${input.conversationId} are not friends`,
    );
  }
  if (state.messageSnapshot.exists) {
    throw createRefusal(
      'already-exists',
      ERROR_REASONS.messageIdInUse,
      `messageId ${input.messageId} belongs to another sender's message`,
    );
  }
  const replyTarget = state.replyTargetSnapshot?.data();
  if (input.replyToId && !(replyTarget && canSeeMessage(conversation, userId, replyTarget))) {
    throw createRefusal(
      'not-found',
      ERROR_REASONS.replyTargetNotFound,
      `replyToId ${input.replyToId} is not a message that the caller can see`,
    );
  }
  if (input.mediaKey) {
    assertUploadIsClaimable(userId, input.mediaKey, state.claimSnapshot);
  }
};

const getUnlockAtMs = ({ lockDurationSec, unlockAt }, nowMs) => {
  if (lockDurationSec) {
    return nowMs + lockDurationSec * 1000;
  }
  parseInput(lockDurationSchema, (unlockAt - nowMs) / 1000);
  return unlockAt;
};

const buildMessage = ({ userId, input }, nowMs) => ({
  senderId: userId,
  kind: input.kind,
  replyToId: input.replyToId ?? null,
  createdAt: Timestamp.fromMillis(nowMs),
  unlockAt: Timestamp.fromMillis(getUnlockAtMs(input, nowMs)),
  state: 'locked',
  releasedAt: null,
  unlockNotifiedAt: null,
});

const storeMessage = async (context, state, { message, content, mediaRemovalRef }) => {
  const { conversationId, messageId, mediaKey } = context.input;
  const memberIds = state.conversationSnapshot.get('memberIds');
  await commitMessage({
    conversationId,
    messageId,
    message,
    content,
    receiptUserIds: memberIds.filter(memberId => !state.blockerIds.includes(memberId)),
    uploadKey: mediaKey,
    mediaRemovalRef,
  });
};

const storeMediaMessage = async (services, context, state, message) => {
  const { objectStore } = services;
  const { userId, input } = context;
  const removal = await copyUpload(services, userId, input);
  const content = { ...pickContent(input), mediaKey: removal.key };
  try {
    await storeMessage(context, state, { message, content, mediaRemovalRef: removal.ref });
  } catch (error) {
    // The SDK repeats a commit whose response was lost, and then conflicts with its own writes.
    if (CONFLICT_CODES.includes(error.code) && (await removal.ref.get()).exists) {
      await completeMediaRemovals(objectStore, [removal]);
    }
    throw error;
  }
  await removeMedia(objectStore, input.mediaKey);
};

/** Returns the first result if a concurrent retry won; otherwise throws the current cause. */
const resolveFailedSend = async (context, error) => {
  const state = await loadSendState(context);
  if (isRetry(context, state)) {
    return buildResponse(context.input.messageId, state.messageSnapshot.data());
  }
  assertCanSend(context, state);
  throw error;
};

/** Idempotent on `messageId`. `state` is the result of `loadSendState`. */
export const sendMessage = async (services, context, state) => {
  const { input } = context;
  if (isRetry(context, state)) {
    return buildResponse(input.messageId, state.messageSnapshot.data());
  }
  assertCanSend(context, state);
  const message = buildMessage(context, services.clock.now());
  try {
    if (input.mediaKey) {
      await storeMediaMessage(services, context, state, message);
    } else {
      await storeMessage(context, state, { message, content: pickContent(input) });
    }
  } catch (error) {
    return resolveFailedSend(context, error);
  }
  return buildResponse(input.messageId, message);
};
