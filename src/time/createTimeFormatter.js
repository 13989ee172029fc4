import { normalizeDigits } from '../../functions/shared/normalize.js';
import { getDayDifference } from './calendar';
import { MINUTE_MS, SECOND_MS } from './durations';

const DAY_KEYS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };
const DAYS_PER_WEEK = 7;

const padNumber = number => String(number).padStart(2, '0');

const splitSeconds = totalSeconds => ({
  hours: Math.floor(totalSeconds / 3600),
  minutes: Math.floor(totalSeconds / 60) % 60,
  seconds: totalSeconds % 60,
});

const splitRemainingTime = remainingMs =>
  splitSeconds(Math.max(0, Math.ceil(remainingMs / SECOND_MS)));

/** Formats times and durations in the app's language, in the device's time zone. */
export const createTimeFormatter = ({ t, language, uses24HourClock }) => {
  // Dates use the countdown's Western digits. Hermes on iOS ignores the `-u-nu-latn` extension.
  const createDateFormat = options => {
    const dateTimeFormat = new Intl.DateTimeFormat(language, options);
    return { format: timeMs => normalizeDigits(dateTimeFormat.format(timeMs)) };
  };
  const timeFormat = createDateFormat({
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  });
  const weekdayFormat = createDateFormat({ weekday: 'long' });
  const shortWeekdayFormat = createDateFormat({ weekday: 'short' });
  const dateFormat = createDateFormat({ day: 'numeric', month: 'short' });
  const fullDateFormat = createDateFormat({ day: 'numeric', month: 'short', year: 'numeric' });

  /** Joins the counts that are defined, such as `{ hours: 3, minutes: 12 }`, with their units. */
  const joinUnits = (style, counts) =>
    Object.entries(counts)
      .filter(([, value]) => value !== undefined)
      .map(([unit, value]) => t(`time.${style}.${unit}`, { value }))
      .join(' ');

  const formatTime = timeMs => timeFormat.format(timeMs);

  const formatDate = (timeMs, nowMs) => {
    const isCurrentYear = new Date(timeMs).getFullYear() === new Date(nowMs).getFullYear();
    return (isCurrentYear ? dateFormat : fullDateFormat).format(timeMs);
  };

  const formatDay = (timeMs, nowMs, nameFormat = weekdayFormat) => {
    const dayDifference = getDayDifference(timeMs, nowMs);
    if (dayDifference in DAY_KEYS) {
      return t(`time.${DAY_KEYS[dayDifference]}`);
    }
    return Math.abs(dayDifference) < DAYS_PER_WEEK
      ? nameFormat.format(timeMs)
      : formatDate(timeMs, nowMs);
  };

  return {
    /** "18:41" or "6:41 PM". */
    formatTime,

    /** "Today", "Tomorrow", "Friday" or "Jan 3". */
    formatDay,

    /** "18:41" today, otherwise "Yesterday", "Fri" or "Jan 3". */
    formatTimeOrDay: (timeMs, nowMs) =>
      getDayDifference(timeMs, nowMs) === 0
        ? formatTime(timeMs)
        : formatDay(timeMs, nowMs, shortWeekdayFormat),

    /** "Unlocks tomorrow at 06:40". */
    formatUnlockTime: (unlockAt, nowMs) =>
      t(`time.unlocks.${DAY_KEYS[getDayDifference(unlockAt, nowMs)] ?? 'weekday'}`, {
        time: formatTime(unlockAt),
        weekday: weekdayFormat.format(unlockAt),
      }),

    /** "11h 58m 04s", "4m 12s" or "9s". */
    formatCountdown: remainingMs => {
      const { hours, minutes, seconds } = splitRemainingTime(remainingMs);
      if (hours > 0) {
        return joinUnits('narrow', {
          hours,
          minutes: padNumber(minutes),
          seconds: padNumber(seconds),
        });
      }
      return joinUnits(
        'narrow',
        minutes > 0 ? { minutes, seconds: padNumber(seconds) } : { seconds },
      );
    },

    /** "3h 12m", "4m", or "9s" in the last minute. */
    formatRemaining: remainingMs => {
      const { hours, minutes, seconds } = splitRemainingTime(remainingMs);
      return joinUnits(
        'narrow',
        hours + minutes > 0
          ? { hours: hours || undefined, minutes: minutes || undefined }
          : { seconds },
      );
    },

    /** "5 min", "1 h" or "1 h 30 min", to the nearest minute. */
    formatDuration: durationMs => {
      const { hours, minutes } = splitSeconds(Math.round(durationMs / MINUTE_MS) * 60);
      return joinUnits('short', hours > 0 ? { hours, minutes: minutes || undefined } : { minutes });
    },

    /** "0:42", for recordings. */
    formatElapsed: elapsedMs => {
      const totalSeconds = Math.floor(elapsedMs / SECOND_MS);
      return `${Math.floor(totalSeconds / 60)}:${padNumber(totalSeconds % 60)}`;
    },
  };
};
