import { createRefusal } from '../callables/createRefusal.js';
import { isLocked, loadAccessibleMessage } from '../messages/loadAccessibleMessage.js';
import { ERROR_REASONS } from '../shared/errorReasons.js';
import { callObjectStore } from './callObjectStore.js';
import { createUploadKey } from './mediaKeys.js';

const UPLOAD_LINK_LIFETIME_SEC = 15 * 60;
const DOWNLOAD_LINK_LIFETIME_SEC = 5 * 60;

export const createUploadLink = async ({ objectStore, clock }, { userId, input }) => {
  const mediaKey = createUploadKey(userId);
  const expiresAt = clock.now() + UPLOAD_LINK_LIFETIME_SEC * 1000;
  const { url, fields } = await callObjectStore(userId, () =>
    objectStore.createUploadLink({
      key: mediaKey,
      contentType: input.contentType,
      maxSizeBytes: input.sizeBytes,
      expiresInSec: UPLOAD_LINK_LIFETIME_SEC,
    }),
  );
  return { mediaKey, url, fields, expiresAt };
};

export const getMediaLink = async ({ objectStore, clock }, { userId, input }) => {
  const { message, content } = await loadAccessibleMessage({ userId, ...input });
  const nowMs = clock.now();
  if (isLocked(message, nowMs)) {
    throw createRefusal(
      'permission-denied',
      ERROR_REASONS.messageLocked,
      `message ${input.messageId} is locked until ${message.unlockAt.toDate().toISOString()}`,
    );
  }
  if (!content.mediaKey) {
    throw createRefusal(
      'failed-precondition',
      ERROR_REASONS.messageHasNoMedia,
      `message ${input.messageId} is of kind ${message.kind}`,
    );
  }
  const url = await callObjectStore(userId, () =>
    objectStore.createDownloadLink({
      key: content.mediaKey,
      expiresInSec: DOWNLOAD_LINK_LIFETIME_SEC,
    }),
  );
  return { url, expiresAt: nowMs + DOWNLOAD_LINK_LIFETIME_SEC * 1000 };
};
