import { Platform } from 'react-native';
import { getLocales, getTimeZone, uses24HourClock } from 'react-native-localize';

export const device = {
  platform: Platform.OS,
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  uses24HourClock,
  getTimeZone,
};
