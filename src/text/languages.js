/** Each supported language, with its name in that language. */
export const LANGUAGE_NAMES = { en: 'English', fr: 'Français', es: 'Español', ar: 'العربية' };

export const DEFAULT_LANGUAGE = 'en';

export const getLanguageDirection = language => (language === 'ar' ? 'rtl' : 'ltr');

/** Returns the first supported language in the device's order of preference. */
export const getDeviceLanguage = device =>
  device
    .getLanguageTags()
    .map(languageTag => languageTag.split('-')[0])
    .find(language => language in LANGUAGE_NAMES) ?? DEFAULT_LANGUAGE;
