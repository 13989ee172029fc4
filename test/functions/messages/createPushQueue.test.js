import { completeReleases } from '../../../functions/messages/completeReleases.js';
import {
  CONVERSATION_CONCURRENCY,
  createPushQueue,
  MAX_WAITING_MESSAGE_COUNT,
} from '../../../functions/messages/createPushQueue.js';
import { createManualClock } from '../support/fakeServices.js';

jest.mock('../../../functions/messages/completeReleases.js');

const DEADLINE_MS = 30000;

let clock;
let pushQueue;
let startedIds;
let resolveSlowPushes;

const addConversation = (conversationId, messageCount = 1) =>
  pushQueue.addMessages(Array(messageCount).fill({ conversationId }), DEADLINE_MS);

const addSlowConversations = conversationCount => {
  for (let index = 0; index < conversationCount; index += 1) {
    addConversation('slow');
  }
};

const drainQueue = () => {
  resolveSlowPushes();
  return pushQueue.waitUntilEmpty();
};

beforeEach(() => {
  clock = createManualClock(0);
  pushQueue = createPushQueue({ clock });
  startedIds = [];
  const slowPush = new Promise(resolve => {
    resolveSlowPushes = resolve;
  });
  completeReleases.mockImplementation((_services, messagesByConversationId) =>
    [...messagesByConversationId.keys()].map(async conversationId => {
      startedIds.push(conversationId);
      await (conversationId === 'slow' && slowPush);
    }),
  );
});

test('a conversation starts while others are slow', () => {
  addSlowConversations(CONVERSATION_CONCURRENCY - 1);

  addConversation('next');

  expect(startedIds).toContain('next');
});

describe('at the concurrency limit', () => {
  beforeEach(() => addSlowConversations(CONVERSATION_CONCURRENCY));

  test('a conversation waits', () => {
    addConversation('next');

    expect(startedIds).not.toContain('next');
  });

  test('a waiting conversation starts when another ends', async () => {
    addConversation('next');

    await drainQueue();

    expect(startedIds).toContain('next');
  });

  test('a conversation that waits until its deadline is dropped', async () => {
    addConversation('next');
    clock.advanceTo(DEADLINE_MS);

    await drainQueue();

    expect(startedIds).not.toContain('next');
  });

  test('a conversation that finds the queue full is dropped', async () => {
    addConversation('large', MAX_WAITING_MESSAGE_COUNT);
    addConversation('next');

    await drainQueue();

    expect(startedIds.slice(CONVERSATION_CONCURRENCY)).toEqual(['large']);
  });
});
