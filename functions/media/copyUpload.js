import { createRefusal } from '../callables/createRefusal.js';
import { ERROR_REASONS } from '../shared/errorReasons.js';
import { callObjectStore } from './callObjectStore.js';
import { createMediaKey, getUploadPrefix } from './mediaKeys.js';
import { completeMediaRemovals, scheduleMediaRemoval } from './removeMedia.js';
import { validateMediaFile } from './validateMediaFile.js';

// Longer than a send can run.
const UNUSED_COPY_LIFETIME_MS = 60 * 60 * 1000;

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
 * Copies an upload to a key that the client does not know. It validates the copy, because the
 * upload link can overwrite the original until it expires.
 *
 * Returns the copy's scheduled removal, `{ key, ref }`. The message's commit cancels it, so an
 * interrupted send leaves no object behind.
 */
export const copyUpload = ({ objectStore, clock }, userId, { mediaKey: uploadKey, kind }) =>
  callObjectStore(userId, async () => {
    if (!(await objectStore.getMetadata(uploadKey))) {
      throw createRefusal(
        'not-found',
        ERROR_REASONS.uploadNotFound,
        'no file is stored at mediaKey',
      );
    }
    const removal = await scheduleMediaRemoval(
      createMediaKey(userId),
      clock.now() + UNUSED_COPY_LIFETIME_MS,
    );
    try {
      await objectStore.copy(uploadKey, removal.key);
      await validateMediaFile(objectStore, removal.key, kind);
      return removal;
    } catch (error) {
      await completeMediaRemovals(objectStore, [removal]);
      throw error;
    }
  });
