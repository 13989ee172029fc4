import { MINUTE_MS } from './durations';

const SAMPLE_LIFETIME_MS = 5 * MINUTE_MS;

/**
 * The app's estimate of server time. It advances with the monotonic clock, so a change of the
 * device's wall clock has no effect on it. The wall clock is used only across gaps that the
 * monotonic clock cannot measure (a restart, device sleep), through `setOffset`.
 */
export const createServerClock = () => {
  const listeners = new Set();
  let monotonicOriginMs = Date.now() - performance.now();
  let bestSample = null;
  let heldOffsetMs = null;

  const getNow = () => Math.round(monotonicOriginMs + performance.now());

  const getOffsetMs = () => heldOffsetMs ?? getNow() - Date.now();

  const setNow = serverTimeMs => {
    monotonicOriginMs = serverTimeMs - performance.now();
    if (heldOffsetMs !== null) {
      heldOffsetMs = serverTimeMs - Date.now();
    }
    listeners.forEach(listener => listener());
  };

  const isBetterSample = (serverTimeMs, roundTripMs) => {
    const contradictsEstimate = getNow() < serverTimeMs || getNow() > serverTimeMs + roundTripMs;
    return (
      !bestSample ||
      contradictsEstimate ||
      roundTripMs < bestSample.roundTripMs ||
      getNow() - bestSample.serverTimeMs > SAMPLE_LIFETIME_MS
    );
  };

  return {
    getNow,

    /** Server time minus the device's wall clock. */
    getOffsetMs,

    /** Until `releaseOffset`, only a correction changes the offset; device sleep does not. */
    holdOffset: () => {
      heldOffsetMs = getOffsetMs();
    },

    releaseOffset: () => {
      heldOffsetMs = null;
    },

    setOffset: serverOffsetMs => {
      bestSample = null;
      setNow(Date.now() + serverOffsetMs);
    },

    /** Takes the `serverTime` of a response that has just arrived after `roundTripMs`. */
    addSample: (serverTimeMs, roundTripMs) => {
      if (isBetterSample(serverTimeMs, roundTripMs)) {
        bestSample = { serverTimeMs, roundTripMs };
        setNow(serverTimeMs + roundTripMs / 2);
      }
    },

    /** Calls `listener` after each correction. */
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
