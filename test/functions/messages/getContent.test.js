import { randomUUID } from 'node:crypto';

import { arrangeMessage } from '../../support/arrange.js';
import { createClient } from '../../support/clients.js';
import { expectRefusal } from '../../support/expectRefusal.js';
import { arrangeDirectChat, expireLock, sendText } from '../support/messages.js';

test('serverTime answers without sign-in', async () => {
  const startMs = Date.now();

  const { serverTime } = await createClient().callFunction('serverTime');

  expect(serverTime).toBeGreaterThanOrEqual(startMs);
});

test.each(['sender', 'recipient'])('a locked message shows its %s no content', async role => {
  const chat = await arrangeDirectChat();
  const reference = await sendText(chat.sender, chat.conversationId);

  expect(await chat[role].callFunction('getContent', reference)).toEqual({
    message: {
      id: reference.messageId,
      senderId: chat.sender.uid,
      kind: 'text',
      unlockAt: expect.any(Number),
      replyToId: null,
    },
    serverTime: expect.any(Number),
  });
});

test('content is returned after unlockAt, before the unlock job has run', async () => {
  const { sender, recipient, conversationId } = await arrangeDirectChat();
  const reference = await sendText(sender, conversationId, { text: '<b>{{count}}</b>' });
  await expireLock(reference);

  const { message } = await recipient.callFunction('getContent', reference);

  expect(message).toMatchObject({ state: 'unlocked', text: '<b>{{count}}</b>' });
});

test('content is returned after the unlock job has released it', async () => {
  const { sender, recipient, conversationId } = await arrangeDirectChat();
  const messageId = await arrangeMessage({
    conversationId,
    sender,
    text: 'Released',
    unlockAt: Date.now() - 1000,
  });

  const { message } = await recipient.callFunction('getContent', { conversationId, messageId });

  expect(message).toMatchObject({ state: 'unlocked', text: 'Released' });
});

test('an unknown message is messageNotFound', async () => {
  const { recipient, conversationId } = await arrangeDirectChat();

  await expectRefusal(
    recipient.callFunction('getContent', { conversationId, messageId: randomUUID() }),
    'messageNotFound',
  );
});
