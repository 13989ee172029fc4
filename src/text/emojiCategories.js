import orderedEmojis from 'unicode-emoji-json/data-ordered-emoji.json';

import { isSingleEmoji, normalizeEmoji } from '../../functions/shared/normalize.js';

// The data file with categories is 18 times larger. This one is in the same order, so the first
// emoji of each category marks its boundary.
const FIRST_EMOJI_BY_CATEGORY = {
  smileys: '😀',
  people: '👋',
  nature: '🐵',
  food: '🍇',
  travel: '🌍',
  activities: '🎃',
  objects: '👓',
  symbols: '🏧',
  flags: '🏁',
};

// Emoji 16 and 17, which most phones still draw as empty boxes.
const RECENT_EMOJI_PATTERN =
  /[\u{1F6D8}\u{1FA89}\u{1FA8A}\u{1FA8E}\u{1FA8F}\u{1FABE}\u{1FAC6}\u{1FAC8}\u{1FACD}\u{1FADC}\u{1FADF}\u{1FAE9}\u{1FAEA}\u{1FAEF}]|🇨🇶|🧑‍🩰/u;

const MODIFIER_BASES = /\p{Emoji_Modifier_Base}\uFE0F?/gu;

export const EMOJI_CATEGORIES = Object.keys(FIRST_EMOJI_BY_CATEGORY);

/** The first is the default, without a modifier. */
export const SKIN_TONES = ['', '🏻', '🏼', '🏽', '🏾', '🏿'];

/** Returns `emoji` in `skinTone`, or unchanged if it has no such variant. */
export const applySkinTone = (emoji, skinTone) => {
  const variant = normalizeEmoji(emoji.replace(MODIFIER_BASES, base => base + skinTone));
  return isSingleEmoji(variant) ? variant : emoji;
};

export const getCategoryEmojis = category => {
  const nextCategory = EMOJI_CATEGORIES[EMOJI_CATEGORIES.indexOf(category) + 1];
  const getStartIndex = name => orderedEmojis.indexOf(FIRST_EMOJI_BY_CATEGORY[name]);

  return orderedEmojis
    .slice(getStartIndex(category), nextCategory && getStartIndex(nextCategory))
    .filter(emoji => !RECENT_EMOJI_PATTERN.test(emoji));
};
