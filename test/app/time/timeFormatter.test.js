import { createI18n } from '../../../src/text/createI18n';
import { createTimeFormatter } from '../../../src/time/createTimeFormatter';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/time/durations';

const SUNDAY_EVENING = new Date(2027, 0, 10, 18, 42).getTime();

const createFormatter = ({ language = 'en', uses24HourClock = true } = {}) =>
  createTimeFormatter({ t: createI18n(language).t, language, uses24HourClock });

test.each([
  [11 * HOUR_MS + 58 * MINUTE_MS + 4 * SECOND_MS, '11h 58m 04s'],
  [48 * HOUR_MS, '48h 00m 00s'],
  [4 * MINUTE_MS + 12 * SECOND_MS, '4m 12s'],
  [1, '1s'],
  [-500, '0s'],
])('a countdown of %i ms reads %s', (remainingMs, expectedText) => {
  expect(createFormatter().formatCountdown(remainingMs)).toBe(expectedText);
});

test.each([
  [3 * HOUR_MS + 12 * MINUTE_MS + 40 * SECOND_MS, '3h 12m'],
  [2 * HOUR_MS, '2h'],
  [9 * SECOND_MS, '9s'],
])('%i ms remaining reads %s', (remainingMs, expectedText) => {
  expect(createFormatter().formatRemaining(remainingMs)).toBe(expectedText);
});

test('an Arabic countdown has Arabic units', () => {
  const remainingMs = 3 * HOUR_MS + 12 * MINUTE_MS + 40 * SECOND_MS;

  expect(createFormatter({ language: 'ar' }).formatCountdown(remainingMs)).toBe('3 س 12 د 40 ث');
});

test.each([
  [1, 'Unlocks today at 19:42'],
  [6, 'Unlocks tomorrow at 00:42'],
  [48, 'Unlocks Tuesday at 18:42'],
])('an unlock in %i h reads %s', (hourCount, expectedText) => {
  const unlockAt = SUNDAY_EVENING + hourCount * HOUR_MS;

  expect(createFormatter().formatUnlockTime(unlockAt, SUNDAY_EVENING)).toBe(expectedText);
});

test('times follow the 12-hour setting of the device', () => {
  expect(createFormatter({ uses24HourClock: false }).formatTime(SUNDAY_EVENING)).toMatch(
    /^6:42\sPM$/,
  );
});

test('a date in another year includes the year', () => {
  const lastYear = new Date(2026, 11, 1).getTime();

  expect(createFormatter().formatDay(lastYear, SUNDAY_EVENING)).toBe('Dec 1, 2026');
});
