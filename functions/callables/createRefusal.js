import { HttpsError } from 'firebase-functions/https';

/**
 * Builds the error for an expected refusal. `code` is a callable error code, `reason` is one of
 * ERROR_REASONS, and `message` is for developers and never contains message content.
 */
export const createRefusal = (code, reason, message, details = {}) =>
  new HttpsError(code, message, { ...details, reason });
