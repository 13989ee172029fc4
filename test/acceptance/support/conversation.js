import { getReceiptId } from '../../../functions/shared/ids.js';
import { adminFirestore } from '../../support/admin.js';
import { arrangeAccount, arrangeFriendship, arrangeMessage } from '../../support/arrange.js';
import { readDocument } from '../../support/readDocuments.js';

export const MINUTE_MS = 60 * 1000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** Two friends, Ana and Mira, and their empty chat. `anaOverrides` changes Ana's profile. */
export const arrangeChat = async anaOverrides => {
  const [ana, mira] = await Promise.all([
    arrangeAccount({ displayName: 'Ana', emoji: '🦊', ...anaOverrides }),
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

/**
 * Messages "Note 1" to "Note <count>", oldest first, an hour ago. They have no receipts, so they
 * count as opened. Resolves to their ids.
 */
export const arrangeNotes = async ({ conversationId, sender, count }) => {
  const batch = adminFirestore.batch();
  const messageIds = Array.from({ length: count }, (_value, index) => `note${index + 1}`);
  messageIds.forEach((messageId, index) => {
    const time = new Date(Date.now() - (60 + count - index) * MINUTE_MS);
    batch.create(adminFirestore.doc(`conversations/${conversationId}/messages/${messageId}`), {
      senderId: sender.uid,
      kind: 'text',
      text: `Note ${index + 1}`,
      state: 'unlocked',
      replyToId: null,
      createdAt: time,
      unlockAt: time,
      unlockNotifiedAt: time,
    });
  });
  await batch.commit();
  return messageIds;
};

export const readReceipt = (conversationId, messageId, user) =>
  readDocument(`conversations/${conversationId}/receipts/${getReceiptId(messageId, user.uid)}`);

/** Taps the row of Chats that is named `name`. "Unlocking next" cards come before the rows. */
export const openChat = (page, name) => page.getByText(name).last().click();

/** Holds until the press has opened a sheet. A fixed duration is too short for a busy page. */
export const longPress = async locator => {
  const page = locator.page();
  await locator.hover();
  await page.mouse.down();
  await page.getByRole('dialog').waitFor();
  await page.mouse.up();
};
