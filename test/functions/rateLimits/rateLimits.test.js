import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { hashEmail } from '../../../functions/accounts/signInCodes.js';
import {
  consumeRateLimit,
  getRateLimitRef,
} from '../../../functions/rateLimits/consumeRateLimit.js';
import { RATE_LIMITS } from '../../../functions/rateLimits/rateLimits.js';
import { arrangeFriendship, arrangeProfile } from '../../support/arrange.js';
import { createUser } from '../../support/clients.js';
import { expectRefusal, getOutcomes } from '../../support/expectRefusal.js';
import { buildTextInput } from '../support/messages.js';

describe('consumeRateLimit', () => {
  const RATE_LIMIT = { reason: 'testRateLimited', maxCount: 2, windowMs: 60_000 };
  const MINUTE_START_MS = 1_800_000_000_000;

  let subjectId;

  const consumeAt = offsetMs => consumeRateLimit(RATE_LIMIT, subjectId, MINUTE_START_MS + offsetMs);

  const readRecord = async () => (await getRateLimitRef(RATE_LIMIT, subjectId).get()).data();

  beforeEach(() => {
    subjectId = randomUUID();
  });

  test('refuses the call after maxCount, with the time until the oldest call expires', async () => {
    await consumeAt(10_000);
    await consumeAt(20_000);

    await expect(consumeAt(45_000)).rejects.toMatchObject({
      code: 'resource-exhausted',
      details: { reason: 'testRateLimited', maxCount: 2, retryAfterMs: 25_000 },
    });
  });

  test('holds across the start of a minute', async () => {
    await consumeAt(-1);
    await consumeAt(-1);

    await expectRefusal(consumeAt(0), 'testRateLimited');
  });

  test('allows one call for each call that has left the window', async () => {
    await consumeAt(0);
    await consumeAt(1);

    expect(await getOutcomes([consumeAt(60_000), consumeAt(60_000)])).toEqual([
      'ok',
      'testRateLimited',
    ]);
  });

  test('does not count refused calls', async () => {
    await consumeAt(0);
    await consumeAt(0);
    await getOutcomes([consumeAt(59_000), consumeAt(59_000)]);

    await expect(consumeAt(60_000)).resolves.toBeUndefined();
  });

  test('counts each subject separately', async () => {
    await consumeAt(0);
    await consumeAt(0);

    await expect(
      consumeRateLimit(RATE_LIMIT, randomUUID(), MINUTE_START_MS),
    ).resolves.toBeUndefined();
  });

  test('allows exactly maxCount of many concurrent calls', async () => {
    const outcomes = await getOutcomes(Array.from({ length: 6 }, () => consumeAt(0)));

    expect(outcomes).toEqual(['ok', 'ok', ...Array(4).fill('testRateLimited')]);
  });

  test('stores only the calls of the last window, until that window ends', async () => {
    await consumeAt(0);

    await consumeAt(60_000);

    expect(await readRecord()).toEqual({
      callTimesMs: [MINUTE_START_MS + 60_000],
      expiresAt: Timestamp.fromMillis(MINUTE_START_MS + 120_000),
    });
  });
});

describe.each([
  {
    name: 'sendMessage',
    maxCount: 60,
    reason: 'sendRateLimited',
    buildInput: async user => buildTextInput(await arrangeFriendship(user, await arrangeProfile())),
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
    // Times in the future stay within the window, however late the call arrives.
    await getRateLimitRef(RATE_LIMITS[name], subjectId).set({
      callTimesMs: Array(earlierCallCount).fill(Date.now() + 3_600_000),
    });
    return user.callFunction(name, input);
  };

  test(`accepts call ${maxCount} of a window`, () =>
    expect(callAfter(maxCount - 1)).resolves.toBeDefined());

  test(`refuses call ${maxCount + 1} of a window`, () =>
    expectRefusal(callAfter(maxCount), reason));
});
