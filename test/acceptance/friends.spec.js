import { randomUUID } from 'node:crypto';
import { arrangeAccount } from '../support/arrange.js';
import { signInAs } from '../support/clients.js';
import { OPERATOR_EMAIL, waitForMail } from '../support/fakes.js';
import { openTab, pressButton } from './support/accountSteps.js';
import { arrangeChat } from './support/conversation.js';
import { expect, test } from './support/fixtures.js';

const arrangeStrangers = () =>
  Promise.all([arrangeAccount({ displayName: 'Ana' }), arrangeAccount({ displayName: 'Mira' })]);

// The Friends screen has a top tab of the same name.
const openFriends = page => page.getByRole('tab', { name: 'Friends' }).first().click();

const openAddFriend = async page => {
  await openFriends(page);
  await pressButton(page, 'Add friend');
};

const getUserRow = (page, user) => page.getByRole('button', { name: `@${user.username}` });

test('Check 9: a scanned QR code leads to a friendship and a direct chat', async ({
  openPhone,
}) => {
  const [ana, mira] = await arrangeStrangers();
  const [anaPhone, miraPhone] = await Promise.all([
    openPhone({ user: ana }),
    openPhone({ user: mira }),
  ]);
  await openAddFriend(miraPhone.page);
  await pressButton(miraPhone.page, 'My QR');
  await expect
    .poll(miraPhone.readQrCode)
    .toBe(`tillthen://user/${mira.uid}?username=${mira.username}`);

  await openAddFriend(anaPhone.page);
  await pressButton(anaPhone.page, 'Scan QR');
  await anaPhone.scanQrCode(await miraPhone.readQrCode());
  await pressButton(anaPhone.page, 'Send request');
  await miraPhone.restart();
  await openFriends(miraPhone.page);
  await openTab(miraPhone.page, 'Requests');
  await pressButton(miraPhone.page, 'Accept, Ana');

  await expect(miraPhone.page.getByRole('button', { name: 'Ana, View profile' })).toBeVisible();
  await pressButton(miraPhone.page, 'Back');
  await openFriends(miraPhone.page);
  await expect(miraPhone.page.getByRole('button', { name: 'Message, Ana' })).toBeVisible();
  await anaPhone.restart();
  await openFriends(anaPhone.page);
  await expect(anaPhone.page.getByRole('button', { name: 'Message, Mira' })).toBeVisible();
});

test('Check 10: a blocked user can neither find nor message the blocker', async ({ openPhone }) => {
  const { ana, mira, conversationId } = await arrangeChat();
  const [anaPhone, miraPhone, miraClient] = await Promise.all([
    openPhone({ user: ana }),
    openPhone({ user: mira }),
    signInAs(mira.uid),
  ]);

  await openFriends(anaPhone.page);
  await getUserRow(anaPhone.page, mira).click();
  await pressButton(anaPhone.page, 'Block');
  await pressButton(anaPhone.page.getByRole('dialog', { name: 'Block Mira?' }), 'Block');
  await expect(anaPhone.page.getByText('You blocked this person.')).toBeVisible();

  await openAddFriend(miraPhone.page);
  await miraPhone.page.getByRole('searchbox').fill(ana.username);
  await expect(miraPhone.page.getByText('No one found')).toBeVisible();
  await expect(
    miraClient.callFunction('sendMessage', {
      conversationId,
      messageId: randomUUID(),
      kind: 'text',
      text: 'Hello?',
      lockDurationSec: 300,
    }),
  ).rejects.toMatchObject({ details: { reason: 'notFriends' } });
});

test('a request to a search result can be cancelled', async ({ openPhone }) => {
  const [ana, mira] = await arrangeStrangers();
  const { page } = await openPhone({ user: mira });
  await openAddFriend(page);
  await page.getByRole('searchbox').fill(` @${ana.username.toUpperCase()} `);
  await pressButton(page, 'Send request, Ana');

  await pressButton(page, 'Cancel request, Ana');

  await expect(page.getByRole('button', { name: 'Send request, Ana' })).toBeVisible();
});

test('a link that starts the app opens the profile, and from there the chat', async ({
  openPhone,
}) => {
  const { ana, mira } = await arrangeChat();
  const phone = await openPhone({ user: mira });

  await phone.restart({ launchUrl: `tillthen://user/${ana.uid}?username=${ana.username}` });
  await pressButton(phone.page.getByRole('dialog'), 'Message');

  await expect(phone.page.getByRole('button', { name: 'Ana, View profile' })).toBeVisible();
});

test('a report reaches the operator with its comment', async ({ openPhone }) => {
  const { ana, mira } = await arrangeChat();
  const { page } = await openPhone({ user: mira });
  await openFriends(page);
  await getUserRow(page, ana).click();
  await pressButton(page, 'Report');

  await page.getByRole('radio', { name: 'Spam or scam' }).click();
  await page.getByLabel('Comment (optional)').fill('Sells tickets');
  await pressButton(page, 'Send report');

  const mail = await waitForMail(OPERATOR_EMAIL, ({ text }) => text.includes(ana.username));
  expect(mail.text).toContain('Sells tickets');
});
