import { createRefusal } from '../callables/createRefusal.js';
import { ERROR_REASONS } from '../shared/errorReasons.js';
import { callObjectStore } from './callObjectStore.js';
import { createMediaKey, getUploadPrefix } from './mediaKeys.js';
import { removeMedia } from './removeMedia.js';
import { validateMediaFile } from './validateMediaFile.js';

export const assertUploadIsClaimable = (userId, uploadKey, claimSnapshot) => {
  if (!uploadKey.startsWith(getUploadPrefix(userId))) {
    throw createRefusal(
      'permission-denied',
      ERROR_REASONS.uploadNotOwned,
      'mediaKey belongs to another user',
    );
  }
  if (claimSnapshot.exists) {
    throw createRefusal(
      'already-exists',
      ERROR_REASONS.uploadAlreadyUsed,
      'another message has used mediaKey',
    );
  }
};

/**
 * Copies an upload to a key that the client does not know, and returns that key. It validates the
 * copy, because the upload link can overwrite the original until it expires.
 */
export const copyUpload = (objectStore, userId, { mediaKey: uploadKey, kind }) =>
  callObjectStore(userId, async () => {
    if (!(await objectStore.getMetadata(uploadKey))) {
      throw createRefusal(
        'not-found',
        ERROR_REASONS.uploadNotFound,
        'no file is stored at mediaKey',
      );
    }
    const mediaKey = createMediaKey(userId);
    try {
      await objectStore.copy(uploadKey, mediaKey);
      await validateMediaFile(objectStore, mediaKey, kind);
      return mediaKey;
    } catch (error) {
      await removeMedia(objectStore, mediaKey);
      throw error;
    }
  });
