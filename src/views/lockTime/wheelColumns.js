import { MAX_LOCK_DURATION_SEC, MIN_LOCK_DURATION_SEC } from '../../../functions/shared/limits.js';
import { getDayDifference, getStartOfDay } from '../../time/calendar';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../time/durations';

const HALF_DAY_HOURS = 12;

/** A range is `{ minMs, maxMs }`, inclusive and in whole minutes. */
export const DURATION_RANGE = {
  minMs: MIN_LOCK_DURATION_SEC * SECOND_MS,
  maxMs: MAX_LOCK_DURATION_SEC * SECOND_MS,
};

/** The exact times that the server accepts during the minute that starts at `minuteStartMs`. */
export const getUnlockTimeRange = minuteStartMs => ({
  minMs: minuteStartMs + MINUTE_MS + DURATION_RANGE.minMs,
  maxMs: minuteStartMs + DURATION_RANGE.maxMs,
});

export const floorToMinute = timeMs => Math.floor(timeMs / MINUTE_MS) * MINUTE_MS;

export const clampToRange = (valueMs, { minMs, maxMs }) =>
  Math.min(Math.max(valueMs, minMs), maxMs);

const listIndexes = count => Array.from({ length: count }, (_, index) => index);

/**
 * An option stands for the period from `startMs` until `endMs`, and is disabled if none of that
 * period is in `range`. Choosing it gives `valueMs`, moved into the range.
 */
const createOption = ({ startMs, endMs, valueMs }, selectedMs, range) => ({
  startMs,
  valueMs: clampToRange(valueMs, range),
  isSelected: startMs <= selectedMs && selectedMs < endMs,
  isDisabled: endMs <= range.minMs || startMs > range.maxMs,
});

/** `count` consecutive periods of `stepMs`, each keeping the selection's smaller units. */
const createStepOptions = ({ originMs, stepMs, count }, selectedMs, range) =>
  listIndexes(count).map(index => {
    const startMs = originMs + index * stepMs;
    const valueMs = startMs + ((selectedMs - originMs) % stepMs);
    return createOption({ startMs, endMs: startMs + stepMs, valueMs }, selectedMs, range);
  });

/** The options of the duration wheels. The hours continue one past the limit, to show it. */
export const getDurationColumns = durationMs => {
  const createOptions = steps => createStepOptions(steps, durationMs, DURATION_RANGE);
  const hourStartMs = durationMs - (durationMs % HOUR_MS);
  return {
    hours: createOptions({
      originMs: 0,
      stepMs: HOUR_MS,
      count: DURATION_RANGE.maxMs / HOUR_MS + 2,
    }),
    minutes: createOptions({ originMs: hourStartMs, stepMs: MINUTE_MS, count: 60 }),
  };
};

const getLocalTime = (dayStartMs, hours, minutes = 0) =>
  new Date(dayStartMs).setHours(hours, minutes);

const getDayOptions = (unlockAt, range, nowMs) => {
  const date = new Date(unlockAt);
  return listIndexes(getDayDifference(range.maxMs, nowMs) + 1).map(dayOffset => {
    const startMs = getStartOfDay(nowMs, dayOffset);
    const endMs = getStartOfDay(nowMs, dayOffset + 1);
    const valueMs = getLocalTime(startMs, date.getHours(), date.getMinutes());
    return createOption({ startMs, endMs, valueMs }, unlockAt, range);
  });
};

const getHalfDayOptions = (unlockAt, range) => {
  const date = new Date(unlockAt);
  const getTime = (hours, minutes) => getLocalTime(getStartOfDay(unlockAt), hours, minutes);
  return [0, HALF_DAY_HOURS].map(startHour => {
    const period = {
      startMs: getTime(startHour),
      endMs: getTime(startHour + HALF_DAY_HOURS),
      valueMs: getTime(startHour + (date.getHours() % HALF_DAY_HOURS), date.getMinutes()),
    };
    return createOption(period, unlockAt, range);
  });
};

/**
 * The options of the date and time wheels. The hours are the day's real hours, so the day of a
 * daylight-saving change has 23 or 25 of them.
 */
export const getUnlockTimeColumns = (unlockAt, nowMs) => {
  const range = getUnlockTimeRange(floorToMinute(nowMs));
  const createOptions = steps => createStepOptions(steps, unlockAt, range);
  const dayStartMs = getStartOfDay(unlockAt);
  const hourCount = Math.ceil((getStartOfDay(unlockAt, 1) - dayStartMs) / HOUR_MS);
  const hourStartMs = unlockAt - new Date(unlockAt).getMinutes() * MINUTE_MS;
  return {
    days: getDayOptions(unlockAt, range, nowMs),
    hours: createOptions({ originMs: dayStartMs, stepMs: HOUR_MS, count: hourCount }),
    minutes: createOptions({ originMs: hourStartMs, stepMs: MINUTE_MS, count: 60 }),
    halfDays: getHalfDayOptions(unlockAt, range),
  };
};

/** The enabled options of a column are consecutive. Returns the one nearest to `index`. */
export const findNearestEnabledIndex = (options, index) => {
  const enabledFlags = options.map(option => !option.isDisabled);
  return Math.min(Math.max(index, enabledFlags.indexOf(true)), enabledFlags.lastIndexOf(true));
};
