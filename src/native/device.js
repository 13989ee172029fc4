import { AppState, Platform } from 'react-native';
import { getLocales, getTimeZone, uses24HourClock } from 'react-native-localize';

export const createDevice = () => {
  // Views ask on every render, and on iOS each native call constructs an NSDateFormatter.
  let is24HourClock = uses24HourClock();
  AppState.addEventListener('change', () => {
    is24HourClock = uses24HourClock();
  });

  return {
    platform: Platform.OS,
    getLanguageTags: () => getLocales().map(locale => locale.languageTag),
    uses24HourClock: () => is24HourClock,
    getTimeZone,
  };
};
