import { adminFirestore } from '../support/admin.js';
import { arrangeFriendRequest, arrangeMessage, arrangeProfile } from '../support/arrange.js';
import { arrangeChat, openChat } from './support/conversation.js';
import { expect, test } from './support/fixtures.js';

const NEW_MESSAGE_TEXT = /New locked message from .Ana./;

const getAlerts = phone =>
  phone.evaluate(({ pushService: { shownAlerts, scheduledAlerts } }) => ({
    shownAlerts,
    scheduledAlerts,
  }));

const signOut = async page => {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Continue as guest' }).waitFor();
};

test('a banner announces a message and opens its chat', async ({ openPhone }) => {
  const { ana, mira, conversationId } = await arrangeChat();
  const { page } = await openPhone({ user: mira });
  await page.getByText('Ana').waitFor();

  await arrangeMessage({ conversationId, sender: ana, text: 'Hi' });
  await page.getByText(NEW_MESSAGE_TEXT).click();

  await expect(page.getByText('Message from Ana', { exact: true })).toBeVisible();
});

test('the open chat has no banner', async ({ openPhone }) => {
  const { ana, mira, conversationId } = await arrangeChat();
  const { page } = await openPhone({ user: mira });
  await openChat(page, 'Ana');
  await page.getByRole('textbox', { name: 'Message' }).waitFor();

  await arrangeMessage({ conversationId, sender: ana, text: 'Hi' });
  await page.getByText('Message from Ana', { exact: true }).waitFor();

  expect(await page.getByText(NEW_MESSAGE_TEXT).count()).toBe(0);
});

test('a tapped friend-request alert opens Requests from a cold start', async ({ openPhone }) => {
  const [{ mira }, noor] = await Promise.all([
    arrangeChat(),
    arrangeProfile({ displayName: 'Noor' }),
  ]);
  const phone = await openPhone({ user: mira });
  await phone.close();
  await arrangeFriendRequest(noor, mira);

  await phone.start({
    launchData: { type: 'friendRequest', recipientId: mira.uid, userId: noor.uid },
  });

  await expect(phone.page.getByRole('button', { name: /^Accept/ })).toBeVisible();
});

test('the background refresh alerts of a new message and schedules its unlock', async ({
  openPhone,
}) => {
  const { ana, mira, conversationId } = await arrangeChat();
  const phone = await openPhone({ user: mira });
  await phone.page.getByText('Ana').waitFor();
  await phone.setForeground(false);
  await phone.setOnline(false);
  const messageId = await arrangeMessage({ conversationId, sender: ana, text: 'Hi' });
  await phone.setOnline(true);

  await phone.evaluate(({ pushService }) => pushService.runBackgroundRefresh());

  expect(await getAlerts(phone)).toMatchObject({
    shownAlerts: [{ data: { type: 'newMessage', messageId } }],
    scheduledAlerts: [{ data: { type: 'unlock', messageId } }],
  });
});

test('signing out offline cancels the scheduled alerts', async ({ openPhone }) => {
  const { ana, mira, conversationId } = await arrangeChat();
  await arrangeMessage({ conversationId, sender: ana, text: 'Hi' });
  const phone = await openPhone({ user: mira });
  await expect.poll(async () => (await getAlerts(phone)).scheduledAlerts).toHaveLength(1);
  await phone.setOnline(false);

  await signOut(phone.page);

  await expect.poll(async () => (await getAlerts(phone)).scheduledAlerts).toEqual([]);
});

test('signing out removes the push token', async ({ openPhone }) => {
  const { mira } = await arrangeChat();
  const countDevices = async () =>
    (await adminFirestore.collection(`users/${mira.uid}/devices`).get()).size;
  const { page } = await openPhone({ user: mira });
  await expect.poll(countDevices).toBe(1);

  await signOut(page);

  expect(await countDevices()).toBe(0);
});
