import { getFirestore } from 'firebase-admin/firestore';

import { getContentRef } from '../../../functions/firestore/references.js';
import { runUnlockJob, runUnlockPass } from '../../../functions/messages/unlockJob.js';
import { MESSAGE_PAGE_SIZE } from '../../../functions/messages/unlockSettings.js';
import { waitUntil } from '../../support/waitUntil.js';
import { createManualClock } from '../support/fakeServices.js';
import { arrangeChat, arrangeLockedMessage, readData } from '../support/jobs.js';

jest.mock('firebase-functions/logger');

const MINUTE_MS = 60000;
const START_MS = (Math.floor(Date.now() / MINUTE_MS) + 60) * MINUTE_MS;

/** Services whose push gateway never responds for `hangingToken`. */
const createHangingServices = hangingToken => ({
  clock: createManualClock(START_MS),
  pushSender: { send: async token => token === hangingToken && new Promise(() => {}) },
});

const arrangeFullPage = async chat => {
  const messageRef = await arrangeLockedMessage(chat, { unlockAt: START_MS - 1 });
  const message = await readData(messageRef);
  const batch = getFirestore().batch();
  for (let index = 1; index < MESSAGE_PAGE_SIZE; index += 1) {
    const copyRef = messageRef.parent.doc();
    batch.create(copyRef, message).create(getContentRef(copyRef), { text: 'Hello' });
  }
  await batch.commit();
};

const waitForCompletion = messageRef =>
  waitUntil(async () => {
    const message = await readData(messageRef);
    return message.unlockNotifiedAt && message;
  });

test('the page after a hanging push is released and pushed', async () => {
  const [hangingChat, otherChat] = await Promise.all([arrangeChat(), arrangeChat()]);
  await arrangeFullPage(hangingChat);
  const messageRef = await arrangeLockedMessage(otherChat, { unlockAt: START_MS });

  runUnlockPass(createHangingServices(hangingChat.token), START_MS);

  expect(await waitForCompletion(messageRef)).toMatchObject({ state: 'unlocked' });
});

test('a chat that unlocks together with a hanging one is completed', async () => {
  const [hangingChat, otherChat] = await Promise.all([arrangeChat(), arrangeChat()]);
  await arrangeLockedMessage(hangingChat, { unlockAt: START_MS });
  const messageRef = await arrangeLockedMessage(otherChat, { unlockAt: START_MS });

  runUnlockPass(createHangingServices(hangingChat.token), START_MS);

  expect(await waitForCompletion(messageRef)).toMatchObject({ state: 'unlocked' });
});

test('a run with a hanging push ends when the next run is due', async () => {
  const chat = await arrangeChat();
  const messageRef = await arrangeLockedMessage(chat, { unlockAt: START_MS });
  const services = createHangingServices(chat.token);
  const run = runUnlockJob(services);
  services.clock.advanceTo(START_MS + 45000);
  await waitUntil(() => services.clock.hasTimerAt(START_MS + MINUTE_MS));

  services.clock.advanceTo(START_MS + MINUTE_MS);
  await run;

  expect(await readData(messageRef)).toMatchObject({ state: 'unlocked', unlockNotifiedAt: null });
});
