import { ERROR_REASONS } from '../../../functions/shared/errorReasons.js';
import { createAppError } from '../../firebase/errors';
import { MINUTE_MS } from '../../time/durations';
import { messageAccepted } from '../messages/messagesSlice';
import { selectOutboxItem, uploadProgressed } from './outboxSlice';
import { eraseOutboxItem, updateOutboxItem } from './outboxStorage';

// A request whose response never arrived can commit until the function itself times out.
const MAX_REQUEST_LIFETIME_MS = 2 * MINUTE_MS;

const LOST_UPLOAD_REASONS = [ERROR_REASONS.uploadNotFound, ERROR_REASONS.uploadAlreadyUsed];

export const RATE_LIMIT_REASONS = [ERROR_REASONS.sendRateLimited, ERROR_REASONS.uploadRateLimited];

const RETRYABLE_REASONS = [
  'timeout',
  'unreachable',
  'unknown',
  ERROR_REASONS.serverError,
  ERROR_REASONS.storageUnavailable,
  // The outbox starts before Firebase Auth has restored the session.
  ERROR_REASONS.signInRequired,
  ...RATE_LIMIT_REASONS,
  ...LOST_UPLOAD_REASONS,
];

// A failed transfer or storage write has no `reason`.
const getReason = error => error.reason ?? 'unknown';

const assertNotAborted = signal => {
  if (signal.aborted) {
    throw new Error('The attempt was aborted');
  }
};

const buildSendInput = (
  { id, conversationId, kind, text, attachment, replyToId, lock },
  mediaKey,
) => ({
  conversationId,
  messageId: id,
  kind,
  ...(attachment ? { mediaKey, ...attachment.metadata } : { text }),
  replyToId,
  ...lock,
});

const uploadAttachment =
  ({ id, attachment }, signal) =>
  async (dispatch, _getState, { services, mediaStore }) => {
    if (!(await services.files.exists(attachment.path))) {
      throw createAppError('attachmentMissing', `no file is stored at ${attachment.path}`);
    }
    const onProgress = progress => !signal.aborted && dispatch(uploadProgressed({ id, progress }));
    return mediaStore.upload(attachment, { onProgress, signal });
  };

const requestSend =
  (item, signal) =>
  async (dispatch, _getState, { callFunction, serverClock }) => {
    const mediaKey =
      item.attachment && (item.mediaKey ?? (await dispatch(uploadAttachment(item, signal))));
    assertNotAborted(signal);
    // The item is on the device before the request leaves, so a restart repeats the same id.
    await dispatch(updateOutboxItem(item.id, { mediaKey, requestedAt: serverClock.getNow() }));
    assertNotAborted(signal);
    const { message } = await callFunction('sendMessage', buildSendInput(item, mediaKey));
    assertNotAborted(signal);
    return message;
  };

const recordFailure = (id, reason) =>
  updateOutboxItem(id, {
    reason,
    status: RETRYABLE_REASONS.includes(reason) ? 'queued' : 'failed',
    ...(LOST_UPLOAD_REASONS.includes(reason) && { mediaKey: null }),
  });

/** Tries once to send a queued item. Afterwards the item is gone, failed, or still queued. */
export const attemptSend = (id, signal) => async (dispatch, getState) => {
  const item = selectOutboxItem(getState(), id);
  try {
    const message = await dispatch(requestSend(item, signal));
    dispatch(messageAccepted({ conversationId: item.conversationId, message }));
    await dispatch(eraseOutboxItem(item));
  } catch (error) {
    if (!signal.aborted) {
      await dispatch(recordFailure(id, getReason(error)));
    }
  }
};

/** Tries once to delete a cancelled item's message, and erases the item once none can exist. */
export const attemptCancellation =
  (id, signal) =>
  async (dispatch, getState, { callFunction, serverClock }) => {
    const item = selectOutboxItem(getState(), id);
    const canStillCommit = serverClock.getNow() < item.requestedAt + MAX_REQUEST_LIFETIME_MS;
    const needsRetry = await callFunction('deleteMessage', {
      conversationId: item.conversationId,
      messageId: id,
    }).then(
      () => false,
      error =>
        RETRYABLE_REASONS.includes(getReason(error)) ||
        (error.reason === ERROR_REASONS.messageNotFound && canStillCommit),
    );
    if (!needsRetry && !signal.aborted) {
      await dispatch(eraseOutboxItem(item));
    }
  };
