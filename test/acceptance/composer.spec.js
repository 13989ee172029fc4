import { adminFirestore } from '../support/admin.js';
import { arrangeUnlockAt } from '../support/arrange.js';
import { signInAs } from '../support/clients.js';
import { waitUntil } from '../support/waitUntil.js';
import {
  attachPhoto,
  chooseLockPreset,
  openLockTimePicker,
  recordVoiceNote,
  sendDraft,
  waitForRecording,
} from './support/composer.js';
import { arrangeChat, arrangePastMessage, MINUTE_MS, openChat } from './support/conversation.js';
import { expect, test } from './support/fixtures.js';
import { loadTranslator } from './support/loadTranslator.js';

const t = await loadTranslator('en');

const openChatAsMira = async openPhone => {
  const chat = await arrangeChat();
  const phone = await openPhone({ user: chat.mira });
  await openChat(phone.page, 'Ana');
  return { ...chat, phone, page: phone.page };
};

const waitForMessages = (conversationId, count) =>
  waitUntil(async () => {
    const messages = adminFirestore.collection(`conversations/${conversationId}/messages`);
    const { docs } = await messages.orderBy('createdAt').get();
    return docs.length >= count && docs;
  });

const getLockDurationMs = message =>
  message.get('unlockAt').toMillis() - message.get('createdAt').toMillis();

const getWheel = (page, name) => page.getByRole('slider', { name });

const getOption = (page, wheelName, text) =>
  getWheel(page, wheelName).getByText(text, { exact: true }).locator('..');

test('Check 3: a 4-minute lock is disabled', async ({ openPhone }) => {
  const { page } = await openChatAsMira(openPhone);
  await openLockTimePicker(page, t);

  await getOption(page, 'Hours', '0 h').click();
  await expect(getOption(page, 'Minutes', '4 min')).toHaveAttribute('aria-disabled', 'true');
  await expect(getWheel(page, 'Minutes')).toHaveAttribute('aria-valuetext', '5 min');
});

test('Check 3: a 49-hour lock is disabled', async ({ openPhone }) => {
  const { page } = await openChatAsMira(openPhone);
  await openLockTimePicker(page, t);

  // The picker must be at rest: Chromium discards mouse-wheel input during an animated scroll.
  await getWheel(page, 'Hours').hover();
  await page.mouse.wheel(0, 5000);
  await expect(getOption(page, 'Hours', '49 h')).toHaveAttribute('aria-disabled', 'true');
  await expect(getWheel(page, 'Hours')).toHaveAttribute('aria-valuetext', '48 h');
  await expect(getWheel(page, 'Minutes')).toHaveAttribute('aria-valuetext', '0 min');
});

for (const [preset, expectedDurationMs] of [
  ['5 min', 5 * MINUTE_MS],
  ['48 h', 48 * 60 * MINUTE_MS],
]) {
  test(`Check 3: a lock of ${preset} is allowed`, async ({ openPhone }) => {
    const { page, conversationId } = await openChatAsMira(openPhone);
    await chooseLockPreset(page, t, preset);

    await sendDraft(page, t, 'Hello');

    const [message] = await waitForMessages(conversationId, 1);
    expect(getLockDurationMs(message)).toBe(expectedDurationMs);
  });
}

test('Check 7: a voice message has no link until it unlocks, and then plays', async ({
  openPhone,
}) => {
  const { page, ana, conversationId } = await openChatAsMira(openPhone);
  await recordVoiceNote(page, t);
  await sendDraft(page, t);
  const [{ id: messageId }] = await waitForMessages(conversationId, 1);
  const { callFunction } = await signInAs(ana.uid);
  const getMediaLink = () => callFunction('getMediaLink', { conversationId, messageId });

  // The callable protocol sends permission-denied as HTTP 403.
  await expect(getMediaLink()).rejects.toMatchObject({
    code: 'functions/permission-denied',
    details: { reason: 'messageLocked' },
  });

  await arrangeUnlockAt({ conversationId, messageId, unlockAt: Date.now() });
  expect((await fetch((await getMediaLink()).url)).status).toBe(200);

  const anaPhone = await openPhone({ user: ana });
  await openChat(anaPhone.page, 'Mira');
  await anaPhone.page.getByRole('button', { name: /^Play voice message/ }).click();
  await expect
    .poll(() => anaPhone.evaluate(({ audioPlayer }) => audioPlayer.getPositionMs()), {
      intervals: [100],
    })
    .toBeGreaterThan(0);
});

test('a photo and two texts queued offline arrive once and in order after a restart', async ({
  openPhone,
}) => {
  const { page, phone, conversationId } = await openChatAsMira(openPhone);
  await phone.setOnline(false);
  await attachPhoto(page, t);
  await sendDraft(page, t);
  await sendDraft(page, t, 'First');
  await sendDraft(page, t, 'Second');
  await expect(page.getByRole('button', { name: 'Cancel sending' })).toHaveCount(3);

  await phone.restart();
  await phone.setOnline(true);

  const messages = await waitForMessages(conversationId, 3);
  const contents = await adminFirestore.getAll(
    ...messages.map(message => message.ref.collection('content').doc('body')),
  );
  expect(messages.map(message => message.get('kind'))).toEqual(['image', 'text', 'text']);
  expect(contents.map(content => content.get('text'))).toEqual([undefined, 'First', 'Second']);
  await expect.poll(() => phone.evaluate(({ files }) => files.getPaths())).toEqual([]);
});

test('a lost response is retried without a second message', async ({ openPhone }) => {
  const { page, conversationId } = await openChatAsMira(openPhone);
  const dropResponse = async route => {
    await route.fetch();
    await route.abort();
  };
  await page.route('**/sendMessage', dropResponse, { times: 1 });
  const retryResponse = page.waitForResponse('**/sendMessage');

  await sendDraft(page, t, 'Once');

  expect((await retryResponse).ok()).toBe(true);
  expect(await waitForMessages(conversationId, 1)).toHaveLength(1);
});

test('holding the microphone records, and releasing previews', async ({ openPhone }) => {
  const { page } = await openChatAsMira(openPhone);
  await page.getByRole('button', { name: 'Record a voice message' }).hover();

  await page.mouse.down();
  await waitForRecording(page);
  await page.mouse.up();

  await expect(page.getByRole('button', { name: /^Play voice message/ })).toBeVisible();
});

test('sliding away from the microphone cancels the recording', async ({ openPhone }) => {
  const { page } = await openChatAsMira(openPhone);
  await page.getByRole('button', { name: 'Record a voice message' }).hover();
  await page.mouse.down();
  await waitForRecording(page);

  await page.mouse.move(150, 780, { steps: 5 });
  await page.mouse.up();

  await expect(page.getByRole('timer')).toBeHidden();
  await expect(page.getByRole('button', { name: 'Record a voice message' })).toBeVisible();
});

test('dragging along a waveform seeks', async ({ openPhone }) => {
  const { ana, mira, conversationId } = await arrangeChat();
  await arrangePastMessage({ conversationId, sender: ana, kind: 'voice' });
  const { page } = await openPhone({ user: mira });
  await openChat(page, 'Ana');
  const seekBar = page.getByRole('slider', { name: 'Playback position' });
  await seekBar.hover({ position: { x: 2, y: 20 } });
  const { x, y, width } = await seekBar.boundingBox();

  await page.mouse.down();
  await page.mouse.move(x + width * 0.6, y + 20, { steps: 20 });
  await page.mouse.up();

  await expect(seekBar).toHaveAttribute('aria-valuetext', '0:03 / 0:06');
  await expect(page.getByRole('button', { name: 'Cancel reply' })).toBeHidden();
});
