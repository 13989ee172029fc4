import createEmojiRegex from 'emoji-regex';

const BLANK_BRAILLE_PATTERN = /\u2800/g;
const INVISIBLE_CHARACTERS = /[\s\p{Cc}\p{Default_Ignorable_Code_Point}]/gu;
const IGNORABLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;
const BIDI_EMBEDDING_CONTROLS = /[\u202A-\u202E\u2066-\u2069]/g;
const WHITESPACE_AND_CONTROLS = /[\s\p{Cc}]+/gu;
const VARIATION_SELECTORS = /\uFE0E|\uFE0F/g;
const SURROGATES = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;
const TEXT_PRESENTATION_EMOJI = /(?!\p{Emoji_Presentation})\p{Emoji}(?!\p{Emoji_Modifier})/gu;

// Arabic-Indic, Persian and full-width digits. Each block's zero is at a multiple of 16.
const NON_ASCII_DIGITS = /[\u0660-\u0669\u06F0-\u06F9\uFF10-\uFF19]/g;

export const countCodePoints = text => Array.from(text).length;

/** Half of a surrogate pair, as left by a cut through an emoji, is not valid in Firestore. */
export const replaceLoneSurrogates = text =>
  text.replace(SURROGATES, match => (match.length === 2 ? match : '\uFFFD'));

export const hasVisibleCharacters = text =>
  text.replace(INVISIBLE_CHARACTERS, '').replace(BLANK_BRAILLE_PATTERN, '') !== '';

/** Converts the digits of Arabic, Persian and CJK keyboards to ASCII. */
export const normalizeDigits = text =>
  text.replace(NON_ASCII_DIGITS, digit => String(digit.charCodeAt(0) % 16));

// Pasted text often carries direction marks and zero-width spaces.
const normalizeIdentifier = text => text.replace(IGNORABLE_CHARACTERS, '').trim().toLowerCase();

export const normalizeUsername = text => normalizeIdentifier(text).replace(/^@/, '');

export const normalizeEmail = text => normalizeIdentifier(text);

export const normalizeSignInCode = text =>
  normalizeDigits(text).replace(INVISIBLE_CHARACTERS, '').replace(/-/g, '');

/** Returns a display or group name as one line that cannot reorder the text around it. */
export const normalizeName = text =>
  text
    .normalize('NFC')
    .replace(BIDI_EMBEDDING_CONTROLS, '')
    .replace(WHITESPACE_AND_CONTROLS, ' ')
    .trim();

/** Returns the fully qualified encoding (UTS #51), so that equivalent encodings compare equal. */
export const normalizeEmoji = text =>
  text.trim().replace(VARIATION_SELECTORS, '').replace(TEXT_PRESENTATION_EMOJI, '$&\uFE0F');

export const isSingleEmoji = text => createEmojiRegex().exec(text)?.[0] === text;
