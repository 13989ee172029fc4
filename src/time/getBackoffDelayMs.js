import { SECOND_MS } from './durations';

const MAX_DELAY_MS = 30 * SECOND_MS;

/** Exponential backoff from 1 s to 30 s, with jitter that shortens a delay by up to half. */
export const getBackoffDelayMs = retryCount =>
  Math.min(SECOND_MS * 2 ** retryCount, MAX_DELAY_MS) * (1 - Math.random() / 2);
