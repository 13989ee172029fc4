import { appStateChanged } from '../../../src/redux/connection/connectionSlice';
import { attachPhoto, attachRecording } from '../../../src/redux/drafts/attachmentThunks';
import { replyChosen, unlockTimeChosen } from '../../../src/redux/drafts/draftsSlice';
import { selectMessageById } from '../../../src/redux/messages/messagesSlice';
import {
  cancelSend,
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

const getSentTexts = () => server.messages.map(message => message.text);

beforeEach(async () => {
  jest.useFakeTimers();
  sender = await createSender();
  ({ server } = sender);
  ({ files } = sender.services);
});

afterEach(() => jest.useRealTimers());

describe('sending', () => {
  test('an accepted send becomes a locked message', async () => {
    await sender.sendText('Hi');

    const message = selectMessageById(sender.getState(), CONVERSATION_ID, server.messages[0].id);
    expect(message).toMatchObject({ state: 'locked', content: null });
    expect(sender.getItems()).toEqual([]);
  });

  test('an accepted send leaves no content on the device', async () => {
    await sender.typeText('A secret');
    await sender.sendPhoto();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(sender.getStoredText()).not.toContain('A secret');
    expect(files.getPaths()).toEqual([]);
  });

  test('no request leaves before the send is stored', async () => {
    sender.services.storage.setItem = () => Promise.reject(new Error('The disk is full'));

    await expect(sender.sendText('Hi')).rejects.toThrow('The disk is full');
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(server.getCalls('sendMessage')).toEqual([]);
    expect(sender.getItems()).toMatchObject([{ text: 'Hi', status: 'queued' }]);
  });

  test('a photo with text is sent as the photo, which is the reply, and then the text', async () => {
    await sender.dispatch(replyChosen({ conversationId: CONVERSATION_ID, messageId: 'original' }));
    await sender.typeText('Look');

    await sender.sendPhoto();

    expect(server.messages).toMatchObject([
      { kind: 'image', replyToId: 'original' },
      { kind: 'text', text: 'Look', replyToId: null },
    ]);
  });

  test('a long queue stays far below the 2 MB limit of a key', async () => {
    await sender.setOnline(false);

    for (let index = 0; index < 150; index += 1) {
      await sender.sendText('😀'.repeat(4000));
    }

    const sizes = [...sender.services.storage.entries.values()].map(text =>
      Buffer.byteLength(text),
    );
    expect(Math.max(...sizes)).toBeLessThan(20000);
  });

  test('a corrupt key loses only its own item', async () => {
    await sender.setOnline(false);
    await sender.sendText('Corrupt');
    await sender.sendText('Intact');
    sender.services.storage.entries.set(`users/mira/outbox/${sender.getItems()[0].id}`, '{');

    await sender.restart();

    expect(sender.getItems()).toMatchObject([{ text: 'Intact' }]);
  });
});

describe('retries', () => {
  test('a lost response gives one message, with the first unlock time', async () => {
    server.failNext('sendMessage', 'dropResponse');
    await sender.sendText('Hi');
    const [{ id, unlockAt: expectedUnlockAt }] = server.messages;

    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(server.messages).toHaveLength(1);
    expect(selectMessageById(sender.getState(), CONVERSATION_ID, id).unlockAt).toBe(
      expectedUnlockAt,
    );
  });

  test.each(['sendRateLimited', 'serverError', 'unreachable'])('%s is retried', async reason => {
    server.failNext('sendMessage', reason, reason);
    await sender.sendText('Hi');

    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(getSentTexts()).toEqual(['Hi']);
  });

  test('retries back off', async () => {
    server.failNext('sendMessage', ...Array(60).fill('dropRequest'));
    await sender.sendText('Hi');

    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(server.getCalls('sendMessage').length).toBeLessThan(10);
  });

  test('a reconnection retries at once', async () => {
    server.failNext('sendMessage', 'dropRequest');
    await sender.sendText('Hi');

    await sender.setOnline(false);
    await sender.setOnline(true);

    expect(getSentTexts()).toEqual(['Hi']);
  });

  test('a return to the foreground retries at once', async () => {
    server.failNext('sendMessage', 'dropRequest');
    await sender.sendText('Hi');

    await sender.dispatch(appStateChanged(false));
    await sender.dispatch(appStateChanged(true));

    expect(getSentTexts()).toEqual(['Hi']);
  });

  test('a stalled conversation does not delay another', async () => {
    server.failNext('sendMessage', 'dropRequest');
    await sender.sendText('Stalled');

    await sender.sendText('Other', 'group');

    expect(getSentTexts()).toEqual(['Other']);
  });

  test('a failed upload keeps its position ahead of later texts', async () => {
    files.failNextTransfer(503);
    await sender.sendPhoto();
    await sender.sendText('Later');

    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(server.messages.map(message => message.kind)).toEqual(['image', 'text']);
  });

  test('a finished upload is not repeated after a restart', async () => {
    server.failNext('sendMessage', 'dropRequest');
    await sender.sendPhoto();

    await sender.restart();

    expect(server.messages).toHaveLength(1);
    expect(files.uploads).toHaveLength(1);
  });

  test('an upload that the server has deleted is uploaded again', async () => {
    server.failNext('sendMessage', 'uploadNotFound');
    await sender.sendPhoto();

    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(files.uploads).toHaveLength(2);
    expect(server.messages).toHaveLength(1);
  });

  test('a stopped outbox sends nothing more', async () => {
    server.failNext('sendMessage', 'dropRequest');
    await sender.sendText('Hi');

    sender.stop();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(server.messages).toEqual([]);
  });
});

describe('refusals', () => {
  const arrangeFailedItem = async (send, reason = 'notFriends') => {
    server.failNext('sendMessage', reason);
    await send();
    return sender.getItems()[0].id;
  };

  test('a refused send keeps its content and reason across a restart', async () => {
    await arrangeFailedItem(() => sender.sendText('Hi'));

    await sender.restart();

    expect(sender.getItems()).toMatchObject([
      { status: 'failed', reason: 'notFriends', text: 'Hi' },
    ]);
  });

  test('a refused send does not hold back the next one', async () => {
    await arrangeFailedItem(() => sender.sendText('Refused'));

    await sender.sendText('Next');

    expect(getSentTexts()).toEqual(['Next']);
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
});

describe('cancelling', () => {
  test('a send that never left is erased without a request', async () => {
    await sender.setOnline(false);
    await sender.sendPhoto();

    await sender.dispatch(cancelSend(sender.getItems()[0].id));
    await sender.setOnline(true);

    expect([...server.getCalls('sendMessage'), ...server.getCalls('deleteMessage')]).toEqual([]);
    expect(files.getPaths()).toEqual([]);
  });

  test('an upload in progress is aborted', async () => {
    const upload = jest.spyOn(files, 'upload').mockReturnValue(new Promise(() => {}));
    await sender.sendPhoto();

    await sender.dispatch(cancelSend(sender.getItems()[0].id));

    expect(upload.mock.calls[0][0].signal.aborted).toBe(true);
  });

  test('a send that reached the server is deleted there, even after a restart', async () => {
    server.failNext('sendMessage', 'dropResponse');
    await sender.sendText('Oops');
    await sender.setOnline(false);

    await sender.dispatch(cancelSend(sender.getItems()[0].id));
    await sender.restart();
    await sender.setOnline(true);

    expect(server.messages).toMatchObject([{ isDeleted: true }]);
  });

  test('a request that commits after the cancellation is deleted too', async () => {
    server.failNext('sendMessage', 'timeout');
    await sender.sendText('Oops');
    await sender.dispatch(cancelSend(sender.getItems()[0].id));

    await server.callFunction('sendMessage', server.getCalls('sendMessage')[0]);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(server.messages).toMatchObject([{ isDeleted: true }]);
  });

  test('a cancellation ends once its request can no longer commit', async () => {
    server.failNext('sendMessage', 'dropRequest');
    await sender.sendText('Oops');
    const [{ id }] = sender.getItems();

    await sender.dispatch(cancelSend(id));
    await jest.advanceTimersByTimeAsync(3 * MINUTE_MS);

    expect(sender.getStoredText()).not.toContain(id);
  });

  test('a send that was accepted meanwhile is reported as sent', async () => {
    await sender.sendText('Hi');

    const cancellation = sender.dispatch(cancelSend(server.messages[0].id));

    await expect(cancellation).rejects.toMatchObject({ reason: 'alreadySent' });
  });
});
