import { FieldValue, getFirestore, Timestamp } from 'firebase-admin/firestore';

import { getContentRef, getMessageRef } from '../firestore/references.js';
import { loadUnlockPushes } from '../notifications/loadUnlockPushes.js';
import { sendPush } from '../notifications/sendPush.js';
import { logFailure } from '../utilities/logFailure.js';

const PUSH_RETRY_WINDOW_MS = 6 * 60 * 60 * 1000;

const completeConversation = async (services, messages, pushes) => {
  const outcomes = await Promise.all(
    pushes.map(({ device, push }) => sendPush(services, device, push)),
  );
  const pushedDevicePaths = pushes
    .filter((_, index) => outcomes[index])
    .map(({ device }) => device.ref.path);
  const isEveryPushSent = pushedDevicePaths.length === pushes.length;

  const nowMs = services.clock.now();
  const batch = getFirestore().batch();
  for (const { conversationId, id, releasedAt } of messages) {
    const messageRef = getMessageRef(conversationId, id);
    if (isEveryPushSent || nowMs - releasedAt.toMillis() > PUSH_RETRY_WINDOW_MS) {
      batch.update(messageRef, { unlockNotifiedAt: Timestamp.fromMillis(nowMs) });
      batch.delete(getContentRef(messageRef));
    } else if (pushedDevicePaths.length > 0) {
      // Members can read the message document, so progress is kept in the content document.
      batch.update(getContentRef(messageRef), {
        pushedDevicePaths: FieldValue.arrayUnion(...pushedDevicePaths),
      });
    }
  }
  await batch.commit();
};

/**
 * Sends the unlock pushes of released messages, sets `unlockNotifiedAt` and deletes the content
 * documents. After a failed push, `unlockNotifiedAt` stays null and a later pass retries the
 * remaining devices, for up to PUSH_RETRY_WINDOW_MS.
 *
 * Returns one promise per conversation, so that a slow push delays no other. None rejects.
 */
export const completeReleases = (services, messagesByConversationId) => {
  const pushesPromise = loadUnlockPushes(messagesByConversationId);

  return [...messagesByConversationId].map(async ([conversationId, messages]) => {
    try {
      const pushes = (await pushesPromise).filter(push => push.conversationId === conversationId);
      await completeConversation(services, messages, pushes);
    } catch (error) {
      logFailure('completeReleases', error, { conversationId });
    }
  });
};
