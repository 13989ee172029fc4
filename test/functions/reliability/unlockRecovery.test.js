import { WriteBatch } from 'firebase-admin/firestore';

import { arrangeDevice } from '../../../dev/data/accounts.js';
import { eraseMessages } from '../../../functions/messages/eraseMessages.js';
import {
  loadPendingMessages,
  releaseMessages,
} from '../../../functions/messages/releaseMessages.js';
import { runUnlockPass } from '../../../functions/messages/unlockJob.js';
import { waitUntil } from '../../support/waitUntil.js';
import { createInstantClock, createManualClock, createServices } from '../support/fakeServices.js';
import { arrangeChat, arrangeLockedMessage, readData } from '../support/jobs.js';

jest.mock('firebase-functions/logger');

const UNLOCK_AT_MS = Date.now() + 3600000;

// The retry delay, plus the longest wait for the next pass.
const RECOVERY_MS = 45000;

/** Runs a pass `elapsedMs` after UNLOCK_AT_MS, and resolves to the pushes that it sent. */
const runPass = async (elapsedMs, failingTokens = []) => {
  const services = createServices(createInstantClock(UNLOCK_AT_MS + elapsedMs));
  failingTokens.forEach(token => services.pushSender.failingTokens.add(token));
  await runUnlockPass(services, UNLOCK_AT_MS + elapsedMs);
  return services.pushSender.pushes;
};

const arrangeDueMessage = async () => {
  const chat = await arrangeChat();
  return { ...chat, messageRef: await arrangeLockedMessage(chat, { unlockAt: UNLOCK_AT_MS }) };
};

/** Starts a pass, and resolves once it has loaded the due messages and waits for their time. */
const startWaitingPass = async () => {
  const services = createServices(createManualClock(UNLOCK_AT_MS - 1000));
  const pass = runUnlockPass(services, UNLOCK_AT_MS);
  await waitUntil(() => services.clock.hasTimerAt(UNLOCK_AT_MS));
  const finish = async () => {
    services.clock.advanceTo(UNLOCK_AT_MS);
    await pass;
    return services.pushSender.pushes;
  };
  return { finish };
};

afterEach(() => jest.restoreAllMocks());

describe('after a job stops', () => {
  test('between loading and releasing, the next pass releases and pushes', async () => {
    const { token } = await arrangeDueMessage();
    await startWaitingPass();

    expect(await runPass(15000)).toMatchObject([{ token }]);
  });

  test('between releasing and pushing, a later pass pushes', async () => {
    const { token, messageRef } = await arrangeDueMessage();
    await releaseMessages(
      createInstantClock(UNLOCK_AT_MS),
      await loadPendingMessages([await messageRef.get()]),
    );

    expect(await runPass(RECOVERY_MS)).toMatchObject([{ token }]);
  });

  test('between pushing and recording it, the repeated push has the same id', async () => {
    await arrangeDueMessage();
    const firstPush = await new Promise(resolve => {
      const send = (token, title, body, data) =>
        new Promise(() => resolve({ token, title, body, data }));
      runUnlockPass(
        { clock: createInstantClock(UNLOCK_AT_MS), pushSender: { send } },
        UNLOCK_AT_MS,
      );
    });

    expect(await runPass(RECOVERY_MS)).toEqual([firstPush]);
  });
});

test('a completed release is not pushed again', async () => {
  await arrangeDueMessage();
  await runPass(0);

  expect(await runPass(RECOVERY_MS)).toEqual([]);
});

test('two jobs at once push each message once', async () => {
  const chats = await Promise.all(Array.from({ length: 5 }, arrangeDueMessage));
  const passes = await Promise.all([startWaitingPass(), startWaitingPass()]);

  const pushes = (await Promise.all(passes.map(pass => pass.finish()))).flat();

  expect(pushes.map(push => push.token).sort()).toEqual(chats.map(chat => chat.token).sort());
});

test('a message deleted while the job waits stays erased, and the rest of its batch unlocks', async () => {
  const [deleted, other] = await Promise.all([arrangeDueMessage(), arrangeDueMessage()]);
  const pass = await startWaitingPass();

  await eraseMessages(null, [await deleted.messageRef.get()]);
  const pushes = await pass.finish();

  expect(await readData(deleted.messageRef)).not.toHaveProperty('text');
  expect(pushes).toMatchObject([{ token: other.token }]);
});

test('a release that Firestore refused is made by the next pass', async () => {
  const { token } = await arrangeDueMessage();
  const commit = jest
    .spyOn(WriteBatch.prototype, 'commit')
    .mockRejectedValue(new Error('unavailable'));
  expect(await runPass(0)).toEqual([]);

  commit.mockRestore();

  expect(await runPass(15000)).toMatchObject([{ token }]);
});

describe('while the push gateway fails', () => {
  test('the message is still released', async () => {
    const { token, messageRef } = await arrangeDueMessage();

    await runPass(0, [token]);

    expect(await readData(messageRef)).toMatchObject({ state: 'unlocked', unlockNotifiedAt: null });
  });

  test('for one token, the other conversations get their pushes', async () => {
    const [failing, other] = await Promise.all([arrangeDueMessage(), arrangeDueMessage()]);

    expect(await runPass(0, [failing.token])).toMatchObject([{ token: other.token }]);
  });

  test('and then recovers, only the device that missed the push gets it', async () => {
    const { token, recipient } = await arrangeDueMessage();
    await arrangeDevice(recipient);
    await runPass(0, [token]);

    expect(await runPass(RECOVERY_MS)).toMatchObject([{ token }]);
  });

  test('for over six hours, the retries end', async () => {
    const { token, messageRef } = await arrangeDueMessage();
    await runPass(0, [token]);

    await runPass(6 * 3600000 + 1, [token]);

    expect((await readData(messageRef)).unlockNotifiedAt).not.toBeNull();
  });
});
