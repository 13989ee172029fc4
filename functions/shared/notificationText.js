import { createInstance } from 'i18next';

import { DEFAULT_LOCALE, LOCALES } from './locales.js';
import { NOTIFICATION_TRANSLATIONS } from './notificationTranslations.js';

const NAME_PLACEHOLDER = '\uFFFC';

const translator = createInstance();
translator.init({
  resources: Object.fromEntries(
    LOCALES.map(locale => [locale, { translation: NOTIFICATION_TRANSLATIONS[locale] }]),
  ),
  fallbackLng: DEFAULT_LOCALE,
  initAsync: false,
  interpolation: { escapeValue: false },
});

const translate = (locale, key, values) =>
  translator.t(key, { ...values, lng: locale ?? DEFAULT_LOCALE });

/** Wraps `text` in Unicode isolates, so its direction does not reorder the text around it. */
export const isolateText = text => `\u2068${text}\u2069`;

const getSenderLabel = (locale, senderName) => senderName ?? translate(locale, 'deletedUser');

// The name is inserted after translation, so that i18next never parses text that a user wrote.
const translateWithName = (locale, key, senderName, values) =>
  translate(locale, key, { ...values, name: NAME_PLACEHOLDER })
    .split(NAME_PLACEHOLDER)
    .join(isolateText(getSenderLabel(locale, senderName)));

const formatDuration = (locale, durationMs) => {
  const totalMinutes = Math.max(1, Math.round(durationMs / 60000));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [
    hours > 0 && translate(locale, 'hours', { hours }),
    minutes > 0 && translate(locale, 'minutes', { minutes }),
  ]
    .filter(Boolean)
    .join(' ');
};

// Each builder returns { title, body }. `senderName` is null for a deleted user, and `groupName`
// is null for a direct conversation.

export const buildNewMessageText = ({ locale, senderName, groupName, remainingMs }) => ({
  title: groupName ?? getSenderLabel(locale, senderName),
  body: translateWithName(locale, 'newMessage', senderName, {
    duration: formatDuration(locale, remainingMs),
  }),
});

export const buildUnlockText = ({ locale, senderName, groupName, messageCount = 1 }) => ({
  title: groupName ?? getSenderLabel(locale, senderName),
  body:
    messageCount === 1
      ? translateWithName(locale, 'unlockedMessage', senderName)
      : translate(locale, 'unlockedMessages', { count: messageCount }),
});

export const buildFriendRequestText = ({ locale, senderName }) => ({
  title: translate(locale, 'friendRequestTitle'),
  body: translateWithName(locale, 'friendRequest', senderName),
});
