import { createI18n } from '../../../src/text/createI18n';

const NativePluralRules = Intl.PluralRules;

afterAll(() => {
  Intl.PluralRules = NativePluralRules;
});

test('Arabic has six plural forms on an engine without Intl.PluralRules', () => {
  delete Intl.PluralRules;
  require('intl-pluralrules');
  const { t } = createI18n('ar');

  const keys = [0, 1, 2, 3, 11, 100].map(
    count => t('chats.unreadCount', { count, returnDetails: true }).exactUsedKey,
  );

  expect(keys).toEqual(
    ['zero', 'one', 'two', 'few', 'many', 'other'].map(form => `chats.unreadCount_${form}`),
  );
});
