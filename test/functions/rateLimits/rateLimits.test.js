import { randomUUID } from 'node:crypto';
import { hashEmail } from '../../../functions/accounts/signInCodes.js';
import {
  consumeRateLimit,
  getRateLimitRef,
} from '../../../functions/rateLimits/consumeRateLimit.js';
import { RATE_LIMITS } from '../../../functions/rateLimits/rateLimits.js';
import { arrangeFriendship, arrangeProfile } from '../../support/arrange.js';
import { createUser } from '../../support/clients.js';
import { expectRefusal, getOutcomes } from '../../support/expectRefusal.js';

describe('consumeRateLimit', () => {
  const RATE_LIMIT = { reason: 'testRateLimited', maxCount: 2, windowMs: 60_000 };
  const WINDOW_START_MS = 1_800_000_000_000;

  let subjectId;

  const consumeAt = offsetMs => consumeRateLimit(RATE_LIMIT, subjectId, WINDOW_START_MS + offsetMs);

  const consumeAll = async () => {
    await consumeAt(0);
    await consumeAt(0);
  };

  beforeEach(() => {
    subjectId = randomUUID();
  });

  test('refuses the call after maxCount, with the time until the next window', async () => {
    await consumeAll();

    await expect(consumeAt(45_000)).rejects.toMatchObject({
      code: 'resource-exhausted',
      details: { reason: 'testRateLimited', maxCount: 2, retryAfterMs: 15_000 },
    });
  });

  test('allows calls again in the next window', async () => {
    await consumeAll();

    await expect(consumeAt(60_000)).resolves.toBeUndefined();
  });

  test('counts each subject separately', async () => {
    await consumeAll();

    await expect(
      consumeRateLimit(RATE_LIMIT, randomUUID(), WINDOW_START_MS),
    ).resolves.toBeUndefined();
  });

  test('allows maxCount concurrent calls', async () => {
    expect(await getOutcomes([consumeAt(0), consumeAt(0)])).toEqual(['ok', 'ok']);
  });

  test('never allows more than maxCount concurrent calls', async () => {
    const outcomes = await getOutcomes(Array.from({ length: 6 }, () => consumeAt(0)));

    expect(outcomes.filter(outcome => outcome === 'ok').length).toBeLessThanOrEqual(2);
  });

  test('sets the counter to expire at the end of its window', async () => {
    await consumeAt(1);

    const counter = await getRateLimitRef(RATE_LIMIT, subjectId, WINDOW_START_MS).get();
    expect(counter.get('expiresAt').toMillis()).toBe(WINDOW_START_MS + 60_000);
  });
});

describe.each([
  {
    name: 'sendMessage',
    maxCount: 60,
    reason: 'sendRateLimited',
    buildInput: async user => ({
      conversationId: await arrangeFriendship(user, await arrangeProfile()),
      messageId: randomUUID(),
      kind: 'text',
      text: 'Hello',
      lockDurationSec: 300,
    }),
  },
  {
    name: 'searchUsers',
    maxCount: 120,
    reason: 'searchRateLimited',
    buildInput: () => ({ usernamePrefix: 'mira' }),
  },
  {
    name: 'sendFriendRequest',
    maxCount: 100,
    reason: 'friendRequestRateLimited',
    buildInput: async () => ({ userId: (await arrangeProfile()).uid }),
  },
  {
    name: 'createUploadLink',
    maxCount: 200,
    reason: 'uploadRateLimited',
    buildInput: () => ({ contentType: 'image/png', sizeBytes: 100 }),
  },
  {
    name: 'createReport',
    maxCount: 50,
    reason: 'reportRateLimited',
    buildInput: async () => ({ userId: (await arrangeProfile()).uid, category: 'spam' }),
  },
  {
    name: 'requestSignInCode',
    maxCount: 5,
    reason: 'signInCodeRateLimited',
    buildInput: user => ({ email: `${user.username}@example.com`, locale: 'en' }),
  },
])('$name', ({ name, maxCount, reason, buildInput }) => {
  const callAfter = async earlierCallCount => {
    const user = await createUser();
    const input = await buildInput(user);
    const subjectId = input.email ? hashEmail(input.email) : user.uid;
    const rateLimit = RATE_LIMITS[name];
    // The call may arrive after the current window ends.
    for (const timeMs of [Date.now(), Date.now() + rateLimit.windowMs]) {
      await getRateLimitRef(rateLimit, subjectId, timeMs).set({ count: earlierCallCount });
    }
    return user.callFunction(name, input);
  };

  test(`accepts call ${maxCount} of a window`, () =>
    expect(callAfter(maxCount - 1)).resolves.toBeDefined());

  test(`refuses call ${maxCount + 1} of a window`, () =>
    expectRefusal(callAfter(maxCount), reason));
});
