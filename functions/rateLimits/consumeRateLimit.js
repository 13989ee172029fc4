import { FieldValue, getFirestore, Timestamp } from 'firebase-admin/firestore';

import { createRefusal } from '../callables/createRefusal.js';

const getWindowEndMs = ({ windowMs }, nowMs) => (Math.floor(nowMs / windowMs) + 1) * windowMs;

/** The counter of the fixed window that contains `nowMs`. */
export const getRateLimitRef = (rateLimit, subjectId, nowMs) =>
  getFirestore().doc(
    `rateLimits/${subjectId}_${rateLimit.reason}_${getWindowEndMs(rateLimit, nowMs)}`,
  );

/**
 * Counts one call by `subjectId`, and refuses it when the count exceeds `rateLimit.maxCount`.
 *
 * It increments and then reads, without a transaction, so concurrent calls never wait for a lock
 * and never exceed the limit. A TTL policy on `expiresAt` deletes past windows.
 */
export const consumeRateLimit = async (rateLimit, subjectId, nowMs) => {
  const { reason, maxCount, windowMs } = rateLimit;
  const windowEndMs = getWindowEndMs(rateLimit, nowMs);
  const counterRef = getRateLimitRef(rateLimit, subjectId, nowMs);

  await counterRef.set(
    { count: FieldValue.increment(1), expiresAt: Timestamp.fromMillis(windowEndMs) },
    { merge: true },
  );
  const counter = await counterRef.get();

  if (counter.get('count') > maxCount) {
    throw createRefusal(
      'resource-exhausted',
      reason,
      `at most ${maxCount} calls are allowed in ${windowMs / 1000} s`,
      { maxCount, retryAfterMs: windowEndMs - nowMs },
    );
  }
};
