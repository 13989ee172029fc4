import { getFirestore, Timestamp } from 'firebase-admin/firestore';

import { deleteMatches } from '../firestore/pages.js';
import { UPLOADS_PREFIX } from './mediaKeys.js';
import { removeObjectsByPrefix, retryMediaRemovals } from './removeMedia.js';

const UPLOAD_LIFETIME_MS = 24 * 60 * 60 * 1000;

// A claim outlives anything that its upload link can have stored.
const CLAIM_LIFETIME_MS = 2 * UPLOAD_LIFETIME_MS;

/** Retries failed removals, and removes the uploads that no message used within a day. */
export const cleanUpMedia = async ({ objectStore, clock }) => {
  const nowMs = clock.now();
  await retryMediaRemovals(objectStore, nowMs);
  await removeObjectsByPrefix(
    objectStore,
    UPLOADS_PREFIX,
    upload => upload.modifiedAt < nowMs - UPLOAD_LIFETIME_MS,
  );
  await deleteMatches(
    getFirestore()
      .collection('uploadClaims')
      .where('createdAt', '<', Timestamp.fromMillis(nowMs - CLAIM_LIFETIME_MS)),
  );
};
