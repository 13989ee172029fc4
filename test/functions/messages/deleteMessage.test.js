import { arrangeMessage, arrangeReaction } from '../../support/arrange.js';
import { expectRefusal } from '../../support/expectRefusal.js';
import { listObjectKeys } from '../support/listObjectKeys.js';
import {
  arrangeDirectChat,
  listDocuments,
  readConversation,
  sendMedia,
  sendText,
} from '../support/messages.js';
import { ERASURE_TEST_TIMEOUT_MS, waitForErasure } from '../support/waitForErasure.js';

test.each([
  ['locked', 3600000],
  ['unlocked', -1000],
])('deleting a message that is %s leaves a marker without content', async (_state, remainingMs) => {
  const { sender, conversationId } = await arrangeDirectChat();
  const messageId = await arrangeMessage({
    conversationId,
    sender,
    unlockAt: Date.now() + remainingMs,
  });

  await sender.callFunction('deleteMessage', { conversationId, messageId });

  const [message] = await listDocuments(conversationId, 'messages');
  expect(message.state).toBe('deleted');
  expect(message).not.toHaveProperty('text');
  expect(await listDocuments(conversationId, `messages/${messageId}/content`)).toEqual([]);
});

test('deleting a message removes its receipts', async () => {
  const { sender, conversationId } = await arrangeDirectChat();
  const reference = await sendText(sender, conversationId);

  await sender.callFunction('deleteMessage', reference);

  expect(await listDocuments(conversationId, 'receipts')).toEqual([]);
});

test(
  "deleting a message removes its reactions, and no other message's",
  async () => {
    const { sender, recipient, conversationId } = await arrangeDirectChat();
    const reference = await sendText(sender, conversationId);
    const otherReference = await sendText(sender, conversationId);
    await arrangeReaction({ ...reference, user: recipient, emoji: '👍' });
    await arrangeReaction({ ...otherReference, user: recipient, emoji: '👍' });

    await sender.callFunction('deleteMessage', reference);

    await waitForErasure(conversationId);
    expect(await listDocuments(conversationId, 'reactions')).toMatchObject([
      { messageId: otherReference.messageId },
    ]);
  },
  ERASURE_TEST_TIMEOUT_MS,
);

test('deleting a message removes its object', async () => {
  const { sender, conversationId } = await arrangeDirectChat();
  const reference = await sendMedia(sender, conversationId, 'image');

  await sender.callFunction('deleteMessage', reference);

  expect(await listObjectKeys(`media/${sender.uid}/`)).toEqual([]);
});

test('deleting the newest message marks the conversation summary', async () => {
  const { sender, conversationId } = await arrangeDirectChat();
  const reference = await sendText(sender, conversationId);

  await sender.callFunction('deleteMessage', reference);

  expect((await readConversation(conversationId)).lastMessage.isDeleted).toBe(true);
});

test('deleting an older message leaves the conversation summary', async () => {
  const { sender, conversationId } = await arrangeDirectChat();
  const reference = await sendText(sender, conversationId);
  await sendText(sender, conversationId);

  await sender.callFunction('deleteMessage', reference);

  expect((await readConversation(conversationId)).lastMessage.isDeleted).toBe(false);
});

test('deleting a message again succeeds', async () => {
  const { sender, conversationId } = await arrangeDirectChat();
  const reference = await sendText(sender, conversationId);
  await sender.callFunction('deleteMessage', reference);

  await expect(sender.callFunction('deleteMessage', reference)).resolves.toBeDefined();
});

test('getContent refuses a deleted message', async () => {
  const { sender, recipient, conversationId } = await arrangeDirectChat();
  const reference = await sendText(sender, conversationId);
  await sender.callFunction('deleteMessage', reference);

  await expectRefusal(recipient.callFunction('getContent', reference), 'messageDeleted');
});

test('a recipient cannot delete a message', async () => {
  const { sender, recipient, conversationId } = await arrangeDirectChat();
  const reference = await sendText(sender, conversationId);

  await expectRefusal(recipient.callFunction('deleteMessage', reference), 'notSender');
});
