import { randomUUID } from 'node:crypto';

import { PNG } from 'pngjs';

import { arrangeFriendship, arrangeUnlockAt, readVoiceNoteBytes } from '../../support/arrange.js';
import { createUser } from '../../support/clients.js';
import { uploadFile } from '../../support/fakes.js';
import { readCollection, readDocument } from '../../support/readDocuments.js';

export const createPngBytes = () => PNG.sync.write(new PNG({ width: 4, height: 3 }));

const MEDIA_BY_KIND = {
  image: {
    contentType: 'image/png',
    createBytes: createPngBytes,
    fields: { width: 4, height: 3 },
  },
  voice: {
    contentType: 'audio/mp4',
    createBytes: readVoiceNoteBytes,
    fields: { durationSec: 6, waveform: [0, 50, 100] },
  },
};

/** Two friends, each with a client, and their conversation. */
export const arrangeDirectChat = async () => {
  const [sender, recipient] = await Promise.all([createUser({ displayName: 'Ana' }), createUser()]);
  return { sender, recipient, conversationId: await arrangeFriendship(sender, recipient) };
};

export const buildTextInput = (conversationId, overrides) => ({
  conversationId,
  messageId: randomUUID(),
  kind: 'text',
  text: 'See you at eight',
  lockDurationSec: 3600,
  ...overrides,
});

export const buildMediaInput = (conversationId, kind, mediaKey) =>
  buildTextInput(conversationId, {
    kind,
    text: undefined,
    mediaKey,
    ...MEDIA_BY_KIND[kind].fields,
  });

/** Resolves to the `{ conversationId, messageId }` of the sent message. */
export const sendMessage = async (sender, input) => {
  await sender.callFunction('sendMessage', input);
  return { conversationId: input.conversationId, messageId: input.messageId };
};

export const sendText = (sender, conversationId, overrides) =>
  sendMessage(sender, buildTextInput(conversationId, overrides));

/** Resolves to the response of createUploadLink. */
export const uploadMedia = async (user, kind, bytes = MEDIA_BY_KIND[kind].createBytes()) => {
  const { contentType } = MEDIA_BY_KIND[kind];
  const link = await user.callFunction('createUploadLink', {
    contentType,
    sizeBytes: bytes.length,
  });
  const response = await uploadFile(link, bytes);
  if (!response.ok) {
    throw new Error(`the upload returned status ${response.status}`);
  }
  return link;
};

export const sendMedia = async (sender, conversationId, kind, bytes) => {
  const { mediaKey } = await uploadMedia(sender, kind, bytes);
  return sendMessage(sender, buildMediaInput(conversationId, kind, mediaKey));
};

export const expireLock = reference => arrangeUnlockAt({ ...reference, unlockAt: Date.now() - 1 });

export const readConversation = conversationId => readDocument(`conversations/${conversationId}`);

export const listDocuments = (conversationId, collectionPath) =>
  readCollection(`conversations/${conversationId}/${collectionPath}`);
