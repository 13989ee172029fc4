import * as logger from 'firebase-functions/logger';

/**
 * Logs a failed `operation` with the `ids` that it concerned. The error's other properties are
 * left out, since a library may attach the request or document that it failed on.
 */
export const logFailure = (operation, error, ids = {}) =>
  logger.write({
    severity: 'ERROR',
    message: `${operation} failed`,
    ...ids,
    errorCode: error.code,
    errorStack: error.stack,
  });
