import { getFirestore, Timestamp } from 'firebase-admin/firestore';

import { forEachPage } from '../firestore/pages.js';
import { logFailure } from '../utilities/logFailure.js';
import { eraseAccount } from './eraseAccount.js';
import { eraseConversation } from './eraseConversation.js';

/** Longer than the first pass and any callable can run. */
export const FINAL_PASS_DELAY_MS = 10 * 60 * 1000;

const ERASE_BY_JOB_TYPE = { account: eraseAccount, conversation: eraseConversation };

/** Returns whether the pass completed. A failed job stays stored for a later pass. */
const runPass = async (services, job) => {
  const { type, targetId } = job.data();
  try {
    await ERASE_BY_JOB_TYPE[type](services, targetId);
    return true;
  } catch (error) {
    logFailure('deletionJob', error, { jobId: job.id, type, targetId });
    return false;
  }
};

/** The first pass, which starts as soon as the job is created. */
export const runDeletionJob = async (services, job) => {
  if (await runPass(services, job)) {
    await job.ref.update({ erasedAt: Timestamp.fromMillis(services.clock.now()) });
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
