import {
  arrangeAccount,
  arrangeFriendship,
  arrangeMessage,
  arrangeProfile,
  arrangeUnlockAt,
} from '../support/arrange.js';
import { longPress } from './support/conversation.js';
import { expect, test } from './support/fixtures.js';

/** A new friend of `user` named `displayName`, and one locked message from that friend. */
const arrangeLockedMessage = async (user, displayName) => {
  const sender = await arrangeProfile({ displayName });
  const conversationId = await arrangeFriendship(user, sender);
  const messageId = await arrangeMessage({ conversationId, sender, text: 'The coast' });
  return { conversationId, messageId };
};

// A banner, which comes last, also starts with the name.
const getRow = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}`) }).first();

test('the preview shows no content until the reveal has played', async ({ openPhone }) => {
  const user = await arrangeAccount();
  const message = await arrangeLockedMessage(user, 'Ana');
  const { page } = await openPhone({ user });
  await expect(getRow(page, 'Ana')).toContainText('🔒 unlocks in');

  await arrangeUnlockAt({ ...message, unlockAt: Date.now() });
  await expect(getRow(page, 'Ana')).toContainText('Unlocked — tap to open');
  await page.getByText('Unlocked — tap to open').click();
  await expect(page.getByText('The coast').last()).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(getRow(page, 'Ana')).toContainText('The coast');
});

test('"Mark as read" clears the badge on both devices', async ({ openPhone }) => {
  const user = await arrangeAccount();
  await arrangeLockedMessage(user, 'Ana');
  const [first, second] = await Promise.all([openPhone({ user }), openPhone({ user })]);
  await expect(second.page.getByLabel('1 unread message')).toBeVisible();

  await longPress(getRow(first.page, 'Ana'));
  await first.page.getByRole('button', { name: 'Mark as read' }).click();

  await expect(second.page.getByLabel('1 unread message')).toBeHidden();
});

test('an offline start shows the cached chats and a notice', async ({ openPhone }) => {
  const user = await arrangeAccount();
  const names = ['Ana', 'Léa', 'Yusuf'];
  await Promise.all(names.map(name => arrangeLockedMessage(user, name)));
  const phone = await openPhone({ user });
  await Promise.all(names.map(name => getRow(phone.page, name).waitFor()));
  await phone.setOnline(false);
  await phone.setForeground(false);

  await phone.restart();

  await expect(phone.page.getByText('You’re offline')).toBeVisible();
  for (const name of names) {
    await expect(getRow(phone.page, name)).toContainText('🔒 unlocks in');
  }
});

test('a message sent while the phone was offline shows on reconnection', async ({ openPhone }) => {
  const user = await arrangeAccount();
  const phone = await openPhone({ user });
  await expect(phone.page.getByText('No chats yet — add a friend')).toBeVisible();
  await phone.setOnline(false);
  await arrangeLockedMessage(user, 'Ana');

  await phone.setOnline(true);

  await expect(getRow(phone.page, 'Ana')).toContainText('🔒 unlocks in');
});
