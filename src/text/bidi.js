const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

const ISOLATED_RUNS = /[\u2066-\u2068][^\u2069]*\u2069/g;
const SINGLE_LEFT_TO_RIGHT_RUN = /^\u2066[^\u2069]*\u2069$/;
const LETTER = /\p{L}/u;
const CHARACTERS_BY_DIRECTION = {
  rtl: /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/,
  ltr: /(?![\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC])\p{L}/u,
};

/**
 * Returns the direction of the first letter outside isolates, or else `defaultDirection`. The
 * result of `formatUsername` alone is left-to-right.
 */
export const getTextDirection = (text, defaultDirection) => {
  if (SINGLE_LEFT_TO_RIGHT_RUN.test(text)) {
    return 'ltr';
  }
  const firstLetter = text.replace(ISOLATED_RUNS, '').match(LETTER)?.[0];
  if (!firstLetter) {
    return defaultDirection;
  }
  return CHARACTERS_BY_DIRECTION.rtl.test(firstLetter) ? 'rtl' : 'ltr';
};

/** Isolates `text` if it has letters that would reorder a sentence running in `direction`. */
export const isolateText = (text, direction) =>
  CHARACTERS_BY_DIRECTION[direction === 'rtl' ? 'ltr' : 'rtl'].test(text)
    ? `${FIRST_STRONG_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`
    : text;

/** Returns `@username`, with the `@` on the left in both directions. */
export const formatUsername = (username, direction) =>
  direction === 'rtl'
    ? `${LEFT_TO_RIGHT_ISOLATE}@${username}${POP_DIRECTIONAL_ISOLATE}`
    : `@${username}`;
