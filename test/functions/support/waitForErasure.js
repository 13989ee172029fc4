import { adminFirestore } from '../../support/admin.js';
import { waitUntil } from '../../support/waitUntil.js';

// The emulator queues the job's trigger behind the triggers of every other test file.
const ERASURE_TIMEOUT_MS = 120_000;

export const ERASURE_TEST_TIMEOUT_MS = ERASURE_TIMEOUT_MS + 60_000;

/** Waits until each deletion job for `targetId` has finished its first pass. */
export const waitForErasure = targetId =>
  waitUntil(
    async () => {
      const jobs = await adminFirestore
        .collection('deletionJobs')
        .where('targetId', '==', targetId)
        .get();
      return jobs.docs.every(job => job.get('erasedAt'));
    },
    { timeoutMs: ERASURE_TIMEOUT_MS },
  );
