import { randomUUID } from 'node:crypto';

import { GrpcStatus } from 'firebase-admin/firestore';

import { createPngBytes } from '../../../dev/data/media.js';
import { createUploadKey, getMediaPrefix } from '../../../functions/media/mediaKeys.js';
import { retryMediaRemovals } from '../../../functions/media/removeMedia.js';
import { commitMessage } from '../../../functions/messages/commitMessage.js';
import { loadSendState } from '../../../functions/messages/loadSendState.js';
import { sendMessage } from '../../../functions/messages/sendMessage.js';
import { objectStore } from '../../support/fakes.js';
import { createInstantClock, createServices } from '../support/fakeServices.js';
import { arrangeChat } from '../support/jobs.js';
import { listObjectKeys } from '../support/listObjectKeys.js';

jest.mock('../../../functions/messages/commitMessage.js');

const { commitMessage: commitToFirestore } = jest.requireActual(
  '../../../functions/messages/commitMessage.js',
);

const SENT_AT_MS = Date.now();
const HOUR_MS = 3600000;

let chat;

beforeEach(async () => {
  chat = await arrangeChat();
});

const sendImage = async () => {
  const userId = chat.sender.uid;
  const mediaKey = createUploadKey(userId);
  await objectStore.put(mediaKey, createPngBytes(), 'image/png');
  const input = {
    conversationId: chat.conversationId,
    messageId: randomUUID(),
    kind: 'image',
    mediaKey,
    lockDurationSec: 300,
  };
  const services = createServices(createInstantClock(SENT_AT_MS));
  return sendMessage(services, { userId, input }, await loadSendState({ userId, input }));
};

const listCopies = () => listObjectKeys(getMediaPrefix(chat.sender.uid));

test('the copy of a committed message outlives the clean-up', async () => {
  commitMessage.mockImplementation(commitToFirestore);
  await sendImage();

  await retryMediaRemovals(objectStore, SENT_AT_MS + HOUR_MS);

  expect(await listCopies()).toHaveLength(1);
});

test('a commit that the SDK repeats after a lost response keeps its copy', async () => {
  commitMessage.mockImplementation(async fields => {
    await commitToFirestore(fields);
    await commitToFirestore(fields);
  });

  await sendImage();

  expect(await listCopies()).toHaveLength(1);
});

test.each([
  ['kept while the send may still commit', HOUR_MS - 1, 1],
  ['removed after an hour', HOUR_MS, 0],
])('the copy of an interrupted send is %s', async (_outcome, elapsedMs, expectedCount) => {
  commitMessage.mockRejectedValue({ code: GrpcStatus.DEADLINE_EXCEEDED });
  await expect(sendImage()).rejects.toBeDefined();

  await retryMediaRemovals(objectStore, SENT_AT_MS + elapsedMs);

  expect(await listCopies()).toHaveLength(expectedCount);
});
