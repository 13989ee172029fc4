import { arrangeGroup, arrangeMessage, arrangeUnlockAt } from '../support/arrange.js';
import { signInAs } from '../support/clients.js';
import { waitUntil } from '../support/waitUntil.js';
import {
  arrangeChat,
  arrangeNotes,
  arrangePastMessage,
  DAY_MS,
  longPress,
  MINUTE_MS,
  openChat,
  readReceipt,
} from './support/conversation.js';
import { expect, test } from './support/fixtures.js';

const TWELVE_HOUR_COUNTDOWN = /^(12h 00m|11h 5\dm) \d\ds$/;

const getBubble = (page, text) => page.getByRole('group', { name: text });

const sendTwelveHourText = async ({ ana, conversationId }) => {
  const messageId = crypto.randomUUID();
  const client = await signInAs(ana.uid);
  await client.callFunction('sendMessage', {
    conversationId,
    messageId,
    kind: 'text',
    text: 'Surprise',
    lockDurationSec: 12 * 60 * 60,
  });
  return messageId;
};

test('Check 4: the recipient sees a countdown, and a raw call returns no text', async ({
  openPhone,
}) => {
  const { ana, mira, conversationId } = await arrangeChat();
  const messageId = await sendTwelveHourText({ ana, conversationId });
  const { page } = await openPhone({ user: mira });

  await openChat(page, 'Ana');
  const client = await signInAs(mira.uid);
  const { message } = await client.callFunction('getContent', { conversationId, messageId });

  await expect(page.getByRole('timer')).toHaveText(TWELVE_HOUR_COUNTDOWN);
  expect(await page.content()).not.toContain('Surprise');
  expect(Object.keys(message).sort()).toEqual(['id', 'kind', 'replyToId', 'senderId', 'unlockAt']);
});

test('Check 5: a device clock one day ahead changes no countdown', async ({ openPhone }) => {
  const { ana, mira, conversationId } = await arrangeChat();
  await sendTwelveHourText({ ana, conversationId });
  const phone = await openPhone({ user: mira });
  const countdown = phone.page.getByRole('timer');
  await openChat(phone.page, 'Ana');
  await countdown.waitFor();

  await phone.shiftClock(DAY_MS);
  await expect(countdown).not.toHaveText(await countdown.textContent());
  await expect(countdown).toHaveText(TWELVE_HOUR_COUNTDOWN);

  await phone.restart();
  await openChat(phone.page, 'Ana');
  await expect(countdown).toHaveText(TWELVE_HOUR_COUNTDOWN);
  expect(await phone.page.content()).not.toContain('Surprise');
});

test('Check 11: the sender sees a message delivered, seen and opened', async ({ openPhone }) => {
  const { ana, mira, conversationId } = await arrangeChat();
  const messageId = await arrangeMessage({ conversationId, sender: ana, text: 'Surprise' });
  const [sender, recipient] = await Promise.all([
    openPhone({ user: ana }),
    openPhone({ user: mira }),
  ]);
  await openChat(sender.page, 'Mira');
  await expect(getBubble(sender.page, /^You: .*Delivered$/)).toBeVisible();

  await openChat(recipient.page, 'Ana');
  await expect(getBubble(sender.page, /^You: .*Seen$/)).toBeVisible();

  await arrangeUnlockAt({ conversationId, messageId, unlockAt: Date.now() });
  await expect(getBubble(sender.page, /^You: Surprise.*Opened$/)).toBeVisible();
});

test('Check 11: a reaction appears on the other phone', async ({ openPhone }) => {
  const { ana, mira, conversationId } = await arrangeChat();
  await arrangePastMessage({ conversationId, sender: ana, text: 'Surprise' });
  const [sender, recipient] = await Promise.all([
    openPhone({ user: ana }),
    openPhone({ user: mira }),
  ]);
  await openChat(sender.page, 'Mira');
  await openChat(recipient.page, 'Ana');

  await longPress(getBubble(recipient.page, 'Surprise'));
  await recipient.page.getByRole('checkbox', { name: '😂' }).click();

  await expect(sender.page.getByText('😂 1')).toBeVisible();
});

