import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { streamPages } from '../firestore/pages.js';
import { sleepUntil } from '../utilities/sleepUntil.js';
import { loadPendingMessages, releaseMessages } from './releaseMessages.js';
import { MESSAGE_PAGE_SIZE, PUSH_RETRY_DELAY_MS } from './unlockSettings.js';

const releaseAndQueue = async (clock, pushQueue, dueMessages) => {
  const releasedMessages = await releaseMessages(clock, dueMessages);
  if (releasedMessages.length === 0) {
    return;
  }
  logger.info('messages released', {
    messageCount: releasedMessages.length,
    maxLagMs: clock.now() - releasedMessages[0].unlockAt.toMillis(),
  });
  pushQueue.addMessages(releasedMessages, clock.now() + PUSH_RETRY_DELAY_MS);
};

/** `messages` are sorted by `unlockAt`. A slow release does not delay the next one. */
const releaseOnTime = async (clock, pushQueue, messages) => {
  const waitingMessages = [...messages];
  const releases = [];
  while (waitingMessages.length > 0) {
    await sleepUntil(clock, waitingMessages[0].unlockAt.toMillis());
    const nowMs = clock.now();
    const dueCount =
      waitingMessages.findLastIndex(({ unlockAt }) => unlockAt.toMillis() <= nowMs) + 1;
    releases.push(releaseAndQueue(clock, pushQueue, waitingMessages.splice(0, dueCount)));
  }
  await Promise.all(releases);
};

/** Releases each message due by `untilMs` at its `unlockAt`, and adds it to `pushQueue`. */
export const releaseDueMessages = async (clock, pushQueue, untilMs) => {
  const query = getFirestore()
    .collectionGroup('messages')
    .where('state', '==', 'locked')
    .where('unlockAt', '<=', Timestamp.fromMillis(untilMs))
    .orderBy('unlockAt');

  for await (const snapshots of streamPages(query, MESSAGE_PAGE_SIZE)) {
    await releaseOnTime(clock, pushQueue, await loadPendingMessages(snapshots));
  }
};
