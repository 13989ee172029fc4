import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { logFailure } from '../callables/logFailure.js';
import { forEachPage } from '../firestore/pages.js';
import { sleepUntil } from '../utilities/sleepUntil.js';
import { completeReleases } from './completeReleases.js';
import { loadPendingMessages, releaseMessages } from './releaseMessages.js';
import { removeStaleTypingIndicators } from './removeStaleTypingIndicators.js';

const RUN_INTERVAL_MS = 60000;
const PASS_COUNT = 4;
const PASS_INTERVAL_MS = RUN_INTERVAL_MS / PASS_COUNT;
const START_UP_MARGIN_MS = 5000;
const PUSH_RETRY_DELAY_MS = 30000;
const PAGE_SIZE = 1000;

const releaseAndNotify = async (services, dueMessages) => {
  const releasedMessages = await releaseMessages(services.clock, dueMessages);
  if (releasedMessages.length === 0) {
    return;
  }
  logger.info('messages released', {
    messageCount: releasedMessages.length,
    maxLagMs: services.clock.now() - releasedMessages[0].unlockAt.toMillis(),
  });
  await completeReleases(services, releasedMessages);
};

/** `messages` are sorted by `unlockAt`. A slow release or push does not delay the next one. */
const releaseOnTime = async (services, messages) => {
  const waitingMessages = [...messages];
  const releases = [];
  while (waitingMessages.length > 0) {
    await sleepUntil(services.clock, waitingMessages[0].unlockAt.toMillis());
    const nowMs = services.clock.now();
    const dueCount =
      waitingMessages.findLastIndex(({ unlockAt }) => unlockAt.toMillis() <= nowMs) + 1;
    releases.push(releaseAndNotify(services, waitingMessages.splice(0, dueCount)));
  }
  await Promise.all(releases);
};

const releaseDueMessages = (services, untilMs) =>
  forEachPage(
    getFirestore()
      .collectionGroup('messages')
      .where('state', '==', 'locked')
      .where('unlockAt', '<=', Timestamp.fromMillis(untilMs))
      .orderBy('unlockAt'),
    async snapshots => releaseOnTime(services, await loadPendingMessages(snapshots)),
    PAGE_SIZE,
  );

const resumeInterruptedReleases = services =>
  forEachPage(
    getFirestore()
      .collectionGroup('messages')
      .where('state', '==', 'unlocked')
      .where('unlockNotifiedAt', '==', null)
      .where('releasedAt', '<=', Timestamp.fromMillis(services.clock.now() - PUSH_RETRY_DELAY_MS))
      .orderBy('releasedAt'),
    async snapshots => completeReleases(services, await loadPendingMessages(snapshots)),
    PAGE_SIZE,
  );

/**
 * Releases each message due by `untilMs` at its exact `unlockAt`, and resumes what a crash or an
 * outage left unfinished. Passes may overlap. Failures are logged and left to the next pass.
 */
export const runUnlockPass = async (services, untilMs) => {
  await Promise.all([
    releaseDueMessages(services, untilMs).catch(error => logFailure('releaseDueMessages', error)),
    resumeInterruptedReleases(services).catch(error =>
      logFailure('resumeInterruptedReleases', error),
    ),
  ]);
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

  const runScheduledPass = async passIndex => {
    const passStartMs = startMs + passIndex * PASS_INTERVAL_MS;
    await sleepUntil(clock, passStartMs);
    const isLastPass = passIndex === PASS_COUNT - 1;
    await runUnlockPass(services, isLastPass ? endMs : passStartMs + PASS_INTERVAL_MS);
  };

  await Promise.all([
    removeStaleTypingIndicators(clock).catch(error =>
      logFailure('removeStaleTypingIndicators', error),
    ),
    ...Array.from({ length: PASS_COUNT }, (_, passIndex) => runScheduledPass(passIndex)),
  ]);
};