test('a message that unlocks in the background is seen and revealed only on resume', async ({
  openPhone,
}) => {
  const { ana, mira, conversationId } = await arrangeChat();
  const phone = await openPhone({ user: mira });
  await openChat(phone.page, 'Ana');
  await phone.page.getByRole('heading', { name: 'No messages yet' }).waitFor();

  await phone.setForeground(false);
  const messageId = await arrangeMessage({ conversationId, sender: ana, text: 'Surprise' });
  await arrangeUnlockAt({ conversationId, messageId, unlockAt: Date.now() });
  await phone.page.getByText('Opening…').waitFor();
  expect(await readReceipt(conversationId, messageId, mira)).toMatchObject({
    seenAt: null,
    revealedAt: null,
  });

  await phone.setForeground(true);
  await expect(getBubble(phone.page, 'Surprise')).toBeVisible();
  await waitUntil(async () => (await readReceipt(conversationId, messageId, mira)).revealedAt);
});

test('a reveal made offline is not repeated after a restart, and reaches the server', async ({
  openPhone,
}) => {
  const { ana, mira, conversationId } = await arrangeChat();
  const messageId = await arrangePastMessage({
    conversationId,
    sender: ana,
    text: 'Surprise',
    isOpened: false,
  });
  const phone = await openPhone({ user: mira });
  await phone.page.getByText('Unlocked — tap to open').waitFor();
  await phone.setForeground(false);
  await openChat(phone.page, 'Ana');
  await phone.page.getByText('Opening…').waitFor();
  await phone.setOnline(false);
  await phone.setForeground(true);
  await getBubble(phone.page, 'Surprise').waitFor();
  await phone.setForeground(false);

  await phone.restart();
  await openChat(phone.page, 'Ana');

  await expect(getBubble(phone.page, 'Surprise')).toBeVisible();
  expect(await phone.evaluate(({ haptics }) => haptics.triggeredTypes)).toEqual([]);
  await phone.setOnline(true);
  await waitUntil(async () => (await readReceipt(conversationId, messageId, mira)).revealedAt);
});

test('a quote scrolls to its original on an older page, and back to the latest', async ({
  openPhone,
}) => {
  const { ana, mira, conversationId } = await arrangeChat();
  const noteIds = await arrangeNotes({ conversationId, sender: ana, count: 45 });
  await arrangePastMessage({
    conversationId,
    sender: mira,
    text: 'About that',
    replyToId: noteIds[2],
  });
  const { page } = await openPhone({ user: mira });
  await openChat(page, 'Ana');

  await page.getByRole('button', { name: 'Note 3' }).click();
  await expect(getBubble(page, 'Note 3,')).toBeInViewport();
  await expect(getBubble(page, 'Note 1,')).toBeAttached();

  await page.getByRole('button', { name: 'Go to latest message' }).click();
  await expect(getBubble(page, 'About that')).toBeInViewport();
});

test('"Unlocked above" leads to the message, which is then revealed', async ({ openPhone }) => {
  const { ana, mira, conversationId } = await arrangeChat();
  const createdAt = Date.now() - 200 * MINUTE_MS;
  const messageId = await arrangeMessage({
    conversationId,
    sender: ana,
    text: 'Surprise',
    createdAt,
    isOpened: true,
  });
  await arrangeNotes({ conversationId, sender: ana, count: 35 });
  const { page } = await openPhone({ user: mira });
  await openChat(page, 'Ana');
  await getBubble(page, 'Note 35').waitFor();

  await arrangeUnlockAt({ conversationId, messageId, unlockAt: Date.now() });
  await page.getByRole('button', { name: 'Unlocked above' }).click();

  await expect(getBubble(page, 'Surprise')).toBeInViewport();
});

test('a chat opens at its first unread message, and later ones stay unseen', async ({
  openPhone,
}) => {
  const { ana, mira, conversationId } = await arrangeChat();
  const firstId = await arrangeMessage({ conversationId, sender: ana });
  const laterIds = [];
  for (let index = 0; index < 9; index++) {
    laterIds.push(await arrangeMessage({ conversationId, sender: ana }));
  }
  const { page } = await openPhone({ user: mira });

  await openChat(page, 'Ana');

  await expect(page.getByText('10 unread messages')).toBeInViewport();
  await waitUntil(async () => (await readReceipt(conversationId, firstId, mira)).seenAt);
  expect((await readReceipt(conversationId, laterIds.at(-1), mira)).seenAt).toBeNull();
});

test('the open chat of a removed member closes with a notice', async ({ openPhone }) => {
  const { ana, mira } = await arrangeChat();
  const conversationId = await arrangeGroup({ name: 'Book club', admin: ana, members: [mira] });
  const { page } = await openPhone({ user: mira });
  await openChat(page, 'Book club');
  await page.getByRole('heading', { name: 'No messages yet' }).waitFor();

  const admin = await signInAs(ana.uid);
  await admin.callFunction('removeMember', { conversationId, userId: mira.uid });

  await expect(page.getByText('You’re no longer in this chat.')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Chats' })).toBeVisible();
});
