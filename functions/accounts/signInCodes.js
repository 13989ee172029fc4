import { createHash, randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

import { FieldValue, getFirestore, Timestamp } from 'firebase-admin/firestore';

import { createRefusal } from '../callables/createRefusal.js';
import { ERROR_REASONS } from '../shared/errorReasons.js';
import {
  MAX_SIGN_IN_CODE_ATTEMPTS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MS,
} from '../shared/limits.js';

const SALT_SIZE_BYTES = 16;
const HASH_SIZE_BYTES = 32;

// There are only a million codes, so a fast hash could be reversed within a code's lifetime.
const hashCode = (code, salt) => promisify(scrypt)(code, salt, HASH_SIZE_BYTES);

/** Identifies an address in Firestore, which never stores the address itself. */
export const hashEmail = email => createHash('sha256').update(email).digest('hex');

export const getSignInCodeRef = email => getFirestore().doc(`signInCodes/${hashEmail(email)}`);

export const generateSignInCode = () =>
  String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');

/** Replaces any earlier code for `email`. */
export const storeSignInCode = async (email, code, nowMs) => {
  const salt = randomBytes(SALT_SIZE_BYTES);
  await getSignInCodeRef(email).set({
    codeHash: await hashCode(code, salt),
    salt,
    failedAttemptCount: 0,
    expiresAt: Timestamp.fromMillis(nowMs + SIGN_IN_CODE_LIFETIME_MS),
  });
};

const isUsable = (storedCode, nowMs) =>
  storedCode !== undefined &&
  nowMs < storedCode.expiresAt.toMillis() &&
  storedCode.failedAttemptCount < MAX_SIGN_IN_CODE_ATTEMPTS;

/** Deletes the stored code if `code` matches it. Otherwise counts the attempt and refuses. */
export const consumeSignInCode = async (email, code, nowMs) => {
  const codeRef = getSignInCodeRef(email);

  const isMatch = await getFirestore().runTransaction(async transaction => {
    const storedCode = (await transaction.get(codeRef)).data();
    if (!isUsable(storedCode, nowMs)) {
      throw createRefusal(
        'failed-precondition',
        ERROR_REASONS.signInCodeExpired,
        'email has no usable code',
      );
    }
    if (timingSafeEqual(await hashCode(code, storedCode.salt), storedCode.codeHash)) {
      transaction.delete(codeRef);
      return true;
    }
    transaction.update(codeRef, { failedAttemptCount: FieldValue.increment(1) });
    return false;
  });

  // Throwing inside the transaction would roll back the attempt count.
  if (!isMatch) {
    throw createRefusal(
      'permission-denied',
      ERROR_REASONS.signInCodeIncorrect,
      'code does not match',
    );
  }
};
