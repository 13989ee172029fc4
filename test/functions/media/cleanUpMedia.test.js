import { randomUUID } from 'node:crypto';

import { getFirestore, Timestamp } from 'firebase-admin/firestore';

import { getContentRef } from '../../../functions/firestore/references.js';
import { cleanUpMedia } from '../../../functions/media/cleanUpMedia.js';
import { eraseMessages } from '../../../functions/messages/eraseMessages.js';
import { clearFailure, failObjectStore, objectStore } from '../../support/fakes.js';
import { createInstantClock } from '../support/fakeServices.js';
import { arrangeChat, arrangeLockedMessage, readData } from '../support/jobs.js';
import { listObjectKeys } from '../support/listObjectKeys.js';

jest.mock('firebase-functions/logger');

const HOUR_MS = 3600000;

// Test files share the fake bucket, so the job is shown only the uploads of `userId`.
const runCleanUp = ({ userId = randomUUID(), elapsedMs = 0 } = {}) =>
  cleanUpMedia({
    objectStore: { ...objectStore, list: prefix => objectStore.list(`${prefix}${userId}/`) },
    clock: createInstantClock(Date.now() + elapsedMs),
  });

test.each([
  ['kept', 23, 1],
  ['removed', 25, 0],
])('an unused upload is %s after %i hours', async (_outcome, hourCount, expectedCount) => {
  const userId = randomUUID();
  await objectStore.put(`uploads/${userId}/${randomUUID()}`, Buffer.from('bytes'), 'image/png');

  await runCleanUp({ userId, elapsedMs: hourCount * HOUR_MS });

  expect(await listObjectKeys(`uploads/${userId}/`)).toHaveLength(expectedCount);
});

test('a claim is removed after two days', async () => {
  const claims = getFirestore().collection('uploadClaims');
  await claims.doc('old').set({ createdAt: Timestamp.fromMillis(Date.now() - 49 * HOUR_MS) });
  await claims.doc('recent').set({ createdAt: Timestamp.fromMillis(Date.now() - 47 * HOUR_MS) });

  await runCleanUp();

  expect((await claims.get()).docs.map(claim => claim.id)).toEqual(['recent']);
});

test('the object of a message deleted during an outage is removed after recovery', async () => {
  const messageRef = await arrangeLockedMessage(await arrangeChat(), { kind: 'voice' });
  const { mediaKey } = await readData(getContentRef(messageRef));
  await failObjectStore(mediaKey);
  await eraseMessages(objectStore, [await messageRef.get()]);
  await clearFailure(mediaKey);
  expect(await objectStore.getMetadata(mediaKey)).not.toBeNull();

  await runCleanUp();

  expect(await objectStore.getMetadata(mediaKey)).toBeNull();
});
