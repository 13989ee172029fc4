import { Query, Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { arrangeProfile } from '../../../dev/data/accounts.js';
import { arrangeFriendship } from '../../../dev/data/conversations.js';
import { arrangeMessage } from '../../../dev/data/messages.js';
import { deleteMyData } from '../../../functions/accounts/deleteMyData.js';
import {
  FINAL_PASS_DELAY_MS,
  resumeDeletionJobs,
  runDeletionJob,
} from '../../../functions/deletions/deletionJobs.js';
import { MESSAGE_ID_PAGE_SIZE } from '../../../functions/deletions/eraseAccount.js';
import { objectStore } from '../../support/fakes.js';
import { adminFirestore } from '../../support/isolatedProject.js';
import { readDocument } from '../../support/readDocuments.js';

jest.mock('firebase-functions/logger');

const services = { objectStore, clock: { now: () => Date.now() } };
const laterServices = { objectStore, clock: { now: () => Date.now() + FINAL_PASS_DELAY_MS } };

const failingObjectStore = {
  ...objectStore,
  list: () => {
    throw new Error('Injected object store failure');
  },
};

let user;
let conversationId;
let job;

beforeEach(async () => {
  user = await arrangeProfile();
  conversationId = await arrangeFriendship(user, await arrangeProfile());
  await deleteMyData(services, { userId: user.uid, input: { username: user.username } });
  [job] = (
    await adminFirestore.collection('deletionJobs').where('targetId', '==', user.uid).get()
  ).docs;
});

afterEach(async () => {
  jest.restoreAllMocks();
  await job.ref.delete();
});

const countMessagesWithText = async () => {
  const messages = adminFirestore.collection(`conversations/${conversationId}/messages`);
  return (await messages.orderBy('text').count().get()).data().count;
};

const arrangeUnlockedMessages = async messageCount => {
  const messages = adminFirestore.collection(`conversations/${conversationId}/messages`);
  const batch = adminFirestore.batch();
  const sentAt = Timestamp.now();
  const message = { senderId: user.uid, kind: 'text', createdAt: sentAt, unlockAt: sentAt };
  for (let index = 0; index < messageCount; index += 1) {
    batch.create(messages.doc(), { ...message, state: 'unlocked', text: `Message ${index}` });
  }
  await batch.commit();
};

test('a job whose trigger never ran is finished by the scheduled pass', async () => {
  await arrangeUnlockedMessages(1);

  await resumeDeletionJobs(laterServices);

  expect(await countMessagesWithText()).toBe(0);
});

test('a job that the object store interrupted is finished by the scheduled pass', async () => {
  const uploadKey = `uploads/${user.uid}/photo`;
  await objectStore.put(uploadKey, Buffer.from('photo'), 'image/png');
  await runDeletionJob({ ...services, objectStore: failingObjectStore }, job);
  expect(await objectStore.getMetadata(uploadKey)).not.toBeNull();

  await resumeDeletionJobs(laterServices);

  expect(await objectStore.getMetadata(uploadKey)).toBeNull();
});

test('a failed pass keeps the job and logs its id', async () => {
  await resumeDeletionJobs({ ...laterServices, objectStore: failingObjectStore });

  expect(await readDocument(job.ref.path)).toMatchObject({ erasedAt: null });
  expect(logger.write).toHaveBeenCalledWith(expect.objectContaining({ jobId: job.id }));
});

test('the scheduled pass erases a send that committed after the first pass', async () => {
  await runDeletionJob(services, job);
  const messageId = await arrangeMessage(objectStore, { conversationId, sender: user });

  await resumeDeletionJobs(laterServices);

  expect(
    await readDocument(`conversations/${conversationId}/messages/${messageId}/content/body`),
  ).toBeUndefined();
});

test('the scheduled pass removes a finished job', async () => {
  await resumeDeletionJobs(laterServices);

  expect(await readDocument(job.ref.path)).toBeUndefined();
});

test('the scheduled pass leaves a job whose first pass may still be running', async () => {
  await resumeDeletionJobs(services);

  expect(await readDocument(job.ref.path)).toBeDefined();
});

test('5,000 messages are erased with at most one page loaded and not yet erased', async () => {
  await arrangeUnlockedMessages(5000);
  const runQuery = Query.prototype.get;
  const heldCounts = [];
  let loadedCount = 0;
  jest.spyOn(Query.prototype, 'get').mockImplementation(async function () {
    const snapshot = await runQuery.call(this);
    if (snapshot.docs[0]?.ref.parent.id === 'messages') {
      loadedCount += snapshot.size;
      const erasedCount = 5000 - (await countMessagesWithText());
      heldCounts.push(loadedCount - erasedCount);
    }
    return snapshot;
  });

  await runDeletionJob(services, job);

  expect(Math.max(...heldCounts)).toBe(MESSAGE_ID_PAGE_SIZE);
  expect(await countMessagesWithText()).toBe(0);
}, 480_000);
