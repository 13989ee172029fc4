import { readdirSync, readFileSync } from 'node:fs';

import { ERROR_REASONS } from '../../../functions/shared/errorReasons.js';
import ar from '../../../src/assets/locales/ar.json';
import en from '../../../src/assets/locales/en.json';
import es from '../../../src/assets/locales/es.json';
import fr from '../../../src/assets/locales/fr.json';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

// In these forms a language may spell the number out, as Arabic does for "two messages".
const SPELLED_COUNT_SUFFIX = /_(zero|one|two)$/;

const flattenKeys = (translations, prefix = '') =>
  Object.entries(translations).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenKeys(value, `${prefix}${name}.`),
  );

const englishTexts = Object.fromEntries(flattenKeys(en));

const getExpectedKeys = language => {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = Object.keys(englishTexts).flatMap(key =>
    PLURAL_SUFFIX.test(key)
      ? pluralCategories.map(category => key.replace(PLURAL_SUFFIX, `_${category}`))
      : key,
  );
  return [...new Set(keys)].sort();
};

const getPlaceholders = (key, text) =>
  [...new Set(text.match(/{{.*?}}/g))]
    .filter(placeholder => !(placeholder === '{{count}}' && SPELLED_COUNT_SUFFIX.test(key)))
    .sort();

describe.each(Object.entries({ en, fr, es, ar }))('%s', (language, translations) => {
  const entries = flattenKeys(translations);

  test('has every key and plural form, and no other', () => {
    expect(entries.map(([key]) => key).sort()).toEqual(getExpectedKeys(language));
  });

  test('has the placeholders of the English text', () => {
    const actual = entries.map(([key, text]) => [key, getPlaceholders(key, text)]);
    const expected = entries.map(([key]) => [
      key,
      getPlaceholders(key, englishTexts[key.replace(PLURAL_SUFFIX, '_other')]),
    ]);

    expect(actual).toEqual(expected);
  });
});

test('every reason for a refusal has a text', () => {
  expect(Object.values(ERROR_REASONS).filter(reason => !en.errors[reason])).toEqual([]);
});

test('every literal key in the source has a text', () => {
  const source = readdirSync('src', { recursive: true })
    .filter(path => path.endsWith('.js'))
    .map(path => readFileSync(`src/${path}`, 'utf8'))
    .join('\n');
  const keys = [...source.matchAll(/\bt\(\s*'([\w.]+)'/g)].map(([, key]) => key);

  expect(keys.filter(key => !englishTexts[key] && !englishTexts[`${key}_other`])).toEqual([]);
});
