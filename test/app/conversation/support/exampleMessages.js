import { HOUR_MS, MINUTE_MS } from '../../../../src/time/durations';
import { createMessage } from '../../support/exampleData';

/** A text from Ana that was sent a minute ago and unlocks in `remainingMs`. */
export const createLockedMessage = ({ remainingMs = HOUR_MS, ...overrides } = {}) =>
  createMessage({
    createdAt: Date.now() - MINUTE_MS,
    unlockAt: Date.now() + remainingMs,
    ...overrides,
  });

export const withText = (message, text) => ({ ...message, state: 'unlocked', content: { text } });

/** A text from Ana that unlocked a minute ago. */
export const createUnlockedMessage = (text, overrides) =>
  withText(
    createMessage({
      createdAt: Date.now() - HOUR_MS,
      unlockAt: Date.now() - MINUTE_MS,
      ...overrides,
    }),
    text,
  );

/** Unlocked texts with the ids "note1" to "note<count>", oldest first. */
export const createNotes = count =>
  Array.from({ length: count }, (_value, index) =>
    createUnlockedMessage(`Note ${index + 1}`, {
      id: `note${index + 1}`,
      createdAt: Date.now() - HOUR_MS + index,
    }),
  );

export const createReaction = (message, user, emoji) => ({
  messageId: message.id,
  userId: user.id,
  emoji,
  messageCreatedAt: message.createdAt,
});
