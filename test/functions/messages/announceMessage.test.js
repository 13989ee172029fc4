import { Timestamp } from 'firebase-admin/firestore';

import { arrangeBlock } from '../../../dev/data/accounts.js';
import { getConversationRef } from '../../../functions/firestore/references.js';
import { announceMessage } from '../../../functions/messages/announceMessage.js';
import { eraseMessages } from '../../../functions/messages/eraseMessages.js';
import { createInstantClock, createServices } from '../support/fakeServices.js';
import { arrangeChat, arrangeLockedMessage, readData } from '../support/jobs.js';

/** Resolves to the pushes that the announcement sent. */
const announceInChat = async ({ conversationId }, messageRef) => {
  const services = createServices(createInstantClock(Date.now()));
  await announceMessage(services, { conversationId, messageId: messageRef.id });
  return services.pushSender.pushes;
};

test.each([
  ['blocked the sender', ({ recipient, sender }) => arrangeBlock(recipient, sender)],
  [
    'left',
    ({ conversationId, sender }) =>
      getConversationRef(conversationId).update({ memberIds: [sender.uid] }),
  ],
])(
  'a member who %s while the send was in flight loses the receipt',
  async (_description, applyChange) => {
    const chat = await arrangeChat();
    const messageRef = await arrangeLockedMessage(chat);
    await applyChange(chat);

    await announceInChat(chat, messageRef);

    const { docs } = await getConversationRef(chat.conversationId).collection('receipts').get();
    expect(docs.map(receipt => receipt.get('userId'))).toEqual([chat.sender.uid]);
  },
);

test('a message that was deleted at once is not announced', async () => {
  const chat = await arrangeChat();
  const messageRef = await arrangeLockedMessage(chat);
  await eraseMessages(null, [await messageRef.get()]);

  expect(await announceInChat(chat, messageRef)).toEqual([]);
});

test('an older message that committed later is replaced as the summary', async () => {
  const chat = await arrangeChat();
  const conversationRef = getConversationRef(chat.conversationId);
  const messageRef = await arrangeLockedMessage(chat);
  await conversationRef.update({
    'lastMessage.id': 'older',
    'lastMessage.createdAt': Timestamp.fromMillis(Date.now() - 60000),
  });

  await announceInChat(chat, messageRef);

  expect((await readData(conversationRef)).lastMessage.id).toBe(messageRef.id);
});
