import { getFirestore, Timestamp } from 'firebase-admin/firestore';

import { arrangeProfile } from '../../../dev/data/accounts.js';
import { arrangeFriendship, arrangeGroup } from '../../../dev/data/conversations.js';
import {
  FINAL_PASS_DELAY_MS,
  resumeDeletionJobs,
  runDeletionJob,
} from '../../../functions/deletions/deletionJobs.js';
import { PAGE_SIZE } from '../../../functions/firestore/pages.js';
import { blockUser, unblockUser } from '../../../functions/friends/blocks.js';
import { addMember, leaveGroup, removeMember } from '../../../functions/groups/members.js';
import { readCollection } from '../../support/readDocuments.js';
import { createInstantClock, createServices } from '../support/fakeServices.js';
import { arrangeLockedMessage } from '../support/jobs.js';

const services = createServices({ now: () => Date.now() });

let sender;
let recipient;
let conversationId;

beforeEach(async () => {
  [sender, recipient] = await Promise.all([arrangeProfile(), arrangeProfile()]);
  await arrangeFriendship(sender, recipient);
  conversationId = await arrangeGroup({ admin: sender, members: [recipient] });
});

const arrangeGroupMessage = options => arrangeLockedMessage({ conversationId, sender }, options);

const getAdminContext = () => ({
  userId: sender.uid,
  input: { conversationId, userId: recipient.uid },
});

const getBlockerContext = () => ({ userId: recipient.uid, input: { userId: sender.uid } });

const runStoredJob = async () => {
  const [job] = (await getFirestore().collection('deletionJobs').get()).docs;
  await runDeletionJob(services, job);
};

const listReceiptMessageIds = async user =>
  (await readCollection(`conversations/${conversationId}/receipts`))
    .filter(receipt => receipt.userId === user.uid)
    .map(receipt => receipt.messageId);

describe.each([
  ['removeMember', () => removeMember(services, getAdminContext())],
  ['leaveGroup', () => leaveGroup(services, { userId: recipient.uid, input: { conversationId } })],
  ['blockUser', () => blockUser(services, getBlockerContext())],
])('the job of %s', (_callableName, enqueueJob) => {
  test('deletes more than a page of pending receipts', async () => {
    const batch = getFirestore().batch();
    for (let index = 0; index <= PAGE_SIZE; index += 1) {
      batch.create(getFirestore().doc(`conversations/${conversationId}/receipts/${index}`), {
        userId: recipient.uid,
        senderId: sender.uid,
        messageCreatedAt: Timestamp.now(),
        revealedAt: null,
      });
    }
    await batch.commit();
    await enqueueJob();

    await runStoredJob();

    expect(await listReceiptMessageIds(recipient)).toEqual([]);
  });

  test('keeps the receipt of an opened message', async () => {
    const { id } = await arrangeGroupMessage({ unlockAt: Date.now() - 1, isOpened: true });
    await enqueueJob();

    await runStoredJob();

    expect(await listReceiptMessageIds(recipient)).toEqual([id]);
  });

  test("keeps another user's pending receipt", async () => {
    const { id } = await arrangeGroupMessage();
    await enqueueJob();

    await runStoredJob();

    expect(await listReceiptMessageIds(sender)).toEqual([id]);
  });

  test('is removed by its first pass', async () => {
    await enqueueJob();

    await runStoredJob();

    expect(await readCollection('deletionJobs')).toEqual([]);
  });

  test('is finished by the scheduled pass if its trigger never ran', async () => {
    await arrangeGroupMessage();
    await enqueueJob();

    await resumeDeletionJobs(createServices(createInstantClock(Date.now() + FINAL_PASS_DELAY_MS)));

    expect(await listReceiptMessageIds(recipient)).toEqual([]);
  });
});

test('a member who rejoined before the job ran keeps only the receipts of newer messages', async () => {
  await arrangeGroupMessage();
  await removeMember(services, getAdminContext());
  await addMember(services, getAdminContext());
  const { id: newerMessageId } = await arrangeGroupMessage();

  await runStoredJob();

  expect(await listReceiptMessageIds(recipient)).toEqual([newerMessageId]);
});

test('a user who unblocked before the job ran keeps the receipts', async () => {
  await blockUser(services, getBlockerContext());
  await unblockUser(getBlockerContext());
  const { id } = await arrangeGroupMessage();

  await runStoredJob();

  expect(await listReceiptMessageIds(recipient)).toEqual([id]);
});

test('the job of a member whose group has since been deleted succeeds', async () => {
  await arrangeGroupMessage();
  await removeMember(services, getAdminContext());
  await getFirestore().doc(`conversations/${conversationId}`).delete();

  await runStoredJob();

  expect(await readCollection('deletionJobs')).toEqual([]);
});
