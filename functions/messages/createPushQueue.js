import { groupBy } from '../utilities/groupBy.js';
import { splitIntoChunks } from '../utilities/splitIntoChunks.js';
import { completeReleases } from './completeReleases.js';

const BATCH_CONVERSATION_COUNT = 30;
export const CONVERSATION_CONCURRENCY = 100;

// A waiting message has ids and times and no content.
export const MAX_WAITING_MESSAGE_COUNT = 25000;

/**
 * Runs `completeReleases` in the background, with bounded concurrency and memory. It drops the
 * messages that find it full or wait past their deadline. Their `unlockNotifiedAt` stays null, so
 * a later pass reads them from Firestore again.
 */
export const createPushQueue = services => {
  const waitingBatches = [];
  const activeCompletions = new Set();
  let waitingMessageCount = 0;

  const trackCompletion = async completion => {
    activeCompletions.add(completion);
    await completion;
    activeCompletions.delete(completion);
    startBatches();
  };

  const startBatches = () => {
    while (waitingBatches.length > 0 && activeCompletions.size < CONVERSATION_CONCURRENCY) {
      const { entries, messageCount, deadlineMs } = waitingBatches.shift();
      waitingMessageCount -= messageCount;
      if (services.clock.now() < deadlineMs) {
        completeReleases(services, new Map(entries)).forEach(trackCompletion);
      }
    }
  };

  const addMessages = (messages, deadlineMs) => {
    const messagesByConversationId = groupBy(messages, message => message.conversationId);
    for (const entries of splitIntoChunks(
      [...messagesByConversationId],
      BATCH_CONVERSATION_COUNT,
    )) {
      const messageCount = entries.reduce((count, [, { length }]) => count + length, 0);
      if (waitingMessageCount + messageCount <= MAX_WAITING_MESSAGE_COUNT) {
        waitingBatches.push({ entries, messageCount, deadlineMs });
        waitingMessageCount += messageCount;
      }
    }
    startBatches();
  };

  const waitUntilEmpty = async () => {
    while (activeCompletions.size > 0) {
      await Promise.all(activeCompletions);
    }
  };

  return { addMessages, waitUntilEmpty };
};
