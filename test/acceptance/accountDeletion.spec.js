import { arrangeGroup } from '../support/arrange.js';
import { signInAs } from '../support/clients.js';
import { readDocument } from '../support/readDocuments.js';
import { openTab, pressButton } from './support/accountSteps.js';
import { arrangeChat, arrangePastMessage, openChat } from './support/conversation.js';
import { expect, test } from './support/fixtures.js';

const deleteAccount = async ({ uid, username }) =>
  (await signInAs(uid)).callFunction('deleteMyData', { username });

test('an open direct chat shows that its other user is deleted', async ({ openPhone }) => {
  const { ana, mira, conversationId } = await arrangeChat();
  await arrangePastMessage({ conversationId, sender: ana, text: 'Goodbye' });
  const { page } = await openPhone({ user: mira });
  await openChat(page, 'Ana');
  await page.getByRole('group', { name: 'Ana: Goodbye' }).waitFor();

  await deleteAccount(ana);

  await expect(page.getByRole('button', { name: 'Deleted user, View profile' })).toBeVisible();
  await expect(page.getByText('This account was deleted, so you can’t write')).toBeVisible();
});

test('a message in an open group shows that its sender is deleted', async ({ openPhone }) => {
  const { ana, mira } = await arrangeChat();
  const conversationId = await arrangeGroup({ admin: mira, members: [ana], name: 'Book club' });
  await arrangePastMessage({ conversationId, sender: ana, text: 'Goodbye' });
  const { page } = await openPhone({ user: mira });
  await openChat(page, 'Book club');
  await page.getByRole('group', { name: 'Ana: Goodbye' }).waitFor();

  await deleteAccount(ana);

  await expect(page.getByLabel('Messages', { exact: true })).toContainText('Deleted user');
});

test('a guest who signs out is deleted', async ({ openGuestPhone }) => {
  const { page, user } = await openGuestPhone();
  await openTab(page, 'Settings');

  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', { name: 'Continue as guest' })).toBeVisible();
  expect(await readDocument(`users/${user.uid}`)).toMatchObject({ username: null });
});
