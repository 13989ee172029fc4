import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

/** Calls `getValue` until it returns a truthy value, and resolves to that value. */
export const waitUntil = async (getValue, { timeoutMs = 60000 } = {}) => {
  const timeoutError = new Error(`No truthy value within ${timeoutMs} ms from ${getValue}`);
  const deadline = Date.now() + timeoutMs;
  do {
    const value = await getValue();
    if (value) {
      return value;
    }
    await sleep(POLL_INTERVAL_MS);
  } while (Date.now() < deadline);
  throw timeoutError;
};
