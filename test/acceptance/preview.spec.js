import { getLoopbackUrl } from '../../dev/ports.js';
import {
  arrangeAccount,
  arrangeDevice,
  arrangeFriendship,
  arrangeMessage,
  arrangeUnlockAt,
} from '../support/arrange.js';
import { createUser } from '../support/clients.js';
import { ports } from '../support/environment.js';
import { waitForPush } from '../support/fakes.js';
import { expect, test } from './support/fixtures.js';

const DAY_MS = 24 * 60 * 60 * 1000;

const canReachBackend = phone =>
  phone.evaluate(
    (_services, url) =>
      fetch(url).then(
        () => true,
        () => false,
      ),
    `${getLoopbackUrl(ports.fakes)}/mail?to=nobody`,
  );

test('a fresh install is signed out', async ({ openPhone }) => {
  const phone = await openPhone();

  expect(await phone.getUid()).toBeNull();
});

test('a session survives a restart', async ({ openPhone }) => {
  const user = await arrangeAccount();
  const phone = await openPhone({ user });

  await phone.restart();

  expect(await phone.getUid()).toBe(user.uid);
});

test('a guest phone has an anonymous session', async ({ openGuestPhone }) => {
  const phone = await openGuestPhone();

  expect(await phone.getUid()).toBe(phone.user.uid);
  expect(await phone.evaluate(({ firebase }) => firebase.auth.currentUser.isAnonymous)).toBe(true);
});

test('an offline phone reaches no server until it reconnects', async ({ openPhone }) => {
  const phone = await openPhone();

  await phone.setOnline(false);
  expect(await canReachBackend(phone)).toBe(false);

  await phone.setOnline(true);
  expect(await canReachBackend(phone)).toBe(true);
});

test('a shifted device clock survives a restart', async ({ openPhone }) => {
  const phone = await openPhone();
  const expectedMinimumMs = Date.now() + DAY_MS;

  await phone.shiftClock(DAY_MS);
  await phone.restart();

  expect(await phone.evaluate(() => new Date().getTime())).toBeGreaterThan(expectedMinimumMs);
});

test('the unlock job releases a message whose unlockAt was arranged', async () => {
  const [sender, recipient] = await Promise.all([arrangeAccount(), arrangeAccount()]);
  const conversationId = await arrangeFriendship(sender, recipient);
  const pushToken = await arrangeDevice(recipient);
  const messageId = await arrangeMessage({ conversationId, sender });

  await arrangeUnlockAt({ conversationId, messageId, unlockAt: Date.now() });

  const push = await waitForPush(pushToken, ({ data }) => data.type === 'unlock');
  expect(push.data.messageId).toBe(messageId);
});

test('the server accepts the recording of the fake recorder', async ({ openPhone }) => {
  const [sender, recipient] = await Promise.all([createUser(), arrangeAccount()]);
  const conversationId = await arrangeFriendship(sender, recipient);
  const phone = await openPhone();
  const { contentType, sizeBytes } = await phone.evaluate(async ({ audioRecorder, files }) => {
    await audioRecorder.start({ onProgress: () => {} });
    const recording = await audioRecorder.stop();
    await files.importFile(recording.uri, 'voice.m4a');
    return recording;
  });
  const link = await sender.callFunction('createUploadLink', { contentType, sizeBytes });
  await phone.evaluate(
    ({ files }, { url, fields }) => files.upload({ path: 'voice.m4a', url, fields }),
    link,
  );

  const { message } = await sender.callFunction('sendMessage', {
    conversationId,
    messageId: crypto.randomUUID(),
    kind: 'voice',
    mediaKey: link.mediaKey,
    durationSec: 6,
    waveform: [50],
    lockDurationSec: 300,
  });

  expect(message.kind).toBe('voice');
});
