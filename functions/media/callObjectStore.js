import { HttpsError } from 'firebase-functions/https';

import { createRefusal } from '../callables/createRefusal.js';
import { ERROR_REASONS } from '../shared/errorReasons.js';
import { logFailure } from '../utilities/logFailure.js';

/** Runs `operation`, and turns an object store failure into a refusal that the app retries. */
export const callObjectStore = async (userId, operation) => {
  try {
    return await operation();
  } catch (error) {
    if (error instanceof HttpsError) {
      throw error;
    }
    // The error's message may quote the key of locked media, so only its name and code are kept.
    logFailure('objectStore', { code: error.code ?? error.name }, { userId });
    throw createRefusal('unavailable', ERROR_REASONS.storageUnavailable, 'the object store failed');
  }
};
