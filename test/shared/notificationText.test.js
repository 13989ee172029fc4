import { LOCALES } from '../../functions/shared/locales.js';
import {
  buildFriendRequestText,
  buildNewMessageText,
  buildUnlockText,
  isolateText,
} from '../../functions/shared/notificationText.js';
import { NOTIFICATION_TRANSLATIONS } from '../../functions/shared/notificationTranslations.js';

const MINUTE_MS = 60000;

test.each([
  [120 * MINUTE_MS - 400, '2h'],
  [192 * MINUTE_MS, '3h 12m'],
  [5 * MINUTE_MS, '5m'],
])('a new message that unlocks in %i ms reads "unlocks in %s"', (remainingMs, expectedDuration) => {
  expect(buildNewMessageText({ locale: 'en', senderName: 'Ana', remainingMs })).toEqual({
    title: 'Ana',
    body: `New locked message from \u2068Ana\u2069 — unlocks in ${expectedDuration}`,
  });
});

test('the title of a group notification is the group name', () => {
  expect(buildUnlockText({ locale: 'en', senderName: 'Ana', groupName: 'Book club' }).title).toBe(
    'Book club',
  );
});

test.each(['<b>', '{{duration}}', '$t(deletedUser)', '$&'])('the name %s stays literal', name => {
  expect(
    buildNewMessageText({ locale: 'en', senderName: name, remainingMs: 5 * MINUTE_MS }).body,
  ).toBe(`New locked message from ${isolateText(name)} — unlocks in 5m`);
});

test('a deleted sender is named in the language of the recipient', () => {
  expect(buildUnlockText({ locale: 'fr', senderName: null }).title).toBe('Utilisateur supprimé');
});

test('a recipient without a locale gets English', () => {
  expect(buildFriendRequestText({ senderName: 'Ana' }).title).toBe('Friend request');
});

test.each([
  [2, 'فُتحت الآن رسالتان'],
  [3, 'فُتحت الآن 3 رسائل'],
  [11, 'فُتحت الآن 11 رسالة'],
])('Arabic uses the plural form for %i messages', (messageCount, expectedBody) => {
  expect(buildUnlockText({ locale: 'ar', senderName: 'Ana', messageCount }).body).toBe(
    expectedBody,
  );
});

test.each(LOCALES)('%s has every key and plural form', locale => {
  const { pluralCategories } = new Intl.PluralRules(locale).resolvedOptions();
  const expectedKeys = Object.keys(NOTIFICATION_TRANSLATIONS.en).flatMap(key =>
    key.includes('_') ? pluralCategories.map(category => key.replace(/_.*/, `_${category}`)) : key,
  );

  expect(new Set(Object.keys(NOTIFICATION_TRANSLATIONS[locale]))).toEqual(new Set(expectedKeys));
});
