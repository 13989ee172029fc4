/** The emulator ignores schedules, so this process runs the scheduled functions on a timer. */
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { createFunctions } from '../../functions/createFunctions.js';
import { runUnlockPass } from '../../functions/messages/unlockJob.js';
import { getPorts } from '../ports.js';
import { createDevDependencies } from './createDevDependencies.js';

const RUN_INTERVAL_MS = 60000;

initializeApp();
const dependencies = createDevDependencies(getPorts());
const scheduledFunctions = Object.values(createFunctions(dependencies)).filter(
  cloudFunction => cloudFunction.__endpoint.scheduleTrigger,
);

const runScheduledFunctions = () =>
  scheduledFunctions.forEach(cloudFunction => cloudFunction.run().catch(console.error));

/**
 * An arranged `unlockAt` can be earlier than the job's next pass, which a real lock of at least
 * five minutes never is. Such a message gets a pass of its own.
 */
const releaseArrangedMessages = snapshot => {
  const unlockTimesMs = snapshot
    .docChanges()
    .filter(change => change.type !== 'removed')
    .map(change => change.doc.get('unlockAt').toMillis())
    .filter(unlockAtMs => unlockAtMs < Date.now() + RUN_INTERVAL_MS);
  if (unlockTimesMs.length > 0) {
    runUnlockPass(dependencies, Math.max(...unlockTimesMs));
  }
};

runScheduledFunctions();
setInterval(runScheduledFunctions, RUN_INTERVAL_MS);
getFirestore()
  .collectionGroup('messages')
  .where('state', '==', 'locked')
  .onSnapshot(releaseArrangedMessages);

// The IPC channel closes when the parent process ends, however it ends.
process.on('disconnect', () => process.exit());
