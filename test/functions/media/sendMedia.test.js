import { randomUUID } from 'node:crypto';

import { readVoiceNoteBytes } from '../../support/arrange.js';
import { expectRefusal, getOutcomes } from '../../support/expectRefusal.js';
import { clearFailure, failObjectStore, uploadFile } from '../../support/fakes.js';
import { listObjectKeys } from '../support/listObjectKeys.js';
import {
  arrangeDirectChat,
  buildMediaInput,
  createPngBytes,
  expireLock,
  listDocuments,
  sendMedia,
  sendMessage,
  sendText,
  uploadMedia,
} from '../support/messages.js';

const downloadMedia = async (user, reference) => {
  const { url } = await user.callFunction('getMediaLink', reference);
  return Buffer.from(await (await fetch(url)).arrayBuffer());
};

describe('createUploadLink', () => {
  test.each([
    [{ contentType: 'image/png', sizeBytes: 10 * 1024 * 1024 + 1 }, 'fileTooLarge'],
    [{ contentType: 'image/png', sizeBytes: 0 }, 'fileEmpty'],
    [{ contentType: 'image/heic', sizeBytes: 100 }, 'fileTypeUnsupported'],
  ])('refuses %j as %s', async (input, reason) => {
    const { sender } = await arrangeDirectChat();

    await expectRefusal(sender.callFunction('createUploadLink', input), reason);
  });
});

describe('getMediaLink', () => {
  test('is refused with 403 while the message is locked', async () => {
    const { sender, recipient, conversationId } = await arrangeDirectChat();
    const reference = await sendMedia(sender, conversationId, 'voice');

    await expect(recipient.callFunction('getMediaLink', reference)).rejects.toMatchObject({
      code: 'functions/permission-denied',
      details: { reason: 'messageLocked' },
    });
  });

  test('serves the file after unlock', async () => {
    const { sender, recipient, conversationId } = await arrangeDirectChat();
    const reference = await sendMedia(sender, conversationId, 'voice');
    await expireLock(reference);

    expect((await downloadMedia(recipient, reference)).equals(readVoiceNoteBytes())).toBe(true);
  });

  test('refuses a text message', async () => {
    const { sender, recipient, conversationId } = await arrangeDirectChat();
    const reference = await sendText(sender, conversationId);
    await expireLock(reference);

    await expectRefusal(recipient.callFunction('getMediaLink', reference), 'messageHasNoMedia');
  });
});

describe('sendMessage with media', () => {
  test('uploading to the link again does not change the message', async () => {
    const { sender, recipient, conversationId } = await arrangeDirectChat();
    const link = await uploadMedia(sender, 'image');
    const reference = await sendMessage(
      sender,
      buildMediaInput(conversationId, 'image', link.mediaKey),
    );

    await uploadFile(link, Buffer.from('replacement'));

    await expireLock(reference);
    expect((await downloadMedia(recipient, reference)).equals(createPngBytes())).toBe(true);
  });

  test('removes the upload', async () => {
    const { sender, conversationId } = await arrangeDirectChat();

    await sendMedia(sender, conversationId, 'image');

    expect(await listObjectKeys(`uploads/${sender.uid}/`)).toEqual([]);
  });

  test('overlapping retries store one object', async () => {
    const { sender, conversationId } = await arrangeDirectChat();
    const { mediaKey } = await uploadMedia(sender, 'image');
    const input = buildMediaInput(conversationId, 'image', mediaKey);

    await Promise.all([sendMessage(sender, input), sendMessage(sender, input)]);

    expect(await listObjectKeys(`media/${sender.uid}/`)).toHaveLength(1);
  });

  test.each([
    ['image', readVoiceNoteBytes],
    ['voice', createPngBytes],
  ])('refuses kind %s with bytes of another type, and keeps no copy', async (kind, createBytes) => {
    const { sender, conversationId } = await arrangeDirectChat();

    await expectRefusal(
      sendMedia(sender, conversationId, kind, createBytes()),
      'fileTypeUnsupported',
    );
    expect(await listObjectKeys(`media/${sender.uid}/`)).toEqual([]);
  });

  test('refuses a missing upload', async () => {
    const { sender, conversationId } = await arrangeDirectChat();
    const input = buildMediaInput(conversationId, 'image', `uploads/${sender.uid}/${randomUUID()}`);

    await expectRefusal(sendMessage(sender, input), 'uploadNotFound');
  });

  test("refuses another user's upload", async () => {
    const { sender, recipient, conversationId } = await arrangeDirectChat();
    const { mediaKey } = await uploadMedia(recipient, 'image');

    await expectRefusal(
      sendMessage(sender, buildMediaInput(conversationId, 'image', mediaKey)),
      'uploadNotOwned',
    );
  });

  test('accepts only one of two messages that use the same upload at once', async () => {
    const { sender, conversationId } = await arrangeDirectChat();
    const { mediaKey } = await uploadMedia(sender, 'image');
    const send = () => sendMessage(sender, buildMediaInput(conversationId, 'image', mediaKey));

    expect(await getOutcomes([send(), send()])).toEqual(['ok', 'uploadAlreadyUsed']);
  });

  test('keeps the upload when the lock is refused, so a new time needs no new upload', async () => {
    const { sender, conversationId } = await arrangeDirectChat();
    const { mediaKey } = await uploadMedia(sender, 'voice');
    const input = buildMediaInput(conversationId, 'voice', mediaKey);
    await expectRefusal(
      sendMessage(sender, { ...input, lockDurationSec: undefined, unlockAt: Date.now() }),
      'lockTooShort',
    );

    await sendMessage(sender, input);

    expect(await listDocuments(conversationId, 'messages')).toHaveLength(1);
  });

  test('is retryable after an object store outage', async () => {
    const { sender, conversationId } = await arrangeDirectChat();
    const { mediaKey } = await uploadMedia(sender, 'image');
    const input = buildMediaInput(conversationId, 'image', mediaKey);
    await failObjectStore(mediaKey);
    await expect(sendMessage(sender, input)).rejects.toMatchObject({
      code: 'functions/unavailable',
      details: { reason: 'storageUnavailable' },
    });

    await clearFailure(mediaKey);
    await sendMessage(sender, input);

    expect(await listDocuments(conversationId, 'messages')).toHaveLength(1);
  });
});
