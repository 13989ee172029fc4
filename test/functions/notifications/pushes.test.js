import {
  arrangeBlock,
  arrangeDevice,
  arrangePreferences,
  arrangeProfile,
} from '../../../dev/data/accounts.js';
import { arrangeGroup } from '../../../dev/data/conversations.js';
import {
  getConversationRef,
  getConversationSettingsRef,
} from '../../../functions/firestore/references.js';
import { announceMessage } from '../../../functions/messages/announceMessage.js';
import { runUnlockPass } from '../../../functions/messages/unlockJob.js';
import { notifyFriendRequest } from '../../../functions/notifications/notifyFriendRequest.js';
import { createInstantClock, createServices } from '../support/fakeServices.js';
import { arrangeChat, arrangeLockedMessage } from '../support/jobs.js';

jest.mock('firebase-functions/logger');

const UNLOCK_AT_MS = Date.now() + 3600000;

const collectPushes = async runOperation => {
  const services = createServices(createInstantClock(UNLOCK_AT_MS));
  await runOperation(services);
  return services.pushSender.pushes;
};

const runPass = services => runUnlockPass(services, UNLOCK_AT_MS);

const arrangeMute = (user, conversationId) =>
  getConversationSettingsRef(user.uid, conversationId).set({ isMuted: true });

describe.each([
  ['new-message', announceMessage],
  ['unlock', runPass],
])('the %s push', (_type, sendPushes) => {
  const arrangeAndNotify = async (chat, applyChange) => {
    const { id: messageId } = await arrangeLockedMessage(chat, { unlockAt: UNLOCK_AT_MS });
    await applyChange?.(chat);
    return collectPushes(services =>
      sendPushes(services, { conversationId: chat.conversationId, messageId }),
    );
  };

  test('goes to each device of the recipient, and none of the sender', async () => {
    const chat = await arrangeChat();
    const secondToken = await arrangeDevice(chat.recipient);
    await arrangeDevice(chat.sender);

    const pushes = await arrangeAndNotify(chat);

    expect(pushes.map(push => push.token).sort()).toEqual([chat.token, secondToken].sort());
  });

  test.each([
    ['muted the chat', ({ recipient, conversationId }) => arrangeMute(recipient, conversationId)],
    ['blocked the sender', ({ recipient, sender }) => arrangeBlock(recipient, sender)],
    [
      'turned notifications off',
      ({ recipient }) => arrangePreferences(recipient, { areNotificationsEnabled: false }),
    ],
    [
      'left',
      ({ sender, conversationId }) =>
        getConversationRef(conversationId).update({ memberIds: [sender.uid] }),
    ],
    [
      'joined after the send',
      ({ recipient, conversationId }) =>
        getConversationRef(conversationId).update({
          [`joinedAtByUserId.${recipient.uid}`]: Date.now() + 1000,
        }),
    ],
  ])('skips a member who %s', async (_description, applyChange) => {
    expect(await arrangeAndNotify(await arrangeChat(), applyChange)).toEqual([]);
  });
});

test.each([
  ['en', 'New locked message from \u2068Ana\u2069 — unlocks in 2h'],
  ['fr', expect.stringContaining('Nouveau message verrouillé')],
])('the new-message push is written in locale %s', async (locale, expectedBody) => {
  const { conversationId, sender, recipient } = await arrangeChat();
  await arrangePreferences(recipient, { locale });
  const { id: messageId } = await arrangeLockedMessage(
    { conversationId, sender },
    { unlockAt: UNLOCK_AT_MS + 7200000 },
  );

  expect(
    await collectPushes(services => announceMessage(services, { conversationId, messageId })),
  ).toMatchObject([{ title: 'Ana', body: expectedBody }]);
});

test('the unlock push carries the id that it shares with the local alert', async () => {
  const chat = await arrangeChat();
  const messageRef = await arrangeLockedMessage(chat, { unlockAt: UNLOCK_AT_MS });

  expect(await collectPushes(runPass)).toEqual([
    {
      token: chat.token,
      title: 'Ana',
      body: 'A message from \u2068Ana\u2069 just unlocked',
      data: {
        type: 'unlock',
        notificationId: `${chat.conversationId}_${UNLOCK_AT_MS}`,
        recipientId: chat.recipient.uid,
        conversationId: chat.conversationId,
        messageId: messageRef.id,
        unlockAt: String(UNLOCK_AT_MS),
      },
    },
  ]);
});

test("messages that unlock together make one push, which does not count the recipient's own", async () => {
  const [admin, ...members] = await Promise.all([
    arrangeProfile(),
    arrangeProfile(),
    arrangeProfile(),
  ]);
  const conversationId = await arrangeGroup({ admin, members, name: 'Predictions' });
  await arrangeDevice(admin);
  for (const sender of [admin, ...members]) {
    await arrangeLockedMessage({ conversationId, sender }, { unlockAt: UNLOCK_AT_MS });
  }

  expect(await collectPushes(runPass)).toMatchObject([
    { title: 'Predictions', body: '2 messages just unlocked' },
  ]);
});

test('chats that unlock together each make their own push, unless muted', async () => {
  const { sender, recipient } = await arrangeChat();
  const conversationIds = await Promise.all(
    ['First', 'Second', 'Muted'].map(name =>
      arrangeGroup({ admin: sender, members: [recipient], name }),
    ),
  );
  await arrangeMute(recipient, conversationIds[2]);
  for (const conversationId of conversationIds) {
    await arrangeLockedMessage({ conversationId, sender }, { unlockAt: UNLOCK_AT_MS });
  }

  const pushes = await collectPushes(runPass);

  expect(pushes.map(push => push.title).sort()).toEqual(['First', 'Second']);
});

describe('the friend request push', () => {
  const collectRequestPushes = ({ sender, recipient }) =>
    collectPushes(services =>
      notifyFriendRequest(services, { requesterId: sender.uid, addresseeId: recipient.uid }),
    );

  test("names the requester in the addressee's language", async () => {
    const chat = await arrangeChat();
    await arrangePreferences(chat.recipient, { locale: 'es' });

    expect(await collectRequestPushes(chat)).toMatchObject([
      {
        body: '\u2068Ana\u2069 te envió una solicitud de amistad',
        data: { type: 'friendRequest', userId: chat.sender.uid },
      },
    ]);
  });

  test('skips an addressee who turned notifications off', async () => {
    const chat = await arrangeChat();
    await arrangePreferences(chat.recipient, { areNotificationsEnabled: false });

    expect(await collectRequestPushes(chat)).toEqual([]);
  });
});
