import { v4 as createUuid } from 'uuid';

import { MAX_VOICE_DURATION_SEC } from '../../../functions/shared/limits.js';
import { fileSizeSchema } from '../../../functions/shared/schemas/media.js';
import { validateInput } from '../../../functions/shared/validateInput.js';
import { createAppError } from '../../firebase/errors';
import { createWaveform } from '../../media/waveform';
import { SECOND_MS } from '../../time/durations';
import { selectUserId } from '../session/sessionSlice';
import { draftChanged, selectDraftOrEmpty } from './draftsSlice';
import { saveDraft } from './persistDrafts';

const EXTENSION_BY_CONTENT_TYPE = { 'image/jpeg': 'jpg', 'image/png': 'png', 'audio/mp4': 'm4a' };

const getAttachmentPath = (userId, contentType) =>
  `${userId}/outbox/${createUuid()}.${EXTENSION_BY_CONTENT_TYPE[contentType]}`;

const replaceAttachment =
  (conversationId, attachment) =>
  async (dispatch, getState, { services }) => {
    const previousAttachment = selectDraftOrEmpty(getState(), conversationId).attachment;
    dispatch(draftChanged({ conversationId, attachment }));
    if (previousAttachment) {
      await services.files.remove(previousAttachment.path);
    }
    await dispatch(saveDraft(conversationId));
  };

const attachFile =
  (conversationId, kind, { uri, contentType, sizeBytes }, metadata) =>
  async (dispatch, getState, { services }) => {
    const { reason, message } = validateInput(fileSizeSchema, sizeBytes);
    if (reason) {
      throw createAppError(reason, message);
    }
    const userId = selectUserId(getState());
    const path = getAttachmentPath(userId, contentType);
    await services.files.importFile(uri, path);
    if (userId === null || selectUserId(getState()) !== userId) {
      await services.files.remove(path);
      return;
    }
    const attachment = { kind, path, contentType, sizeBytes, metadata };
    await dispatch(replaceAttachment(conversationId, attachment));
  };

/** `source` is 'library' or 'camera'. A cancelled pick changes nothing. */
export const attachPhoto =
  (conversationId, source) =>
  async (dispatch, _getState, { services }) => {
    const image = await services.imagePicker.pickImage(source);
    if (image) {
      const { width, height } = image;
      await dispatch(attachFile(conversationId, 'image', image, { width, height }));
    }
  };

/** `levels` are the microphone levels during `recording`, each from 0 to 1. */
export const attachRecording = (conversationId, recording, levels) => {
  const roundedSec = Math.round(recording.durationMs / SECOND_MS);
  return attachFile(conversationId, 'voice', recording, {
    durationSec: Math.min(Math.max(roundedSec, 1), MAX_VOICE_DURATION_SEC),
    waveform: createWaveform(levels),
  });
};

export const discardAttachment = conversationId => replaceAttachment(conversationId, null);

/** `files` deletes only inside the app's directory, so the recording is moved there first. */
export const eraseRecording =
  ({ uri, contentType }) =>
  async (_dispatch, getState, { services }) => {
    const path = getAttachmentPath(selectUserId(getState()), contentType);
    await services.files.importFile(uri, path);
    await services.files.remove(path);
  };
