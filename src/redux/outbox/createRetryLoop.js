import { getBackoffDelayMs } from '../../time/getBackoffDelayMs';

/** Runs `attempt(signal)` repeatedly, with jittered backoff, from `start` until `stop`. */
export const createRetryLoop = attempt => {
  const controller = new AbortController();
  let retryCount = 0;
  let timer = null;

  const runAttempt = async () => {
    clearTimeout(timer);
    timer = null;
    // A rejection means that device storage failed, which the next attempt tries again.
    await attempt(controller.signal).catch(() => {});
    if (!controller.signal.aborted) {
      timer = setTimeout(runAttempt, getBackoffDelayMs(retryCount));
      retryCount += 1;
    }
  };

  return {
    start: runAttempt,
    skipBackoff: () => {
      if (timer !== null) {
        runAttempt();
      }
    },
    stop: () => {
      clearTimeout(timer);
      timer = null;
      controller.abort();
    },
  };
};
