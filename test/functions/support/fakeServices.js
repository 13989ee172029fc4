import { objectStore } from '../../support/fakes.js';

/** A clock on which `sleep` returns at once and moves the time forward. */
export const createInstantClock = startMs => {
  let nowMs = startMs;
  return {
    now: () => nowMs,
    sleep: async durationMs => {
      nowMs += durationMs;
    },
  };
};

/** A clock on which only `advanceTo` moves the time and ends a `sleep`. */
export const createManualClock = startMs => {
  let nowMs = startMs;
  let timers = [];
  return {
    now: () => nowMs,
    sleep: durationMs =>
      new Promise(resolve => timers.push({ endMs: nowMs + durationMs, resolve })),
    hasTimerAt: timeMs => timers.some(timer => timer.endMs === timeMs),
    advanceTo: timeMs => {
      nowMs = timeMs;
      timers.filter(timer => timer.endMs <= nowMs).forEach(timer => timer.resolve());
      timers = timers.filter(timer => timer.endMs > nowMs);
    },
  };
};

/** Records pushes in `pushes`, and rejects those for a token in `failingTokens`. */
const createRecordingPushSender = () => {
  const pushes = [];
  const failingTokens = new Set();
  const send = async (token, title, body, data) => {
    if (failingTokens.has(token)) {
      throw new Error('the push gateway is down');
    }
    pushes.push({ token, title, body, data });
  };
  return { pushes, failingTokens, send };
};

export const createServices = clock => ({
  clock,
  objectStore,
  pushSender: createRecordingPushSender(),
});
