import { randomUUID } from 'node:crypto';
import { posix } from 'node:path';

import { getFirestore } from 'firebase-admin/firestore';

// A client writes to uploads/{userId}/{uuid}. Sending copies that to media/{userId}/{uuid}, with
// a new uuid, where no upload link can overwrite it.
export const UPLOADS_PREFIX = 'uploads/';

export const getUploadPrefix = userId => `${UPLOADS_PREFIX}${userId}/`;
export const getMediaPrefix = userId => `media/${userId}/`;

export const createUploadKey = userId => `${getUploadPrefix(userId)}${randomUUID()}`;
export const createMediaKey = userId => `${getMediaPrefix(userId)}${randomUUID()}`;

/** The document whose existence records that a message has used `uploadKey`. */
export const getUploadClaimRef = uploadKey =>
  getFirestore().collection('uploadClaims').doc(posix.basename(uploadKey));
