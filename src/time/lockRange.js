import { lockDurationSchema } from '../../functions/shared/schemas/messages.js';
import { validateInput } from '../../functions/shared/validateInput.js';
import { SECOND_MS } from './durations';

/** Returns when a message sent at `nowMs` unlocks. `lock` has `lockDurationSec` or `unlockAt`. */
export const getUnlockAt = (lock, nowMs) =>
  lock.unlockAt ?? nowMs + lock.lockDurationSec * SECOND_MS;

/** Returns the reason for which the server would refuse `lock` at `nowMs`, or null. */
export const getLockErrorReason = (lock, nowMs) =>
  validateInput(lockDurationSchema, (getUnlockAt(lock, nowMs) - nowMs) / SECOND_MS).reason ?? null;
