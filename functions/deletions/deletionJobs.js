import { getFirestore, Timestamp } from 'firebase-admin/firestore';

import { forEachPage } from '../firestore/pages.js';
import { getMessageRef } from '../firestore/references.js';
import { eraseReactions } from '../messages/eraseMessages.js';
import { logFailure } from '../utilities/logFailure.js';
import { eraseAccount } from './eraseAccount.js';
import { eraseConversation } from './eraseConversation.js';
import { eraseBlockedSenderReceipts, eraseFormerMemberReceipts } from './erasePendingReceipts.js';

/** Longer than the first pass and any callable can run. */
export const FINAL_PASS_DELAY_MS = 10 * 60 * 1000;

// A final pass erases what requests in flight wrote after the first. Receipts need none, because
// announceMessage removes late ones, and the rules refuse a late reaction.
const JOB_TYPES = {
  account: {
    erase: (services, { targetId }) => eraseAccount(services, targetId),
    needsFinalPass: true,
  },
  conversation: {
    erase: (services, { targetId }) => eraseConversation(services, targetId),
    needsFinalPass: true,
  },
  memberReceipts: {
    erase: (_services, { targetId, userId }) => eraseFormerMemberReceipts(targetId, userId),
    needsFinalPass: false,
  },
  blockReceipts: {
    erase: (_services, { targetId, userId }) => eraseBlockedSenderReceipts(targetId, userId),
    needsFinalPass: false,
  },
  reactions: {
    erase: (_services, { targetId, messageId }) =>
      eraseReactions([getMessageRef(targetId, messageId)]),
    needsFinalPass: false,
  },
};

/** Returns whether the pass completed. A failed job stays stored for a later pass. */
const runPass = async (services, job) => {
  const { type, targetId } = job.data();
  try {
    await JOB_TYPES[type].erase(services, job.data());
    return true;
  } catch (error) {
    logFailure('deletionJob', error, { jobId: job.id, type, targetId });
    return false;
  }
};

/** The first pass, which starts as soon as the job is created. */
export const runDeletionJob = async (services, job) => {
  if (!(await runPass(services, job))) {
    return;
  }
  if (JOB_TYPES[job.get('type')].needsFinalPass) {
    await job.ref.update({ erasedAt: Timestamp.fromMillis(services.clock.now()) });
  } else {
    await job.ref.delete();
  }
};

/**
 * The final pass, which removes the job. It finishes an interrupted first pass, and erases what
 * requests that were in flight at the deletion wrote afterwards.
 */
export const resumeDeletionJobs = services => {
  const cutoff = Timestamp.fromMillis(services.clock.now() - FINAL_PASS_DELAY_MS);

  return forEachPage(
    getFirestore().collection('deletionJobs').where('createdAt', '<=', cutoff),
    async jobs => {
      for (const job of jobs) {
        if (await runPass(services, job)) {
          await job.ref.delete();
        }
      }
    },
  );
};
