import { arrangeDevice } from '../../support/arrange.js';
import { listPushes, waitForPush } from '../../support/fakes.js';
import { arrangeDirectChat, sendText } from '../support/messages.js';

test('a send triggers a push to the recipient', async () => {
  const { sender, recipient, conversationId } = await arrangeDirectChat();
  const token = await arrangeDevice(recipient);

  const { messageId } = await sendText(sender, conversationId);

  expect((await waitForPush(token)).data).toMatchObject({
    type: 'newMessage',
    recipientId: recipient.uid,
    conversationId,
    messageId,
  });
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
