import emojiGroups from 'unicode-emoji-json/data-by-group.json';

import { isSingleEmoji } from '../../../functions/shared/normalize.js';
import {
  applySkinTone,
  EMOJI_CATEGORIES,
  getCategoryEmojis,
} from '../../../src/text/emojiCategories';
import { splitLinks } from '../../../src/text/splitLinks';

const getUrls = text => splitLinks(text).flatMap(({ url }) => url ?? []);

describe('splitLinks', () => {
  test.each([
    ['see example.com/a.', 'https://example.com/a'],
    ['(http://example.com)', 'http://example.com'],
    ['mail ana@example.com', 'mailto:ana@example.com'],
  ])('finds the link in %j', (text, expectedUrl) => {
    expect(getUrls(text)).toEqual([expectedUrl]);
  });

  test.each(['file:///etc/hosts', 'ftp://example.com', 'example.com/\u202Egpj.exe'])(
    'leaves %j as text',
    text => {
      expect(getUrls(text)).toEqual([]);
    },
  );

  test('keeps every character of the text', () => {
    const text = '🎉 example.com and\nexample.org <b>';

    expect(
      splitLinks(text)
        .map(part => part.text)
        .join(''),
    ).toBe(text);
  });
});

describe('emoji categories', () => {
  test('match the Unicode groups, without Emoji 16 and later', () => {
    const expected = emojiGroups.map(({ emojis }) =>
      emojis.filter(entry => Number(entry.emoji_version) < 16).map(({ emoji }) => emoji),
    );

    expect(EMOJI_CATEGORIES.map(getCategoryEmojis)).toEqual(expected);
  });

  test('hold only valid reactions, in any skin tone', () => {
    const emojis = EMOJI_CATEGORIES.flatMap(getCategoryEmojis);

    expect(emojis.filter(emoji => !isSingleEmoji(applySkinTone(emoji, '🏽')))).toEqual([]);
  });

  test.each([
    ['👍', '👍🏽'],
    ['✌️', '✌🏽'],
    ['👩‍🚀', '👩🏽‍🚀'],
    ['👀', '👀'],
  ])('give %s in a medium skin tone as %s', (emoji, expected) => {
    expect(applySkinTone(emoji, '🏽')).toBe(expected);
  });
});
