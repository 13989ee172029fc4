import { attachPhoto, attachRecording } from '../../../src/redux/drafts/attachmentThunks';
import { unlockTimeChosen } from '../../../src/redux/drafts/draftsSlice';
import {
  discardOutboxItem,
  editOutboxItem,
  requeueOutboxItem,
  sendDraft,
} from '../../../src/redux/outbox/outboxThunks';
import { MINUTE_MS } from '../../../src/time/durations';
import { CONVERSATION_ID, createSender } from './support/createSender';

const RECORDING = {
  uri: 'file:///a.m4a',
  contentType: 'audio/mp4',
  durationMs: 4000,
  sizeBytes: 9,
};

let sender;
let server;
let files;

beforeEach(async () => {
  sender = await createSender();
  server = sender.server;
  files = sender.services.files;
});

const arrangeFailedItem = async (send, reason = 'notFriends') => {
  server.failNext('sendMessage', reason);
  await send();
  return sender.getItems()[0].id;
};

test('a refused send keeps its content and reason across a restart', async () => {
  await arrangeFailedItem(() => sender.sendText('Hi'));

  await sender.restart();

  expect(sender.getItems()).toMatchObject([{ status: 'failed', reason: 'notFriends', text: 'Hi' }]);
});

test('a refused send does not hold back the next one', async () => {
  await arrangeFailedItem(() => sender.sendText('Refused'));

  await sender.sendText('Next');

  expect(server.getSentTexts()).toEqual(['Next']);
});

test('a voice note whose exact time passes in the queue fails and keeps its recording', async () => {
  await sender.setOnline(false);
  const unlockAt = Date.now() + 10 * MINUTE_MS;
  await sender.dispatch(unlockTimeChosen({ conversationId: CONVERSATION_ID, unlockAt }));
  await sender.dispatch(attachRecording(CONVERSATION_ID, RECORDING, [0.5]));
  await sender.dispatch(sendDraft(CONVERSATION_ID));

  await jest.advanceTimersByTimeAsync(11 * MINUTE_MS);
  await sender.setOnline(true);

  const [item] = sender.getItems();
  expect(item).toMatchObject({ status: 'failed', reason: 'lockTooShort' });
  expect(files.getPaths()).toEqual([item.attachment.path]);
});

test('a queued photo whose file is gone fails', async () => {
  await sender.setOnline(false);
  await sender.sendPhoto();
  await files.remove('mira/outbox');

  await sender.setOnline(true);

  expect(sender.getItems()).toMatchObject([{ status: 'failed', reason: 'attachmentMissing' }]);
});

test('a new time sends a failed item', async () => {
  const id = await arrangeFailedItem(() => sender.sendText('Hi'), 'lockTooShort');

  await sender.dispatch(requeueOutboxItem(id, { lockDurationSec: 300 }));

  expect(server.messages).toMatchObject([{ id, unlockAt: Date.now() + 5 * MINUTE_MS }]);
});

test('editing moves a failed item to the draft', async () => {
  const id = await arrangeFailedItem(() => sender.sendPhoto());

  await sender.dispatch(editOutboxItem(id));
  await sender.restart();

  expect(sender.getDraft().attachment).toMatchObject({ kind: 'image' });
  expect(sender.getItems()).toEqual([]);
});

test('editing does not overwrite a draft', async () => {
  const id = await arrangeFailedItem(() => sender.sendPhoto());
  await sender.dispatch(attachPhoto(CONVERSATION_ID, 'camera'));
  const expectedDraft = sender.getDraft();

  const edit = sender.dispatch(editOutboxItem(id));

  await expect(edit).rejects.toMatchObject({ reason: 'draftInUse' });
  expect(sender.getDraft()).toEqual(expectedDraft);
  expect(sender.getItems()).toHaveLength(1);
});

test('discarding erases the item and its file', async () => {
  const id = await arrangeFailedItem(() => sender.sendPhoto());

  await sender.dispatch(discardOutboxItem(id));

  expect(sender.getStoredText()).not.toContain(id);
  expect(files.getPaths()).toEqual([]);
});
