import { arrangeAccount, arrangeFriendship, arrangeMessage } from '../../support/arrange.js';

export const MINUTE_MS = 60 * 1000;

/** Two friends, Ana and Mira, and their empty chat. */
export const arrangeChat = async () => {
  const [ana, mira] = await Promise.all([
    arrangeAccount({ displayName: 'Ana', emoji: '🦊' }),
    arrangeAccount({ displayName: 'Mira', emoji: '🦉' }),
  ]);
  return { ana, mira, conversationId: await arrangeFriendship(ana, mira) };
};

/** A message that was sent `ageMin` minutes ago and unlocked 5 minutes later, opened by default. */
export const arrangePastMessage = ({ ageMin = 10, ...message }) => {
  const createdAt = Date.now() - ageMin * MINUTE_MS;
  return arrangeMessage({
    createdAt,
    unlockAt: createdAt + 5 * MINUTE_MS,
    isOpened: true,
    ...message,
  });
};

/** Opened messages "Note 1" to "Note <count>", oldest first, an hour ago. Resolves to their ids. */
export const arrangeNotes = async ({ count, ...message }) => {
  const messageIds = [];
  // One at a time: each write updates the conversation, and concurrent ones wait for its lock.
  for (let number = 1; number <= count; number++) {
    const ageMin = 60 + count - number;
    messageIds.push(await arrangePastMessage({ ...message, text: `Note ${number}`, ageMin }));
  }
  return messageIds;
};

/** Taps the row of Chats that is named `name`. "Unlocking next" cards come before the rows. */
export const openChat = (page, name) => page.getByText(name).last().click();

export const longPress = locator => locator.click({ delay: 700 });
