import emojiGroups from 'unicode-emoji-json/data-by-group.json';

import { isSingleEmoji } from '../../../functions/shared/normalize.js';
import {
  applySkinTone,
  EMOJI_CATEGORIES,
  getCategoryEmojis,
} from '../../../src/text/emojiCategories';

test('the categories match the Unicode groups, without Emoji 16 and later', () => {
  const expected = emojiGroups.map(({ emojis }) =>
    emojis.filter(entry => Number(entry.emoji_version) < 16).map(({ emoji }) => emoji),
  );

  expect(EMOJI_CATEGORIES.map(getCategoryEmojis)).toEqual(expected);
});

test('the categories hold only valid reactions, in any skin tone', () => {
  const emojis = EMOJI_CATEGORIES.flatMap(getCategoryEmojis);

  expect(emojis.filter(emoji => !isSingleEmoji(applySkinTone(emoji, '🏽')))).toEqual([]);
});

test.each([
  ['👍', '👍🏽'],
  ['✌️', '✌🏽'],
  ['👩‍🚀', '👩🏽‍🚀'],
  ['👀', '👀'],
])('%s in a medium skin tone is %s', (emoji, expected) => {
  expect(applySkinTone(emoji, '🏽')).toBe(expected);
});
