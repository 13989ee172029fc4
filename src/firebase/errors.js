import { ERROR_REASONS } from '../../functions/shared/errorReasons.js';

const REQUEST_TIMEOUT_MS = 15000;

const REASON_BY_CODE = {
  // The Functions SDK reports a failed connection as `internal`; the server's own failures
  // carry `details.reason`.
  'functions/internal': 'unreachable',
  'functions/unavailable': 'unreachable',
  'functions/deadline-exceeded': 'timeout',
  'functions/unauthenticated': ERROR_REASONS.signInRequired,
  'auth/network-request-failed': 'unreachable',
  unavailable: 'unreachable',
  'permission-denied': 'permissionDenied',
};

/** An error whose `reason` is a key under `errors` in the locale files. */
export const createAppError = (reason, message) => Object.assign(new Error(message), { reason });

/** Converts an error of the Firebase SDK. An error that already has a `reason` is unchanged. */
export const toAppError = error =>
  error.reason
    ? error
    : createAppError(
        error.details?.reason ?? REASON_BY_CODE[error.code] ?? 'unknown',
        error.message,
      );

export const isSessionEndError = ({ reason }) =>
  reason === ERROR_REASONS.sessionRevoked || reason === ERROR_REASONS.accountDeleted;

/** Rejects with the reason `timeout` unless `promise` settles within `timeoutMs`. */
export const withTimeout = (promise, timeoutMs = REQUEST_TIMEOUT_MS) => {
  let timer;
  const timeout = new Promise((_resolve, reject) => {
    timer = setTimeout(
      () => reject(createAppError('timeout', `No response within ${timeoutMs} ms`)),
      timeoutMs,
    );
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
};
