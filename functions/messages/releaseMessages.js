import { getFirestore, Timestamp } from 'firebase-admin/firestore';

import { getDocuments } from '../firestore/getDocuments.js';
import { getContentRef, getMessageRef } from '../firestore/references.js';
import { logFailure } from '../utilities/logFailure.js';
import { splitIntoChunks } from '../utilities/splitIntoChunks.js';
import { pickContent } from './messageContent.js';

const BATCH_SIZE = 100;
const MAX_ATTEMPT_COUNT = 5;

/**
 * Pairs each message snapshot with its content document, as the unlock job handles them.
 * A message without one was deleted or fully released since its snapshot, and is left out.
 */
export const loadPendingMessages = async messageSnapshots => {
  const contentSnapshots = await getDocuments(
    messageSnapshots.map(({ ref }) => getContentRef(ref)),
  );
  return messageSnapshots.flatMap((snapshot, index) => {
    const contentData = contentSnapshots[index].data();
    if (!contentData) {
      return [];
    }
    const { senderId, createdAt, unlockAt, releasedAt } = snapshot.data();
    return {
      id: snapshot.id,
      conversationId: snapshot.ref.parent.parent.id,
      senderId,
      createdAt,
      unlockAt,
      releasedAt,
      updateTime: snapshot.updateTime,
      content: pickContent(contentData),
      pushedDevicePaths: contentData.pushedDevicePaths ?? [],
    };
  });
};

const reloadDueMessages = async (messages, nowMs) => {
  const snapshots = await getDocuments(
    messages.map(({ conversationId, id }) => getMessageRef(conversationId, id)),
  );
  return loadPendingMessages(
    snapshots.filter(
      snapshot =>
        snapshot.get('state') === 'locked' && snapshot.get('unlockAt').toMillis() <= nowMs,
    ),
  );
};

const commitRelease = (messages, releasedAt) => {
  const batch = getFirestore().batch();
  for (const { conversationId, id, content, updateTime } of messages) {
    batch.update(
      getMessageRef(conversationId, id),
      { ...content, state: 'unlocked', releasedAt },
      // Fails the batch if the message was deleted, or released by an overlapping run.
      { lastUpdateTime: updateTime },
    );
  }
  return batch.commit();
};

const releaseBatch = async (clock, messages, attemptNumber = 1) => {
  const releasedAt = Timestamp.fromMillis(clock.now());
  try {
    await commitRelease(messages, releasedAt);
    return messages.map(message => ({ ...message, content: null, releasedAt }));
  } catch (error) {
    if (attemptNumber === MAX_ATTEMPT_COUNT) {
      throw error;
    }
    const dueMessages = await reloadDueMessages(messages, clock.now());
    return dueMessages.length === 0 ? [] : releaseBatch(clock, dueMessages, attemptNumber + 1);
  }
};

/**
 * Publishes the content of due `messages`, and returns those that this call released, without
 * their content. The messages of a failed batch stay locked for the next pass.
 */
export const releaseMessages = async (clock, messages) => {
  const releasedBatches = await Promise.all(
    splitIntoChunks(messages, BATCH_SIZE).map(batch =>
      releaseBatch(clock, batch).catch(error => {
        logFailure('releaseBatch', error, { messageIds: batch.map(message => message.id) });
        return [];
      }),
    ),
  );
  return releasedBatches.flat();
};
