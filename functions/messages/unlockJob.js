import { logFailure } from '../utilities/logFailure.js';
import { sleepUntil } from '../utilities/sleepUntil.js';
import { createPushQueue } from './createPushQueue.js';
import { releaseDueMessages } from './releaseDueMessages.js';
import { removeStaleTypingIndicators } from './removeStaleTypingIndicators.js';
import { retryPushes } from './retryPushes.js';
import { PASS_COUNT, PASS_INTERVAL_MS, RUN_INTERVAL_MS } from './unlockSettings.js';

const START_UP_MARGIN_MS = 5000;
const LAST_PUSH_TIMEOUT_MS = 2000;

/** Returns the promises of the pass's `releases`, and of its `pushes`, which end later. */
const startPass = (services, untilMs) => {
  const pushQueue = createPushQueue(services);
  const releases = releaseDueMessages(services.clock, pushQueue, untilMs).catch(error =>
    logFailure('releaseDueMessages', error),
  );
  const pushes = Promise.all([
    releases.then(pushQueue.waitUntilEmpty),
    retryPushes(services).catch(error => logFailure('retryPushes', error)),
  ]);
  return { releases, pushes };
};

/**
 * Releases each message due by `untilMs` at its exact `unlockAt`, and resumes what a crash or an
 * outage left unfinished. No release waits for a push, and passes may overlap. Failures are logged
 * and left to the next pass.
 */
export const runUnlockPass = async (services, untilMs) => {
  await startPass(services, untilMs).pushes;
};

/**
 * One run of the function that is scheduled every minute. The last pass reaches past the next
 * whole minute, so that the next run's start-up time leaves no gap.
 */
export const runUnlockJob = async services => {
  const { clock } = services;
  const startMs = clock.now();
  const nextMinuteMs = startMs - (startMs % RUN_INTERVAL_MS) + RUN_INTERVAL_MS;
  const endMs = Math.max(startMs + RUN_INTERVAL_MS, nextMinuteMs + START_UP_MARGIN_MS);
  const passPushes = [];

  const runScheduledPass = async passIndex => {
    const passStartMs = startMs + passIndex * PASS_INTERVAL_MS;
    await sleepUntil(clock, passStartMs);
    const isLastPass = passIndex === PASS_COUNT - 1;
    const pass = startPass(services, isLastPass ? endMs : passStartMs + PASS_INTERVAL_MS);
    passPushes.push(pass.pushes);
    await pass.releases;
  };

  await Promise.all([
    removeStaleTypingIndicators(clock).catch(error =>
      logFailure('removeStaleTypingIndicators', error),
    ),
    ...Array.from({ length: PASS_COUNT }, (_, passIndex) => runScheduledPass(passIndex)),
  ]);

  // Cloud Scheduler starts the next run only when this one ends, so slow pushes are not awaited.
  await Promise.race([
    Promise.all(passPushes),
    sleepUntil(clock, Math.max(nextMinuteMs, clock.now() + LAST_PUSH_TIMEOUT_MS)),
  ]);
};
