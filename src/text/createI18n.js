import { createInstance } from 'i18next';

import ar from '../assets/locales/ar.json';
import en from '../assets/locales/en.json';
import es from '../assets/locales/es.json';
import fr from '../assets/locales/fr.json';
import { isolateText } from './bidi';
import { DEFAULT_LANGUAGE, getLanguageDirection } from './languages';

/** Every interpolated value is bidi-isolated where needed, and is otherwise shown as typed. */
export const createI18n = language => {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    initAsync: false,
    resources: {
      ar: { translation: ar },
      en: { translation: en },
      es: { translation: es },
      fr: { translation: fr },
    },
    interpolation: {
      escapeValue: true,
      escape: value => isolateText(String(value), getLanguageDirection(i18n.language)),
    },
  });
  return i18n;
};
