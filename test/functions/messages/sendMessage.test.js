import { randomUUID } from 'node:crypto';

import {
  arrangeBlock,
  arrangeGroup,
  arrangeMessage,
  arrangeProfile,
} from '../../support/arrange.js';
import { createClient, createUser } from '../../support/clients.js';
import { expectRefusal } from '../../support/expectRefusal.js';
import {
  arrangeDirectChat,
  buildTextInput,
  listDocuments,
  readConversation,
  sendText,
} from '../support/messages.js';

const HOUR_MS = 3600000;

describe('an accepted send', () => {
  test.each([300, 172800])('unlocks %i s after the server accepted it', async lockDurationSec => {
    const { sender, conversationId } = await arrangeDirectChat();

    const { message } = await sender.callFunction(
      'sendMessage',
      buildTextInput(conversationId, { lockDurationSec }),
    );

    expect(message.unlockAt - message.createdAt).toBe(lockDurationSec * 1000);
  });

  test('keeps an exact unlock time', async () => {
    const { sender, conversationId } = await arrangeDirectChat();
    const unlockAt = Date.now() + HOUR_MS;

    const { message } = await sender.callFunction(
      'sendMessage',
      buildTextInput(conversationId, { lockDurationSec: undefined, unlockAt }),
    );

    expect(message.unlockAt).toBe(unlockAt);
  });

  test('stores a locked message document without content', async () => {
    const { sender, conversationId } = await arrangeDirectChat();

    await sendText(sender, conversationId);

    expect(await listDocuments(conversationId, 'messages')).toEqual([
      {
        senderId: sender.uid,
        kind: 'text',
        replyToId: null,
        createdAt: expect.anything(),
        unlockAt: expect.anything(),
        state: 'locked',
        releasedAt: null,
        unlockNotifiedAt: null,
      },
    ]);
  });

  test('becomes the summary of its conversation', async () => {
    const { sender, conversationId } = await arrangeDirectChat();

    const { messageId } = await sendText(sender, conversationId);

    const [{ createdAt, unlockAt }] = await listDocuments(conversationId, 'messages');
    expect((await readConversation(conversationId)).lastMessage).toEqual({
      id: messageId,
      senderId: sender.uid,
      kind: 'text',
      createdAt,
      unlockAt,
      isDeleted: false,
    });
  });

  test('creates a pending receipt for each member who does not block the sender', async () => {
    const [sender, member, blocker] = await Promise.all([
      createUser(),
      arrangeProfile(),
      arrangeProfile(),
    ]);
    const conversationId = await arrangeGroup({ admin: sender, members: [member, blocker] });
    await arrangeBlock(blocker, sender);

    await sendText(sender, conversationId);

    const receipts = await listDocuments(conversationId, 'receipts');
    expect(
      Object.fromEntries(receipts.map(receipt => [receipt.userId, receipt.revealedAt])),
    ).toEqual({ [sender.uid]: null, [member.uid]: null });
  });

  test('can quote a locked message', async () => {
    const { sender, recipient, conversationId } = await arrangeDirectChat();
    const replyToId = await arrangeMessage({ conversationId, sender: recipient });

    const { message } = await sender.callFunction(
      'sendMessage',
      buildTextInput(conversationId, { replyToId }),
    );

    expect(message.replyToId).toBe(replyToId);
  });
});

describe('a retry', () => {
  test('returns the first result even when its lock is now out of range', async () => {
    const { sender, conversationId } = await arrangeDirectChat();
    const input = buildTextInput(conversationId);
    const first = await sender.callFunction('sendMessage', input);

    const retry = await sender.callFunction('sendMessage', {
      ...input,
      lockDurationSec: undefined,
      unlockAt: Date.now(),
    });

    expect(retry.message).toEqual(first.message);
  });

  test('cannot change the content', async () => {
    const { sender, conversationId } = await arrangeDirectChat();
    const { messageId } = await sendText(sender, conversationId, { text: 'First' });

    await sendText(sender, conversationId, { messageId, text: 'Second' });

    expect(await listDocuments(conversationId, `messages/${messageId}/content`)).toEqual([
      { text: 'First' },
    ]);
  });

  test('that overlaps the first attempt gets the same result', async () => {
    const { sender, conversationId } = await arrangeDirectChat();
    const input = buildTextInput(conversationId);

    const [first, second] = await Promise.all([
      sender.callFunction('sendMessage', input),
      sender.callFunction('sendMessage', input),
    ]);

    expect(second.message).toEqual(first.message);
  });
});

describe('a refused send', () => {
  test.each([
    ['a 299 s lock', { lockDurationSec: 299 }, 'lockTooShort'],
    ['a 172,801 s lock', { lockDurationSec: 172801 }, 'lockTooLong'],
    [
      'a time 4 minutes away',
      { lockDurationSec: undefined, unlockAt: Date.now() + 240000 },
      'lockTooShort',
    ],
    [
      'a time 49 hours away',
      { lockDurationSec: undefined, unlockAt: Date.now() + 49 * HOUR_MS },
      'lockTooLong',
    ],
    ['blank text', { text: ' \u200B' }, 'textEmpty'],
    ['4,001 characters', { text: 'a'.repeat(4001) }, 'textTooLong'],
    ['a field that the server sets', { state: 'unlocked' }, 'unknownField'],
    ['a quote of no message', { replyToId: randomUUID() }, 'replyTargetNotFound'],
    ['an unknown conversation', { conversationId: 'unknown' }, 'notMember'],
  ])('with %s names its reason and stores nothing', async (_description, overrides, reason) => {
    const { sender, conversationId } = await arrangeDirectChat();

    await expect(sendText(sender, conversationId, overrides)).rejects.toMatchObject({
      details: { reason, serverTime: expect.any(Number) },
    });
    expect(await listDocuments(conversationId, 'messages')).toEqual([]);
  });

  test('without sign-in is signInRequired', async () => {
    await expectRefusal(sendText(createClient(), 'any'), 'signInRequired');
  });

  test('by an outsider is notMember', async () => {
    const { conversationId } = await arrangeDirectChat();

    await expectRefusal(sendText(await createUser(), conversationId), 'notMember');
  });

  test.each(['removeFriend', 'blockUser'])('after %s is notFriends', async callableName => {
    const { sender, recipient, conversationId } = await arrangeDirectChat();
    await recipient.callFunction(callableName, { userId: sender.uid });

    await expectRefusal(sendText(sender, conversationId), 'notFriends');
  });

  test("with another sender's messageId is messageIdInUse", async () => {
    const { sender, recipient, conversationId } = await arrangeDirectChat();
    const messageId = await arrangeMessage({ conversationId, sender: recipient });

    await expectRefusal(sendText(sender, conversationId, { messageId }), 'messageIdInUse');
  });

  test('that quotes a message from before the sender joined is replyTargetNotFound', async () => {
    const [admin, sender] = await Promise.all([arrangeProfile(), createUser()]);
    const conversationId = await arrangeGroup({ admin, members: [sender] });
    const replyToId = await arrangeMessage({ conversationId, sender: admin, createdAt: 1000 });

    await expectRefusal(sendText(sender, conversationId, { replyToId }), 'replyTargetNotFound');
  });
});
