import { FieldValue, getFirestore, Timestamp } from 'firebase-admin/firestore';

import { logFailure } from '../callables/logFailure.js';
import { notifyUnlock } from '../notifications/notifyUnlock.js';
import { groupBy } from '../utilities/groupBy.js';
import { mapConcurrently } from '../utilities/mapConcurrently.js';

const CONVERSATION_CONCURRENCY = 50;
const PUSH_RETRY_WINDOW_MS = 6 * 60 * 60 * 1000;

const completeConversation = async (services, conversationId, messages) => {
  const { failureCount, pushedDevicePaths } = await notifyUnlock(
    services,
    conversationId,
    messages.map(message => ({
      ...message,
      pushedDevicePaths: message.contentSnapshot.get('pushedDevicePaths') ?? [],
    })),
  );

  const nowMs = services.clock.now();
  const batch = getFirestore().batch();
  for (const { snapshot, contentSnapshot, releasedAt } of messages) {
    if (failureCount === 0 || nowMs - releasedAt.toMillis() > PUSH_RETRY_WINDOW_MS) {
      batch.update(snapshot.ref, { unlockNotifiedAt: Timestamp.fromMillis(nowMs) });
      batch.delete(contentSnapshot.ref);
    } else if (pushedDevicePaths.length > 0) {
      // Members can read the message document, so progress is kept in the content document.
      batch.update(contentSnapshot.ref, {
        pushedDevicePaths: FieldValue.arrayUnion(...pushedDevicePaths),
      });
    }
  }
  await batch.commit();
};

/**
 * Sends the unlock pushes of released `messages`, sets `unlockNotifiedAt` and deletes the content
 * documents. After a failed push, `unlockNotifiedAt` stays null and a later pass retries the
 * remaining devices, for up to PUSH_RETRY_WINDOW_MS.
 */
export const completeReleases = (services, messages) =>
  mapConcurrently(
    [...groupBy(messages, message => message.conversationId)],
    CONVERSATION_CONCURRENCY,
    ([conversationId, conversationMessages]) =>
      completeConversation(services, conversationId, conversationMessages).catch(error =>
        logFailure('completeReleases', error, { conversationId }),
      ),
  );
