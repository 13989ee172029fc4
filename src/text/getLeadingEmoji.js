import createEmojiRegex from 'emoji-regex';

const LEADING_EMOJI = new RegExp(`^(?:${createEmojiRegex().source})`);

export const getLeadingEmoji = text => text.match(LEADING_EMOJI)?.[0];
