import { adminFirestore } from '../../support/admin.js';
import { arrangeDevice, arrangePreferences } from '../../support/arrange.js';
import { failPushes, listPushes, waitForPush } from '../../support/fakes.js';
import { waitUntil } from '../../support/waitUntil.js';
import { arrangeDirectChat, sendText } from '../support/messages.js';

test('a send pushes the sender and the remaining time, and no content', async () => {
  const { sender, recipient, conversationId } = await arrangeDirectChat();
  const token = await arrangeDevice(recipient);

  const { messageId } = await sendText(sender, conversationId, { lockDurationSec: 7200 });

  expect(await waitForPush(token)).toMatchObject({
    title: 'Ana',
    body: expect.stringMatching(
      /^New locked message from \u2068Ana\u2069 — unlocks in (2h|1h 59m)$/,
    ),
    data: { type: 'newMessage', recipientId: recipient.uid, conversationId, messageId },
  });
});

test("the push is in the recipient's language", async () => {
  const { sender, recipient, conversationId } = await arrangeDirectChat();
  const token = await arrangeDevice(recipient);
  await arrangePreferences(recipient, { locale: 'fr' });

  await sendText(sender, conversationId);

  expect((await waitForPush(token)).body).toContain('Nouveau message verrouillé');
});

test('a retried send causes no second push', async () => {
  const { sender, recipient, conversationId } = await arrangeDirectChat();
  const token = await arrangeDevice(recipient);
  const retried = await sendText(sender, conversationId);
  await waitForPush(token);

  await sendText(sender, conversationId, retried);
  const later = await sendText(sender, conversationId);

  await waitForPush(token, push => push.data.messageId === later.messageId);
  expect((await listPushes(token)).map(push => push.data.messageId)).toEqual([
    retried.messageId,
    later.messageId,
  ]);
});

test('a push that the gateway refuses once is sent again', async () => {
  const { sender, recipient, conversationId } = await arrangeDirectChat();
  const token = await arrangeDevice(recipient);
  await failPushes(token, { count: 1 });

  await sendText(sender, conversationId);

  expect((await waitForPush(token)).data.type).toBe('newMessage');
});

test('a device with a dead token is removed', async () => {
  const { sender, recipient, conversationId } = await arrangeDirectChat();
  await failPushes(await arrangeDevice(recipient), { status: 410 });

  await sendText(sender, conversationId);

  await waitUntil(
    async () => (await adminFirestore.collection(`users/${recipient.uid}/devices`).get()).empty,
  );
});
