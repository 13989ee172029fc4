import { v4 as createUuid } from 'uuid';

import { ERROR_REASONS } from '../../../functions/shared/errorReasons.js';
import { hasVisibleCharacters } from '../../../functions/shared/normalize.js';
import { messageTextSchema } from '../../../functions/shared/schemas/fields.js';
import { validateInput } from '../../../functions/shared/validateInput.js';
import { createAppError } from '../../firebase/errors';
import { getLockErrorReason } from '../../time/lockRange';
import {
  draftChanged,
  draftCleared,
  getDraftLock,
  hasDraftContent,
  selectDraftOrEmpty,
} from '../drafts/draftsSlice';
import { saveDraft } from '../drafts/persistDrafts';
import {
  outboxItemRemoved,
  outboxItemsAdded,
  selectAllOutboxItems,
  selectOutboxItem,
} from './outboxSlice';
import { eraseOutboxItem, saveOutboxItem, updateOutboxItem } from './outboxStorage';

// `queuedAt` orders the queue, so it must increase even if the clock is corrected backwards.
const getNextQueuedAt = (state, nowMs) =>
  Math.max(nowMs, ...selectAllOutboxItems(state).map(item => item.queuedAt + 1));

const parseText = text => {
  const { value, reason, message } = validateInput(messageTextSchema, text);
  if (reason) {
    throw createAppError(reason, message);
  }
  return value;
};

/** A message has one kind, so an attachment and a text are two messages. */
const splitIntoContents = ({ text, attachment }) => {
  const hasText = !attachment || hasVisibleCharacters(text);
  return [
    attachment && { kind: attachment.kind, text: null, attachment },
    hasText && { kind: 'text', text: parseText(text), attachment: null },
  ].filter(Boolean);
};

/** Moves the draft to the outbox. It rejects, and keeps the draft, if the draft is invalid. */
export const sendDraft =
  conversationId =>
  async (dispatch, getState, { serverClock }) => {
    const draft = selectDraftOrEmpty(getState(), conversationId);
    const lock = getDraftLock(draft);
    const lockErrorReason = getLockErrorReason(lock, serverClock.getNow());
    if (lockErrorReason) {
      throw createAppError(lockErrorReason, `lock is out of range: ${JSON.stringify(lock)}`);
    }

    const queuedAt = getNextQueuedAt(getState(), serverClock.getNow());
    const items = splitIntoContents(draft).map((content, index) => ({
      id: createUuid(),
      conversationId,
      ...content,
      replyToId: index === 0 ? draft.replyToId : null,
      lock,
      queuedAt: queuedAt + index,
      status: 'queued',
      reason: null,
      mediaKey: null,
      requestedAt: null,
    }));

    dispatch(outboxItemsAdded(items));
    dispatch(draftCleared(conversationId));
    await Promise.all(items.map(({ id }) => dispatch(saveOutboxItem(id))));
    await dispatch(saveDraft(conversationId));
  };

export const discardOutboxItem = id => async (dispatch, getState) => {
  const item = selectOutboxItem(getState(), id);
  if (item) {
    await dispatch(eraseOutboxItem(item));
  }
};

/**
 * Cancels a queued send. If a request may have reached the server, the item remains, without its
 * content, until the outbox has deleted the message there.
 */
export const cancelSend =
  id =>
  async (dispatch, getState, { services }) => {
    const item = selectOutboxItem(getState(), id);
    if (!item) {
      throw createAppError('alreadySent', `outbox item ${id} has left the queue`);
    }
    if (item.requestedAt === null) {
      await dispatch(eraseOutboxItem(item));
      return;
    }
    await Promise.all([
      item.attachment && services.files.remove(item.attachment.path),
      dispatch(updateOutboxItem(id, { status: 'cancelled', text: null, attachment: null })),
    ]);
  };

/** Puts a failed item at the end of the queue, with a new `lock`. */
export const requeueOutboxItem =
  (id, lock) =>
  (dispatch, getState, { serverClock }) => {
    const queuedAt = getNextQueuedAt(getState(), serverClock.getNow());
    return dispatch(updateOutboxItem(id, { lock, queuedAt, status: 'queued', reason: null }));
  };

/** Moves a failed item back to the composer. It rejects if that would overwrite a draft. */
export const editOutboxItem = id => async (dispatch, getState) => {
  const item = selectOutboxItem(getState(), id);
  const { conversationId } = item;
  if (hasDraftContent(selectDraftOrEmpty(getState(), conversationId))) {
    throw createAppError('draftInUse', `conversation ${conversationId} already has a draft`);
  }

  dispatch(
    draftChanged({
      conversationId,
      text: item.text ?? '',
      attachment: item.attachment,
      replyToId: item.reason === ERROR_REASONS.replyTargetNotFound ? null : item.replyToId,
      unlockAt: null,
      ...item.lock,
    }),
  );
  dispatch(outboxItemRemoved(id));
  await dispatch(saveDraft(conversationId));
  await dispatch(saveOutboxItem(id));
};
