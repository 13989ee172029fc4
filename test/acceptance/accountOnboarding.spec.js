import { arrangeProfile, createUsername } from '../support/arrange.js';
import { readDocument } from '../support/readDocuments.js';
import { fillField, pressButton } from './support/accountSteps.js';
import { expect, test } from './support/fixtures.js';

// Tests share one database, so each adds a unique suffix to the username.
const createMiraUsername = () => `mira_2${createUsername()}`;

test('Check 1: a guest picks a username and reaches the empty Chats', async ({ openPhone }) => {
  const username = createMiraUsername();
  const { page, getUid } = await openPhone();

  await pressButton(page, 'Continue as guest');
  await fillField(page, 'Username', username);
  await fillField(page, 'Display name', 'Mira');
  await page.getByRole('radio', { name: '🦉' }).click();
  await pressButton(page, 'Save');

  await expect(page.getByText('No chats yet — add a friend')).toBeVisible();
  const profile = await readDocument(`users/${await getUid()}`);
  expect(profile).toMatchObject({ username, displayName: 'Mira', emoji: '🦉' });
});

test('Check 2: a username that differs only in case is taken', async ({ openPhone }) => {
  const { username } = await arrangeProfile({ username: createMiraUsername() });
  const { page } = await openPhone();

  await pressButton(page, 'Continue as guest');
  await fillField(page, 'Username', username.replace('mira', 'Mira'));

  await expect(page.getByText('Username taken')).toBeVisible();
});

test('a guest has the same uid after a restart', async ({ openGuestPhone }) => {
  const phone = await openGuestPhone();

  await phone.restart();

  await expect(phone.page.getByText('No chats yet — add a friend')).toBeVisible();
  expect(await phone.getUid()).toBe(phone.user.uid);
});
