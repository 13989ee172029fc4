import { formatUsername, getTextDirection } from '../../../src/text/bidi';
import { createI18n } from '../../../src/text/createI18n';
import { getDeviceLanguage } from '../../../src/text/languages';

test.each(['<b>', '{{summary}}', '{{count}}', '$t(common.back)', '$& $1'])(
  'the name %s is shown as typed',
  name => {
    const text = createI18n('en').t('chats.preview.withSender', { name, summary: 'Hi' });

    expect(text).toBe(`${name}: Hi`);
  },
);

test('an Arabic name is isolated in an English sentence', () => {
  const text = createI18n('en').t('chats.preview.withSender', { name: 'وقار', summary: '2–1' });

  expect(text).toBe('\u2068وقار\u2069: 2–1');
});

test('a Latin name is isolated in an Arabic sentence', () => {
  const text = createI18n('ar').t('chats.preview.withSender', { name: 'Léa', summary: 'مرحبا' });

  expect(text).toBe('\u2068Léa\u2069: مرحبا');
});

test('a username keeps its @ on the left in a right-to-left layout', () => {
  expect(formatUsername('123', 'rtl')).toBe('\u2066@123\u2069');
});

test.each([
  ['2–1, and you know it!', 'ltr'],
  ['🎉 مرحبا Ana', 'rtl'],
])('the direction of %s is that of its first letter', (text, expectedDirection) => {
  expect(getTextDirection(text, null)).toBe(expectedDirection);
});

test.each([
  [['de-DE', 'fr-CA', 'en-US'], 'fr'],
  [['ja-JP'], 'en'],
])('a device with %j starts in %s', (languageTags, expectedLanguage) => {
  expect(getDeviceLanguage({ getLanguageTags: () => languageTags })).toBe(expectedLanguage);
});
