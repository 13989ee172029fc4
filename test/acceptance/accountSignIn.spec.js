import { arrangeAccount, createUsername } from '../support/arrange.js';
import { createClient } from '../support/clients.js';
import { readDocument } from '../support/readDocuments.js';
import {
  fillField,
  openTab,
  pressButton,
  submitPassword,
  waitForSignInCode,
} from './support/accountSteps.js';
import { expect, test } from './support/fixtures.js';

const createEmail = () => `${createUsername()}@example.com`;

const readProfile = user => readDocument(`users/${user.uid}`);

const openSignInFromSettings = async page => {
  await openTab(page, 'Settings');
  await pressButton(page, 'Sign in');
};

test('a guest who creates an account keeps their uid', async ({ openGuestPhone }) => {
  const email = createEmail();
  const { page, user, getUid } = await openGuestPhone();
  await openSignInFromSettings(page);

  await pressButton(page, 'Create an account');
  await submitPassword(page, { email: ` ${email.toUpperCase()} `, password: 'correct horse' });

  await expect(page.getByRole('button', { name: email })).toBeVisible();
  await expect.poll(() => readProfile(user)).toMatchObject({ isGuest: false });
  expect(await getUid()).toBe(user.uid);
});

test('a guest who signs in by code with a new address keeps their uid', async ({
  openGuestPhone,
}) => {
  const email = createEmail();
  const { page, user, getUid } = await openGuestPhone();
  await openSignInFromSettings(page);

  await fillField(page, 'Email', email);
  await pressButton(page, 'Email me a code');
  const code = await waitForSignInCode(email);
  await fillField(page, '6-digit code', `${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(page.getByRole('button', { name: email })).toBeVisible();
  expect(await getUid()).toBe(user.uid);
});

test('a wrong password is reported, and the guest stays signed in', async ({ openGuestPhone }) => {
  const account = await arrangeAccount();
  const { page, user, getUid } = await openGuestPhone();
  await openSignInFromSettings(page);

  await submitPassword(page, { ...account, password: 'incorrect' });

  await expect(page.getByText('That email and password don’t match.')).toBeVisible();
  expect(await getUid()).toBe(user.uid);
});

test('a declined switch leaves the guest unchanged', async ({ openGuestPhone }) => {
  const account = await arrangeAccount();
  const { page, user, getUid, restart } = await openGuestPhone();
  await openSignInFromSettings(page);

  await submitPassword(page, account);
  await pressButton(page, 'Use another address');
  await restart();

  expect(await getUid()).toBe(user.uid);
  expect(await readProfile(user)).toMatchObject({ username: user.username, isGuest: true });
});

test('a confirmed switch to an existing account deletes the guest', async ({ openGuestPhone }) => {
  const account = await arrangeAccount();
  const { page, user, getUid } = await openGuestPhone();
  await openSignInFromSettings(page);

  await submitPassword(page, account);
  await pressButton(page, 'Delete guest and switch');

  await expect(page.getByText('No chats yet — add a friend')).toBeVisible();
  await expect.poll(getUid).toBe(account.uid);
  expect(await readProfile(user)).toMatchObject({ username: null });
});

test('a device signs out when the owner of its unverified address signs in', async ({
  openGuestPhone,
}) => {
  const email = createEmail();
  const owner = createClient();
  const { page, restart } = await openGuestPhone();
  await openSignInFromSettings(page);
  await pressButton(page, 'Create an account');
  await submitPassword(page, { email, password: 'correct horse' });
  await page.getByRole('button', { name: email }).waitFor();

  await owner.callFunction('requestSignInCode', { email, locale: 'en' });
  const code = await waitForSignInCode(email);
  await owner.callFunction('verifySignInCode', { email, code });
  await restart();

  await expect(page.getByRole('button', { name: 'Continue as guest' })).toBeVisible();
});
