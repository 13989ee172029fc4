import { arrangeAccount, arrangeMessage } from '../support/arrange.js';
import {
  chooseSetting,
  fillField,
  openTab,
  pressButton,
  signOut,
  submitPassword,
} from './support/accountSteps.js';
import { arrangeChat } from './support/conversation.js';
import { expect, test } from './support/fixtures.js';

const arrangeUserWithUnreadChat = async () => {
  const { ana, mira, conversationId } = await arrangeChat();
  await arrangeMessage({ conversationId, sender: ana, text: 'Surprise' });
  return mira;
};

const openSettingsOnTwoDevices = async openPhone => {
  const user = await arrangeAccount();
  const [first, second] = await Promise.all([openPhone({ user }), openPhone({ user })]);
  await openTab(first.page, 'Settings');
  await openTab(second.page, 'Settings');
  return { user, first, second };
};

const listStoredKeys = phone => phone.evaluate(({ storage }) => storage.getAllKeys());

test('a message seen on one device is read on the other', async ({ openPhone }) => {
  const user = await arrangeUserWithUnreadChat();
  const [first, second] = await Promise.all([openPhone({ user }), openPhone({ user })]);
  const unreadRow = { name: /1 unread message/ };
  await second.page.getByRole('button', unreadRow).waitFor();

  await first.page.getByRole('button', unreadRow).click();

  await expect(second.page.getByRole('button', unreadRow)).toBeHidden();
});

test('two devices show the same profile', async ({ openPhone }) => {
  const { user, first, second } = await openSettingsOnTwoDevices(openPhone);

  await pressButton(first.page, user.email);
  await fillField(first.page, 'Display name', 'Zoë');
  await pressButton(first.page, 'Save');

  await expect(second.page.getByRole('button', { name: 'Zoë' })).toBeVisible();
});

test('two devices have the same preferences', async ({ openPhone }) => {
  const { first, second } = await openSettingsOnTwoDevices(openPhone);

  await chooseSetting(first.page, 'Theme', 'Dark');
  await first.page.getByRole('switch', { name: 'Notifications' }).click();
  await chooseSetting(first.page, 'Language', 'Français');

  await expect(second.page.getByRole('button', { name: 'Thème Sombre' })).toBeVisible();
  await expect(second.page.getByRole('switch', { name: 'Notifications' })).not.toBeChecked();
});

test('deleting the data signs out every device', async ({ openPhone }) => {
  const { user, first, second } = await openSettingsOnTwoDevices(openPhone);

  await pressButton(first.page, 'Delete my data');
  await fillField(first.page, 'Username', user.username);
  await pressButton(first.page, 'Delete everything');

  await expect(first.page.getByText('This account was deleted.')).toBeVisible();
  await expect(second.page.getByRole('button', { name: 'Continue as guest' })).toBeVisible();
});

test('a second user sees nothing of a user who signed out offline', async ({ openPhone }) => {
  const [firstUser, secondUser] = await Promise.all([
    arrangeUserWithUnreadChat(),
    arrangeAccount(),
  ]);
  const phone = await openPhone({ user: firstUser });
  const { page } = phone;
  await expect.poll(() => listStoredKeys(phone)).toContain(`users/${firstUser.uid}/cache/profiles`);
  await openTab(page, 'Settings');
  await phone.setOnline(false);
  await page.getByRole('switch', { name: 'Notifications' }).click();
  await signOut(page);

  await pressButton(page, 'Sign in');
  await phone.setOnline(true);
  await submitPassword(page, secondUser);

  await expect(page.getByText('No chats yet — add a friend')).toBeVisible();
  await openTab(page, 'Settings');
  await expect(page.getByRole('switch', { name: 'Notifications' })).toBeChecked();
  expect((await listStoredKeys(phone)).join()).not.toContain(firstUser.uid);
  expect(await phone.evaluate(({ pushService }) => pushService.scheduledAlerts)).toEqual([]);
});
