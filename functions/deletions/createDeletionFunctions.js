import { onDocumentCreated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import { resumeDeletionJobs, runDeletionJob } from './deletionJobs.js';

// The maximum for a Firestore trigger.
const TIMEOUT_SEC = 540;

export const createDeletionFunctions = services => ({
  runDeletionJob: onDocumentCreated(
    { document: 'deletionJobs/{jobId}', timeoutSeconds: TIMEOUT_SEC },
    event => runDeletionJob(services, event.data),
  ),
  resumeDeletionJobs: onSchedule(
    { schedule: 'every 10 minutes', timeoutSeconds: TIMEOUT_SEC },
    () => resumeDeletionJobs(services),
  ),
});
