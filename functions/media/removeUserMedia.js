import { getFirestore } from 'firebase-admin/firestore';

import { deleteMatches } from '../firestore/pages.js';
import { getMediaPrefix, getUploadPrefix } from './mediaKeys.js';
import { removeObjectsByPrefix } from './removeMedia.js';

/** Removes everything that `userId` has uploaded or sent, and the claims on it. */
export const removeUserMedia = async (objectStore, userId) => {
  await Promise.all([
    removeObjectsByPrefix(objectStore, getUploadPrefix(userId)),
    removeObjectsByPrefix(objectStore, getMediaPrefix(userId)),
    deleteMatches(getFirestore().collection('uploadClaims').where('userId', '==', userId)),
  ]);
};
