import { arrangeFriendRequest, arrangeMessage, arrangeProfile } from '../support/arrange.js';
import { readCollection } from '../support/readDocuments.js';
import { waitUntil } from '../support/waitUntil.js';
import { signOut } from './support/accountSteps.js';
import { arrangeChat, MINUTE_MS, openChat, readReceipt } from './support/conversation.js';
import { expect, test } from './support/fixtures.js';

const NEW_MESSAGE_TEXT = /New locked message from .Ana./;

const getAlerts = phone =>
  phone.evaluate(({ pushService: { shownAlerts, scheduledAlerts } }) => ({
    shownAlerts,
    scheduledAlerts,
  }));

// Only an event of the last 10 s gets a banner. A send time in the future keeps this one recent.
const arrangeRecentMessage = message =>
  arrangeMessage({ ...message, createdAt: Date.now() + MINUTE_MS });

test('a banner announces a message and opens its chat', async ({ openPhone }) => {
  const { ana, mira, conversationId } = await arrangeChat();
  const { page } = await openPhone({ user: mira });
  await page.getByText('Ana').waitFor();

  await arrangeRecentMessage({ conversationId, sender: ana });
  await page.getByText(NEW_MESSAGE_TEXT).click();

  await expect(page.getByText('Message from Ana', { exact: true })).toBeVisible();
});

test('the open chat has no banner', async ({ openPhone }) => {
  const { ana, mira, conversationId } = await arrangeChat();
  const { page } = await openPhone({ user: mira });
  await openChat(page, 'Ana');
  await page.getByRole('textbox', { name: 'Message' }).waitFor();

  const messageId = await arrangeRecentMessage({ conversationId, sender: ana });
  // The listener that marks a message as delivered is the one that announces it.
  await waitUntil(async () => (await readReceipt(conversationId, messageId, mira)).deliveredAt);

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
  const messageId = await arrangeMessage({ conversationId, sender: ana });
  await phone.setOnline(true);

  await phone.evaluate(({ pushService }) => pushService.runBackgroundRefresh());

  expect(await getAlerts(phone)).toMatchObject({
    shownAlerts: [{ data: { type: 'newMessage', messageId } }],
    scheduledAlerts: [{ data: { type: 'unlock', messageId } }],
  });
});

test('signing out offline cancels the scheduled alerts', async ({ openPhone }) => {
  const { ana, mira, conversationId } = await arrangeChat();
  await arrangeMessage({ conversationId, sender: ana });
  const phone = await openPhone({ user: mira });
  await expect.poll(async () => (await getAlerts(phone)).scheduledAlerts).toHaveLength(1);
  await phone.setOnline(false);

  await signOut(phone.page);

  await expect.poll(async () => (await getAlerts(phone)).scheduledAlerts).toEqual([]);
});

test('signing out removes the push token', async ({ openPhone }) => {
  const { mira } = await arrangeChat();
  const readDevices = () => readCollection(`users/${mira.uid}/devices`);
  const { page } = await openPhone({ user: mira });
  await expect.poll(readDevices).toHaveLength(1);

  await signOut(page);

  await expect.poll(readDevices).toEqual([]);
});
