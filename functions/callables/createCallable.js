import { HttpsError, onCall } from 'firebase-functions/https';

import { assertActiveSession } from '../accounts/assertActiveSession.js';
import { consumeRateLimit } from '../rateLimits/consumeRateLimit.js';
import { ERROR_REASONS } from '../shared/errorReasons.js';
import { logFailure } from '../utilities/logFailure.js';
import { createRefusal } from './createRefusal.js';
import { parseInput } from './parseInput.js';

/** Like Promise.all, but rejects with the first failure in array order, not the fastest one. */
const awaitInOrder = async promises => {
  const outcomes = await Promise.allSettled(promises);
  const failure = outcomes.find(outcome => outcome.status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
  return outcomes.map(outcome => outcome.value);
};

const handleRequest = async (definition, { auth, data, rawRequest }) => {
  const { clock, schema, isPublic, allowsDeletedAccount, rateLimit, read, write } = definition;
  if (!auth && !isPublic) {
    throw createRefusal('unauthenticated', ERROR_REASONS.signInRequired, 'request has no ID token');
  }
  const context = {
    userId: auth?.uid ?? null,
    auth,
    input: parseInput(schema, data ?? {}),
    rawRequest,
  };

  const [account, , readResult] = await awaitInOrder([
    isPublic ? null : assertActiveSession(auth, { allowsDeletedAccount }),
    rateLimit && consumeRateLimit(rateLimit, context.userId, clock.now()),
    read?.(context),
  ]);
  return write ? write({ ...context, account }, readResult) : readResult;
};

const convertToRefusal = (error, name, { auth, data }) => {
  if (error instanceof HttpsError) {
    return error;
  }
  logFailure(name, error, {
    userId: auth?.uid,
    conversationId: data?.conversationId,
    messageId: data?.messageId,
  });
  return createRefusal('internal', ERROR_REASONS.serverError, `${name} failed`);
};

/**
 * Builds a callable function whose responses and refusals all carry `serverTime`.
 *
 * After the sign-in check and validation, the session check, the rate limit and `read` run
 * concurrently, so `read` must have no side effect. `write` runs once all three have passed.
 *
 * @param {object} definition
 * @param {string} definition.name Identifies the callable in logs.
 * @param {object} definition.clock
 * @param {object} definition.schema The joi schema of the input.
 * @param {boolean} [definition.isPublic] Skips the sign-in and session checks.
 * @param {boolean} [definition.allowsDeletedAccount] Admits an account that is being deleted.
 * @param {object} [definition.rateLimit] One of RATE_LIMITS, counted per user.
 * @param {object} [definition.options] Options for `onCall`.
 * @param {Function} [definition.read] Async; takes `{ userId, auth, input, rawRequest }`. Its
 *   result is the response when there is no `write`.
 * @param {Function} [definition.write] Takes the same context plus `account`, then the result of
 *   `read`. Its result is the response.
 */
export const createCallable = definition =>
  onCall(definition.options ?? {}, async request => {
    try {
      const response = await handleRequest(definition, request);
      return { ...response, serverTime: definition.clock.now() };
    } catch (error) {
      const { code, message, details } = convertToRefusal(error, definition.name, request);
      throw new HttpsError(code, message, { ...details, serverTime: definition.clock.now() });
    }
  });
