import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { getContentRef } from '../../../functions/firestore/references.js';
import { runUnlockJob, runUnlockPass } from '../../../functions/messages/unlockJob.js';
import { waitUntil } from '../../support/waitUntil.js';
import { createInstantClock, createManualClock, createServices } from '../support/fakeServices.js';
import { arrangeChat, arrangeLockedMessage, readData } from '../support/jobs.js';

jest.mock('firebase-functions/logger');

const MINUTE_MS = 60000;
const START_MS = (Math.floor(Date.now() / MINUTE_MS) + 60) * MINUTE_MS;

describe('a pass', () => {
  test('moves the content of a due message into its document', async () => {
    const messageRef = await arrangeLockedMessage(await arrangeChat(), {
      text: 'Surprise',
      unlockAt: START_MS,
    });

    await runUnlockPass(createServices(createInstantClock(START_MS)), START_MS);

    expect(await readData(messageRef)).toMatchObject({
      state: 'unlocked',
      text: 'Surprise',
      unlockNotifiedAt: Timestamp.fromMillis(START_MS),
    });
    expect(await readData(getContentRef(messageRef))).toBeUndefined();
  });

  test('leaves a message that is due after the pass', async () => {
    const messageRef = await arrangeLockedMessage(await arrangeChat(), {
      unlockAt: START_MS + 15001,
    });

    await runUnlockPass(createServices(createInstantClock(START_MS)), START_MS + 15000);

    expect((await readData(messageRef)).state).toBe('locked');
  });

  test('releases a message at its exact unlockAt', async () => {
    const messageRef = await arrangeLockedMessage(await arrangeChat(), {
      unlockAt: START_MS + 7321,
    });

    await runUnlockPass(createServices(createInstantClock(START_MS)), START_MS + 15000);

    expect((await readData(messageRef)).releasedAt.toMillis()).toBe(START_MS + 7321);
  });

  test('does not release early when a timer fires early', async () => {
    const messageRef = await arrangeLockedMessage(await arrangeChat(), {
      unlockAt: START_MS + 1000,
    });
    const clock = createInstantClock(START_MS);
    const earlyClock = { ...clock, sleep: durationMs => clock.sleep(Math.ceil(durationMs / 2)) };

    await runUnlockPass(createServices(earlyClock), START_MS + 15000);

    expect((await readData(messageRef)).releasedAt.toMillis()).toBe(START_MS + 1000);
  });

  test('logs the lag of an overdue message', async () => {
    await arrangeLockedMessage(await arrangeChat(), { unlockAt: START_MS - 90000 });

    await runUnlockPass(createServices(createInstantClock(START_MS)), START_MS);

    expect(logger.info).toHaveBeenLastCalledWith('messages released', {
      messageCount: 1,
      maxLagMs: 90000,
    });
  });

  test('does not release a loaded message whose unlockAt has since moved later', async () => {
    const messageRef = await arrangeLockedMessage(await arrangeChat(), {
      unlockAt: START_MS + 1000,
    });
    const clock = createManualClock(START_MS);
    const pass = runUnlockPass(createServices(clock), START_MS + 15000);
    await waitUntil(() => clock.hasTimerAt(START_MS + 1000));

    await messageRef.update({ unlockAt: Timestamp.fromMillis(START_MS + MINUTE_MS) });
    clock.advanceTo(START_MS + 1000);
    await pass;

    expect((await readData(messageRef)).state).toBe('locked');
  });
});

describe('a run', () => {
  test.each([
    ['each of its passes', [14000, 29000, 44000, 59000]],
    ['the first seconds of the next minute', [64000]],
  ])('releases on time in %s', async (_description, offsetsMs) => {
    const chat = await arrangeChat();
    const messageRefs = [];
    for (const offsetMs of offsetsMs) {
      messageRefs.push(await arrangeLockedMessage(chat, { unlockAt: START_MS + offsetMs }));
    }
    const clock = createManualClock(START_MS);

    const run = runUnlockJob(createServices(clock));
    for (const [index, offsetMs] of offsetsMs.entries()) {
      clock.advanceTo(START_MS + offsetMs - 10000);
      await waitUntil(() => clock.hasTimerAt(START_MS + offsetMs));
      clock.advanceTo(START_MS + offsetMs);
      await waitUntil(async () => (await readData(messageRefs[index])).state === 'unlocked');
    }
    await run;

    const messages = await Promise.all(messageRefs.map(readData));
    expect(messages.map(message => message.releasedAt.toMillis() - START_MS)).toEqual(offsetsMs);
  });

  test('removes only the typing indicators that have expired', async () => {
    const indicators = getFirestore().collection('conversations/any/typingIndicators');
    await indicators.doc('stale').set({ updatedAt: Timestamp.fromMillis(START_MS - 5001) });
    await indicators.doc('live').set({ updatedAt: Timestamp.fromMillis(START_MS - 4000) });
    const clock = createManualClock(START_MS);

    const run = runUnlockJob(createServices(clock));
    clock.advanceTo(START_MS + 45000);
    await run;

    expect((await indicators.get()).docs.map(indicator => indicator.id)).toEqual(['live']);
  });
});
