import { getFirestore, GrpcStatus, Timestamp } from 'firebase-admin/firestore';

import { createRefusal } from '../callables/createRefusal.js';

const CONFLICT_CODES = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];

export const getRateLimitRef = (rateLimit, subjectId) =>
  getFirestore().doc(`rateLimits/${subjectId}_${rateLimit.reason}`);

const writeIfUnchanged = ({ ref, exists, updateTime }, fields) =>
  exists ? ref.update(fields, { lastUpdateTime: updateTime }) : ref.create(fields);

/**
 * Records one call by `subjectId`, or refuses it when `rateLimit.maxCount` calls were accepted in
 * the last `rateLimit.windowMs`. A refused call is not recorded, so retries do not extend the wait.
 *
 * A precondition replaces a transaction, so concurrent calls never wait for a lock. A TTL policy
 * on `expiresAt` deletes idle records.
 */
export const consumeRateLimit = async (rateLimit, subjectId, nowMs) => {
  const { reason, maxCount, windowMs } = rateLimit;
  const snapshot = await getRateLimitRef(rateLimit, subjectId).get();
  const callTimesMs = (snapshot.get('callTimesMs') ?? []).filter(
    callTimeMs => callTimeMs > nowMs - windowMs,
  );

  if (callTimesMs.length >= maxCount) {
    throw createRefusal(
      'resource-exhausted',
      reason,
      `at most ${maxCount} calls are allowed in ${windowMs / 1000} s`,
      { maxCount, retryAfterMs: Math.min(...callTimesMs) + windowMs - nowMs },
    );
  }

  try {
    await writeIfUnchanged(snapshot, {
      callTimesMs: [...callTimesMs, nowMs],
      expiresAt: Timestamp.fromMillis(nowMs + windowMs),
    });
  } catch (error) {
    if (!CONFLICT_CODES.includes(error.code)) {
      throw error;
    }
    // Each conflict is another accepted call, so maxCount bounds the retries.
    await consumeRateLimit(rateLimit, subjectId, nowMs);
  }
};
