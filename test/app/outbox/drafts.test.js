import { MAX_UPLOAD_SIZE_BYTES } from '../../../functions/shared/limits.js';
import { attachPhoto, discardAttachment } from '../../../src/redux/drafts/attachmentThunks';
import { lockChosen, replyChosen, unlockTimeChosen } from '../../../src/redux/drafts/draftsSlice';
import { flushDrafts } from '../../../src/redux/drafts/persistDrafts';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/time/durations';
import { CONVERSATION_ID as conversationId, createSender } from './support/createSender';

let sender;

const getLockDurations = () =>
  sender.server.messages.map(({ createdAt, unlockAt }) => unlockAt - createdAt);

beforeEach(async () => {
  sender = await createSender();
});

test('the text, reply and attachment of a draft survive a restart', async () => {
  await sender.dispatch(attachPhoto(conversationId, 'library'));
  await sender.dispatch(replyChosen({ conversationId, messageId: 'original' }));
  await sender.typeText('Half a thought');
  await jest.advanceTimersByTimeAsync(SECOND_MS);

  await sender.restart();

  expect(sender.getDraft()).toMatchObject({
    text: 'Half a thought',
    replyToId: 'original',
    attachment: { kind: 'image' },
  });
});

test('a flushed draft survives an immediate restart', async () => {
  await sender.typeText('مرحبا');

  await sender.dispatch(flushDrafts());
  await sender.restart();

  expect(sender.getDraft().text).toBe('مرحبا');
});

test('a sent draft does not return after an immediate restart', async () => {
  await sender.typeText('Hi');
  await sender.dispatch(flushDrafts());
  await sender.sendText('Hi');

  await sender.restart();

  expect(sender.getDraft().text).toBe('');
});

test('a stored attachment whose file is gone is dropped', async () => {
  await sender.dispatch(attachPhoto(conversationId, 'library'));
  await sender.services.files.remove('mira/outbox');

  await sender.restart();

  expect(sender.getDraft().attachment).toBeNull();
});

test('discarding an attachment erases its file', async () => {
  await sender.dispatch(attachPhoto(conversationId, 'library'));

  await sender.dispatch(discardAttachment(conversationId));

  expect(sender.services.files.getPaths()).toEqual([]);
});

test.each([
  ['fileTooLarge', MAX_UPLOAD_SIZE_BYTES + 1],
  ['fileEmpty', 0],
])('a photo is refused with %s at %d bytes', async (reason, sizeBytes) => {
  sender.services.imagePicker.overrideNextPick({ sizeBytes });

  const attachment = sender.dispatch(attachPhoto(conversationId, 'library'));

  await expect(attachment).rejects.toMatchObject({ reason });
});

test.each([
  ['textEmpty', ' \u200B '],
  ['textTooLong', 'a'.repeat(4001)],
])('a text that is refused with %s stays in the draft', async (reason, text) => {
  await expect(sender.sendText(text)).rejects.toMatchObject({ reason });

  expect(sender.getDraft().text).toBe(text);
});

test('the last duration is the default of its own conversation only', async () => {
  await sender.dispatch(lockChosen({ conversationId, lock: { lockDurationSec: 300 } }));
  await sender.sendText('First');
  await sender.restart();

  await sender.sendText('Same conversation');
  await sender.sendText('Other conversation', 'group');

  expect(getLockDurations()).toEqual([5 * MINUTE_MS, 5 * MINUTE_MS, HOUR_MS]);
});

test('an exact time applies to the next send only', async () => {
  await sender.dispatch(unlockTimeChosen({ conversationId, unlockAt: Date.now() + 3 * HOUR_MS }));

  await sender.sendText('With that message');
  await sender.sendText('Afterwards');

  expect(getLockDurations()).toEqual([3 * HOUR_MS, HOUR_MS]);
});
