/** Resolves once `clock.now() >= timeMs`. A timer can fire early, so the clock is read again. */
export const sleepUntil = async (clock, timeMs) => {
  while (clock.now() < timeMs) {
    await clock.sleep(timeMs - clock.now());
  }
};
