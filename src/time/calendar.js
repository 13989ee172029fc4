import { DAY_MS } from './durations';

/** Returns local midnight of the day of `timeMs`, moved by `dayOffset` calendar days. */
export const getStartOfDay = (timeMs, dayOffset = 0) => {
  const date = new Date(timeMs);
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + dayOffset).getTime();
};

/** Counts local calendar days from `nowMs` to `timeMs`: 1 for tomorrow, -1 for yesterday. */
export const getDayDifference = (timeMs, nowMs) =>
  Math.round((getStartOfDay(timeMs) - getStartOfDay(nowMs)) / DAY_MS);
