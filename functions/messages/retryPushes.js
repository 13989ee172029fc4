import { getFirestore, Timestamp } from 'firebase-admin/firestore';

import { readPages } from '../firestore/pages.js';
import { createPushQueue } from './createPushQueue.js';
import { loadPendingMessages } from './releaseMessages.js';
import { MESSAGE_PAGE_SIZE, PASS_INTERVAL_MS, PUSH_RETRY_DELAY_MS } from './unlockSettings.js';

/**
 * Sends the pushes that a crash, an outage or a full queue left, until the next pass takes over.
 * It has a queue of its own, so that failing devices do not delay the pushes of new releases.
 */
export const retryPushes = async services => {
  const startMs = services.clock.now();
  const deadlineMs = startMs + PASS_INTERVAL_MS;
  const pushQueue = createPushQueue(services);
  const query = getFirestore()
    .collectionGroup('messages')
    .where('state', '==', 'unlocked')
    .where('unlockNotifiedAt', '==', null)
    .where('releasedAt', '<=', Timestamp.fromMillis(startMs - PUSH_RETRY_DELAY_MS))
    .orderBy('releasedAt');

  for await (const snapshots of readPages(query, MESSAGE_PAGE_SIZE)) {
    pushQueue.addMessages(await loadPendingMessages(snapshots), deadlineMs);
    await pushQueue.waitUntilEmpty();
    if (services.clock.now() >= deadlineMs) {
      return;
    }
  }
};
