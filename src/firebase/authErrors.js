import { ERROR_REASONS } from '../../functions/shared/errorReasons.js';
import { createAppError, toAppError } from './errors';

const REASON_BY_AUTH_CODE = {
  // An unknown address and a wrong password share a reason, which discloses neither.
  'auth/invalid-credential': 'credentialsIncorrect',
  'auth/user-not-found': 'credentialsIncorrect',
  'auth/wrong-password': 'credentialsIncorrect',
  'auth/credential-already-in-use': 'emailInUse',
  'auth/email-already-in-use': 'emailInUse',
  'auth/invalid-email': ERROR_REASONS.emailInvalid,
  'auth/invalid-recipient-email': ERROR_REASONS.emailInvalid,
  'auth/missing-password': 'passwordMissing',
  'auth/password-does-not-meet-requirements': 'passwordWeak',
  'auth/weak-password': 'passwordWeak',
  'auth/provider-already-linked': 'accountAlreadyLinked',
  'auth/invalid-custom-token': ERROR_REASONS.signInCodeExpired,
  'auth/invalid-user-token': ERROR_REASONS.sessionRevoked,
  'auth/requires-recent-login': ERROR_REASONS.sessionRevoked,
  'auth/user-token-expired': ERROR_REASONS.sessionRevoked,
  'auth/user-disabled': 'accountDisabled',
  'auth/quota-exceeded': 'authRateLimited',
  'auth/too-many-requests': 'authRateLimited',
  'auth/admin-restricted-operation': 'signInMethodUnavailable',
  'auth/operation-not-allowed': 'signInMethodUnavailable',
  'auth/internal-error': ERROR_REASONS.serverError,
  'auth/timeout': 'timeout',
};

/** Like `toAppError`, with the reasons that are specific to Firebase Auth. */
export const toAuthError = error =>
  error.code in REASON_BY_AUTH_CODE
    ? createAppError(REASON_BY_AUTH_CODE[error.code], error.message)
    : toAppError(error);
